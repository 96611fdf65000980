import type {
  Announcement,
  AnnouncementFilters,
  StatusFilter,
} from '../../types/announcement.types';
import {createTextMatcher} from '../createTextMatcher';
import {deriveStatus} from './deriveStatus';

/** Combines filters as AND across dimensions and OR within a dimension. */
export function filterAnnouncements(
  announcements: readonly Announcement[],
  {regions, supplyTypes, searchText = ''}: AnnouncementFilters,
): Announcement[] {
  const regionCodes = new Set(regions);
  const matchesSearchText = createTextMatcher(searchText);
  return announcements.filter(
    announcement =>
      (supplyTypes.length === 0 ||
        supplyTypes.includes(announcement.supplyType)) &&
      (regions.length === 0 ||
        announcement.regions.some(code => regionCodes.has(code))) &&
      matchesSearchText(announcement.title),
  );
}

/** Unscheduled announcements are grouped with upcoming ones. */
export function groupByStatusFilter(
  announcements: Announcement[],
  today: string,
): Record<StatusFilter, Announcement[]> {
  const groups: Record<StatusFilter, Announcement[]> = {
    all: announcements,
    open: [],
    upcoming: [],
    closed: [],
  };
  for (const announcement of announcements) {
    const status = deriveStatus(announcement, today);
    groups[status === 'unscheduled' ? 'upcoming' : status].push(announcement);
  }
  return groups;
}
