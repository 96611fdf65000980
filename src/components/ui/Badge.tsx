import {View} from 'react-native';
import {AppText} from './AppText';

export const FILL_CLASSES = {
  success: 'bg-success-fill',
  warning: 'bg-warning-fill',
  danger: 'bg-danger-fill',
  info: 'bg-info-fill',
  muted: 'bg-surface-muted',
};

export type FillTone = keyof typeof FILL_CLASSES;

interface BadgeProps {
  label: string;
  tone?: FillTone;
}

export function Badge({label, tone = 'muted'}: BadgeProps) {
  return (
    <View
      className={`max-w-full rounded-full px-2.5 py-1 ${FILL_CLASSES[tone]}`}>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
