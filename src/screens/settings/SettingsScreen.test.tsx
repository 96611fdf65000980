import {screen} from '@testing-library/react-native';
import {version} from '../../../package.json';
import {
  BLOCKED_NOTICE,
  expectRegistration,
  getAlertsSwitch,
  launchAppWithAlerts,
  openSettings,
} from '../../../test/alerts';
import {launchOnboardedApp} from '../../../test/app';
import {adapters} from '../../../test/device';
import {HANAM, SUWON} from '../../../test/factories';
import {pressButton, pressControl} from '../../../test/press';

describe('with alerts on', () => {
  beforeEach(async () => {
    await launchAppWithAlerts({regions: [SUWON]});
    await openSettings();
  });

  it('disables the device when alerts are switched off', async () => {
    pressControl('switch', 'Alerts');

    await expectRegistration({enabled: false});
    expect(getAlertsSwitch()).not.toBeChecked();
  });

  it.each([
    [/Followed regions/, 'Hanam', {regions: [SUWON, HANAM]}],
    [/Followed regions/, 'All', {regions: ['all']}],
    [/Followed regions/, 'Suwon', {regions: ['all']}],
    [/Followed types/, /Presale/, {supplyTypes: ['presale']}],
  ])('in %s, pressing %s sends %j', async (rowName, optionName, expected) => {
    pressButton(rowName);

    pressControl('checkbox', optionName);

    await expectRegistration(expected);
  });

  it('sends a change of quiet hours', async () => {
    pressControl('switch', /Quiet hours/);

    await expectRegistration({quietHours: false});
  });

  it('changes the language of the app and of its pushes', async () => {
    pressButton(/Language/);

    pressControl('radio', '한국어');

    await expectRegistration({language: 'ko'});
    expect(screen.getByRole('heading', {name: '설정'})).toBeOnTheScreen();
  });
});

it('asks for permission and registers when alerts are switched on', async () => {
  await launchOnboardedApp();
  await openSettings();

  pressControl('switch', 'Alerts');

  await expectRegistration({enabled: true});
  expect(getAlertsSwitch()).toBeChecked();
});

it('explains why the switch stays off when permission is refused', async () => {
  adapters.pushService.promptResponse = 'denied';
  await launchOnboardedApp();
  await openSettings();

  pressControl('switch', 'Alerts');

  await screen.findByText('Allow notifications in system settings.');
  expect(getAlertsSwitch()).not.toBeChecked();
});

it('opens system settings from the blocked notice', async () => {
  adapters.pushService.permission = 'denied';
  await launchOnboardedApp();
  await openSettings();
  await screen.findByText(BLOCKED_NOTICE);

  pressButton(BLOCKED_NOTICE);

  expect(adapters.pushService.systemSettingsOpenCount).toBe(1);
});

it('names three followed types and counts the others', async () => {
  await launchOnboardedApp({
    supplyTypes: ['happy', 'presale', 'other', 'jeonse', 'national'],
  });

  await openSettings();

  expect(
    screen.getByText('Happy housing, Presale, Other and 2 more'),
  ).toBeOnTheScreen();
});

it('shows the version of the package', async () => {
  await launchOnboardedApp();

  await openSettings();

  expect(screen.getByText(version)).toBeOnTheScreen();
});
