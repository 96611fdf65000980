import {failApiRequests, pressButton} from './support/app';
import {expect, test} from './support/fixtures';
import {enterGuideSearch, openLimits} from './support/guide';

test('finds and opens an answer without the server', async ({page, t}) => {
  await failApiRequests(page, '/');
  await enterGuideSearch(page, t, 'parent 60');

  await pressButton(page, /parent aged 60/);

  await expect(page.getByText('Not for public rentals.')).toBeVisible();
});

test('shows the published limits for a dual-income couple', async ({
  page,
  t,
}) => {
  await openLimits(page, t);

  await page.getByLabel('Increase household size').click();

  await expect(page.getByTestId('program-happy_newlywed')).toContainText(
    '762만 6,151원 or less',
  );
});
