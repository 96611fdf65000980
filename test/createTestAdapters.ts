import {FakePdfStorage} from '../dev/FakePdfStorage';
import {FakePushService} from '../dev/FakePushService';
import {FakeReminderScheduler} from '../dev/FakeReminderScheduler';
import {createTestPdfRenderer} from './createTestPdfRenderer';

export function createTestAdapters(getCurrentTime) {
  const pdfStorage = new FakePdfStorage();
  return {
    getCurrentTime,
    deviceLocale: 'en-US',
    useFontScale: () => 1,
    pushService: new FakePushService(),
    reminderScheduler: new FakeReminderScheduler(),
    pdfStorage,
    PdfRenderer: createTestPdfRenderer(pdfStorage),
    shareService: {
      shareText: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
    },
  };
}
