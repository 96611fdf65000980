import {Pressable} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `checkbox` and `radio` announce `isSelected`; `button` opens a picker or runs an action. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  accessibilityLabel?: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Reduces the horizontal padding, for a grid cell that sets the width. */
  isCompact?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  accessibilityLabel,
  leadingIcon,
  trailingIcon,
  isCompact = false,
}: ChipProps) {
  const tone = isSelected ? 'on-primary' : 'body';
  const backgroundClass = isSelected ? 'bg-primary' : 'bg-surface-muted';
  const paddingClass = isCompact ? 'px-1' : 'px-4';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={4}
      onPress={() => onPress()}
      className={`min-h-10 max-w-full flex-row items-center justify-center gap-1 rounded-full py-2.5 active:opacity-70 ${backgroundClass} ${paddingClass}`}>
      {leadingIcon && <Icon name={leadingIcon} size={18} color={tone} />}
      <AppText variant="label" tone={tone} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={tone} />}
    </Pressable>
  );
}
