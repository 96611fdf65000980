import {expect, type WebSocketRoute} from '@playwright/test';
import {
  failApiRequests,
  getCards,
  openOnboardedApp,
  openTab,
  replaceApiResponse,
  setAirplaneMode,
  stallApiRequests,
} from '../support/app';
import {openAppWithAlerts, setInitialPermission} from '../support/push';
import type {Scene} from '../support/scene.types';

const PREFS = {regions: ['41110', '41460']};

const PUSHES = [
  {
    title: '용인시 국민임대 새 공고',
    body: '용인 흥덕 국민임대주택 예비입주자 모집공고 · 접수 1.18 ~ 1.20',
    announcementId: 'gh-9102',
  },
  {
    title: '수원시 행복주택 새 공고',
    body: '수원 광교 경기행복주택 예비입주자 모집공고 · 접수 1.11 ~ 1.15',
    announcementId: 'gh-9101',
  },
];

async function clickButton(page, name) {
  await page.getByRole('button', {name}).click();
}

async function pickRegions(page, t) {
  await page.goto('/');
  await clickButton(page, t('onboarding.welcome.start'));
  await page.getByRole('checkbox', {name: /수원|Suwon/}).click();
  await page.getByRole('checkbox', {name: /용인|Yongin/}).click();
}

async function pickSupplyTypes(page, t) {
  await pickRegions(page, t);
  await clickButton(page, t('onboarding.regions.nextWithCount', {count: 2}));
  await page.getByText(t('common.supplyTypes.happy')).click();
}

async function openSettings(page, t) {
  await openAppWithAlerts(page, PREFS);
  await openTab(page, t('common.tabs.Settings'));
}

function createSettingsRowScene(name, rowTitleKey): Scene {
  return {
    name,
    async open(page, t) {
      await openSettings(page, t);
      await clickButton(page, t(rowTitleKey));
      await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.99});
    },
  };
}

async function openAbout(page, t) {
  await openSettings(page, t);
  await clickButton(page, t('settings.about.title'));
}

async function clickBell(page, t) {
  await clickButton(page, t('alerts.title'));
}

export const alertsScenes: Scene[] = [
  {
    name: 'onboarding-welcome',
    isFullLength: true,
    async open(page, t) {
      await page.goto('/');
      await expect(
        page.getByText(t('settings.disclaimer.title')),
      ).toBeVisible();
    },
  },
  {name: 'onboarding-regions', open: pickRegions},
  {name: 'onboarding-supply-types', open: pickSupplyTypes},
  {
    name: 'onboarding-permission',
    isFullLength: true,
    async open(page, t) {
      await pickSupplyTypes(page, t);
      await clickButton(
        page,
        t('onboarding.supplyTypes.nextWithCount', {count: 1}),
      );
    },
  },
  {name: 'settings', isFullLength: true, open: openSettings},
  {
    name: 'settings-blocked',
    async open(page, t) {
      await setInitialPermission(page, 'denied');
      await openOnboardedApp(page, PREFS);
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
      await page
        .getByText(t('settings.notices.unsynced'))
        .scrollIntoViewIfNeeded();
    },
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
      await page
        .getByText(t('settings.about.loadFailed'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'alerts-unread',
    async open(page, t) {
      await openAppWithAlerts(page, {...PREFS, baselineIds: []});
      await clickBell(page, t);
      await expect(page.getByText(t('alerts.markAllRead'))).toBeVisible();
    },
  },
  {
    name: 'alerts-disabled-offline',
    async open(page, t) {
      await openOnboardedApp(page);
      await expect(getCards(page).first()).toBeVisible();
      await setAirplaneMode(page, true);
      await clickBell(page, t);
      await expect(page.getByText(t('alerts.disabled'))).toBeVisible();
    },
  },
  {
    name: 'alerts-empty',
    isFullLength: true,
    async open(page, t) {
      await replaceApiResponse(page, '/announcements', {
        items: [],
        nextSince: null,
        isSnapshot: true,
      });
      await openAppWithAlerts(page, PREFS);
      await clickBell(page, t);
      await expect(page.getByText(t('alerts.empty.title'))).toBeVisible();
    },
  },
  {
    name: 'alerts-banner',
    async open(page, t) {
      const gatewaySocket = new Promise<WebSocketRoute>(resolve =>
        page.routeWebSocket(/\/pushes$/, resolve),
      );
      await openAppWithAlerts(page, PREFS);
      for (const push of PUSHES) {
        (await gatewaySocket).send(JSON.stringify(push));
      }
      await expect(
        page.getByText(t('alerts.banner.showOthers', {count: 1})),
      ).toBeVisible();
    },
  },
];
