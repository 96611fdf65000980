import {
  DocumentDirectoryPath,
  downloadFile,
  type DownloadResultT,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {REQUEST_TIMEOUT_MS} from '../../api/client';
import {
  DiskFullError,
  type DownloadRequest,
  type PdfStorage,
} from '../PdfStorage';

const ROOT_DIRECTORY = `${DocumentDirectoryPath}/pdfs`;
const PROGRESS_INTERVAL_MS = 100;
// ENOSPC and NSFileWriteOutOfSpaceError. Android reports ENOSPC only in the error's message.
const IOS_DISK_FULL_CODES = ['NSPOSIXErrorDomain:28', 'NSCocoaErrorDomain:640'];

function resolvePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

function createRootDirectory(): Promise<void> {
  return mkdir(ROOT_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
}

function translateError(error: Error & {code?: string}): Error {
  const isDiskFull =
    IOS_DISK_FULL_CODES.includes(error.code ?? '') ||
    error.message.includes('ENOSPC');
  return isDiskFull ? new DiskFullError(error.message) : error;
}

function runDownload({
  url,
  path,
  signal,
  onProgress,
}: DownloadRequest): Promise<DownloadResultT> {
  function reportProgress(receivedBytes: number, contentLength: number) {
    const totalBytes = contentLength > 0 ? contentLength : null;
    onProgress({receivedBytes, totalBytes});
  }

  return new Promise((resolve, reject) => {
    const rejectAsInterrupted = () =>
      reject(new Error(`Download of ${url} was interrupted`));
    if (signal.aborted) {
      return rejectAsInterrupted();
    }
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile: resolvePath(path),
      cacheable: false,
      connectionTimeout: REQUEST_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: event => reportProgress(0, event.contentLength),
      progress: event =>
        reportProgress(event.bytesWritten, event.contentLength),
      // When iOS could resume a failed download, the library calls this and never settles `promise`.
      resumable: rejectAsInterrupted,
    });
    signal.addEventListener('abort', () => stopDownload(jobId));
    promise.then(resolve, error => reject(translateError(error)));
  });
}

export const nativePdfStorage: PdfStorage = {
  async downloadFile(request) {
    await createRootDirectory();
    const {statusCode, bytesWritten} = await runDownload(request);
    if (statusCode !== 200) {
      throw new Error(`GET ${request.url} returned status ${statusCode}`);
    }
    return bytesWritten;
  },

  readPrefix: (path, byteCount) =>
    read(resolvePath(path), byteCount, 0, 'ascii'),

  moveFile: (sourcePath, targetPath) =>
    moveFile(resolvePath(sourcePath), resolvePath(targetPath)),

  async deleteFile(path) {
    if (await exists(resolvePath(path))) {
      await unlink(resolvePath(path));
    }
  },

  async listPaths() {
    await createRootDirectory();
    return readdir(ROOT_DIRECTORY);
  },

  getFileUri: path => `file://${resolvePath(path)}`,
};
