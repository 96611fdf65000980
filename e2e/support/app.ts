import {type APIRequestContext, expect, type Page} from '@playwright/test';
import {REGION_CODES} from './samples';
import {API_URL, PREVIEW_URL, UPSTREAM_URL} from './urls';
import {waitForStableScreenshot} from './waitForStableScreenshot';

/** Opens the app as a user who has finished onboarding. `page.reload()` restarts it. */
export async function openOnboardedApp(page: Page, prefs = {}) {
  const storedPrefs = JSON.stringify({
    version: 1,
    state: {hasCompletedOnboarding: true, ...prefs},
  });
  await page.addInitScript(value => {
    localStorage['jipkkachi.prefs'] ??= value;
  }, storedPrefs);
  await page.goto('/');
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name, exact: true}).click();
}

/** Presses a button whose name has more than `text`, such as a row's description or a count. */
export async function pressButtonContaining(page: Page, text: string) {
  await page.getByRole('button', {name: text}).click();
}

export async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', {name})).toBeVisible();
}

/** A click during the animation would scroll the sheet's container and displace the sheet. */
export async function expectOpenSheet(page: Page) {
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.99});
  await waitForStableScreenshot(page);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name, exact: true}).click();
}

export function getCards(page: Page) {
  return page.getByTestId('announcement-card').filter({visible: true});
}

export async function openLoadedList(page: Page, prefs = {}) {
  await openOnboardedApp(page, prefs);
  await expect(getCards(page).first()).toBeVisible();
}

/** The preview's equivalent of the system's text size. */
export async function setTextSize(page: Page, textPercent: number) {
  await page.evaluate(fontSize => {
    document.documentElement.style.fontSize = fontSize;
  }, `${textPercent}%`);
}

/** Cuts the network. The preview's own files stay available, as an installed app's do. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  if (isEnabled) {
    await page
      .context()
      .route(`${PREVIEW_URL}/**`, async route =>
        route.fulfill({response: await route.fetch()}),
      );
  } else {
    await page.context().unroute(`${PREVIEW_URL}/**`);
  }
  await page.context().setOffline(isEnabled);
  // NetInfo listens for this event, which Chromium's network emulation does not always send.
  await page.evaluate(
    "navigator.connection.dispatchEvent(new Event('change'))",
  );
}

export async function fetchApiJson(
  request: APIRequestContext,
  pathname: string,
) {
  return (await request.get(`${API_URL}${pathname}`)).json();
}

function matchApiPath(pathname: string) {
  return (url: URL) =>
    url.origin === API_URL && url.pathname.startsWith(pathname);
}

export async function failApiRequests(page: Page, pathname: string) {
  await page.route(matchApiPath(pathname), route => route.abort());
}

/** Leaves the requests unanswered, which keeps a screen in its loading state. */
export async function stallApiRequests(page: Page, pathname: string) {
  await page.route(matchApiPath(pathname), () => {});
}

export async function replaceApiResponse(
  page: Page,
  pathname: string,
  json: unknown,
) {
  await page.route(matchApiPath(pathname), route => route.fulfill({json}));
}

export async function serveEmptyAnnouncementList(page: Page) {
  await replaceApiResponse(page, '/announcements', {
    items: [],
    nextSince: null,
    isSnapshot: true,
  });
}

/** Posts on the fake GH site and waits for the collector. Returns `{announcementId, title}`. */
export async function publishAnnouncement(page: Page, post = {}) {
  const data = {supplyType: 'happy', regionCode: REGION_CODES.suwon, ...post};
  const response = await page.request.post(
    `${UPSTREAM_URL}/dev/announcements`,
    {data},
  );
  await expect(response).toBeOK();
  const published = await response.json();
  await expect(async () => {
    await expect(
      await page.request.get(
        `${API_URL}/announcements/${published.announcementId}`,
      ),
    ).toBeOK();
  }).toPass();
  return published;
}
