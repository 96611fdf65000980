import statusCases from '../../../server/tests/announcements/status_cases.json';
import {buildAnnouncement} from '../../../test/factories';
import {deriveStatus} from './deriveStatus';

// The server's tests read the same cases, which keeps the two implementations equivalent.
it.each(statusCases)(
  'is $name',
  ({today, applyStart, applyEnd, sourceStatus, expected}) => {
    const announcement = buildAnnouncement({
      postedAt: '2027-01-13T03:00:00Z',
      applyStart,
      applyEnd,
      sourceStatus,
    });

    expect(deriveStatus(announcement, today)).toBe(expected);
  },
);
