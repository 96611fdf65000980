import {act, screen, waitFor} from '@testing-library/react-native';
import {openSettings} from '../../../test/alerts';
import {navigateTo} from '../../../test/app';
import {
  buildScheduleStep,
  getCurrentRoute,
  launchDetail,
  launchWithBookmarks,
  openDetail,
  updateAnnouncement,
} from '../../../test/detail';
import {adapters, returnToForeground, server} from '../../../test/device';
import {buildAnnouncement} from '../../../test/factories';
import {pressButton, pressControl} from '../../../test/press';
import {setLanguageSetting} from '../../stores/language.store';
import {toKoreanDate} from '../../utils/koreanTime';

const DEADLINE = '2027-01-15';
const SWITCH_NAME = /Deadline reminders/;

async function expectReminderDates(expectedDates) {
  await waitFor(() =>
    expect(
      adapters.reminderScheduler.notifications.map(({triggerAt}) =>
        toKoreanDate(triggerAt),
      ),
    ).toEqual(expectedDates),
  );
}

async function launchWithReminder() {
  adapters.pushService.permission = 'granted';
  await launchWithBookmarks([buildAnnouncement()]);
  await expectReminderDates([DEADLINE]);
}

it('schedules the reminders of a new bookmark', async () => {
  adapters.pushService.permission = 'granted';
  await launchDetail({scheduleSteps: [buildScheduleStep()]});

  pressButton('Add bookmark');

  expect(screen.getByText(/We will remind you/)).toBeOnTheScreen();
  await expectReminderDates([DEADLINE, '2027-04-23']);
});

it.each([
  ['the deadline moves', {applyEnd: '2027-01-20'}, ['2027-01-20']],
  [
    'a result date is added',
    {scheduleSteps: [buildScheduleStep()]},
    [DEADLINE, '2027-04-23'],
  ],
  ['the announcement is cancelled', {sourceStatus: 'cancelled'}, []],
])('reschedules when %s', async (_description, changes, expectedDates) => {
  await launchWithReminder();
  updateAnnouncement(changes);

  await returnToForeground();

  await expectReminderDates(expectedDates);
});

it('reschedules a bookmark that the list no longer has', async () => {
  await launchWithReminder();
  server.handleGet('/announcements', () => ({
    items: [],
    nextSince: null,
    isSnapshot: true,
  }));
  updateAnnouncement({
    sourceStatus: 'closed',
    scheduleSteps: [buildScheduleStep()],
  });

  await returnToForeground();

  await expectReminderDates(['2027-04-23']);
});

it('cancels the reminders of a removed bookmark', async () => {
  await launchWithReminder();
  await openDetail();

  pressButton('Remove bookmark');

  await expectReminderDates([]);
});

it('cancels every reminder when the switch is turned off', async () => {
  await launchWithReminder();
  await openSettings();

  pressControl('switch', SWITCH_NAME);

  await expectReminderDates([]);
});

it('translates the pending reminders after a change of language', async () => {
  await launchWithReminder();

  await act(async () => setLanguageSetting('ko'));

  await waitFor(() =>
    expect(adapters.reminderScheduler.notifications[0].title).toBe(
      '오늘 17:00 마감 예정',
    ),
  );
});

it('opens the Detail of a tapped reminder', async () => {
  await launchWithReminder();
  const [{announcementId}] = adapters.reminderScheduler.notifications;

  await act(async () => adapters.pushService.emitTap(announcementId));

  expect(getCurrentRoute()).toEqual({
    name: 'AnnouncementDetail',
    params: {announcementId: 'gh-1'},
  });
});

it('lists the upcoming reminders on the alerts screen', async () => {
  await launchWithReminder();

  await navigateTo('Alerts');

  expect(screen.getByText('Reminder on Fri, Jan 15 08:00')).toBeOnTheScreen();
  expect(screen.getByText('Due to close Fri, Jan 15 17:00')).toBeOnTheScreen();
});

it('reports a reminder that the system refuses', async () => {
  await launchWithReminder();
  jest
    .spyOn(adapters.reminderScheduler, 'scheduleReminder')
    .mockRejectedValue(new Error('Alarm limit reached'));

  await returnToForeground();

  expect(
    await screen.findByText('Could not schedule reminders'),
  ).toBeOnTheScreen();
});

describe('without permission', () => {
  async function launchWithDeniedPermission() {
    adapters.pushService.permission = 'denied';
    await launchWithBookmarks([buildAnnouncement()]);
  }

  it('offers to request it when a bookmark is added', async () => {
    await launchDetail();
    pressButton('Add bookmark');
    expect(screen.queryByText(/We will remind you/)).toBeNull();

    pressButton('Get reminders');

    await expectReminderDates([DEADLINE]);
  });

  it('shows the switch as off', async () => {
    await launchWithDeniedPermission();

    await openSettings();

    expect(screen.getByRole('switch', {name: SWITCH_NAME})).not.toBeChecked();
  });

  it('opens the system settings from the switch', async () => {
    await launchWithDeniedPermission();
    await openSettings();

    pressControl('switch', SWITCH_NAME);

    await waitFor(() =>
      expect(adapters.pushService.systemSettingsOpenCount).toBe(1),
    );
  });

  it('lists no reminders on the alerts screen', async () => {
    await launchWithDeniedPermission();

    await navigateTo('Alerts');

    expect(screen.getByText(/Reminders are off/)).toBeOnTheScreen();
    expect(screen.queryByText(/Reminder on/)).toBeNull();
  });

  it('schedules once it is granted in the system settings', async () => {
    await launchWithDeniedPermission();
    adapters.pushService.permission = 'granted';

    await returnToForeground();

    await expectReminderDates([DEADLINE]);
  });
});

describe("after Android's reminders channel is blocked", () => {
  beforeEach(async () => {
    await launchWithReminder();
    await openSettings();
    adapters.reminderScheduler.hasBlockedChannel = true;
    await returnToForeground();
  });

  it('shows the switch as off', () => {
    expect(screen.getByRole('switch', {name: SWITCH_NAME})).not.toBeChecked();
  });

  it('opens the system settings from the switch', async () => {
    await act(async () => pressControl('switch', SWITCH_NAME));

    expect(adapters.pushService.systemSettingsOpenCount).toBe(1);
  });
});
