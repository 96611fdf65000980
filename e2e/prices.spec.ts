import {pressButton} from './support/app';
import {expect, test} from './support/fixtures';
import {
  getComplexRows,
  openNearbyPrices,
  openPicker,
  openPrices,
  selectPreviousMonth,
} from './support/prices';
import {SAMPLE_TITLES} from './support/samples';

test('acceptance 9: shows the empty message for a district and month with no deals', async ({
  page,
  t,
}) => {
  await openPrices(page, t);
  await selectPreviousMonth(page, t);

  await openPicker(page, t, 'districtPicker');
  await page.getByRole('radio', {name: 'Yeoncheon'}).click();

  await expect(
    page.getByText('No transactions reported for this month.'),
  ).toBeVisible();
});

test('lists the sales of a district that is picked by city and then by 구', async ({
  page,
  t,
}) => {
  await openPrices(page, t);
  await page.getByRole('radio', {name: 'Sale'}).click();

  await openPicker(page, t, 'districtPicker');
  await page.getByRole('radio', {name: 'Hwaseong'}).click();
  await page.getByRole('radio', {name: 'Dongtan-gu'}).click();

  await expect(getComplexRows(page).first()).toContainText(
    /청계동|반송동|영천동/,
  );
});

test('starts the history of a complex with the price that the list shows', async ({
  page,
  t,
}) => {
  await openPrices(page, t);
  const firstRow = getComplexRows(page).first();
  const latestPrice = await firstRow.getByText(/만원$/).innerText();

  await firstRow.click();

  await expect(page.getByTestId('history-row').first()).toContainText(
    latestPrice,
  );
});

test('shows the deposit of an announcement above its nearby prices', async ({
  page,
  t,
}) => {
  await openNearbyPrices(page, t, SAMPLE_TITLES.closingToday);

  await expect(page.getByText(/^Deposit 2,500만원 · Rent/)).toBeVisible();
});

test('returns from nearby prices to the announcement', async ({page, t}) => {
  await openNearbyPrices(page, t, SAMPLE_TITLES.closingToday);

  await pressButton(page, 'Back');

  await expect(page.getByText('Apply on official site')).toBeVisible();
});
