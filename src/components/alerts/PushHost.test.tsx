import {act, screen} from '@testing-library/react-native';
import {launchAppWithAlerts, openSettings} from '../../../test/alerts';
import {navigateTo} from '../../../test/app';
import {
  adapters,
  server,
  setAirplaneMode,
  setAppState,
} from '../../../test/device';
import {buildAnnouncement} from '../../../test/factories';
import {pressButton, pressControl} from '../../../test/press';

const BANNER_LABEL = 'New announcement alert';
const HAPPY = buildAnnouncement({id: 'gh-1', title: '광교 행복주택'});
const NATIONAL = buildAnnouncement({
  id: 'gh-2',
  title: '미사 국민임대',
  supplyType: 'national',
});

/** Stands in for the collector and the dispatcher, using the registration that the app sent. */
async function publishAnnouncement(announcement) {
  const {enabled, regions, supplyTypes} = server.deviceRegistrations.at(-1);
  const isFollowed = (selection, values) =>
    ['all', ...values].some(value => selection.includes(value));

  server.saveAnnouncements([announcement]);
  if (
    enabled &&
    isFollowed(regions, announcement.regions) &&
    isFollowed(supplyTypes, [announcement.supplyType])
  ) {
    await act(async () =>
      adapters.pushService.emitMessage({
        title: `Push for ${announcement.id}`,
        body: 'Apply Jan 11 – Jan 15',
        announcementId: announcement.id,
      }),
    );
  }
}

async function tapNotification(announcementId) {
  await act(async () => adapters.pushService.emitTap(announcementId));
}

async function expectHeading(name) {
  expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
}

it('acceptance 4: a matching announcement sends one push, and tapping it opens Detail', async () => {
  await launchAppWithAlerts({supplyTypes: ['happy']});

  await publishAnnouncement(HAPPY);
  pressButton(/Push for gh-1/);

  await expectHeading(HAPPY.title);
  expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
});

it('acceptance 5: a national rental sends no push to a device that follows jeonse only', async () => {
  await launchAppWithAlerts({supplyTypes: ['jeonse']});

  await publishAnnouncement(NATIONAL);

  expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
});

describe('a foreground push', () => {
  beforeEach(async () => {
    await launchAppWithAlerts();
    await screen.findByText('No announcements yet');
    await publishAnnouncement(HAPPY);
  });

  it('refreshes the list', async () => {
    expect(await screen.findByText(HAPPY.title)).toBeOnTheScreen();
  });

  it('stays unread after its banner is closed', async () => {
    pressButton('Close');

    await screen.findByRole('button', {name: 'Alerts, 1 unread'});
    expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
  });

  it('is shown once when the server sends it again', async () => {
    await publishAnnouncement(HAPPY);

    expect(screen.getByLabelText(BANNER_LABEL)).not.toHaveTextContent(/more/);
  });

  it('stays reachable after a second push replaces its banner', async () => {
    await publishAnnouncement(NATIONAL);

    pressControl('link', 'See 1 more');

    await expectHeading('Unread 2');
  });
});

describe('a tap on an announcement that is not cached', () => {
  it('opens its Detail on a cold start', async () => {
    server.saveAnnouncements([HAPPY, NATIONAL]);
    adapters.pushService.emitTap(NATIONAL.id);

    await launchAppWithAlerts();

    await expectHeading(NATIONAL.title);
  });

  it('opens its Detail from the background', async () => {
    await launchAppWithAlerts();
    await setAppState('background');
    server.saveAnnouncements([HAPPY]);

    await tapNotification(HAPPY.id);
    await setAppState('active');

    await expectHeading(HAPPY.title);
  });

  it.each([
    ['another tab', openSettings],
    [
      'a tab opened after an earlier tap',
      async () => {
        await tapNotification(NATIONAL.id);
        pressButton('Back');
        await openSettings();
      },
    ],
    [
      'another Detail',
      () => navigateTo('AnnouncementDetail', {announcementId: NATIONAL.id}),
    ],
  ])('leads back to the list, not to %s', async (_origin, openOrigin) => {
    await launchAppWithAlerts();
    server.saveAnnouncements([HAPPY, NATIONAL]);
    await openOrigin();
    await tapNotification(HAPPY.id);
    await expectHeading(HAPPY.title);

    pressButton('Back');

    await expectHeading('Announcements');
  });

  it('leaves it unread if the phone is offline', async () => {
    await launchAppWithAlerts();
    await screen.findByText('No announcements yet');
    await setAirplaneMode(true);
    server.saveAnnouncements([HAPPY]);

    await tapNotification(HAPPY.id);
    pressButton('Back');
    await setAirplaneMode(false);

    expect(
      await screen.findByRole('button', {name: 'Alerts, 1 unread'}),
    ).toBeOnTheScreen();
  });

  it('says so if the server does not know the id', async () => {
    await launchAppWithAlerts();

    await tapNotification('gh-404');

    await expectHeading('Announcement not found');
  });
});

it('opens the alerts screen with an explanation if the id is malformed', async () => {
  await launchAppWithAlerts();

  await tapNotification('../health');

  await expectHeading('Alerts');
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
});
