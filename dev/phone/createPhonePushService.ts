import {createPushService} from '../../src/adapters/native/createPushService';
import type {PushService} from '../../src/adapters/PushService';
import {connectToPushGateway} from '../connectToPushGateway';
import {FakePushService} from '../FakePushService';

// The development server runs its fake push gateway this many ports above the API.
const GATEWAY_PORT_OFFSET = 2;

/**
 * Takes the token and the pushes from the fake gateway. Permission and taps stay native, because
 * reminders are real notifications.
 */
export function createPhonePushService(apiBaseUrl: string): PushService {
  const nativePushService = createPushService();
  const fakePushService = new FakePushService(
    `dev-token-${nativePushService.platform}`,
  );
  const {hostname, port} = new URL(apiBaseUrl);
  connectToPushGateway(
    fakePushService,
    `ws://${hostname}:${Number(port) + GATEWAY_PORT_OFFSET}`,
  );
  return {
    ...nativePushService,
    platform: fakePushService.platform,
    getToken: () => fakePushService.getToken(),
    onTokenRefresh: fakePushService.onTokenRefresh,
    onMessage: fakePushService.onMessage,
  };
}
