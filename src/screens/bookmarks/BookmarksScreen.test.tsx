import {fireEvent, screen} from '@testing-library/react-native';
import {expectCardTitles} from '../../../test/announcementList';
import {navigateTo, restartApp} from '../../../test/app';
import {
  buildSupplyUnit,
  downloadPdfFromDetail,
  getCurrentRoute,
  launchDetail,
  launchWithBookmarks,
  updateAnnouncement,
} from '../../../test/detail';
import {
  returnToForeground,
  server,
  setAirplaneMode,
} from '../../../test/device';
import {buildAnnouncement} from '../../../test/factories';
import {pressButton} from '../../../test/press';

const ANNOUNCEMENT = buildAnnouncement();

async function launchBookmarks(announcements = [ANNOUNCEMENT]) {
  await launchWithBookmarks(announcements);
  pressButton('Bookmarks');
}

function removeWithScreenReader() {
  fireEvent(screen.getByTestId('announcement-card'), 'accessibilityAction', {
    nativeEvent: {actionName: 'remove'},
  });
}

it('acceptance 11: a bookmark appears in Bookmarks after a restart', async () => {
  await launchDetail();
  pressButton('Add bookmark');

  await restartApp();
  pressButton('Bookmarks');

  expect(screen.getByRole('heading', {name: 'Bookmarks'})).toBeOnTheScreen();
  expectCardTitles([ANNOUNCEMENT.title]);
});

it('removes a bookmark from its Detail', async () => {
  await launchDetail();
  pressButton('Add bookmark');

  pressButton('Remove bookmark');

  await navigateTo('Bookmarks');
  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

it('removes a bookmark by its screen reader action', async () => {
  await launchBookmarks();

  removeWithScreenReader();

  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

it('restores a removed bookmark with Undo', async () => {
  await launchBookmarks();
  removeWithScreenReader();

  pressButton('Undo');

  expectCardTitles([ANNOUNCEMENT.title]);
});

it('leads from the empty state to the list', async () => {
  await launchBookmarks();
  removeWithScreenReader();

  pressButton('Browse announcements');

  expect(getCurrentRoute().name).toBe('Announcements');
});

it('lists a closed bookmark after an open one', async () => {
  const closed = buildAnnouncement({
    id: 'gh-2',
    title: '마감된 공고',
    applyEnd: '2027-01-12',
  });

  await launchBookmarks([ANNOUNCEMENT, closed]);

  expectCardTitles([ANNOUNCEMENT.title, closed.title]);
});

it('marks a bookmark whose PDF is saved', async () => {
  await launchDetail();
  pressButton('Add bookmark');
  await downloadPdfFromDetail();

  await navigateTo('Bookmarks');

  expect(screen.getByText('PDF saved')).toBeOnTheScreen();
});

it('shows a change of a bookmarked announcement', async () => {
  await launchBookmarks();
  updateAnnouncement({sourceStatus: 'cancelled'});

  await returnToForeground();

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('keeps the Detail of a bookmark that has left the list, also offline', async () => {
  await launchDetail({
    applyEnd: '2027-01-12',
    supplyUnits: [buildSupplyUnit()],
  });
  pressButton('Add bookmark');
  server.handleGet('/announcements', () => ({
    items: [],
    nextSince: null,
    isSnapshot: true,
  }));
  await restartApp();
  await screen.findByText('No announcements yet');
  await setAirplaneMode(true);

  pressButton('Bookmarks');
  fireEvent.press(screen.getByTestId('announcement-card'));

  expect(await screen.findByText('2,500만원')).toBeOnTheScreen();
});
