import type {Announcement} from '../../types/announcement.types';
import type {FollowedSelection} from '../../types/prefs.types';
import {deriveStatus} from '../announcements/deriveStatus';
import {filterAnnouncements} from '../announcements/filterAnnouncements';
import {addDays, toTimestamp} from '../koreanTime';
import {sortAnnouncements} from '../announcements/sortAnnouncements';

export const MATCH_COUNT_PERIOD_DAYS = 90;
// A closed announcement stays among the alerts for this many days after it was posted.
const CLOSED_ALERT_RETENTION_DAYS = 30;

export interface Alerts {
  /** The nearest deadline first. */
  unread: Announcement[];
  /** Newest first. */
  read: Announcement[];
}

function getPostedTime({postedAt}: Announcement): number {
  return Date.parse(postedAt);
}

function sortNewestFirst(announcements: Announcement[]): Announcement[] {
  return announcements
    .map(announcement => ({announcement, time: getPostedTime(announcement)}))
    .sort((first, second) => second.time - first.time)
    .map(entry => entry.announcement);
}

export function countRecentMatches(
  announcements: readonly Announcement[],
  selection: FollowedSelection,
  today: string,
): number {
  const minPostedTime = toTimestamp(addDays(today, -MATCH_COUNT_PERIOD_DAYS));
  return filterAnnouncements(announcements, selection).filter(
    announcement => getPostedTime(announcement) >= minPostedTime,
  ).length;
}

/** Selects the active and the recently posted announcements that the user follows. */
export function selectAlerts(
  announcements: readonly Announcement[],
  selection: FollowedSelection,
  readIds: ReadonlySet<string>,
  today: string,
): Alerts {
  const minPostedTime = toTimestamp(
    addDays(today, -CLOSED_ALERT_RETENTION_DAYS),
  );
  const matches = filterAnnouncements(announcements, selection).filter(
    announcement =>
      getPostedTime(announcement) >= minPostedTime ||
      deriveStatus(announcement, today) !== 'closed',
  );
  return {
    unread: sortAnnouncements(
      matches.filter(({id}) => !readIds.has(id)),
      today,
    ),
    read: sortNewestFirst(matches.filter(({id}) => readIds.has(id))),
  };
}
