import {fireEvent, screen} from '@testing-library/react-native';
import {expectRegistration} from '../../../test/alerts';
import {expectCardTitles, launchList} from '../../../test/announcementList';
import {
  launchApp,
  launchOnboardedApp,
  quitApp,
  restartApp,
} from '../../../test/app';
import {
  returnToForeground,
  server,
  setAirplaneMode,
} from '../../../test/device';
import {buildAnnouncement, HANAM, SUWON} from '../../../test/factories';
import {pressButton} from '../../../test/press';

const EXISTING = buildAnnouncement({id: 'gh-1', title: '광교 행복주택'});
// A source gives only a date, so a new announcement can be dated before one that is already known.
const MISSED = buildAnnouncement({
  id: 'gh-2',
  title: '호매실 행복주택',
  postedAt: '2026-12-29T15:00:00Z',
});
const NOT_FOLLOWED = buildAnnouncement({
  id: 'gh-3',
  title: '미사 행복주택',
  regions: [HANAM],
});

async function openAlertsAfterMissedPush() {
  await launchList([EXISTING], {regions: [SUWON]});
  await quitApp();
  server.saveAnnouncements([MISSED, NOT_FOLLOWED]);
  await launchApp();
  fireEvent.press(
    await screen.findByRole('button', {name: 'Alerts, 1 unread'}),
  );
}

it('starts a new user with nothing unread', async () => {
  await launchList([EXISTING]);

  expect(screen.getByRole('button', {name: 'Alerts'})).toBeOnTheScreen();
});

it('starts with nothing unread when the first sync succeeds late', async () => {
  server.saveAnnouncements([EXISTING]);
  server.failure = 503;
  await launchOnboardedApp();
  await screen.findByText('Could not load announcements');
  server.failure = null;

  await returnToForeground();

  await screen.findByText(EXISTING.title);
  expect(screen.getByRole('button', {name: 'Alerts'})).toBeOnTheScreen();
});

it('lists the followed announcements, unread first', async () => {
  await openAlertsAfterMissedPush();

  expectCardTitles([MISSED.title, EXISTING.title]);
});

it('marks an announcement as read when it is opened', async () => {
  await openAlertsAfterMissedPush();

  fireEvent.press(screen.getByText(MISSED.title));
  await screen.findByRole('heading', {name: MISSED.title});
  pressButton('Back');

  expect(screen.getByRole('heading', {name: 'Recent 2'})).toBeOnTheScreen();
});

it('keeps "mark all read" after a restart', async () => {
  await openAlertsAfterMissedPush();

  pressButton('Mark all read');
  await restartApp();

  expect(screen.getByRole('button', {name: 'Alerts'})).toBeOnTheScreen();
});

it('shows the cached alerts with the offline bar', async () => {
  await openAlertsAfterMissedPush();

  await setAirplaneMode(true);

  await screen.findByText('Offline – last updated 12:00');
  expectCardTitles([MISSED.title, EXISTING.title]);
});

it('leads to Settings when nothing matches', async () => {
  await launchList([NOT_FOLLOWED], {regions: [SUWON]});
  pressButton('Alerts');

  pressButton('Change what you follow');

  expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
});

it('reports a failed first sync instead of an empty list', async () => {
  server.failure = 503;
  await launchOnboardedApp();

  pressButton('Alerts');

  expect(
    await screen.findByText('Could not load announcements'),
  ).toBeOnTheScreen();
});

it('offers to turn alerts on', async () => {
  await launchList([EXISTING]);
  pressButton('Alerts');

  pressButton('Alerts are off – turn them on');

  await expectRegistration({enabled: true});
});
