import type {Announcement} from './announcement.types';

/** Identifies one version of an announcement's PDF. */
export interface PdfSource extends Pick<Announcement, 'pdfVersion'> {
  announcementId: string;
  pdfUrl: string;
}

/** A complete, verified download. */
export interface PdfFile extends PdfSource {
  /** Relative to the root of `PdfStorage`, because iOS moves the app's container on update. */
  path: string;
  sizeBytes: number;
}
