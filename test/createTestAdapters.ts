import {FakePushService} from '../dev/FakePushService';

export function createTestAdapters(getCurrentTime) {
  return {
    getCurrentTime,
    deviceLocale: 'en-US',
    pushService: new FakePushService(),
  };
}
