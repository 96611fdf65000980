import type {Announcement} from '../../types/announcement.types';

/** Checks the fields whose absence would crash the list. */
export function isAnnouncement(value: unknown): boolean {
  const {id, title, postedAt, regions, lowestPrices}: Partial<Announcement> =
    value ?? {};
  return (
    typeof id === 'string' &&
    typeof title === 'string' &&
    !Number.isNaN(Date.parse(String(postedAt))) &&
    Array.isArray(regions) &&
    Array.isArray(lowestPrices)
  );
}
