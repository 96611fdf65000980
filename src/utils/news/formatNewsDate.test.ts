import {formatNewsDate} from './formatNewsDate';

const NOW = Date.parse('2027-01-13T12:00+09:00');

it.each([
  ['2027-01-13T12:05+09:00', 'Just now'],
  ['2027-01-13T11:01+09:00', '59 min ago'],
  ['2027-01-13T11:00+09:00', '1 hour ago'],
  ['2027-01-12T15:30Z', '11 hours ago'],
  ['2027-01-13T00:00+09:00', 'Today'],
  ['2027-01-12T23:59+09:00', 'Yesterday'],
  ['2027-01-11T09:00+09:00', 'Mon, Jan 11'],
  ['2026-12-31T09:00+09:00', 'Thu, Dec 31, 2026'],
])('formats %s as "%s"', (publishedAt, expectedText) => {
  expect(formatNewsDate(publishedAt, NOW).replace(/\s/g, ' ')).toBe(
    expectedText,
  );
});
