import type {Announcement} from '../../types/announcement.types';
import {deriveStatus} from './deriveStatus';
import {sortAnnouncements} from './sortAnnouncements';

const CACHE_SIZE = 200;

/**
 * Applies `changes` to the cache and evicts the oldest closed announcements beyond `CACHE_SIZE`.
 * Active ones are never evicted, because a later sync would not return them again.
 */
export function mergeAnnouncements(
  cached: readonly Announcement[],
  changes: readonly Announcement[],
  today: string,
): Announcement[] {
  const latestById = new Map(
    [...cached, ...changes].map(announcement => [
      announcement.id,
      announcement,
    ]),
  );
  return sortAnnouncements([...latestById.values()], today).filter(
    (announcement, index) =>
      index < CACHE_SIZE || deriveStatus(announcement, today) !== 'closed',
  );
}
