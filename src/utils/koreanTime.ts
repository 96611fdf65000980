// Calendar arithmetic in Korean time, whatever the device's zone. A date is `YYYY-MM-DD`, which
// sorts as a string. These functions avoid moment, which is too slow on Hermes for whole lists.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const KOREAN_UTC_OFFSET_MS = 9 * HOUR_MS;

export function toKoreanDate(timestamp: number): string {
  return new Date(timestamp + KOREAN_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns `HH:mm`. */
export function toKoreanTime(timestamp: number): string {
  return new Date(timestamp + KOREAN_UTC_OFFSET_MS).toISOString().slice(11, 16);
}

/** `time` is `HH:mm` or `HH:mm:ss`. */
export function toTimestamp(date: string, time = '00:00'): number {
  return Date.parse(`${date}T${time}+09:00`);
}

export function addDays(date: string, dayCount: number): string {
  return toKoreanDate(toTimestamp(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (toTimestamp(endDate) - toTimestamp(startDate)) / DAY_MS;
}
