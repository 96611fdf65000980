import type {PushService} from '../../src/adapters/PushService';
import {FakePushService} from '../FakePushService';

export function createPreviewPushService(): PushService {
  return new FakePushService();
}
