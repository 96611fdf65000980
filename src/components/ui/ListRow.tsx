import type {ReactNode} from 'react';
import {type AccessibilityProps, Pressable, View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {useIsLargeText} from './LargeTextContext';
import {RowText} from './RowText';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  icon?: IconName;
  onPress?: () => void;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
}

const ROW_CLASSES = 'min-h-[58px] flex-row items-center gap-3 py-2';

export function ListRow({
  title,
  description,
  icon,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="muted" />,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-surface-muted">
          <Icon name={icon} />
        </View>
      )}
      <RowText title={title} description={description} />
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={ROW_CLASSES} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-60 ${ROW_CLASSES}`}
      {...accessibilityProps}>
      {content}
    </Pressable>
  );
}
