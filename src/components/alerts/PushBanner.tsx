import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PushMessage} from '../../adapters/PushService';
import {
  openAlertsScreen,
  openNotification,
} from '../../navigation/openNotification';
import {IconButton} from '../ui/IconButton';
import {TextLink} from '../ui/TextLink';
import {NotificationContent} from './NotificationContent';

interface PushBannerProps {
  message: PushMessage;
  otherMessageCount: number;
  onDismiss: () => void;
}

/** Has no timeout, because Android puts no copy of a foreground push in the notification drawer. */
export function PushBanner({
  message,
  otherMessageCount,
  onDismiss,
}: PushBannerProps) {
  const {t} = useTranslation();
  const {top, left, right} = useSafeAreaInsets();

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
          className="rounded-card border-2 border-accent bg-surface">
          <View className="flex-row items-start">
            <Pressable
              role="button"
              onPress={openMessage}
              className="flex-1 py-3.5 pl-3.5 active:opacity-60">
              <NotificationContent
                title={message.title}
                body={message.body}
                maxBodyLineCount={4}
              />
            </Pressable>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onDismiss}
            />
          </View>
          {otherMessageCount > 0 && (
            <View className="border-t border-border px-4 py-2.5">
              <TextLink
                label={t('alerts.banner.showOthers', {
                  count: otherMessageCount,
                })}
                onPress={openOtherMessages}
              />
            </View>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
