import {expect} from '@playwright/test';
import {
  expectHeading,
  failApiRequests,
  replaceApiResponse,
  setAirplaneMode,
  stallApiRequests,
} from '../support/app';
import {
  getComplexRows,
  openNearbyPrices,
  openPicker,
  openPrices,
  selectPreviousMonth,
} from '../support/prices';
import {REGION_CODES, SAMPLE_TITLES} from '../support/samples';
import type {Scene} from '../support/scene.types';

async function openComplexList(page, t) {
  await openPrices(page, t);
  await expect(getComplexRows(page).first()).toBeVisible();
}

async function openComplex(page, t) {
  await openPrices(page, t);
  await selectPreviousMonth(page, t);
  await getComplexRows(page).first().click();
}

export const pricesScenes: Scene[] = [
  {name: 'prices', open: openComplexList, isFullLength: true},
  {
    name: 'prices-city-sheet',
    async open(page, t) {
      await openComplexList(page, t);
      await openPicker(page, t, 'districtPicker');
    },
  },
  {
    name: 'prices-district-sheet',
    async open(page, t) {
      await openComplexList(page, t);
      await openPicker(page, t, 'districtPicker');
      await page
        .getByRole('dialog')
        .getByRole('radio', {checked: true})
        .click();
    },
  },
  {
    name: 'prices-month-sheet',
    async open(page, t) {
      await openComplexList(page, t);
      await openPicker(page, t, 'monthPicker');
    },
  },
  {
    name: 'prices-no-transactions',
    isFullLength: true,
    async open(page, t) {
      await openPrices(page, t, REGION_CODES.yeoncheon);
      await expectHeading(page, t('prices.noTransactions.title'));
    },
  },
  {
    name: 'prices-no-matches',
    isFullLength: true,
    async open(page, t) {
      await openComplexList(page, t);
      await page.getByRole('searchbox').fill('없는 단지');
      await expectHeading(page, t('prices.noMatches.title'));
    },
  },
  {
    name: 'prices-loading',
    async open(page, t) {
      await stallApiRequests(page, '/prices');
      await openPrices(page, t);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'prices-error',
    isFullLength: true,
    async open(page, t) {
      await failApiRequests(page, '/prices');
      await openPrices(page, t);
      await expectHeading(page, t('prices.unavailable.title'));
    },
  },
  {
    name: 'prices-offline',
    async open(page, t) {
      await openComplexList(page, t);
      await setAirplaneMode(page, true);
      await expect(
        page.getByText(t('common.offline', {time: ''})).last(),
      ).toBeVisible();
    },
  },
  {
    name: 'prices-nearby',
    open: (page, t) => openNearbyPrices(page, t, SAMPLE_TITLES.closingToday),
  },
  {
    name: 'prices-nearby-districts',
    open: (page, t) => openNearbyPrices(page, t, SAMPLE_TITLES.fiveComplexes),
  },
  {
    name: 'prices-nearby-province',
    open: (page, t) => openNearbyPrices(page, t, SAMPLE_TITLES.provinceWide),
  },
  {
    name: 'prices-complex',
    isFullLength: true,
    async open(page, t) {
      await openComplex(page, t);
      await expectHeading(page, t('prices.complex.history'));
    },
  },
  {
    name: 'prices-complex-loading',
    async open(page, t) {
      await stallApiRequests(page, '/prices/history');
      await openComplex(page, t);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'prices-complex-empty',
    async open(page, t) {
      await replaceApiResponse(page, '/prices/history', {
        items: [],
        unavailableMonths: [],
      });
      await openComplex(page, t);
      await expectHeading(page, t('prices.complex.noHistory'));
    },
  },
  {
    name: 'prices-complex-error',
    async open(page, t) {
      await failApiRequests(page, '/prices/history');
      await openComplex(page, t);
      await expectHeading(page, t('prices.unavailable.title'));
    },
  },
];
