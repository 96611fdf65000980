export interface DownloadProgress {
  receivedBytes: number;
  /** Null when the response has no Content-Length. */
  totalBytes: number | null;
}

export interface DownloadRequest {
  url: string;
  path: string;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

export class DiskFullError extends Error {}

/** One private directory that is excluded from backups. Every `path` is relative to it. */
export interface PdfStorage {
  /**
   * Resolves to the number of bytes written. Rejects on a status other than 200 and on abort, and
   * with `DiskFullError` when a write fails for lack of space. A partial file can remain.
   */
  downloadFile(request: DownloadRequest): Promise<number>;
  /** Reads the first `byteCount` bytes as ASCII. */
  readPrefix(path: string, byteCount: number): Promise<string>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
  /** For `PdfRenderer` and `ShareService`. It is valid only until the app exits. */
  getFileUri(path: string): string;
}
