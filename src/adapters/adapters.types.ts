import type {PdfRenderer} from './PdfRenderer';
import type {PdfStorage} from './PdfStorage';
import type {PushService} from './PushService';
import type {ReminderScheduler} from './ReminderScheduler';
import type {ShareService} from './ShareService';

/** The device capabilities that an entry point passes to `App`. */
export interface Adapters {
  /** Returns milliseconds since the epoch. */
  getCurrentTime: () => number;
  /** A BCP 47 tag, such as `ko-KR`. */
  deviceLocale: string;
  /** The system's text size as a multiple of the default. */
  useFontScale: () => number;
  pushService: PushService;
  reminderScheduler: ReminderScheduler;
  pdfStorage: PdfStorage;
  PdfRenderer: PdfRenderer;
  shareService: ShareService;
}
