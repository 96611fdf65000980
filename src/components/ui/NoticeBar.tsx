import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import {FILL_CLASSES, type FillTone} from './Badge';
import {Icon, type IconName} from './Icon';
import {useIsLargeText} from './LargeTextContext';

interface NoticeBarProps {
  message: string;
  icon?: IconName;
  tone?: FillTone;
  onPress?: () => void;
}

export function NoticeBar({
  message,
  icon,
  tone = 'warning',
  onPress,
}: NoticeBarProps) {
  const isLargeText = useIsLargeText();
  const classes = `min-h-12 flex-row items-center gap-2 rounded-md px-3.5 py-2.5 ${FILL_CLASSES[tone]}`;
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} size={20} color={tone} />}
      <AppText variant="captionStrong" tone={tone} className="flex-1">
        {message}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View aria-live="polite" className={classes}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-70 ${classes}`}>
      {content}
      <Icon name="chevron-right" size={20} color={tone} />
    </Pressable>
  );
}
