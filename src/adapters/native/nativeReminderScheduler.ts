import {t} from 'i18next';
import escapeHtml from 'lodash-es/escape';
import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
} from 'react-native-notify-kit';
import type {ReminderScheduler} from '../ReminderScheduler';

const CHANNEL_ID = 'reminders';

/** On Android, the library parses a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export const nativeReminderScheduler: ReminderScheduler = {
  isChannelBlocked: () => notifee.isChannelBlocked(CHANNEL_ID),

  getScheduledIds: () => notifee.getTriggerNotificationIds(),

  async scheduleReminder({id, announcementId, triggerAt, title, body}) {
    // Does nothing on iOS. For an existing channel, it updates the name to the current language.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: t('reminders.title'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: {announcementId},
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
          style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
        // Fires in Doze mode too, and needs no exact alarm permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },

  cancelReminder: id => notifee.cancelTriggerNotification(id),
};
