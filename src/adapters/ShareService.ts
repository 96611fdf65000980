/** Opens the system share sheet. Dismissing the sheet is not an error. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  /** The recipient sees `fileName`, which must not contain a path separator. */
  sharePdf(fileUri: string, fileName: string): Promise<void>;
}
