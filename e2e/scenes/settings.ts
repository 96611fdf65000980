import {expect} from '@playwright/test';
import {
  expectOpenSheet,
  failApiRequests,
  openOnboardedApp,
  openTab,
  pressButton,
  pressButtonContaining,
  stallApiRequests,
} from '../support/app';
import {openAppWithAlerts, setInitialPermission} from '../support/push';
import {SAMPLE_PREFS} from '../support/samples';
import type {Scene} from '../support/scene.types';

async function openSettings(page, t) {
  await openAppWithAlerts(page, SAMPLE_PREFS);
  await openTab(page, t('common.tabs.Settings'));
}

function createSettingsRowScene(name, rowTitleKey): Scene {
  return {
    name,
    async open(page, t) {
      await openSettings(page, t);
      await pressButtonContaining(page, t(rowTitleKey));
      await expectOpenSheet(page);
    },
  };
}

async function openAbout(page, t) {
  await openSettings(page, t);
  await pressButton(page, t('settings.about.title'));
}

export const settingsScenes: Scene[] = [
  {name: 'settings', isFullLength: true, open: openSettings},
  {
    name: 'settings-blocked',
    async open(page, t) {
      await setInitialPermission(page, 'denied');
      await openOnboardedApp(page, SAMPLE_PREFS);
      await openTab(page, t('common.tabs.Settings'));
      await expect(page.getByText(t('settings.notices.blocked'))).toBeVisible();
    },
  },
  {
    name: 'settings-unsynced',
    async open(page, t) {
      await openSettings(page, t);
      await failApiRequests(page, '/devices');
      await page.getByText(t('settings.quietHours.title')).click();
    },
    getScrollTarget: (page, t) =>
      page.getByText(t('settings.notices.unsynced')),
  },
  createSettingsRowScene('settings-regions', 'settings.regions.title'),
  createSettingsRowScene('settings-supply-types', 'settings.supplyTypes.title'),
  createSettingsRowScene('settings-language', 'settings.language.title'),
  {
    name: 'settings-about',
    isFullLength: true,
    async open(page, t) {
      await openAbout(page, t);
      await expect(
        page.getByText(t('settings.about.states.ok'), {exact: true}).first(),
      ).toBeVisible();
    },
  },
  {
    name: 'settings-about-loading',
    async open(page, t) {
      await stallApiRequests(page, '/health');
      await openAbout(page, t);
      await expect(page.getByRole('progressbar').first()).toBeVisible();
    },
  },
  {
    name: 'settings-about-error',
    async open(page, t) {
      await failApiRequests(page, '/health');
      await openAbout(page, t);
    },
    getScrollTarget: (page, t) =>
      page.getByText(t('settings.about.loadFailed')),
  },
];
