import {expect} from '@playwright/test';
import {
  failApiRequests,
  openOnboardedApp,
  openTab,
  replaceApiResponse,
  setAirplaneMode,
  stallApiRequests,
} from '../support/app';
import type {Scene} from '../support/scene.types';

async function openNewsTab(page, t) {
  await openOnboardedApp(page);
  await openTab(page, t('common.tabs.News'));
}

export async function openNews(page, t) {
  await openNewsTab(page, t);
  await expect(page.getByTestId('news-item').first()).toBeVisible();
}

export const newsScenes: Scene[] = [
  {name: 'news', open: openNews},
  {
    name: 'news-article',
    isFullLength: true,
    async open(page, t) {
      await openNews(page, t);
      await page.getByTestId('news-list').getByRole('button').first().click();
      await expect(
        page.getByText(t('news.article.openOriginal')),
      ).toBeVisible();
    },
  },
  {
    name: 'news-offline',
    async open(page, t) {
      await openNews(page, t);
      await page.getByRole('radio', {name: t('news.tags.policy')}).click();
      await setAirplaneMode(page, true);
      await expect(page.getByTestId('news-list')).toContainText(
        t('common.offline', {time: ''}),
      );
    },
  },
  {
    name: 'news-empty',
    async open(page, t) {
      await replaceApiResponse(page, '/news', {items: []});
      await openNewsTab(page, t);
      await expect(page.getByText(t('news.noNews.title'))).toBeVisible();
    },
  },
  {
    name: 'news-empty-tag',
    async open(page, t) {
      await replaceApiResponse(page, '/news', {items: []});
      await openNewsTab(page, t);
      await page.getByRole('radio', {name: t('news.tags.policy')}).click();
      await expect(
        page.getByText(t('news.noTaggedNews.showAll')),
      ).toBeVisible();
    },
  },
  {
    name: 'news-loading',
    async open(page, t) {
      await stallApiRequests(page, '/news');
      await openNewsTab(page, t);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'news-error',
    async open(page, t) {
      await failApiRequests(page, '/news');
      await openNewsTab(page, t);
      await expect(page.getByText(t('news.loadFailed'))).toBeVisible();
    },
  },
];
