import {t} from 'i18next';
import type {Announcement} from '../../types/announcement.types';
import {deriveStatus} from '../announcements/deriveStatus';
import {getCountdown} from '../announcements/formatAnnouncement';
import {formatTime} from '../formatDate';
import {countDaysBetween, toKoreanDate, toTimestamp} from '../koreanTime';

interface WindowDescription {
  caption: string;
  headline: string;
}

function describeWithTitle(headline: string): WindowDescription {
  return {caption: t('detail.window.title'), headline};
}

function formatDaysLeft(today: string, date: string): string {
  return t('detail.window.daysLeft', {count: countDaysBetween(today, date)});
}

/** The status is date-based, so an open announcement can be outside its hours. */
function describeOpenWindow(
  announcement: Announcement,
  now: number,
): WindowDescription {
  const {applyStart, applyStartTime, applyEnd, applyEndTime} = announcement;
  const today = toKoreanDate(now);
  const countdown = getCountdown(announcement, today);
  if (
    applyStart &&
    applyStartTime &&
    now < toTimestamp(applyStart, applyStartTime)
  ) {
    return describeWithTitle(
      t('detail.window.opensTodayAt', {time: formatTime(applyStartTime)}),
    );
  }
  if (!applyEnd || !countdown) {
    return {
      caption: t('detail.window.unknownDeadline'),
      headline: t('detail.window.open'),
    };
  }
  if (applyEndTime && now >= toTimestamp(applyEnd, applyEndTime)) {
    return describeWithTitle(
      t('detail.window.closedTodayAt', {time: formatTime(applyEndTime)}),
    );
  }
  if (applyEnd === today) {
    return describeWithTitle(countdown.label);
  }
  return {
    caption: t('detail.window.untilDeadline'),
    headline: formatDaysLeft(today, applyEnd),
  };
}

export function describeWindow(
  announcement: Announcement,
  now: number,
): WindowDescription {
  const today = toKoreanDate(now);
  const status = deriveStatus(announcement, today);
  if (announcement.sourceStatus === 'cancelled') {
    return describeWithTitle(t('detail.window.cancelled'));
  }
  if (status === 'closed') {
    return describeWithTitle(t('detail.window.closed'));
  }
  if (status === 'open') {
    return describeOpenWindow(announcement, now);
  }
  if (announcement.applyStart === null) {
    return describeWithTitle(t('detail.window.unscheduled'));
  }
  return {
    caption: t('detail.window.untilOpening'),
    headline: formatDaysLeft(today, announcement.applyStart),
  };
}

/** The elapsed fraction of the window, from 0 to 1. Null if it is closed or an end is unknown. */
export function getWindowProgress(
  announcement: Announcement,
  now: number,
): number | null {
  const {applyStart, applyStartTime, applyEnd, applyEndTime} = announcement;
  const status = deriveStatus(announcement, toKoreanDate(now));
  if (!applyStart || !applyEnd || status === 'closed') {
    return null;
  }
  const startsAt = toTimestamp(applyStart, applyStartTime ?? '00:00');
  const endsAt = toTimestamp(applyEnd, applyEndTime ?? '23:59');
  if (now <= startsAt) {
    return 0;
  }
  return now >= endsAt ? 1 : (now - startsAt) / (endsAt - startsAt);
}
