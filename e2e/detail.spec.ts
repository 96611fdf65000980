import {pressButton, setAirplaneMode} from './support/app';
import {launchDetail, openDetail} from './support/detail';
import {expect, test} from './support/fixtures';
import {REGION_CODES, SAMPLE_TITLES} from './support/samples';

function getDetail(page) {
  return page.getByTestId('announcement-detail');
}

test('acceptance 8: Detail shows a deposit of 25,000,000 KRW as 2,500만원', async ({
  page,
}) => {
  await launchDetail(page, SAMPLE_TITLES.closingToday);

  await expect(
    getDetail(page).getByText('2,500만원', {exact: true}),
  ).toBeVisible();
});

test('expands the complex in a followed region first', async ({page}) => {
  await launchDetail(page, SAMPLE_TITLES.fiveComplexes, {
    regions: [REGION_CODES.hwaseong],
  });

  await expect(
    page.getByRole('button', {expanded: true}).first(),
  ).toContainText('동탄여울');
});

test('keeps a document tick after a restart', async ({page}) => {
  await launchDetail(page, SAMPLE_TITLES.closingToday);
  await expect(getDetail(page)).toContainText('See PDF page');
  await page.getByRole('checkbox').first().click();

  await page.reload();
  await openDetail(page, SAMPLE_TITLES.closingToday);

  await expect(page.getByRole('checkbox').first()).toBeChecked();
});

test('shows a Detail that was opened once after an offline restart', async ({
  page,
}) => {
  await launchDetail(page, SAMPLE_TITLES.closingToday);
  await expect(getDetail(page)).toContainText('2,500만원');

  await setAirplaneMode(page, true);
  await page.reload();
  await openDetail(page, SAMPLE_TITLES.closingToday);

  await expect(getDetail(page)).toContainText('Offline – last updated');
  await expect(getDetail(page)).toContainText('2,500만원');
});

test('opens the source page of a closed announcement', async ({page}) => {
  await launchDetail(page, SAMPLE_TITLES.closedYesterday);
  const pendingPage = page.context().waitForEvent('page');

  await pressButton(page, 'Apply on official site');

  await expect(await pendingPage).toHaveURL(/pbancNo=9115/);
});
