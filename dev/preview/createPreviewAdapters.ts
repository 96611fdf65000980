import type {Adapters} from '../../src/adapters/adapters.types';
import {FakeReminderScheduler} from '../FakeReminderScheduler';
import {createPreviewPushService} from './createPreviewPushService';
import {PreviewPdfRenderer} from './PreviewPdfRenderer';
import {previewPdfStorage} from './previewPdfStorage';
import {previewShareService} from './previewShareService';
import {useRootFontScale} from './useRootFontScale';

export function createPreviewAdapters(): Adapters {
  return {
    getCurrentTime: () => Date.now(),
    deviceLocale: navigator.language,
    useFontScale: useRootFontScale,
    pushService: createPreviewPushService(),
    reminderScheduler: new FakeReminderScheduler(),
    pdfStorage: previewPdfStorage,
    PdfRenderer: PreviewPdfRenderer,
    shareService: previewShareService,
  };
}
