import {
  buildAnnouncement,
  HANAM,
  SUWON,
  TODAY,
  YONGIN,
} from '../../../test/factories';
import {filterAnnouncements, groupByStatusFilter} from './filterAnnouncements';

const ANNOUNCEMENTS = [
  buildAnnouncement({id: 'a', regions: [SUWON], supplyType: 'happy'}),
  buildAnnouncement({id: 'b', regions: [HANAM], supplyType: 'national'}),
  buildAnnouncement({id: 'c', regions: [YONGIN, SUWON], supplyType: 'jeonse'}),
];

it.each([
  ['keeps everything without filters', [], [], ['a', 'b', 'c']],
  ['combines regions with OR', [HANAM, YONGIN], [], ['b', 'c']],
  ['combines supply types with OR', [], ['happy', 'national'], ['a', 'b']],
  ['combines dimensions with AND', [SUWON], ['national', 'jeonse'], ['c']],
])('%s', (_rule, regions, supplyTypes, expectedIds) => {
  const matches = filterAnnouncements(ANNOUNCEMENTS, {regions, supplyTypes});

  expect(matches.map(({id}) => id)).toEqual(expectedIds);
});

it('groups an unscheduled announcement with the upcoming ones', () => {
  const unscheduled = buildAnnouncement({applyStart: null});

  expect(groupByStatusFilter([unscheduled], TODAY).upcoming).toEqual([
    unscheduled,
  ]);
});
