import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {expectCardTitles, launchList} from '../../../test/announcementList';
import {
  launchApp,
  launchOnboardedApp,
  quitApp,
  restartApp,
} from '../../../test/app';
import {
  adapters,
  enableFakeTimers,
  server,
  setAirplaneMode,
  setAppState,
  setKoreanTime,
} from '../../../test/device';
import {buildAnnouncement, HANAM} from '../../../test/factories';
import {pressControl, pullToRefresh} from '../../../test/press';
import {apiClient, REQUEST_TIMEOUT_MS} from '../../api/client';
import {POLL_INTERVAL_MS} from '../../hooks/useAnnouncementSync';
import {syncLiveUpdate} from '../../stores/announcement.store';
import {usePrefsStore} from '../../stores/prefs.store';

const CACHED = buildAnnouncement({id: 'gh-1', title: '기존 공고'});
const ADDED = buildAnnouncement({
  id: 'gh-2',
  title: '추가 공고',
  applyEnd: '2027-01-14',
});

function publishLive(announcement) {
  server.saveAnnouncements([announcement]);
  server.broadcastChange();
}

afterEach(() => {
  apiClient.defaults.timeout = REQUEST_TIMEOUT_MS;
});

it('adds the changes since the last sync on pull to refresh', async () => {
  await launchList([CACHED]);
  server.saveAnnouncements([ADDED]);

  await pullToRefresh('announcement-list');

  expectCardTitles(['추가 공고', '기존 공고']);
});

it('renders the cache before any request returns', async () => {
  await launchList([CACHED]);
  server.failure = 'no-response';

  await restartApp();

  expectCardTitles(['기존 공고']);
});

it.each([404, 500, 'disconnect', 'captive-portal', 'no-response'])(
  'shows the cache with the offline bar after the failure %s',
  async failure => {
    await launchList([CACHED]);
    apiClient.defaults.timeout = 500;
    server.failure = failure;

    await pullToRefresh('announcement-list');

    expect(screen.getByText('Offline – last updated 12:00')).toBeOnTheScreen();
    expectCardTitles(['기존 공고']);
  },
);

it('adds the date to the offline bar on a later day', async () => {
  await launchList([CACHED]);
  await setAirplaneMode(true);
  await screen.findByText(/^Offline/);
  setKoreanTime('2027-01-14T09:00');

  await restartApp();

  expect(
    await screen.findByText('Offline – last updated Jan 13 12:00'),
  ).toBeOnTheScreen();
});

it('removes the offline bar when the network returns', async () => {
  await launchList([CACHED]);
  await setAirplaneMode(true);
  await screen.findByText(/^Offline/);

  await setAirplaneMode(false);

  await waitFor(() =>
    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen(),
  );
});

it('loads the list on retry after a failed first sync', async () => {
  server.saveAnnouncements([CACHED]);
  server.failure = 503;
  await launchOnboardedApp();
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  server.failure = null;

  fireEvent.press(retryButton);

  expect(await screen.findByText('기존 공고')).toBeOnTheScreen();
});

describe.each([
  ['truncated JSON', '{"state":{"announcements":[{"id"'],
  [
    'a malformed item',
    '{"version":1,"state":{"announcements":[null],"nextSince":"2027-01-13T00:00:00Z"}}',
  ],
])('a cache with %s', (_corruption, storedValue) => {
  beforeEach(async () => {
    await launchList([CACHED], {regions: [HANAM]});
    await pullToRefresh('announcement-list');
    await quitApp();
    await AsyncStorage.setItem('jipkkachi.announcements', storedValue);
    await launchApp();
  });

  it('is replaced by a new snapshot', async () => {
    expect(await screen.findByText('기존 공고')).toBeOnTheScreen();
  });

  it('leaves the prefs intact', () => {
    expect(usePrefsStore.getState().regions).toEqual([HANAM]);
  });
});

describe('a live update', () => {
  it('shows the pill without inserting the row', async () => {
    await launchList([CACHED]);

    publishLive(ADDED);

    await screen.findByRole('button', {name: '1 new announcement'});
    expectCardTitles(['기존 공고']);
  });

  it('inserts the row when the pill is pressed', async () => {
    await launchList([CACHED]);
    publishLive(ADDED);

    fireEvent.press(
      await screen.findByRole('button', {name: '1 new announcement'}),
    );

    expectCardTitles(['추가 공고', '기존 공고']);
  });

  it('shows a cancellation without moving the row', async () => {
    await launchList([CACHED, ADDED]);

    publishLive({...ADDED, sourceStatus: 'cancelled'});

    await screen.findByText('Cancelled');
    expectCardTitles(['추가 공고', '기존 공고']);
  });

  it('shows the pill although a filter changed during its request', async () => {
    await launchList([CACHED]);
    server.saveAnnouncements([ADDED]);
    const liveUpdate = syncLiveUpdate(adapters.getCurrentTime);

    pressControl('checkbox', 'Happy housing');
    await act(() => liveUpdate);

    expect(screen.getByText('1 new announcement')).toBeOnTheScreen();
  });

  it('arrives by polling while the socket is unavailable', async () => {
    server.refuseSockets();
    await launchList([CACHED]);
    await setAppState('background');
    enableFakeTimers();
    await setAppState('active');
    await pullToRefresh('announcement-list');
    server.saveAnnouncements([ADDED]);

    jest.advanceTimersByTime(POLL_INTERVAL_MS);
    jest.useRealTimers();

    expect(await screen.findByText('1 new announcement')).toBeOnTheScreen();
  });

  it('arrives after the socket reconnects', async () => {
    await launchList([CACHED]);

    server.disconnectSockets();
    server.saveAnnouncements([ADDED]);

    expect(await screen.findByText('1 new announcement')).toBeOnTheScreen();
  });
});
