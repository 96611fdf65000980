import type {
  Announcement,
  AnnouncementStatus,
} from '../../types/announcement.types';
import {deriveStatus} from './deriveStatus';

const STATUS_ORDER: Record<AnnouncementStatus, number> = {
  open: 0,
  upcoming: 1,
  unscheduled: 2,
  closed: 3,
};

/** The deadline of an open announcement, or the start of an upcoming one. */
function getNextEventTime(
  {applyStart, applyEnd}: Announcement,
  status: AnnouncementStatus,
): number {
  if (status === 'open' && applyEnd) {
    return Date.parse(applyEnd);
  }
  if (status === 'upcoming' && applyStart) {
    return Date.parse(applyStart);
  }
  return Number.MAX_SAFE_INTEGER;
}

/** Sorts by status, then by the nearest deadline or start, then newest first. */
export function sortAnnouncements<Item extends Announcement>(
  announcements: readonly Item[],
  today: string,
): Item[] {
  return announcements
    .map(announcement => {
      const status = deriveStatus(announcement, today);
      return {
        announcement,
        statusOrder: STATUS_ORDER[status],
        nextEventTime: getNextEventTime(announcement, status),
        postedTime: Date.parse(announcement.postedAt),
      };
    })
    .sort(
      (first, second) =>
        first.statusOrder - second.statusOrder ||
        first.nextEventTime - second.nextEventTime ||
        second.postedTime - first.postedTime,
    )
    .map(entry => entry.announcement);
}
