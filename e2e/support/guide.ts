import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {openOnboardedApp, openTab} from './app';

export async function openGuide(page: Page, t: TFunction) {
  await openOnboardedApp(page);
  await openTab(page, t('common.tabs.Guide'));
  await expect(page.getByText(t('guide.introduction.title'))).toBeVisible();
}

export async function openLimits(page: Page, t: TFunction) {
  await openGuide(page, t);
  await page.getByText(t('guide.limits.title')).click();
  await expect(page.getByText(t('guide.limits.disclaimer'))).toBeVisible();
}

export async function enterGuideSearch(
  page: Page,
  t: TFunction,
  searchText: string,
) {
  await openGuide(page, t);
  await page.getByPlaceholder(t('guide.searchPlaceholder')).fill(searchText);
}
