import {expect} from '@playwright/test';
import {
  expectHeading,
  failApiRequests,
  setAirplaneMode,
  stallApiRequests,
} from '../support/app';
import {launchDetail, patchDetailResponses} from '../support/detail';
import {REGION_CODES, SAMPLE_TITLES} from '../support/samples';
import type {Scene} from '../support/scene.types';
import {API_URL} from '../support/urls';

const MINIMUM_AMOUNT_UNIT = {
  regionCode: '41360',
  complexName: '다산물빛마을',
  units: 120,
  depositKrw: 18_420_000,
  monthlyRentKrw: 162_300,
  isMinimumAmount: true,
};

async function openLoadedDetail(page, t, title) {
  await launchDetail(page, title, {regions: [REGION_CODES.hwaseong]});
  await expectHeading(page, t('detail.supply.title'));
}

function createSampleScene(name: string, title: string): Scene {
  return {
    name,
    isFullLength: true,
    open: (page, t) => openLoadedDetail(page, t, title),
  };
}

export const detailScenes: Scene[] = [
  createSampleScene('detail', SAMPLE_TITLES.open),
  createSampleScene('detail-complexes', SAMPLE_TITLES.fiveComplexes),
  createSampleScene('detail-deposit-only', SAMPLE_TITLES.depositOnly),
  createSampleScene('detail-no-deadline', SAMPLE_TITLES.noDeadline),
  createSampleScene('detail-no-pdf', SAMPLE_TITLES.noPdf),
  createSampleScene('detail-closed', SAMPLE_TITLES.closedYesterday),
  {
    name: 'detail-documents',
    async open(page, t) {
      await openLoadedDetail(page, t, SAMPLE_TITLES.open);
      await page.getByRole('checkbox').first().click();
    },
    getScrollTarget: page => page.getByRole('checkbox').first(),
  },
  {
    name: 'detail-general-guidance',
    isFullLength: true,
    async open(page, t) {
      await patchDetailResponses(page, {
        supplyUnits: [MINIMUM_AMOUNT_UNIT],
        eligibilityItems: [],
        requiredDocuments: [],
      });
      await openLoadedDetail(page, t, SAMPLE_TITLES.open);
    },
  },
  {
    name: 'detail-offline',
    async open(page, t) {
      await openLoadedDetail(page, t, SAMPLE_TITLES.closingToday);
      await setAirplaneMode(page, true);
      await expect(
        page
          .getByTestId('announcement-detail')
          .getByText(t('common.offline', {time: ''})),
      ).toBeVisible();
    },
  },
  {
    name: 'detail-loading',
    async open(page) {
      await stallApiRequests(page, '/announcements/');
      await launchDetail(page, SAMPLE_TITLES.open);
    },
  },
  {
    name: 'detail-error',
    isFullLength: true,
    async open(page, t) {
      await failApiRequests(page, '/announcements/');
      await launchDetail(page, SAMPLE_TITLES.open);
      await expect(page.getByText(t('detail.loadFailed'))).toBeVisible();
    },
  },
  {
    name: 'detail-not-found',
    isFullLength: true,
    async open(page, t) {
      await page.route(`${API_URL}/announcements/*`, route =>
        route.fulfill({status: 404, json: {}}),
      );
      await launchDetail(page, SAMPLE_TITLES.open);
      await expect(page.getByText(t('detail.notFound.title'))).toBeVisible();
    },
  },
];
