import {t} from 'i18next';
import {formatDay} from '../formatDate';
import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  toKoreanDate,
  toTimestamp,
} from '../koreanTime';

/** "2시간 전" on the current Korean date, then "어제", then the date. */
export function formatNewsDate(publishedAt: string, now: number): string {
  const timestamp = Date.parse(publishedAt);
  const date = toKoreanDate(timestamp);
  const today = toKoreanDate(now);
  if (date !== today) {
    return date === addDays(today, -1)
      ? t('news.yesterday')
      : formatDay(date, today);
  }
  // The server stores midnight when the feed gives a date without a time.
  return timestamp === toTimestamp(date)
    ? t('news.today')
    : formatAge(now - timestamp);
}

function formatAge(ageMs: number): string {
  if (ageMs >= HOUR_MS) {
    return t('news.hoursAgo', {count: Math.floor(ageMs / HOUR_MS)});
  }
  if (ageMs >= MINUTE_MS) {
    return t('news.minutesAgo', {count: Math.floor(ageMs / MINUTE_MS)});
  }
  return t('news.justNow');
}
