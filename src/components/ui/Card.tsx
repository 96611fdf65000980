import {Pressable, View, type ViewProps} from 'react-native';

const VARIANT_CLASSES = {
  plain: 'border border-border bg-surface p-[18px]',
  /** For rows that have their own vertical padding. */
  rows: 'border border-border bg-surface px-[18px] py-1.5',
  featured: 'bg-surface-featured p-5',
};

interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANT_CLASSES;
  onPress?: () => void;
}

export function Card({
  variant = 'plain',
  onPress,
  className = '',
  ...viewProps
}: CardProps) {
  const classes = `rounded-card ${VARIANT_CLASSES[variant]} ${className}`;
  if (!onPress) {
    return <View className={classes} {...viewProps} />;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-70 ${classes}`}
      {...viewProps}
    />
  );
}
