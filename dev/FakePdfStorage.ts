import {
  DiskFullError,
  type DownloadRequest,
  type PdfStorage,
} from '../src/adapters/PdfStorage';

interface FakePdfResponse {
  body: string;
  /** The size to report, so that a test needs no large body. The default is `body.length`. */
  sizeBytes?: number;
  /** The default is `sizeBytes`. Null omits the header. */
  contentLength?: number | null;
  /** What happens after `body` has been written. */
  failure?: 'disconnect' | 'no-response' | 'disk-full';
}

function waitForAbort(signal: AbortSignal): Promise<unknown> {
  return new Promise(resolve => signal.addEventListener('abort', resolve));
}

/** An in-memory directory, and the websites from which it downloads. */
export class FakePdfStorage implements PdfStorage {
  readonly responsesByUrl = new Map<string, FakePdfResponse>();
  readonly requestedUrls: string[] = [];
  readonly files = new Map<string, string>();
  /** Changing it simulates the move of the app's container by an iOS update. */
  rootUri = 'file:///container/';

  async downloadFile({
    url,
    path,
    signal,
    onProgress,
  }: DownloadRequest): Promise<number> {
    this.requestedUrls.push(url);
    const response = this.responsesByUrl.get(url);
    if (!response) {
      throw new Error(`GET ${url} returned status 404`);
    }
    const {body, sizeBytes = body.length, failure} = response;
    const {contentLength = sizeBytes} = response;
    this.files.set(path, body);
    onProgress({receivedBytes: sizeBytes, totalBytes: contentLength});
    if (failure === 'no-response' && !signal.aborted) {
      await waitForAbort(signal);
    }
    if (failure === 'disk-full') {
      throw new DiskFullError(`No space left for ${path}`);
    }
    if (failure || signal.aborted) {
      throw new Error(`Download of ${url} was interrupted`);
    }
    return sizeBytes;
  }

  async readPrefix(path: string, byteCount: number): Promise<string> {
    return this.readFile(path).slice(0, byteCount);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    this.files.set(targetPath, this.readFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async listPaths(): Promise<string[]> {
    return [...this.files.keys()];
  }

  getFileUri(path: string): string {
    return `${this.rootUri}${path}`;
  }

  private readFile(path: string): string {
    const content = this.files.get(path);
    if (content === undefined) {
      throw new Error(`No file at path ${path}`);
    }
    return content;
  }
}
