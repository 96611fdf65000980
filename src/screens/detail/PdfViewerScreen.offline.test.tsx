import {screen, waitFor} from '@testing-library/react-native';
import {openSettings} from '../../../test/alerts';
import {restartApp} from '../../../test/app';
import {
  downloadPdfFromDetail,
  launchDetail,
  openDetail,
  PDF_BODY,
  servePdf,
  updateAnnouncement,
} from '../../../test/detail';
import {adapters, setAirplaneMode} from '../../../test/device';
import {pressButton} from '../../../test/press';

const NOT_SAVED_MESSAGE = 'PDF not saved for offline use.';

function getFileContents() {
  return [...adapters.pdfStorage.files.values()];
}

async function restartIntoViewer() {
  await restartApp();
  await openDetail();
  pressButton('View PDF');
}

async function disconnectNetwork() {
  adapters.pdfStorage.responsesByUrl.clear();
  await setAirplaneMode(true);
}

beforeEach(() => launchDetail());

it('acceptance 6: a downloaded PDF renders in airplane mode', async () => {
  await downloadPdfFromDetail();

  await disconnectNetwork();
  await restartIntoViewer();

  expect(await screen.findByText(PDF_BODY)).toBeOnTheScreen();
  expect(screen.getByText('Available offline')).toBeOnTheScreen();
});

it('acceptance 7: a PDF that was never downloaded shows a message in airplane mode', async () => {
  await disconnectNetwork();

  pressButton('View PDF');

  expect(await screen.findByText(NOT_SAVED_MESSAGE)).toBeOnTheScreen();
});

it('renders as soon as the network returns', async () => {
  await disconnectNetwork();
  pressButton('View PDF');
  await screen.findByText(NOT_SAVED_MESSAGE);
  servePdf();

  await setAirplaneMode(false);

  expect(await screen.findByText(PDF_BODY)).toBeOnTheScreen();
});

it('finds a saved file after the container of the app has moved', async () => {
  await downloadPdfFromDetail();
  await disconnectNetwork();

  adapters.pdfStorage.rootUri = 'file:///new-container/';
  await restartIntoViewer();

  expect(await screen.findByText(PDF_BODY)).toBeOnTheScreen();
});

it('treats a saved file that has disappeared as not saved', async () => {
  await downloadPdfFromDetail();
  await disconnectNetwork();
  adapters.pdfStorage.files.clear();

  pressButton('View PDF');

  expect(await screen.findByText(NOT_SAVED_MESSAGE)).toBeOnTheScreen();
});

describe('when the app is killed during a download', () => {
  // A killed process runs no cleanup, so this download ignores its abort signal and never settles.
  async function startInterruptedDownload(buttonName) {
    jest
      .spyOn(adapters.pdfStorage, 'downloadFile')
      .mockImplementationOnce(({path}) => {
        adapters.pdfStorage.files.set(path, '%PDF-1.7 partial');
        return new Promise(() => {});
      });
    pressButton(buttonName);
    await waitFor(() =>
      expect(getFileContents()).toContain('%PDF-1.7 partial'),
    );
  }

  it('does not treat the partial file as saved', async () => {
    await startInterruptedDownload('View PDF');

    await restartApp();
    await disconnectNetwork();
    await openDetail();
    pressButton('View PDF');

    expect(await screen.findByText(NOT_SAVED_MESSAGE)).toBeOnTheScreen();
  });

  it('deletes the partial file and downloads again', async () => {
    await startInterruptedDownload('View PDF');
    servePdf();

    await restartIntoViewer();

    await screen.findByText(PDF_BODY);
    expect(getFileContents()).toEqual([PDF_BODY]);
  });

  it('keeps the saved version that was being replaced', async () => {
    await downloadPdfFromDetail();
    updateAnnouncement({pdfVersion: 'v2'});
    pressButton('View PDF');
    await screen.findByText(/get the new version/);
    await startInterruptedDownload(/get the new version/);

    await restartIntoViewer();

    expect(await screen.findByText(PDF_BODY)).toBeOnTheScreen();
  });
});

describe('when a correction replaces a saved file', () => {
  const CORRECTED_BODY = '%PDF-1.7 corrected version';

  beforeEach(async () => {
    await downloadPdfFromDetail();
    updateAnnouncement({pdfVersion: 'v2'});
    pressButton('View PDF');
    await screen.findByText(/get the new version/);
  });

  it('saves the new version in place of the old one', async () => {
    servePdf({body: CORRECTED_BODY});

    pressButton(/get the new version/);

    await screen.findByText(CORRECTED_BODY);
    expect(screen.getByText('Available offline')).toBeOnTheScreen();
    expect(getFileContents()).toEqual([CORRECTED_BODY]);
  });

  it('keeps the old version if the download fails', async () => {
    servePdf({body: CORRECTED_BODY, failure: 'disconnect'});

    pressButton(/get the new version/);

    await screen.findByText('Could not download the PDF');
    expect(await screen.findByText(PDF_BODY)).toBeOnTheScreen();
  });
});

describe('Clear PDFs', () => {
  beforeEach(async () => {
    await downloadPdfFromDetail({sizeBytes: 1_759_994});
    pressButton('Back');
    await openSettings();
    pressButton(/1 file · 1.7 MB/);
  });

  it('acceptance 12: the size shows 0 and the viewer needs the network again', async () => {
    pressButton('Clear PDFs');

    expect(await screen.findByText('0 files · 0 MB')).toBeOnTheScreen();
    expect(getFileContents()).toEqual([]);
    await disconnectNetwork();
    await restartIntoViewer();
    expect(await screen.findByText(NOT_SAVED_MESSAGE)).toBeOnTheScreen();
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    pressButton('Cancel');

    await restartApp();
    expect(getFileContents()).toEqual([PDF_BODY]);
  });

  it('still counts a file that could not be deleted', async () => {
    jest
      .spyOn(adapters.pdfStorage, 'deleteFile')
      .mockRejectedValue(new Error('EACCES'));

    pressButton('Clear PDFs');

    await screen.findByText('Could not clear the PDFs. Try again.');
    expect(screen.getByText('1 file · 1.7 MB')).toBeOnTheScreen();
  });
});
