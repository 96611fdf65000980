import type {Adapters} from '../../src/adapters/adapters.types';
import {createPreviewPushService} from './createPreviewPushService';

export function createPreviewAdapters(): Adapters {
  return {
    getCurrentTime: () => Date.now(),
    deviceLocale: navigator.language,
    pushService: createPreviewPushService(),
  };
}
