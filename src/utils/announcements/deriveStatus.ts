import type {
  Announcement,
  AnnouncementStatus,
} from '../../types/announcement.types';
import {addDays, toKoreanDate} from '../koreanTime';

// An announcement without a deadline closes this many days after it was posted.
const MAX_OPEN_DAYS = 365;

export function getPostedDate(announcement: Announcement): string {
  return toKoreanDate(Date.parse(announcement.postedAt));
}

/** `today` is the date in Korea. */
export function deriveStatus(
  announcement: Announcement,
  today: string,
): AnnouncementStatus {
  const {applyStart, applyEnd, sourceStatus} = announcement;
  if (sourceStatus === 'closed' || sourceStatus === 'cancelled') {
    return 'closed';
  }
  const lastActiveDate =
    applyEnd ?? addDays(getPostedDate(announcement), MAX_OPEN_DAYS);
  if (today > lastActiveDate) {
    return 'closed';
  }
  if (applyStart === null) {
    return 'unscheduled';
  }
  return today < applyStart ? 'upcoming' : 'open';
}
