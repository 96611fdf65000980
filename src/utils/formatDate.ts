import {t} from 'i18next';
import moment from 'moment';
import 'moment/locale/ko';
import {getLanguage} from '../i18n';
import type {common} from '../i18n/ko/common';
import {toKoreanDate, toKoreanTime} from './koreanTime';

type DateFormat = keyof typeof common.dateFormats;

/** Formats `YYYY-MM-DD` or `YYYY-MM` in the current language. */
export function formatDate(date: string, format: DateFormat): string {
  return moment
    .utc(date)
    .locale(getLanguage())
    .format(t(`common.dateFormats.${format}`));
}

/** Formats the API's `HH:mm:ss` as `HH:mm`. */
export function formatTime(time: string): string {
  return time.slice(0, 5);
}

/** "1.15(금)", with the year when it differs from that of `today`, and with `time` if given. */
export function formatDay(
  date: string,
  today: string,
  time: string | null = null,
): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const day = formatDate(
    date,
    isCurrentYear ? 'monthDayWeekday' : 'fullDateWeekday',
  );
  return time ? `${day} ${formatTime(time)}` : day;
}

/** "08:12" on `today`, and "1.8 08:12" on any other day. */
export function formatTimestamp(timestamp: number, today: string): string {
  const date = toKoreanDate(timestamp);
  const time = toKoreanTime(timestamp);
  return date === today ? time : `${formatDate(date, 'monthDay')} ${time}`;
}
