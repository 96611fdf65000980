import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {
  expectOpenSheet,
  openOnboardedApp,
  openTab,
  pressButton,
  pressButtonContaining,
} from './app';
import {launchDetail} from './detail';
import {REGION_CODES} from './samples';

export function getComplexRows(page: Page) {
  return page.getByTestId('complex-row').filter({visible: true});
}

export async function openPrices(
  page: Page,
  t: TFunction,
  regionCode = REGION_CODES.suwon,
) {
  await openOnboardedApp(page, {regions: [regionCode]});
  await openTab(page, t('common.tabs.Prices'));
}

export async function openPicker(
  page: Page,
  t: TFunction,
  picker: 'districtPicker' | 'monthPicker',
) {
  const name = t(`prices.${picker}.button`, {selection: ''});
  await pressButtonContaining(page, name);
  await expectOpenSheet(page);
}

/** The previous month is complete, so its transactions do not depend on today's date. */
export async function selectPreviousMonth(page: Page, t: TFunction) {
  await openPicker(page, t, 'monthPicker');
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openNearbyPrices(
  page: Page,
  t: TFunction,
  title: string,
) {
  await launchDetail(page, title);
  await pressButton(page, t('detail.nearbyPrices'));
  await expect(getComplexRows(page).first()).toBeVisible();
}
