import {getApps} from '@react-native-firebase/app';
import * as firebase from '@react-native-firebase/messaging';
import notifee, {AndroidImportance, EventType} from 'react-native-notify-kit';
import {createPushService} from './createPushService.android';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
// The Firebase packages publish no mock.
jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{name: '[DEFAULT]'}]),
}));
jest.mock('@react-native-firebase/messaging', () => ({
  getInitialNotification: jest.fn(),
  getMessaging: jest.fn(() => ({})),
  getToken: jest.fn(async () => 'fcm-token'),
  onMessage: jest.fn(),
  onNotificationOpenedApp: jest.fn(),
  onTokenRefresh: jest.fn(),
  setAutoInitEnabled: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));

const PUSH = {
  messageId: 'message-1',
  notification: {title: '수원시 행복주택 새 공고', body: '접수 1.11 ~ 1.15'},
  data: {announcementId: 'gh-1'},
};
const REMINDER = {id: 'reminder-1', data: {announcementId: 'gh-2'}};

const handler = jest.fn();

function emitEvent(registerListener, event) {
  return registerListener.mock.lastCall.at(-1)(event);
}

async function subscribeToTaps(pushService) {
  const unsubscribe = pushService.onOpen(handler);
  // Flushes the promises of both libraries' `getInitialNotification`.
  await new Promise(setImmediate);
  return unsubscribe;
}

beforeEach(() => {
  firebase.getInitialNotification.mockResolvedValue(null);
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('returns the FCM token', async () => {
  expect(await createPushService().getToken()).toBe('fcm-token');
});

it('creates the high-importance channel that the server names', async () => {
  await createPushService().getToken();

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: 'announcements',
      name: 'New announcements',
      importance: AndroidImportance.HIGH,
    }),
  );
});

it('enables Firebase only once a token is requested', async () => {
  const pushService = createPushService();
  expect(firebase.setAutoInitEnabled).not.toHaveBeenCalled();

  await pushService.getToken();

  expect(firebase.setAutoInitEnabled).toHaveBeenCalledWith({}, true);
});

it('starts without Firebase configuration, and fails only the token request', async () => {
  getApps.mockReturnValueOnce([]);
  const pushService = createPushService();
  await subscribeToTaps(pushService);

  await expect(pushService.getToken()).rejects.toThrow('google-services.json');
  expect(firebase.getMessaging).not.toHaveBeenCalled();
});

it('reports a blocked announcements channel', async () => {
  notifee.isChannelBlocked.mockImplementationOnce(
    async channelId => channelId === 'announcements',
  );

  expect(await createPushService().isChannelBlocked()).toBe(true);
});

it('reports a rotated token', () => {
  createPushService().onTokenRefresh(handler);

  emitEvent(firebase.onTokenRefresh, 'rotated-token');

  expect(handler).toHaveBeenCalledWith('rotated-token');
});

it('reports a foreground push', () => {
  createPushService().onMessage(handler);

  emitEvent(firebase.onMessage, PUSH);

  expect(handler).toHaveBeenCalledWith({
    ...PUSH.notification,
    announcementId: 'gh-1',
  });
});

it('reports the push that created the activity after the process had started', async () => {
  const pushService = createPushService();
  firebase.getInitialNotification.mockResolvedValueOnce(PUSH);

  await subscribeToTaps(pushService);

  expect(handler.mock.calls).toEqual([['gh-1']]);
});

it('reports a background tap once, although Firebase also retains it', async () => {
  await subscribeToTaps(createPushService());
  firebase.getInitialNotification.mockResolvedValueOnce(PUSH);

  await emitEvent(firebase.onNotificationOpenedApp, PUSH);

  expect(handler.mock.calls).toEqual([['gh-1']]);
});

it('reports the tap that recreates the activity, not a retained earlier one', async () => {
  const pushService = createPushService();
  const unsubscribe = await subscribeToTaps(pushService);
  firebase.getInitialNotification
    .mockResolvedValueOnce(PUSH)
    .mockResolvedValueOnce({
      messageId: 'message-3',
      data: {announcementId: 'gh-3'},
    });
  await emitEvent(firebase.onNotificationOpenedApp, PUSH);
  unsubscribe();

  await subscribeToTaps(pushService);

  expect(handler.mock.calls).toEqual([['gh-1'], ['gh-3']]);
});

it('reports the reminder that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification: REMINDER});

  await subscribeToTaps(createPushService());

  expect(handler.mock.calls).toEqual([['gh-2']]);
});

it('reports a reminder once when it arrives as an event and as the initial notification', async () => {
  const pushService = createPushService();
  notifee.getInitialNotification.mockResolvedValue({notification: REMINDER});
  await emitEvent(notifee.onBackgroundEvent, {
    type: EventType.PRESS,
    detail: {notification: REMINDER},
  });

  await subscribeToTaps(pushService);

  expect(handler.mock.calls).toEqual([['gh-2']]);
});
