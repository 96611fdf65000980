import notifee, {AuthorizationStatus, EventType} from 'react-native-notify-kit';
import {getPermission, requestPermission, setTapHandler} from './notifyKit';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

describe.each([
  ['getNotificationSettings', getPermission],
  ['requestPermission', requestPermission],
])('%s', (methodName, readPermission) => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s', async (statusName, expected) => {
    notifee[methodName].mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[statusName],
    });

    expect(await readPermission()).toBe(expected);
  });
});

it.each([
  ['onForegroundEvent', 'PRESS', 1],
  ['onBackgroundEvent', 'PRESS', 1],
  ['onForegroundEvent', 'DELIVERED', 0],
  ['onBackgroundEvent', 'DISMISSED', 0],
])('%s with %s reports %i taps', async (methodName, typeName, expected) => {
  const onTap = jest.fn();
  setTapHandler(onTap);
  const [observer] = notifee[methodName].mock.lastCall;

  await observer({type: EventType[typeName], detail: {notification: {}}});

  expect(onTap).toHaveBeenCalledTimes(expected);
});
