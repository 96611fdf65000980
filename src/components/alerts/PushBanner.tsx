import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PushMessage} from '../../adapters/PushService';
import {
  openAlertsScreen,
  openNotification,
} from '../../navigation/openNotification';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import {useIsLargeText} from '../ui/LargeTextContext';
import {Logo} from '../ui/Logo';

interface PushBannerProps {
  message: PushMessage;
  otherMessageCount: number;
  onDismiss: () => void;
}

function OtherMessagesLink({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  return (
    <Pressable
      role="link"
      onPress={onPress}
      className="min-h-12 justify-center active:opacity-60">
      <AppText variant="captionStrong" tone="accent-on-featured">
        {t('alerts.banner.showOthers', {count})}
      </AppText>
    </Pressable>
  );
}

/** Has no timeout, because Android puts no copy of a foreground push in the notification drawer. */
export function PushBanner({
  message,
  otherMessageCount,
  onDismiss,
}: PushBannerProps) {
  const {t} = useTranslation();
  const {top, left, right} = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  function openMessage() {
    onDismiss();
    openNotification(message.announcementId);
  }

  function openOtherMessages() {
    onDismiss();
    openAlertsScreen();
  }

  return (
    <View className="absolute mx-3 mt-2" style={{top, left, right}}>
      <Animated.View entering={FadeInUp}>
        <View
          role="region"
          aria-label={t('alerts.banner.label')}
          className="rounded-card bg-surface-featured">
          <View className="flex-row items-center gap-1 pl-3.5 pr-0.5">
            <Logo size={28} />
            <AppText
              variant="caption"
              tone="on-featured-muted"
              numberOfLines={1}
              className="flex-1">
              {t('alerts.banner.sender')}
            </AppText>
            {otherMessageCount > 0 && (
              <OtherMessagesLink
                count={otherMessageCount}
                onPress={openOtherMessages}
              />
            )}
            <IconButton
              icon="close"
              color="on-featured-muted"
              label={t('common.close')}
              onPress={onDismiss}
            />
          </View>
          <Pressable
            role="button"
            onPress={openMessage}
            className="-mt-2 min-h-[74px] justify-center px-[18px] pb-4 active:opacity-60">
            <AppText variant="bodyStrong" tone="on-featured">
              {message.title}
            </AppText>
            {/* The dates get their own line, so that a long title cannot truncate them. */}
            {message.body.split(' · ').map(line => (
              <AppText
                key={line}
                variant="caption"
                tone="on-featured-muted"
                numberOfLines={isLargeText ? 2 : 1}>
                {line}
              </AppText>
            ))}
          </Pressable>
        </View>
      </Animated.View>
    </View>
  );
}
