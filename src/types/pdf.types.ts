/** A complete, verified download. */
export interface PdfFile {
  announcementId: string;
  pdfVersion: string | null;
  /** Relative to the root of `PdfStorage`, because iOS moves the app's container on update. */
  path: string;
  sizeBytes: number;
}

export type PdfFailure =
  | 'missing'
  | 'offline'
  | 'tooLarge'
  | 'diskFull'
  | 'downloadFailed'
  | 'unreadable';
