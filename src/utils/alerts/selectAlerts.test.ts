import {buildAnnouncement, TODAY} from '../../../test/factories';
import {countRecentMatches, selectAlerts} from './selectAlerts';

const ALL = {regions: [], supplyTypes: []};

function listIds(announcements) {
  return announcements.map(({id}) => id);
}

it.each([
  ['2026-10-15T00:00:00+09:00', 1],
  ['2026-10-14T23:59:59+09:00', 0],
])('counts a post of %s as %i in the last 90 days', (postedAt, expected) => {
  const announcements = [buildAnnouncement({postedAt})];

  expect(countRecentMatches(announcements, ALL, TODAY)).toBe(expected);
});

it.each([
  ['closed', '2026-12-14T00:00:00+09:00', 1],
  ['closed', '2026-12-13T23:59:59+09:00', 0],
  ['open', '2026-06-01T00:00:00+09:00', 1],
])(
  'a %s announcement posted at %s gives %i alerts',
  (sourceStatus, postedAt, expected) => {
    const announcements = [buildAnnouncement({sourceStatus, postedAt})];

    const {unread} = selectAlerts(announcements, ALL, new Set(), TODAY);

    expect(unread).toHaveLength(expected);
  },
);

it('sorts unread alerts by the nearest deadline', () => {
  const announcements = [
    buildAnnouncement({id: 'later', applyEnd: '2027-01-20'}),
    buildAnnouncement({id: 'sooner', applyEnd: '2027-01-14'}),
  ];

  const {unread} = selectAlerts(announcements, ALL, new Set(), TODAY);

  expect(listIds(unread)).toEqual(['sooner', 'later']);
});

it('sorts read alerts newest first', () => {
  const announcements = [
    buildAnnouncement({id: 'older', postedAt: '2027-01-02T00:00:00Z'}),
    buildAnnouncement({id: 'newer', postedAt: '2027-01-09T00:00:00Z'}),
  ];
  const readIds = new Set(listIds(announcements));

  const {read} = selectAlerts(announcements, ALL, readIds, TODAY);

  expect(listIds(read)).toEqual(['newer', 'older']);
});
