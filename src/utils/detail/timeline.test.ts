import {buildScheduleStep} from '../../../test/detail';
import {buildAnnouncement, TODAY} from '../../../test/factories';
import {applyLanguage} from '../../i18n';
import {buildTimeline} from './timeline';

beforeEach(() => applyLanguage('ko'));

it.each([
  ['2027-01-05', {}, ['past', 'today', 'future', 'future']],
  ['2027-01-15', {}, ['past', 'current', 'future']],
  ['2027-01-16', {}, ['past', 'past', 'today', 'future']],
  ['2027-04-23', {}, ['past', 'past', 'current']],
  ['2027-04-24', {}, ['past', 'past', 'past', 'today']],
  ['2027-02-01', {applyEnd: null}, ['past', 'current', 'future']],
  ['2027-01-13', {sourceStatus: 'closed'}, ['past', 'past', 'today', 'future']],
])('marks %s with %j', (today, overrides, expected) => {
  const detail = buildAnnouncement({
    scheduleSteps: [buildScheduleStep()],
    ...overrides,
  });

  const entries = buildTimeline(detail, today);

  expect(entries.map(({label, state}) => (label ? state : 'today'))).toEqual(
    expected,
  );
});

it('adds no step that the source already has', () => {
  const scheduleSteps = [
    buildScheduleStep({
      kind: 'announcement',
      label: '공고',
      date: '2026-12-30',
    }),
    buildScheduleStep({kind: 'application', label: '온라인 접수', date: TODAY}),
  ];

  const entries = buildTimeline(buildAnnouncement({scheduleSteps}), TODAY);

  expect(entries.map(({label}) => label)).toEqual(['공고', '온라인 접수']);
});

it.each([
  [{}, '4.23(금)'],
  [
    {time: '10:00:00', endDate: '2027-04-23', endTime: '17:00:00'},
    '4.23(금) 10:00 ~ 17:00',
  ],
  [{endDate: '2028-01-03'}, '4.23(금) ~ 2028.1.3(월)'],
  [{date: null, endDate: '2027-04-26'}, '~ 4.26(월)'],
  [{date: null, note: '개별 안내'}, '개별 안내'],
  [{date: null}, '공고문 확인'],
])('formats the dates of the step %j', (overrides, expected) => {
  const detail = buildAnnouncement({
    scheduleSteps: [buildScheduleStep(overrides)],
  });

  expect(buildTimeline(detail, TODAY).at(-1).dateText).toBe(expected);
});
