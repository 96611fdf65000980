import {Text, type TextProps} from 'react-native';
import {useIsLargeText} from './LargeTextContext';

const VARIANT_CLASSES = {
  title: 'font-strong text-2xl',
  section: 'font-strong text-xl',
  cardTitle: 'font-strong text-lg',
  body: 'font-regular text-base',
  bodyStrong: 'font-strong text-base',
  label: 'font-strong text-md',
  caption: 'font-regular text-sm',
  captionStrong: 'font-strong text-sm',
  badge: 'font-strong text-xs',
};

// As in the system's text styles, headings grow less than body text, so that words still fit.
const LARGE_TEXT_VARIANT_CLASSES = {
  ...VARIANT_CLASSES,
  title: 'font-strong text-xl',
  section: 'font-strong text-lg',
  cardTitle: 'font-strong text-base',
};

const TONE_CLASSES = {
  heading: 'text-heading',
  body: 'text-body',
  muted: 'text-muted',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  'on-primary': 'text-on-primary',
  'on-accent': 'text-on-accent',
  'on-featured': 'text-on-featured',
  'on-featured-muted': 'text-on-featured-muted',
  'accent-on-featured': 'text-accent-on-featured',
};

type TextTone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: TextTone;
}

export function AppText({
  variant = 'body',
  tone = 'body',
  className = '',
  ...textProps
}: AppTextProps) {
  const variantClasses = useIsLargeText()
    ? LARGE_TEXT_VARIANT_CLASSES
    : VARIANT_CLASSES;
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      className={`${variantClasses[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}
