import {buildScheduleStep} from '../../../test/detail';
import {buildAnnouncement} from '../../../test/factories';
import {applySummary, selectNewest} from './announcementVersions';

it('selects the newest copy although timestamps differ in precision', () => {
  const older = buildAnnouncement({updatedAt: '2027-01-13T01:00:00Z'});
  const newer = buildAnnouncement({updatedAt: '2027-01-13T01:00:00.250000Z'});

  expect(selectNewest([undefined, older, newer])).toBe(newer);
});

it.each([
  ['keeps', {title: '정정 공고'}, 1],
  ['drops', {applyEnd: '2027-01-14'}, 0],
  ['drops', {applyEndTime: '16:00:00'}, 0],
])(
  '%s the cached schedule after the change %j',
  (_action, changes, expectedCount) => {
    const detail = buildAnnouncement({scheduleSteps: [buildScheduleStep()]});

    const merged = applySummary(detail, buildAnnouncement(changes));

    expect(merged).toMatchObject(changes);
    expect(merged.scheduleSteps).toHaveLength(expectedCount);
  },
);
