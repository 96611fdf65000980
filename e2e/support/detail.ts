import {expect, type Locator, type Page, type Route} from '@playwright/test';
import type {TFunction} from 'i18next';
import {expectHeading, getCards, openOnboardedApp, pressButton} from './app';
import {API_URL, UPSTREAM_URL} from './urls';

const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_PIXELS = 15;

/** Opens a Detail from the announcements list. */
export async function openDetail(page: Page, title: string) {
  await page.getByRole('searchbox').fill(title);
  await expect(getCards(page)).toHaveCount(1);
  await getCards(page).filter({hasText: title}).click();
  await expectHeading(page, title);
}

export async function launchDetail(page: Page, title: string, prefs = {}) {
  await openOnboardedApp(page, prefs);
  await openDetail(page, title);
}

/** Starts and ends on the announcements list. */
export async function addBookmark(page: Page, t: TFunction, title: string) {
  await openDetail(page, title);
  await pressButton(page, t('bookmarks.add'));
  await pressButton(page, t('common.back'));
}

export function getPdfPage(page: Page, pageNumber: number) {
  return page.getByTestId(`pdf-page-${pageNumber}`);
}

/** Starts and ends on a Detail. */
export async function downloadPdf(page: Page, t: TFunction) {
  await pressButton(page, t('detail.viewPdf'));
  await pressButton(page, t('pdf.download'));
  await expect(page.getByText(t('pdf.saved'))).toBeVisible();
  await pressButton(page, t('common.back'));
}

export async function routePdfRequests(
  page: Page,
  handler: (route: Route) => unknown,
) {
  await page.route(`${UPSTREAM_URL}/**`, handler);
}

/** Makes every detail response newer than the list, with `changes` applied. */
export async function patchDetailResponses(page: Page, changes: object) {
  await page.route(`${API_URL}/announcements/*`, async route => {
    const detail = await (await route.fetch()).json();
    const updatedAt = new Date().toISOString();
    await route.fulfill({json: {...detail, ...changes, updatedAt}});
  });
}

export async function swipeLeft(page: Page, target: Locator) {
  const {x, y, width, height} = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {x: x + width * 0.8 - step * SWIPE_STEP_PIXELS, y: y + height / 2},
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
