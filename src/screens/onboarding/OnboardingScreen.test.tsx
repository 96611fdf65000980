import {screen} from '@testing-library/react-native';
import {
  BLOCKED_NOTICE,
  expectRegistration,
  getAlertsSwitch,
  openSettings,
} from '../../../test/alerts';
import {launchApp, restartApp} from '../../../test/app';
import {adapters, server} from '../../../test/device';
import {buildAnnouncement, HANAM, SUWON} from '../../../test/factories';
import {pressButton, pressControl} from '../../../test/press';
import {syncDevice} from '../../stores/syncDevice';

async function pickHappyHousingInSuwon() {
  await launchApp();
  pressButton('Get started');
  pressControl('checkbox', 'Suwon');
  pressButton('1 selected · Next');
  pressControl('checkbox', /Happy housing/);
  pressButton('1 selected · Next');
}

it('acceptance 1: the first launch shows the disclaimer, and skipping loads the list with alerts off', async () => {
  server.saveAnnouncements([buildAnnouncement({title: '광교 행복주택'})]);
  await launchApp();
  expect(screen.getByText('This is not an official app')).toBeOnTheScreen();

  pressButton('Skip');

  expect(await screen.findByText('광교 행복주택')).toBeOnTheScreen();
  await openSettings();
  expect(getAlertsSwitch()).not.toBeChecked();
});

it('acceptance 10: denying permission shows the blocked notice with alerts off', async () => {
  adapters.pushService.promptResponse = 'denied';
  await pickHappyHousingInSuwon();

  pressButton('Turn on alerts');

  await openSettings();
  expect(screen.getByText(BLOCKED_NOTICE)).toBeOnTheScreen();
  expect(getAlertsSwitch()).not.toBeChecked();
});

it('follows all regions and types after skipping', async () => {
  await launchApp();
  pressButton('Get started');
  pressControl('checkbox', 'Suwon');

  pressButton('Skip');

  await openSettings();
  expect(screen.getByText('All regions')).toBeOnTheScreen();
  expect(screen.getByText('All types')).toBeOnTheScreen();
});

it('does not register a device that skipped, even where notifications need no prompt', async () => {
  adapters.pushService.permission = 'granted';
  await launchApp();

  pressButton('Skip');
  await syncDevice(adapters.pushService);

  expect(server.deviceRegistrations).toEqual([]);
});

it('registers the picks once permission is granted', async () => {
  await pickHappyHousingInSuwon();
  pressControl('switch', /Quiet hours/);

  pressButton('Turn on alerts');

  await expectRegistration({
    pushToken: 'dev-token',
    previousPushToken: null,
    platform: 'android',
    language: 'en',
    enabled: true,
    regions: [SUWON],
    supplyTypes: ['happy'],
    quietHours: false,
  });
});

it('keeps the picks when the user postpones alerts', async () => {
  await pickHappyHousingInSuwon();

  pressButton('Not now');

  await openSettings();
  expect(getAlertsSwitch()).not.toBeChecked();
  expect(screen.getByText('Suwon')).toBeOnTheScreen();
});

it('keeps the picks when going back', async () => {
  await pickHappyHousingInSuwon();

  pressButton('Back');
  pressButton('Back');

  expect(screen.getByRole('checkbox', {name: 'Suwon'})).toBeChecked();
});

it('counts the recent announcements that match while picking', async () => {
  server.saveAnnouncements([
    buildAnnouncement({id: 'gh-1', regions: [SUWON]}),
    buildAnnouncement({id: 'gh-2', regions: [HANAM]}),
  ]);
  await launchApp();
  pressButton('Get started');
  await screen.findByText('2 matches in the last 90 days');

  pressControl('checkbox', 'Hanam');

  expect(screen.getByText('1 match in the last 90 days')).toBeOnTheScreen();
});

it('shows no count while the server is unreachable', async () => {
  server.failure = 'disconnect';

  await pickHappyHousingInSuwon();

  expect(screen.queryByText(/in the last 90 days/)).not.toBeOnTheScreen();
});

it('does not appear again after a restart', async () => {
  await launchApp();
  pressButton('Skip');

  await restartApp();

  expect(screen.getByRole('tab', {name: 'Announcements'})).toBeSelected();
});
