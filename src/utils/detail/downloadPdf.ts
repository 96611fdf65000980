import uniqueId from 'lodash-es/uniqueId';
import {
  DiskFullError,
  type DownloadProgress,
  type DownloadRequest,
  type PdfStorage,
} from '../../adapters/PdfStorage';
import type {Announcement} from '../../types/announcement.types';
import type {PdfFailure, PdfFile} from '../../types/pdf.types';
import {isWebUrl} from '../openWebLink';

export const MAX_PDF_BYTES = 30 * 1024 * 1024;
const PDF_SIGNATURE = '%PDF-';

export type PdfReference = Pick<
  Announcement,
  'id' | 'pdfUrl' | 'pdfVersion' | 'pdfSizeBytes'
>;

export interface PdfDownloadOptions
  extends Pick<DownloadRequest, 'signal' | 'onProgress'> {
  storage: PdfStorage;
  getCurrentTime: () => number;
}

class PdfError extends Error {
  constructor(readonly failure: PdfFailure, message: string) {
    super(message);
  }
}

export function classifyPdfError(error: unknown): PdfFailure {
  if (error instanceof PdfError) {
    return error.failure;
  }
  return error instanceof DiskFullError ? 'diskFull' : 'downloadFailed';
}

function checkSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new PdfError(
      'tooLarge',
      `sizeBytes ${sizeBytes} exceeds ${MAX_PDF_BYTES}`,
    );
  }
}

/** Aborts as soon as the declared or the received size exceeds the limit. Returns the size. */
async function downloadWithinLimit(
  storage: PdfStorage,
  request: DownloadRequest,
): Promise<number> {
  if (request.signal.aborted) {
    throw new Error(`Download of ${request.url} was aborted`);
  }
  const controller = new AbortController();
  request.signal.addEventListener('abort', () => controller.abort());
  let minimumSizeBytes = 0;

  function handleProgress(progress: DownloadProgress) {
    minimumSizeBytes = Math.max(
      progress.receivedBytes,
      progress.totalBytes ?? 0,
    );
    if (minimumSizeBytes > MAX_PDF_BYTES) {
      controller.abort();
    } else {
      request.onProgress(progress);
    }
  }

  const sizeBytes = await storage
    .downloadFile({
      ...request,
      signal: controller.signal,
      onProgress: handleProgress,
    })
    .catch(error => {
      checkSizeLimit(minimumSizeBytes);
      throw error;
    });
  checkSizeLimit(sizeBytes);
  if (sizeBytes < minimumSizeBytes) {
    throw new Error(`Received ${sizeBytes} of ${minimumSizeBytes} bytes`);
  }
  return sizeBytes;
}

/** Downloads to a temporary file, which is renamed only once it is complete and verified. */
export async function downloadPdf(
  {id, pdfUrl, pdfVersion, pdfSizeBytes}: PdfReference,
  {storage, getCurrentTime, signal, onProgress}: PdfDownloadOptions,
): Promise<PdfFile> {
  if (pdfUrl === null || !isWebUrl(pdfUrl)) {
    throw new PdfError('missing', `pdfUrl is not an HTTP URL: ${pdfUrl}`);
  }
  checkSizeLimit(pdfSizeBytes ?? 0);

  // The name contains no text from the server, which therefore cannot affect the path.
  const path = `${getCurrentTime()}-${uniqueId()}.pdf`;
  const temporaryPath = `${path}.part`;
  try {
    const sizeBytes = await downloadWithinLimit(storage, {
      url: pdfUrl,
      path: temporaryPath,
      signal,
      onProgress,
    });
    // An error page or a captive portal can answer with status 200.
    const prefix = await storage.readPrefix(
      temporaryPath,
      PDF_SIGNATURE.length,
    );
    if (prefix !== PDF_SIGNATURE) {
      throw new Error(`Body of ${pdfUrl} does not start with ${PDF_SIGNATURE}`);
    }
    await storage.moveFile(temporaryPath, path);
    return {announcementId: id, pdfVersion, path, sizeBytes};
  } finally {
    await storage.deleteFile(temporaryPath);
  }
}
