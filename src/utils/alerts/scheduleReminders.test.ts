import {buildScheduleStep} from '../../../test/detail';
import {adapters, setKoreanTime} from '../../../test/device';
import {buildAnnouncement} from '../../../test/factories';
import {applyLanguage} from '../../i18n';
import {createBookmark} from '../../stores/bookmark.store';
import {addDays} from '../koreanTime';
import {scheduleReminders} from './scheduleReminders';

async function scheduleForAnnouncements(details) {
  const {reminderScheduler, getCurrentTime} = adapters;
  const bookmarks = details.map(detail => createBookmark(detail, detail));
  await scheduleReminders(reminderScheduler, bookmarks, getCurrentTime);
  return reminderScheduler.notifications;
}

it('words every reminder as the published plan', async () => {
  applyLanguage('ko');
  setKoreanTime('2027-01-01T12:00');

  const notifications = await scheduleForAnnouncements([
    buildAnnouncement({scheduleSteps: [buildScheduleStep()]}),
  ]);

  expect(notifications.map(({title}) => title)).toEqual([
    '내일 10:00 접수 시작 예정',
    '오늘 10:00 접수 시작 예정',
    '오늘 17:00 마감 예정',
    '오늘 당첨자 발표 예정',
  ]);
});

it('schedules only the earliest 64', async () => {
  const details = Array.from({length: 70}, (_, index) =>
    buildAnnouncement({
      id: `gh-${index}`,
      applyEnd: addDays('2027-01-15', index),
    }),
  );

  const notifications = await scheduleForAnnouncements(details.reverse());

  expect(notifications).toHaveLength(64);
  expect(notifications.at(-1).announcementId).toBe('gh-63');
});

it.each([
  ['keeps', '08:20', 1],
  ['cancels', '23:00', 0],
])(
  '%s an 08:00 reminder that is still pending at %s',
  async (_action, time, expectedCount) => {
    await scheduleForAnnouncements([buildAnnouncement()]);
    setKoreanTime(`2027-01-15T${time}`);

    const notifications = await scheduleForAnnouncements([buildAnnouncement()]);

    expect(notifications).toHaveLength(expectedCount);
  },
);
