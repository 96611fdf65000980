import {expect} from '@playwright/test';
import {pressButton} from '../support/app';
import type {Scene} from '../support/scene.types';

async function pickRegions(page, t) {
  await page.goto('/');
  await pressButton(page, t('onboarding.welcome.start'));
  await page.getByRole('checkbox', {name: /수원|Suwon/}).click();
  await page.getByRole('checkbox', {name: /용인|Yongin/}).click();
}

async function pickSupplyTypes(page, t) {
  await pickRegions(page, t);
  await pressButton(page, t('onboarding.regions.nextWithCount', {count: 2}));
  await page.getByText(t('common.supplyTypes.happy')).click();
}

export const onboardingScenes: Scene[] = [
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
      await pressButton(
        page,
        t('onboarding.supplyTypes.nextWithCount', {count: 1}),
      );
    },
  },
];
