import {expect, type WebSocketRoute} from '@playwright/test';
import {
  openLoadedList,
  pressButtonContaining,
  serveEmptyAnnouncementList,
  setAirplaneMode,
} from '../support/app';
import {openAppWithAlerts} from '../support/push';
import {SAMPLE_PREFS} from '../support/samples';
import type {Scene} from '../support/scene.types';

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

export const alertsScenes: Scene[] = [
  {
    name: 'alerts-unread',
    async open(page, t) {
      await openAppWithAlerts(page, {...SAMPLE_PREFS, baselineIds: []});
      await pressButtonContaining(page, t('alerts.title'));
      await expect(page.getByText(t('alerts.markAllRead'))).toBeVisible();
    },
  },
  {
    name: 'alerts-disabled-offline',
    async open(page, t) {
      await openLoadedList(page);
      await setAirplaneMode(page, true);
      await pressButtonContaining(page, t('alerts.title'));
      await expect(page.getByText(t('alerts.disabled'))).toBeVisible();
    },
  },
  {
    name: 'alerts-empty',
    isFullLength: true,
    async open(page, t) {
      await serveEmptyAnnouncementList(page);
      await openAppWithAlerts(page, SAMPLE_PREFS);
      await pressButtonContaining(page, t('alerts.title'));
      await expect(page.getByText(t('alerts.empty.title'))).toBeVisible();
    },
  },
  {
    name: 'alerts-banner',
    async open(page, t) {
      const gatewaySocket = new Promise<WebSocketRoute>(resolve =>
        page.routeWebSocket(/\/pushes$/, resolve),
      );
      await openAppWithAlerts(page, SAMPLE_PREFS);
      for (const push of PUSHES) {
        (await gatewaySocket).send(JSON.stringify(push));
      }
      await expect(
        page.getByText(t('alerts.banner.showOthers', {count: 1})),
      ).toBeVisible();
    },
  },
];
