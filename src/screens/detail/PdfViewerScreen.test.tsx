import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {launchDetail, PDF_BODY, servePdf} from '../../../test/detail';
import {adapters, setAirplaneMode} from '../../../test/device';
import {buildAnnouncement} from '../../../test/factories';
import {pressButton} from '../../../test/press';

const {pdfUrl, sourceUrl} = buildAnnouncement();

async function launchViewer(response = {}, overrides = {}) {
  servePdf(response);
  await launchDetail(overrides);
  pressButton('View PDF');
}

async function launchLoadedViewer(overrides = {}) {
  await launchViewer({}, overrides);
  fireEvent(await screen.findByText(PDF_BODY), 'load', 42);
}

it('shows the current page and the page count', async () => {
  await launchLoadedViewer();

  fireEvent(screen.getByText(PDF_BODY), 'pageChange', 7);

  expect(screen.getByText('7 / 42')).toBeOnTheScreen();
});

it.each([
  ['Zoom in', 1.5],
  ['Zoom out', 1],
])('%s sets the initial zoom to %d', async (buttonName, expectedZoom) => {
  await launchLoadedViewer();

  pressButton(buttonName);

  expect(screen.getByText(PDF_BODY)).toHaveProp('zoom', expectedZoom);
});

it('shows the progress of the download', async () => {
  await launchViewer({
    sizeBytes: 512 * 1024,
    contentLength: 2 * 1024 * 1024,
    failure: 'no-response',
  });

  await screen.findByText('512 KB / 2 MB');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 25});
});

it.each([
  ['[정정] 수원/용인 ../모집공고(2차)', '정정 수원 용인 모집공고(2차).pdf'],
  ['가'.repeat(200), `${'가'.repeat(70)}.pdf`],
  ['../..', 'PDF.pdf'],
])('shares the file of "%s" under a safe name', async (title, expectedName) => {
  await launchLoadedViewer({title});
  const [path] = adapters.pdfStorage.files.keys();

  pressButton('Share');

  expect(adapters.shareService.sharePdf).toHaveBeenCalledWith(
    adapters.pdfStorage.getFileUri(path),
    expectedName,
  );
});

it.each([
  ['disconnect', 'Could not download the PDF'],
  ['disk-full', 'Not enough storage'],
])('renders on retry after the failure %s', async (failure, message) => {
  await launchViewer({failure});
  await screen.findByText(message);
  servePdf();

  pressButton('Retry');

  expect(await screen.findByText(PDF_BODY)).toBeOnTheScreen();
});

it('reports a file that the renderer cannot open', async () => {
  await launchLoadedViewer();

  fireEvent(screen.getByText(PDF_BODY), 'error');

  expect(screen.getByText('Could not open the PDF')).toBeOnTheScreen();
});

it('opens a file above 30 MB in the browser', async () => {
  await launchViewer({sizeBytes: 40_000_000, contentLength: null});

  await screen.findByText('This PDF is larger than 30 MB');

  await waitFor(() => expect(Linking.openURL.mock.calls).toEqual([[pdfUrl]]));
});

it('offers the official site for an announcement without a PDF', async () => {
  await launchViewer({}, {pdfUrl: null});
  await screen.findByText('This announcement has no PDF');

  pressButton('Open official site');

  expect(Linking.openURL).toHaveBeenCalledWith(sourceUrl);
});

it('keeps an open document when the network is lost', async () => {
  await launchLoadedViewer();

  await setAirplaneMode(true);

  expect(screen.getByText(PDF_BODY)).toBeOnTheScreen();
});

it('deletes a file that was only viewed', async () => {
  await launchLoadedViewer();

  pressButton('Back');

  await waitFor(() => expect(adapters.pdfStorage.files.size).toBe(0));
});

it('cancels the download when the viewer closes', async () => {
  await launchViewer({failure: 'no-response'});
  await waitFor(() => expect(adapters.pdfStorage.files.size).toBe(1));

  pressButton('Back');

  await waitFor(() => expect(adapters.pdfStorage.files.size).toBe(0));
});
