import {buildScheduleStep} from '../../../test/detail';
import {buildAnnouncement} from '../../../test/factories';
import {createBookmark} from '../../stores/bookmark.store';
import {toKoreanDate, toKoreanTime, toTimestamp} from '../koreanTime';
import {planReminders} from './planReminders';

function planForAnnouncement(overrides, after = 0) {
  const detail = buildAnnouncement(overrides);
  return planReminders([createBookmark(detail, detail)], after);
}

function describeReminder({event, triggerAt}) {
  return `${event.kind} ${toKoreanDate(triggerAt).slice(5)} ${toKoreanTime(
    triggerAt,
  )}`;
}

const NO_WINDOW = {applyStart: null, applyEnd: null};

it.each([
  [
    'the day before opening, the opening and the last morning',
    {},
    ['opening 01-10 19:00', 'opening 01-11 10:00', 'deadline 01-15 08:00'],
  ],
  [
    'an opening without a time at 09:00',
    {applyStartTime: null, applyEnd: null},
    ['opening 01-10 19:00', 'opening 01-11 09:00'],
  ],
  [
    'an early deadline on the evening before',
    {applyStart: null, applyEndTime: '09:00:00'},
    ['deadline 01-14 19:00'],
  ],
  [
    'each result date once',
    {
      ...NO_WINDOW,
      scheduleSteps: [
        buildScheduleStep(),
        buildScheduleStep(),
        buildScheduleStep({
          kind: 'shortlist_result',
          date: '2027-01-29',
          time: '17:00:00',
        }),
      ],
    },
    ['shortlist_result 01-29 17:00', 'final_result 04-23 09:00'],
  ],
  [
    'nothing for other or undated steps',
    {
      ...NO_WINDOW,
      scheduleSteps: [
        buildScheduleStep({kind: 'contract'}),
        buildScheduleStep({date: null}),
      ],
    },
    [],
  ],
  [
    'only the results after an early close',
    {sourceStatus: 'closed', scheduleSteps: [buildScheduleStep()]},
    ['final_result 04-23 09:00'],
  ],
  [
    'nothing after a cancellation',
    {sourceStatus: 'cancelled', scheduleSteps: [buildScheduleStep()]},
    [],
  ],
])('plans %s', (_description, overrides, expected) => {
  expect(planForAnnouncement(overrides).map(describeReminder)).toEqual(
    expected,
  );
});

it('omits the reminders that are already due', () => {
  const reminders = planForAnnouncement({}, toTimestamp('2027-01-11', '10:00'));

  expect(reminders.map(describeReminder)).toEqual(['deadline 01-15 08:00']);
});

it.each([
  '00:00:00',
  '07:59:00',
  '08:00:00',
  '21:59:00',
  '22:00:00',
  '23:59:00',
])('plans nothing in quiet hours for events at %s', time => {
  const reminders = planForAnnouncement({
    applyStartTime: time,
    applyEndTime: time,
    scheduleSteps: [buildScheduleStep({time})],
  });

  const triggerTimes = reminders.map(({triggerAt}) => toKoreanTime(triggerAt));
  expect(triggerTimes).toHaveLength(4);
  expect(
    triggerTimes.filter(value => value < '08:00' || value >= '22:00'),
  ).toEqual([]);
});
