import {openTab, pressButton, setAirplaneMode} from './support/app';
import {
  downloadPdf,
  getPdfPage,
  launchDetail,
  openDetail,
  routePdfRequests,
} from './support/detail';
import {expect, test} from './support/fixtures';
import {SAMPLE_TITLES} from './support/samples';

const NOT_SAVED_MESSAGE = 'PDF not saved for offline use.';

test.beforeEach(({page}) => launchDetail(page, SAMPLE_TITLES.open));

test('acceptance 6: a downloaded PDF renders in airplane mode', async ({
  page,
  t,
}) => {
  await downloadPdf(page, t);

  await setAirplaneMode(page, true);
  await page.reload();
  await openDetail(page, SAMPLE_TITLES.open);
  await pressButton(page, 'View PDF');

  await expect(getPdfPage(page, 1)).toBeVisible();
});

test('acceptance 7: a PDF that was never downloaded shows a message in airplane mode', async ({
  page,
}) => {
  await setAirplaneMode(page, true);

  await pressButton(page, 'View PDF');

  await expect(page.getByText(NOT_SAVED_MESSAGE)).toBeVisible();
});

test('acceptance 12: after Clear PDFs the size is 0 and the viewer needs the network', async ({
  page,
  t,
}) => {
  await downloadPdf(page, t);
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');

  await pressButton(page, /1 file · [1-9]/);
  await pressButton(page, 'Clear PDFs');

  await expect(page.getByText('0 files · 0 MB')).toBeVisible();
  await setAirplaneMode(page, true);
  await openTab(page, 'Announcements');
  await openDetail(page, SAMPLE_TITLES.open);
  await pressButton(page, 'View PDF');
  await expect(page.getByText(NOT_SAVED_MESSAGE)).toBeVisible();
});

test('opens the page from which the documents were extracted', async ({
  page,
}) => {
  const link = page.getByRole('link', {name: /See PDF page/}).last();
  const pageNumber = Number((await link.innerText()).match(/\d+/));

  await link.click();

  await expect(getPdfPage(page, pageNumber)).toBeInViewport();
  await expect(page.getByRole('status')).toContainText(`${pageNumber} /`);
});

test('enlarges the page with the zoom button', async ({page}) => {
  await pressButton(page, 'View PDF');

  await pressButton(page, 'Zoom in');

  await expect(getPdfPage(page, 1)).toHaveCSS('width', '585px');
});

test('retries after the site answered with an error page', async ({page}) => {
  await routePdfRequests(page, route =>
    route.fulfill({body: '<html>점검 중</html>'}),
  );
  await pressButton(page, 'View PDF');
  await expect(page.getByText('Could not download the PDF')).toBeVisible();
  await page.unrouteAll();

  await pressButton(page, 'Retry');

  await expect(getPdfPage(page, 1)).toBeVisible();
});

test('shares the file under the title of its announcement', async ({page}) => {
  await pressButton(page, 'View PDF');
  await expect(getPdfPage(page, 1)).toBeVisible();
  const pendingDownload = page.waitForEvent('download');

  await pressButton(page, 'Share');

  expect((await pendingDownload).suggestedFilename()).toContain(
    SAMPLE_TITLES.open,
  );
});
