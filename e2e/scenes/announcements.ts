import {expect} from '@playwright/test';
import {
  expectOpenSheet,
  failApiRequests,
  openLoadedList,
  openOnboardedApp,
  pressButton,
  publishAnnouncement,
  serveEmptyAnnouncementList,
  setAirplaneMode,
  stallApiRequests,
} from '../support/app';
import {SAMPLE_PREFS} from '../support/samples';
import type {Scene} from '../support/scene.types';

async function openList(page) {
  await openLoadedList(page, SAMPLE_PREFS);
}

export const announcementsScenes: Scene[] = [
  {name: 'list', open: openList},
  {
    name: 'list-ad',
    open: openList,
    getScrollTarget: (page, t) =>
      page.getByText(t('announcements.ad'), {exact: true}).first(),
  },
  {
    name: 'list-closed',
    async open(page, t) {
      await openList(page);
      await page
        .getByRole('radio', {name: t('announcements.filters.statuses.closed')})
        .click();
    },
  },
  {
    name: 'list-region-sheet',
    async open(page, t) {
      await openList(page);
      await page.getByText(t('announcements.filters.allRegions')).click();
      await expectOpenSheet(page);
      await page.getByText(t('announcements.filters.followedRegions')).click();
    },
  },
  {
    name: 'list-filter-sheet',
    async open(page, t) {
      await openList(page);
      await pressButton(page, t('announcements.filters.title'));
      await expectOpenSheet(page);
      await page
        .getByRole('dialog')
        .getByText(t('common.supplyTypes.happy'))
        .click();
    },
  },
  {
    name: 'list-live-update',
    async open(page, t) {
      await openList(page);
      await publishAnnouncement(page);
      await expect(
        page.getByText(t('announcements.newCount', {count: 1})),
      ).toBeVisible();
    },
  },
  {
    name: 'list-offline-no-matches',
    async open(page, t) {
      await openList(page);
      await setAirplaneMode(page, true);
      await page.getByRole('searchbox').fill('제주');
      await expect(
        page.getByText(t('announcements.noMatches.title')),
      ).toBeVisible();
    },
  },
  {
    name: 'list-empty',
    async open(page, t) {
      await serveEmptyAnnouncementList(page);
      await openOnboardedApp(page);
      await expect(
        page.getByText(t('announcements.noAnnouncements.title')),
      ).toBeVisible();
    },
  },
  {
    name: 'list-loading',
    async open(page) {
      await stallApiRequests(page, '/announcements');
      await openOnboardedApp(page);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'list-error',
    async open(page, t) {
      await failApiRequests(page, '/announcements');
      await openOnboardedApp(page);
      await expect(page.getByText(t('announcements.loadFailed'))).toBeVisible();
    },
  },
];
