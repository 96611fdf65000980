import {t} from 'i18next';
import {getLanguage} from '../../i18n';
import type {Announcement} from '../../types/announcement.types';
import {deriveStatus} from './deriveStatus';
import {formatDay, formatTime} from '../formatDate';
import {countDaysBetween} from '../koreanTime';
import {getRegionName} from '../regions';

const URGENT_DAY_COUNT = 3;

interface Countdown {
  label: string;
  isUrgent: boolean;
}

/** "수원시 외 5곳", naming one of `preferredRegions` first when the announcement has one. */
export function formatRegions(
  {regions, regionScope}: Announcement,
  preferredRegions: readonly string[],
): string {
  if (regionScope !== 'listed') {
    return t(`announcements.regionScopes.${regionScope}`);
  }
  const firstCode =
    preferredRegions.find(code => regions.includes(code)) ?? regions[0];
  const name = getRegionName(firstCode, getLanguage());
  return regions.length === 1
    ? name
    : t('announcements.regionAndOthers', {name, count: regions.length - 1});
}

/** "1.11(월) ~ 1.15(금)". An unknown start or end is left blank. */
export function formatApplicationWindow(
  {applyStart, applyEnd}: Announcement,
  today: string,
): string {
  if (applyStart === applyEnd) {
    return applyStart
      ? formatDay(applyStart, today)
      : t('announcements.seeAnnouncement');
  }
  const start = applyStart ? formatDay(applyStart, today) : '';
  // The end repeats the year only when it differs from that of the start.
  const end = applyEnd ? formatDay(applyEnd, applyStart ?? today) : '';
  return `${start} ~ ${end}`.trim();
}

function formatDeadline(dayCount: number, applyEndTime: string | null): string {
  if (dayCount > 0) {
    return t('announcements.countdown.closesInDays', {count: dayCount});
  }
  return applyEndTime
    ? t('announcements.countdown.closesTodayAt', {
        time: formatTime(applyEndTime),
      })
    : t('announcements.countdown.closesToday');
}

export function getCountdown(
  announcement: Announcement,
  today: string,
): Countdown | null {
  const {applyStart, applyEnd, applyEndTime} = announcement;
  const status = deriveStatus(announcement, today);
  if (status === 'open' && applyEnd) {
    const dayCount = countDaysBetween(today, applyEnd);
    return {
      label: formatDeadline(dayCount, applyEndTime),
      isUrgent: dayCount <= URGENT_DAY_COUNT,
    };
  }
  if (status === 'upcoming' && applyStart) {
    const count = countDaysBetween(today, applyStart);
    const label =
      count === 1
        ? t('announcements.countdown.opensTomorrow')
        : t('announcements.countdown.opensInDays', {count});
    return {label, isUrgent: false};
  }
  return null;
}
