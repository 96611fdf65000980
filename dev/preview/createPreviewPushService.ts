import type {
  NotificationPermission,
  PushService,
} from '../../src/adapters/PushService';
import {connectToPushGateway} from '../connectToPushGateway';
import {FakePushService} from '../FakePushService';
import {PERMISSION_KEY, TOKEN_KEY} from './pushStorageKeys';
import {PUSH_GATEWAY_URL} from './serverUrls';

/** Keeps the permission across page loads. A request is granted unless an answer is stored. */
class PreviewPushService extends FakePushService {
  async getPermission(): Promise<NotificationPermission> {
    return localStorage[PERMISSION_KEY] ?? 'undetermined';
  }

  async requestPermission(): Promise<NotificationPermission> {
    localStorage[PERMISSION_KEY] ??= 'granted';
    return this.getPermission();
  }
}

export function createPreviewPushService(): PushService {
  localStorage[TOKEN_KEY] ??= `dev-token-${crypto.randomUUID().slice(-12)}`;
  const pushService = new PreviewPushService(localStorage[TOKEN_KEY]);
  connectToPushGateway(pushService, PUSH_GATEWAY_URL);
  return pushService;
}
