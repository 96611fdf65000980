import {expect, type Page} from '@playwright/test';
import {PERMISSION_KEY, TOKEN_KEY} from '../../dev/preview/pushStorageKeys';
import type {NotificationPermission} from '../../src/adapters/PushService';
import {openOnboardedApp} from './app';
import {API_URL, PUSH_GATEWAY_URL} from './urls';

/** Sets the system's notification permission for the first page load. */
export async function setInitialPermission(
  page: Page,
  permission: NotificationPermission,
) {
  await page.addInitScript(
    ([key, value]) => {
      localStorage[key] ??= value;
    },
    [PERMISSION_KEY, permission],
  );
}

/** Changes the permission as in system settings, and returns to the running app. */
export async function changePermission(
  page: Page,
  permission: NotificationPermission,
) {
  await page.evaluate(
    ([key, value]) => {
      localStorage[key] = value;
      document.dispatchEvent(new Event('visibilitychange'));
    },
    [PERMISSION_KEY, permission],
  );
}

/** Runs `action`, and waits until the server has accepted a registration with `expectedFields`. */
export async function expectRegistration(
  page: Page,
  expectedFields: Record<string, unknown>,
  action: () => Promise<unknown>,
) {
  let acceptedRegistration = {};
  page.on('response', response => {
    if (response.url() === `${API_URL}/devices` && response.ok()) {
      acceptedRegistration = response.request().postDataJSON();
    }
  });
  await action();
  await expect.poll(() => acceptedRegistration).toMatchObject(expectedFields);
}

/** Opens the app as a user who has enabled alerts, and waits until the server knows the device. */
export async function openAppWithAlerts(page: Page, prefs = {}) {
  await setInitialPermission(page, 'granted');
  await expectRegistration(page, {enabled: true}, () =>
    openOnboardedApp(page, {isOptedIn: true, ...prefs}),
  );
}

/** The announcement id of each push that the gateway has accepted for this page's device. */
export async function listPushedIds(page: Page): Promise<string[]> {
  const token = await page.evaluate(key => localStorage[key], TOKEN_KEY);
  const response = await page.request.get(
    `${PUSH_GATEWAY_URL}/devices/${token}/pushes`,
  );
  return (await response.json()).map(push => push.announcementId);
}
