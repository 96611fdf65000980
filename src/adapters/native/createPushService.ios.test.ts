import PushNotificationIOS from '@react-native-community/push-notification-ios';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';
import {createPushService} from './createPushService.ios';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
// The library publishes no mock, so its real JavaScript runs on a stub of its native module.
jest.mock('@react-native-community/push-notification-ios', () => {
  require('react-native').NativeModules.RNCPushNotificationIOS = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermissions: jest.fn(async () => ({alert: true})),
  };
  return jest.requireActual('@react-native-community/push-notification-ios');
});

const {requestPermissions} = NativeModules.RNCPushNotificationIOS;
const handler = jest.fn();

function emitToken(deviceToken) {
  DeviceEventEmitter.emit('remoteNotificationsRegistered', {deviceToken});
}

afterEach(() => {
  ['register', 'registrationError', 'notification'].forEach(eventName =>
    PushNotificationIOS.removeEventListener(eventName),
  );
});

it('registers with APNs and returns the token', async () => {
  requestPermissions.mockImplementationOnce(async () => emitToken('0a1b'));

  expect(await createPushService().getToken()).toBe('0a1b');
});

it('rejects when APNs refuses the registration', async () => {
  const tokenPromise = createPushService().getToken();

  DeviceEventEmitter.emit('remoteNotificationRegistrationError', {
    message: 'no valid aps-environment entitlement',
  });

  await expect(tokenPromise).rejects.toThrow('aps-environment');
});

it('rejects when the authorization request fails', async () => {
  requestPermissions.mockRejectedValueOnce(new Error('request failed'));

  await expect(createPushService().getToken()).rejects.toThrow(
    'request failed',
  );
});

it('rejects when APNs does not answer', async () => {
  jest.useFakeTimers();
  const tokenPromise = createPushService().getToken();

  jest.runOnlyPendingTimers();

  await expect(tokenPromise).rejects.toThrow('timed out');
});

it('reports only an unrequested token as a refresh', async () => {
  const pushService = createPushService();
  pushService.onTokenRefresh(handler);
  requestPermissions.mockImplementationOnce(async () => emitToken('0a1b'));
  await pushService.getToken();

  emitToken('2c3d');

  expect(handler.mock.calls).toEqual([['2c3d']]);
});

it('reports a foreground push', () => {
  const alert = {title: '수원시 행복주택 새 공고', body: '접수 1.11 ~ 1.15'};
  createPushService().onMessage(handler);

  DeviceEventEmitter.emit('remoteNotificationReceived', {
    aps: {alert, sound: 'default'},
    announcementId: 'gh-1',
    remote: true,
  });

  expect(handler).toHaveBeenCalledWith({...alert, announcementId: 'gh-1'});
});

it('keeps the tap of a cold start until the app subscribes', async () => {
  const pushService = createPushService();
  const [observer] = notifee.onBackgroundEvent.mock.lastCall;
  await observer({
    type: EventType.PRESS,
    detail: {notification: {data: {announcementId: 'gh-1'}}},
  });

  pushService.onOpen(handler);

  expect(handler.mock.calls).toEqual([['gh-1']]);
});
