import {Platform} from 'react-native';
import notifee, {AlarmType, TriggerType} from 'react-native-notify-kit';
import {nativeReminderScheduler} from './nativeReminderScheduler';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const REMINDER = {
  id: 'gh-1.deadline',
  announcementId: 'gh-1',
  triggerAt: 1_800_000_000_000,
  title: '오늘 17:00 마감 예정',
  body: '<A1블록> 모집공고',
};

async function scheduleReminder() {
  await nativeReminderScheduler.scheduleReminder(REMINDER);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return {notification, trigger};
}

it('uses an inexact alarm that fires while the device is idle', async () => {
  const {trigger} = await scheduleReminder();

  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.triggerAt,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

it('makes a tap report the announcement id', async () => {
  const {notification} = await scheduleReminder();

  expect(notification).toMatchObject({
    data: {announcementId: 'gh-1'},
    android: {pressAction: {id: 'default'}},
  });
});

it('creates the channel that the notification uses', async () => {
  const {notification} = await scheduleReminder();

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: notification.android.channelId,
      name: 'Deadline reminders',
    }),
  );
});

it.each([
  ['android', '&lt;A1블록&gt; 모집공고'],
  ['ios', '<A1블록> 모집공고'],
])('passes angle brackets as text on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const {notification} = await scheduleReminder();

  expect(notification.body).toBe(expectedBody);
});

it('cancels the trigger and leaves a displayed notification', async () => {
  await nativeReminderScheduler.cancelReminder(REMINDER.id);

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(REMINDER.id);
});

it('reports a blocked reminders channel', async () => {
  notifee.isChannelBlocked.mockImplementationOnce(
    async channelId => channelId === 'reminders',
  );

  expect(await nativeReminderScheduler.isChannelBlocked()).toBe(true);
});
