import {applyLanguage} from '../../i18n';
import {formatStepLabel} from './formatStepLabel';

it.each([
  ['온라인접수기간', 'ko', '온라인 접수'],
  ['서류제출대상자 발표일', 'ko', '서류 제출 대상자 발표'],
  ['당첨자발표일', 'en', 'Results'],
  ['신청 접수 (1순위)', 'en', 'Applications (1순위)'],
  ['순번 발표', 'en', '순번 발표'],
])('formats %s in %s as %s', (sourceLabel, language, expected) => {
  applyLanguage(language);

  expect(formatStepLabel(sourceLabel)).toBe(expected);
});
