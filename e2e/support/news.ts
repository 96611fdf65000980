import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {openOnboardedApp, openTab} from './app';

export async function openNewsTab(page: Page, t: TFunction) {
  await openOnboardedApp(page);
  await openTab(page, t('common.tabs.News'));
}

export async function openNews(page: Page, t: TFunction) {
  await openNewsTab(page, t);
  await expect(page.getByTestId('news-item').first()).toBeVisible();
}
