import {expect} from '@playwright/test';
import {
  getCards,
  openOnboardedApp,
  pressButton,
  pressButtonContaining,
} from '../support/app';
import {
  addBookmark,
  downloadPdf,
  launchDetail,
  swipeLeft,
} from '../support/detail';
import {setInitialPermission} from '../support/push';
import {SAMPLE_TITLES} from '../support/samples';
import type {Scene} from '../support/scene.types';

export const bookmarksScenes: Scene[] = [
  {
    name: 'bookmarks-swipe',
    async open(page, t) {
      await launchDetail(page, SAMPLE_TITLES.open);
      await downloadPdf(page, t);
      await pressButton(page, t('common.back'));
      await addBookmark(page, t, SAMPLE_TITLES.open);
      await addBookmark(page, t, SAMPLE_TITLES.closingToday);
      await pressButton(page, t('announcements.bookmarks'));
      await swipeLeft(page, getCards(page).first());
    },
  },
  {
    name: 'bookmarks-empty',
    async open(page, t) {
      await openOnboardedApp(page);
      await pressButton(page, t('announcements.bookmarks'));
      await expect(page.getByText(t('bookmarks.empty.title'))).toBeVisible();
    },
  },
  {
    name: 'bookmarks-reminders',
    async open(page, t) {
      await setInitialPermission(page, 'granted');
      await openOnboardedApp(page);
      await addBookmark(page, t, SAMPLE_TITLES.fiveComplexes);
      await page.reload();
      await pressButtonContaining(page, t('alerts.title'));
    },
    getScrollTarget: (page, t) => page.getByText(t('reminders.upcoming')),
  },
];
