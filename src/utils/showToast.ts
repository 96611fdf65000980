import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;

export interface ToastContent {
  message: string;
  action?: {label: string; onPress: () => void};
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}
