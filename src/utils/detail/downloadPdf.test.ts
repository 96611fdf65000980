import {PDF_BODY, servePdf} from '../../../test/detail';
import {adapters} from '../../../test/device';
import {buildAnnouncement} from '../../../test/factories';
import {classifyPdfError, downloadPdf, MAX_PDF_BYTES} from './downloadPdf';

function startDownload(overrides = {}, signal = new AbortController().signal) {
  return downloadPdf(buildAnnouncement(overrides), {
    storage: adapters.pdfStorage,
    getCurrentTime: adapters.getCurrentTime,
    signal,
    onProgress: () => {},
  });
}

it('leaves only the verified file', async () => {
  servePdf();

  const {path} = await startDownload();

  expect([...adapters.pdfStorage.files]).toEqual([[path, PDF_BODY]]);
});

it('keeps the id and version out of the path', async () => {
  servePdf();

  const {path} = await startDownload({id: '../gh-1', pdfVersion: '%2F..'});

  expect(path).toMatch(/^[\d-]+\.pdf$/);
});

it('accepts a file of exactly 30 MB', async () => {
  servePdf({sizeBytes: MAX_PDF_BYTES});

  expect(await startDownload()).toMatchObject({sizeBytes: MAX_PDF_BYTES});
});

it.each([
  ['an error page with status 200', {body: '<html>'}, 'downloadFailed'],
  ['an empty body', {body: ''}, 'downloadFailed'],
  ['a truncated body', {contentLength: 9000}, 'downloadFailed'],
  ['a lost connection', {failure: 'disconnect'}, 'downloadFailed'],
  ['a full disk', {failure: 'disk-full'}, 'diskFull'],
  [
    'a Content-Length above the limit',
    {contentLength: MAX_PDF_BYTES + 1, failure: 'no-response'},
    'tooLarge',
  ],
  [
    'an endless body without Content-Length',
    {sizeBytes: MAX_PDF_BYTES + 1, contentLength: null, failure: 'no-response'},
    'tooLarge',
  ],
])(
  'rejects %s and leaves no file',
  async (_description, response, expectedFailure) => {
    servePdf(response);

    const failure = await startDownload().catch(classifyPdfError);

    expect(failure).toBe(expectedFailure);
    expect(adapters.pdfStorage.files.size).toBe(0);
  },
);

it.each([
  [{pdfSizeBytes: MAX_PDF_BYTES + 1}, 'tooLarge'],
  [{pdfUrl: null}, 'missing'],
  [{pdfUrl: 'file:///data/1.pdf'}, 'missing'],
])('refuses %j without a request', async (overrides, expectedFailure) => {
  const failure = await startDownload(overrides).catch(classifyPdfError);

  expect(failure).toBe(expectedFailure);
  expect(adapters.pdfStorage.requestedUrls).toEqual([]);
});

it('sends no request when the signal is already aborted', async () => {
  servePdf();

  await expect(startDownload({}, AbortSignal.abort())).rejects.toThrow(
    'aborted',
  );

  expect(adapters.pdfStorage.requestedUrls).toEqual([]);
});
