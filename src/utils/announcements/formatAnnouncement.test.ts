import {
  buildAnnouncement,
  HANAM,
  SUWON,
  TODAY,
  YONGIN,
} from '../../../test/factories';
import {applyLanguage} from '../../i18n';
import {
  formatApplicationWindow,
  formatRegions,
  getCountdown,
} from './formatAnnouncement';

beforeEach(() => applyLanguage('ko'));

it.each([
  ['수원시', {regions: [SUWON]}, []],
  ['수원시 외 2곳', {regions: [SUWON, HANAM, YONGIN]}, []],
  ['하남시 외 2곳', {regions: [SUWON, HANAM, YONGIN]}, [HANAM]],
  ['경기 전역', {regionScope: 'province'}, [SUWON]],
  ['지역 확인', {regionScope: 'unknown'}, [SUWON]],
])('formats regions as %s', (expected, overrides, preferredRegions) => {
  expect(formatRegions(buildAnnouncement(overrides), preferredRegions)).toBe(
    expected,
  );
});

it.each([
  ['1.11(월) ~ 1.15(금)', '2027-01-11', '2027-01-15'],
  ['1.11(월)', '2027-01-11', '2027-01-11'],
  ['1.11(월) ~', '2027-01-11', null],
  ['~ 1.15(금)', null, '2027-01-15'],
  ['2026.12.9(수) ~ 12.11(금)', '2026-12-09', '2026-12-11'],
  ['2026.12.30(수) ~ 2027.1.15(금)', '2026-12-30', '2027-01-15'],
  ['공고문 확인', null, null],
])('formats a window as %s', (expected, applyStart, applyEnd) => {
  expect(
    formatApplicationWindow(buildAnnouncement({applyStart, applyEnd}), TODAY),
  ).toBe(expected);
});

it.each([
  ['오늘 17:00 마감', true, {applyEnd: TODAY}],
  ['오늘 마감', true, {applyEnd: TODAY, applyEndTime: null}],
  ['마감 D-3', true, {applyEnd: '2027-01-16'}],
  ['마감 D-4', false, {applyEnd: '2027-01-17'}],
  ['내일 시작', false, {applyStart: '2027-01-14'}],
  ['2일 후 시작', false, {applyStart: '2027-01-15'}],
])('counts down as %s', (label, isUrgent, overrides) => {
  expect(getCountdown(buildAnnouncement(overrides), TODAY)).toEqual({
    label,
    isUrgent,
  });
});

it('has no countdown for a cancelled announcement', () => {
  expect(
    getCountdown(buildAnnouncement({sourceStatus: 'cancelled'}), TODAY),
  ).toBeNull();
});
