import {expect, type Route} from '@playwright/test';
import {
  expectHeading,
  failApiRequests,
  openTab,
  replaceApiResponse,
  setAirplaneMode,
  stallApiRequests,
} from '../support/app';
import {openNews, openNewsTab} from '../support/news';
import type {Scene} from '../support/scene.types';
import {API_URL} from '../support/urls';

async function openFirstArticle(page, t) {
  await page.getByTestId('news-list').getByRole('button').first().click();
  await expect(page.getByText(t('news.article.openOriginal'))).toBeVisible();
}

export const newsScenes: Scene[] = [
  {name: 'news', open: openNews},
  {
    name: 'news-article',
    isFullLength: true,
    async open(page, t) {
      await openNews(page, t);
      await openFirstArticle(page, t);
    },
  },
  {
    name: 'news-article-missing',
    async open(page, t) {
      await openNews(page, t);
      await openTab(page, t('common.tabs.Guide'));
      // Returning to the tab starts a sync, which is answered once the article is open.
      const pendingSync = new Promise<Route>(resolve =>
        page.route(`${API_URL}/news`, resolve),
      );
      await openTab(page, t('common.tabs.News'));
      await openFirstArticle(page, t);
      await (await pendingSync).fulfill({json: {items: []}});
      await expectHeading(page, t('news.article.notFound'));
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
