import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {launchList} from '../../../test/announcementList';
import {navigateTo, restartApp} from '../../../test/app';
import {
  buildSupplyUnit,
  getCurrentRoute,
  launchDetail,
  openDetail,
  updateAnnouncement,
} from '../../../test/detail';
import {
  returnToForeground,
  server,
  setAirplaneMode,
} from '../../../test/device';
import {buildAnnouncement} from '../../../test/factories';
import {pressButton} from '../../../test/press';

const ANNOUNCEMENT = buildAnnouncement({supplyUnits: [buildSupplyUnit()]});
const DEPOSIT_TEXT = '2,500만원';

function navigateToDetail(announcementId = 'gh-1') {
  return navigateTo('AnnouncementDetail', {announcementId});
}

it('shows the summary from the list while the sections load', async () => {
  await launchList([ANNOUNCEMENT]);
  server.failure = 'no-response';

  await navigateToDetail();

  expect(
    screen.getByRole('heading', {name: ANNOUNCEMENT.title}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('loads an announcement that the list does not have', async () => {
  await launchList([ANNOUNCEMENT]);
  updateAnnouncement({id: 'gh-2', title: '새 공고'});

  await openDetail('gh-2');

  expect(screen.getByRole('heading', {name: '새 공고'})).toBeOnTheScreen();
});

it('shows the amounts that the server extracts while the Detail is open', async () => {
  await launchDetail();
  updateAnnouncement(ANNOUNCEMENT);

  server.broadcastChange();

  expect(await screen.findByText(DEPOSIT_TEXT)).toBeOnTheScreen();
});

it.each([500, 'disconnect', 'captive-portal'])(
  'loads on retry after the failure %s',
  async failure => {
    await launchList([ANNOUNCEMENT]);
    server.failure = failure;
    await navigateToDetail();
    await screen.findByText('Could not load the details');
    server.failure = null;

    pressButton('Retry');

    expect(await screen.findByText(DEPOSIT_TEXT)).toBeOnTheScreen();
  },
);

it('loads when the network returns', async () => {
  await launchList([ANNOUNCEMENT]);
  await setAirplaneMode(true);
  await navigateToDetail();
  await screen.findByText('Could not load the details');

  await setAirplaneMode(false);

  expect(await screen.findByText(DEPOSIT_TEXT)).toBeOnTheScreen();
});

it('shows a Detail that was opened once after an offline restart', async () => {
  await launchDetail(ANNOUNCEMENT);
  await setAirplaneMode(true);

  await restartApp();
  await openDetail();

  expect(screen.getByText(DEPOSIT_TEXT)).toBeOnTheScreen();
  expect(
    await screen.findByText('Offline – last updated 12:00'),
  ).toBeOnTheScreen();
});

it('shows the deadline from the list when the cached detail is older', async () => {
  await launchDetail();
  pressButton('Back');
  updateAnnouncement({applyEnd: '2027-01-14'});
  await returnToForeground();
  await screen.findByText('1 day left');
  await setAirplaneMode(true);

  await openDetail();

  expect(screen.getByText('Until Thu, Jan 14 17:00')).toBeOnTheScreen();
  expect(screen.queryByText(/Jan 15/)).toBeNull();
});

it('replaces a corrupt cached detail', async () => {
  await AsyncStorage.setItem('jipkkachi.detail.gh-1', '{"detail":');

  await launchDetail(ANNOUNCEMENT);

  expect(screen.getByText(DEPOSIT_TEXT)).toBeOnTheScreen();
});

it.each(['gh-404', '', '..', 'gh-1/../../ads', 'constructor'])(
  'reports the id "%s" as not found',
  async announcementId => {
    await launchList([ANNOUNCEMENT]);

    await navigateToDetail(announcementId);

    expect(await screen.findByText('Announcement not found')).toBeOnTheScreen();
  },
);

it('leads from an unknown id to the list', async () => {
  await launchList([ANNOUNCEMENT]);
  await navigateToDetail('gh-404');
  await screen.findByText('Announcement not found');

  pressButton('Show announcements');

  expect(getCurrentRoute().name).toBe('Announcements');
});
