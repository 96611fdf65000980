import {useWindowDimensions} from 'react-native';
import type {Adapters} from '../adapters.types';
import type {PushService} from '../PushService';
import {createPushService} from './createPushService';
import {NativePdfRenderer} from './NativePdfRenderer';
import {nativePdfStorage} from './nativePdfStorage';
import {nativeReminderScheduler} from './nativeReminderScheduler';
import {nativeShareService} from './nativeShareService';

export function createNativeAdapters(
  pushService: PushService = createPushService(),
): Adapters {
  return {
    getCurrentTime: Date.now,
    deviceLocale: Intl.DateTimeFormat().resolvedOptions().locale,
    useFontScale: () => useWindowDimensions().fontScale,
    pushService,
    reminderScheduler: nativeReminderScheduler,
    // Metro inlines a named import at its point of use, so these getters keep the PDF, file and
    // share libraries from being evaluated at start-up.
    get pdfStorage() {
      return nativePdfStorage;
    },
    get PdfRenderer() {
      return NativePdfRenderer;
    },
    get shareService() {
      return nativeShareService;
    },
  };
}
