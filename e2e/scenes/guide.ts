import {expect} from '@playwright/test';
import {openOnboardedApp, openTab} from '../support/app';
import type {Scene} from '../support/scene.types';

export async function openGuide(page, t) {
  await openOnboardedApp(page);
  await openTab(page, t('common.tabs.Guide'));
  await expect(page.getByText(t('guide.introduction.title'))).toBeVisible();
}

export async function openLimits(page, t) {
  await openGuide(page, t);
  await page.getByText(t('guide.limits.title')).click();
  await expect(page.getByText(t('guide.limits.disclaimer'))).toBeVisible();
}

export async function enterGuideSearch(page, t, searchText) {
  await openGuide(page, t);
  await page.getByPlaceholder(t('guide.searchPlaceholder')).fill(searchText);
}

export const guideScenes: Scene[] = [
  {name: 'guide', open: openGuide, isFullLength: true},
  {
    name: 'guide-search',
    isFullLength: true,
    async open(page, t) {
      await enterGuideSearch(page, t, t('common.supplyTypes.integrated'));
      await page
        .getByRole('button', {expanded: false})
        .and(page.locator('[aria-expanded]'))
        .first()
        .click();
    },
  },
  {
    name: 'guide-no-results',
    async open(page, t) {
      await enterGuideSearch(page, t, '우주정거장');
      await expect(page.getByText(t('guide.noResults.title'))).toBeVisible();
    },
  },
  {
    name: 'guide-process',
    isFullLength: true,
    async open(page, t) {
      await openGuide(page, t);
      await page.getByText(t('guide.introduction.openProcess')).click();
      await expect(page.getByTestId('process-step').first()).toBeVisible();
    },
  },
  {
    name: 'guide-glossary',
    async open(page, t) {
      const name = t('guide.glossary.title');
      await openGuide(page, t);
      await page.getByRole('button', {name}).click();
      await expect(page.getByRole('heading', {name})).toBeVisible();
    },
  },
  {name: 'guide-limits', open: openLimits, isFullLength: true},
  {
    name: 'guide-limits-family',
    isFullLength: true,
    async open(page, t) {
      await openLimits(page, t);
      await page
        .getByLabel(t('guide.limits.increaseSize'))
        .click({clickCount: 3});
      await page
        .getByRole('radio', {name: t('guide.limits.childCounts.twoOrMore')})
        .click();
      await page
        .getByRole('radio', {name: t('common.supplyTypes.integrated')})
        .click();
    },
  },
];
