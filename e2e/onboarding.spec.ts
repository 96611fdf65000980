import {getCards, openTab, pressButton} from './support/app';
import {expect, test} from './support/fixtures';
import {expectRegistration, setInitialPermission} from './support/push';
import {REGION_CODES} from './support/samples';

test('acceptance 1: the first launch shows the disclaimer, and skipping loads the list with alerts off', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('This is not an official app')).toBeVisible();

  await pressButton(page, 'Skip');

  await expect(getCards(page).first()).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch', {name: /^Alerts/})).not.toBeChecked();
});

test('acceptance 10: denying permission shows the blocked notice with alerts off', async ({
  page,
}) => {
  await setInitialPermission(page, 'denied');
  await page.goto('/');

  await pressButton(page, 'Get started');
  await pressButton(page, 'All regions · Next');
  await pressButton(page, 'All types · Next');
  await pressButton(page, 'Turn on alerts');

  await openTab(page, 'Settings');
  await expect(
    page.getByText('Notifications blocked – open system settings.'),
  ).toBeVisible();
  await expect(page.getByRole('switch', {name: /^Alerts/})).not.toBeChecked();
});

test('registers the picks with the server', async ({page}) => {
  await page.goto('/');
  await pressButton(page, 'Get started');
  await page.getByRole('checkbox', {name: 'Hanam'}).click();
  await pressButton(page, '1 selected · Next');
  await page.getByRole('checkbox', {name: 'Presale'}).click();
  await pressButton(page, '1 selected · Next');

  await expectRegistration(
    page,
    {enabled: true, regions: [REGION_CODES.hanam], supplyTypes: ['presale']},
    () => pressButton(page, 'Turn on alerts'),
  );
});

for (const buttonName of ['Turn on alerts', 'Not now']) {
  test(`filters the list by the picked region after ${buttonName}`, async ({
    page,
  }) => {
    await page.goto('/');
    await pressButton(page, 'Get started');
    await page.getByRole('checkbox', {name: 'Hanam'}).click();
    await pressButton(page, '1 selected · Next');
    await pressButton(page, 'All types · Next');

    await pressButton(page, buttonName);

    await expect(
      page.getByRole('button', {name: 'Region: Hanam'}),
    ).toBeVisible();
  });
}
