import {createTextMatcher} from './createTextMatcher';

const TITLE = '수원 광교A17 행복주택 신혼·신생아 모집';

it.each([
  ['extra spacing', ' 행복 주택 '],
  ['missing spacing', '수원광교'],
  ['another case', 'a17'],
  ['full-width characters', 'Ａ１７'],
  ['decomposed Hangul', '행복주택'.normalize('NFD')],
  ['an omitted middle dot', '신혼 신생아'],
])('matches despite %s', (_difference, searchText) => {
  expect(createTextMatcher(searchText)(TITLE)).toBe(true);
});

it.each(['ㅅ', '수', '숭', '수우', '수워', '수원', '행복줕', '수원ㄱㆍ'])(
  'matches the intermediate composition %s',
  searchText => {
    expect(createTextMatcher(searchText)(TITLE)).toBe(true);
  },
);

it.each(['국민임대', '수완', '.*'])('does not match %s', searchText => {
  expect(createTextMatcher(searchText)(TITLE)).toBe(false);
});
