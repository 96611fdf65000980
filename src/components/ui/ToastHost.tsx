import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import type {ToastContent} from '../../utils/showToast';
import {AppText} from './AppText';

// Clears the tab bar and a sticky action bar.
const BOTTOM_OFFSET = 92;

function ToastMessage({message, action}: ToastContent) {
  function runAction() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View className="w-full px-5">
      <View className="min-h-[54px] flex-row flex-wrap items-center justify-between gap-x-4 rounded-md bg-surface-featured px-5 py-4">
        <AppText tone="on-featured" className="shrink">
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            hitSlop={14}
            onPress={runAction}
            className="active:opacity-60">
            <AppText variant="bodyStrong" tone="accent-on-featured">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  message: ({isVisible, props}) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
