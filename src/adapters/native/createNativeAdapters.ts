import type {Adapters} from '../adapters.types';
import {createPushService} from './createPushService';

export function createNativeAdapters(): Adapters {
  return {
    getCurrentTime: Date.now,
    deviceLocale: Intl.DateTimeFormat().resolvedOptions().locale,
    pushService: createPushService(),
  };
}
