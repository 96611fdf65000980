import {ActivityIndicator, Pressable} from 'react-native';
import {useColors} from '../../hooks/useColors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {useIsLargeText} from './LargeTextContext';

const VARIANTS = {
  primary: {classes: 'bg-primary', tone: 'on-primary'},
  outline: {classes: 'border border-border bg-surface', tone: 'heading'},
  accent: {classes: 'bg-accent', tone: 'on-accent'},
  danger: {classes: 'bg-danger-fill', tone: 'danger'},
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  leadingIcon,
  trailingIcon,
  isBusy = false,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const {classes, tone} = VARIANTS[variant];
  const isLargeText = useIsLargeText();
  const paddingClass = isLargeText ? 'px-4' : 'px-5';
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className={`min-h-[54px] max-w-full flex-row items-center justify-center gap-2 rounded-[27px] py-2 active:opacity-70 ${classes} ${paddingClass} ${className}`}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {leadingIcon && !isBusy && !isLargeText && (
        <Icon name={leadingIcon} size={20} color={tone} />
      )}
      <AppText variant="bodyStrong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
      {trailingIcon && !isLargeText && (
        <Icon name={trailingIcon} size={20} color={tone} />
      )}
    </Pressable>
  );
}
