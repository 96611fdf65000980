import {
  fetchApiJson,
  openOnboardedApp,
  openTab,
  pressButton,
  pressButtonContaining,
  setAirplaneMode,
} from './support/app';
import {expect, test} from './support/fixtures';
import {
  changePermission,
  expectRegistration,
  openAppWithAlerts,
  setInitialPermission,
} from './support/push';
import {REGION_CODES} from './support/samples';

test('sends the regions that are picked in the sheet', async ({page}) => {
  await openAppWithAlerts(page);
  await openTab(page, 'Settings');
  await pressButtonContaining(page, 'Followed regions');

  await expectRegistration(
    page,
    {regions: [REGION_CODES.suwon, REGION_CODES.hanam]},
    async () => {
      await page.getByRole('checkbox', {name: 'Suwon'}).click();
      await page.getByRole('checkbox', {name: 'Hanam'}).click();
    },
  );
});

test('sends an offline edit when the network returns', async ({page}) => {
  const notice = page.getByText('have not reached the server yet');
  await openAppWithAlerts(page);
  await openTab(page, 'Settings');
  await setAirplaneMode(page, true);
  await page.getByRole('switch', {name: 'Quiet hours'}).click();
  await expect(notice).toBeVisible();

  await expectRegistration(page, {quietHours: false}, () =>
    setAirplaneMode(page, false),
  );

  await expect(notice).toBeHidden();
});

test('turns alerts on once system settings allow them', async ({page}) => {
  await setInitialPermission(page, 'denied');
  await openOnboardedApp(page, {isOptedIn: true});
  await openTab(page, 'Settings');

  await expectRegistration(page, {enabled: true}, () =>
    changePermission(page, 'granted'),
  );

  await expect(page.getByRole('switch', {name: /^Alerts/})).toBeChecked();
});

test('keeps the chosen language after a restart', async ({page}) => {
  await openOnboardedApp(page);
  await openTab(page, 'Settings');
  await pressButtonContaining(page, 'Language');
  await page.getByRole('radio', {name: '한국어'}).click();

  await page.reload();

  await expect(page.getByRole('tab', {name: '설정'})).toBeVisible();
});

test('shows the last success of every source that the server reports', async ({
  page,
}) => {
  const {sources} = await fetchApiJson(page.request, '/health');
  await openOnboardedApp(page);
  await openTab(page, 'Settings');

  await pressButton(page, 'Disclaimer and data sources');

  await expect(page.getByText(/^Last checked .*\d\d:\d\d$/)).toHaveCount(
    sources.length,
  );
});
