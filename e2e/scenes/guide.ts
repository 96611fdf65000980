import {expect} from '@playwright/test';
import {expectHeading, pressButtonContaining} from '../support/app';
import {launchDetail, patchDetailResponses} from '../support/detail';
import {enterGuideSearch, openGuide, openLimits} from '../support/guide';
import {SAMPLE_TITLES} from '../support/samples';
import type {Scene} from '../support/scene.types';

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
      await pressButtonContaining(page, name);
      await expectHeading(page, name);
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
  {
    name: 'guide-limits-no-table',
    isFullLength: true,
    async open(page, t) {
      await patchDetailResponses(page, {supplyType: 'other'});
      await launchDetail(page, SAMPLE_TITLES.open);
      await page.getByText(t('detail.eligibility.limitsLink')).click();
      await expectHeading(page, t('guide.limits.noPrograms.title'));
    },
  },
];
