import {View} from 'react-native';
import {AppText} from '../ui/AppText';
import {Logo} from '../ui/Logo';

interface NotificationContentProps {
  title: string;
  body: string;
  maxBodyLineCount?: number;
}

/** The app icon, title and body, laid out as in a system notification. */
export function NotificationContent({
  title,
  body,
  maxBodyLineCount,
}: NotificationContentProps) {
  return (
    <View className="flex-row gap-3">
      <Logo size={40} />
      <View className="flex-1">
        <AppText variant="bodyStrong" tone="heading">
          {title}
        </AppText>
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={maxBodyLineCount}>
          {body}
        </AppText>
      </View>
    </View>
  );
}
