import {expect} from '@playwright/test';
import {
  failApiRequests,
  getCards,
  openOnboardedApp,
  publishAnnouncement,
  replaceApiResponse,
  setAirplaneMode,
  stallApiRequests,
} from '../support/app';
import type {Scene} from '../support/scene.types';

async function openList(page) {
  await openOnboardedApp(page, {regions: ['41110', '41460']});
  await expect(getCards(page).first()).toBeVisible();
}

export const announcementsScenes: Scene[] = [
  {name: 'list', open: openList},
  {
    name: 'list-ad',
    async open(page, t) {
      await openList(page);
      await page
        .getByText(t('announcements.ad'), {exact: true})
        .first()
        .scrollIntoViewIfNeeded();
    },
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
      await page.getByText(t('announcements.filters.followedRegions')).click();
    },
  },
  {
    name: 'list-filter-sheet',
    async open(page, t) {
      await openList(page);
      await page
        .getByRole('button', {
          name: t('announcements.filters.title'),
          exact: true,
        })
        .click();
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
      await replaceApiResponse(page, '/announcements', {
        items: [],
        nextSince: null,
        isSnapshot: true,
      });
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
