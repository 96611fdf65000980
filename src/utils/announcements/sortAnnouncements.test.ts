import {buildAnnouncement, TODAY} from '../../../test/factories';
import {sortAnnouncements} from './sortAnnouncements';

const OPEN = {applyStart: '2027-01-11', applyEnd: '2027-01-15'};
const UPCOMING = {applyStart: '2027-01-25', applyEnd: '2027-01-27'};
const UNSCHEDULED = {applyStart: null, applyEnd: null};
const CLOSED = {applyStart: '2027-01-04', applyEnd: '2027-01-06'};

it.each([
  ['open before upcoming', {...OPEN, applyEnd: '2027-12-31'}, UPCOMING],
  ['upcoming before unscheduled', UPCOMING, UNSCHEDULED],
  ['unscheduled before closed', UNSCHEDULED, CLOSED],
  ['open by nearest deadline', OPEN, {...OPEN, applyEnd: '2027-01-16'}],
  [
    'open without a deadline after those with one',
    OPEN,
    {...OPEN, applyEnd: null},
  ],
  [
    'upcoming by nearest start',
    UPCOMING,
    {...UPCOMING, applyStart: '2027-01-26'},
  ],
  [
    'closed by newest posting',
    {...CLOSED, postedAt: '2026-12-31T00:00:00Z'},
    CLOSED,
  ],
])('sorts %s', (_rule, first, second) => {
  const announcements = [
    buildAnnouncement({id: 'second', ...second}),
    buildAnnouncement({id: 'first', ...first}),
  ];

  const sorted = sortAnnouncements(announcements, TODAY);

  expect(sorted.map(({id}) => id)).toEqual(['first', 'second']);
});
