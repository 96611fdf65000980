import * as fileSystem from '@dr.pogodin/react-native-fs';
import {waitFor} from '@testing-library/react-native';
import {DiskFullError} from '../PdfStorage';
import {nativePdfStorage} from './nativePdfStorage';

// The library publishes no mock.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readdir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

const JOB_ID = 7;
const PDF_URL = 'https://gh.test/1.pdf';
const respondNever = () => new Promise(() => {});

function startDownload(respond, overrides = {}) {
  fileSystem.downloadFile.mockImplementation(() => ({
    jobId: JOB_ID,
    promise: respond(),
  }));
  return nativePdfStorage.downloadFile({
    url: PDF_URL,
    path: '1.part',
    signal: new AbortController().signal,
    onProgress: () => {},
    ...overrides,
  });
}

async function waitForDownloadOptions() {
  await waitFor(() => expect(fileSystem.downloadFile).toHaveBeenCalled());
  return fileSystem.downloadFile.mock.lastCall[0];
}

it('downloads into the PDF directory and returns the size', async () => {
  const sizeBytes = await startDownload(async () => ({
    statusCode: 200,
    bytesWritten: 512,
  }));

  expect(sizeBytes).toBe(512);
  expect(await waitForDownloadOptions()).toMatchObject({
    fromUrl: PDF_URL,
    toFile: '/documents/pdfs/1.part',
  });
});

it('excludes the directory from iCloud backup', async () => {
  await nativePdfStorage.listPaths();

  expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/pdfs', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('rejects an error status, with which the library resolves', async () => {
  await expect(
    startDownload(async () => ({statusCode: 404, bytesWritten: 0})),
  ).rejects.toThrow('status 404');
});

it('reports an unknown content length as null', async () => {
  const onProgress = jest.fn();
  startDownload(respondNever, {onProgress});
  const {progress} = await waitForDownloadOptions();

  progress({bytesWritten: 100, contentLength: -1});

  expect(onProgress).toHaveBeenCalledWith({
    receivedBytes: 100,
    totalBytes: null,
  });
});

it('stops the job on abort', async () => {
  const controller = new AbortController();
  startDownload(respondNever, {signal: controller.signal});
  await waitForDownloadOptions();

  controller.abort();

  expect(fileSystem.stopDownload).toHaveBeenCalledWith(JOB_ID);
});

it('rejects when iOS reports the failed download as resumable', async () => {
  const download = startDownload(respondNever);
  const {resumable} = await waitForDownloadOptions();

  resumable();

  await expect(download).rejects.toThrow('interrupted');
});

it.each([
  ['RNFS', 'write failed: ENOSPC (No space left on device)', true],
  ['NSPOSIXErrorDomain:28', '기기에 남은 공간이 없습니다', true],
  ['NSCocoaErrorDomain:640', '공간이 부족합니다', true],
  ['NSURLErrorDomain:-1001', 'The request timed out.', false],
])('classifies the error %s', async (code, message, isDiskFull) => {
  const nativeError = Object.assign(new Error(message), {code});

  const error = await startDownload(() => Promise.reject(nativeError)).catch(
    reason => reason,
  );

  expect(error instanceof DiskFullError).toBe(isDiskFull);
});

it.each([
  [true, [['/documents/pdfs/1.pdf']]],
  [false, []],
])('unlinks a file only if it exists: %s', async (isPresent, expectedCalls) => {
  fileSystem.exists.mockResolvedValue(isPresent);

  await nativePdfStorage.deleteFile('1.pdf');

  expect(fileSystem.unlink.mock.calls).toEqual(expectedCalls);
});

it('reads a prefix from position 0', async () => {
  await nativePdfStorage.readPrefix('1.part', 5);

  expect(fileSystem.read).toHaveBeenCalledWith(
    '/documents/pdfs/1.part',
    5,
    0,
    'ascii',
  );
});

it('moves a file within the directory', async () => {
  await nativePdfStorage.moveFile('1.part', '1.pdf');

  expect(fileSystem.moveFile).toHaveBeenCalledWith(
    '/documents/pdfs/1.part',
    '/documents/pdfs/1.pdf',
  );
});
