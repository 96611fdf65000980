import {Pressable, View} from 'react-native';
import type {ColorToken} from '../../hooks/useColors';
import {Icon, type IconName} from './Icon';
import {useIsLargeText} from './LargeTextContext';

const VARIANT_CLASSES = {
  plain: 'h-12 w-12',
  muted: 'h-11 w-11 bg-surface-muted',
  primary: 'h-10 w-10 bg-primary',
  outline: 'h-[54px] w-[54px] border border-border bg-surface',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
  /** Draws an indicator dot. `label` must convey its meaning too. */
  hasDot?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'on-primary' : 'heading',
  hasDot = false,
}: IconButtonProps) {
  const iconSize = useIsLargeText() ? 28 : 22;
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={4}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full active:opacity-60 ${VARIANT_CLASSES[variant]}`}>
      <Icon name={icon} size={iconSize} color={color} />
      {hasDot && (
        <View className="absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-background bg-indicator" />
      )}
    </Pressable>
  );
}
