import {openTab, pressButton, setAirplaneMode} from './support/app';
import {expect, test} from './support/fixtures';
import {openNews} from './support/news';

const SUMMARIZED_TITLE = /공공임대주택 공급 계획 발표/;
const LINK_ONLY_TITLE = /행복주택 예비입주자 순번/;

test('opens a summarized item as an article that links to the original', async ({
  page,
  context,
  t,
}) => {
  await openNews(page, t);
  await pressButton(page, SUMMARIZED_TITLE);
  await expect(page.getByText('Source: 경기도')).toBeVisible();

  const originalPage = context.waitForEvent('page');
  await pressButton(page, 'Read the original');

  await expect(await originalPage).toHaveTitle(SUMMARIZED_TITLE);
});

test('opens the original of an item without a summary', async ({
  page,
  context,
  t,
}) => {
  await openNews(page, t);

  const originalPage = context.waitForEvent('page');
  await page.getByRole('link', {name: LINK_ONLY_TITLE}).click();

  await expect(await originalPage).toHaveTitle(LINK_ONLY_TITLE);
});

test('shows the cached news after a restart in airplane mode', async ({
  page,
  t,
}) => {
  await openNews(page, t);

  await setAirplaneMode(page, true);
  await page.reload();
  await openTab(page, 'News');

  await expect(page.getByTestId('news-list')).toContainText(
    'Offline – last updated',
  );
  await expect(page.getByText(SUMMARIZED_TITLE)).toBeVisible();
});
