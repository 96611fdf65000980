import {getCards, openOnboardedApp, pressButton} from './support/app';
import {addBookmark, swipeLeft} from './support/detail';
import {expect, test} from './support/fixtures';
import {SAMPLE_TITLES} from './support/samples';

async function openBookmarks(page) {
  await pressButton(page, 'Bookmarks');
  await expect(
    page.getByRole('heading', {name: 'Bookmarks', exact: true}),
  ).toBeVisible();
}

async function removeBySwipe(page) {
  await swipeLeft(page, getCards(page));
  await pressButton(page, 'Remove');
}

test.beforeEach(async ({page, t}) => {
  await openOnboardedApp(page);
  await addBookmark(page, t, SAMPLE_TITLES.open);
});

test('acceptance 11: a bookmark appears in Bookmarks after a restart', async ({
  page,
}) => {
  await page.reload();

  await openBookmarks(page);

  await expect(getCards(page)).toContainText(SAMPLE_TITLES.open);
});

test('removes a bookmark by a swipe', async ({page}) => {
  await openBookmarks(page);

  await removeBySwipe(page);

  await expect(page.getByText('No bookmarks yet')).toBeVisible();
});

test('restores a removed bookmark with Undo', async ({page}) => {
  await openBookmarks(page);
  await removeBySwipe(page);
  await expect(getCards(page)).toHaveCount(0);

  await pressButton(page, 'Undo');

  await expect(getCards(page)).toContainText(SAMPLE_TITLES.open);
});
