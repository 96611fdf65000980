import {BUNDLED_GUIDE} from '../../../test/guide';
import {searchGuide} from './searchGuide';

function findEntryIds(searchText, language) {
  return searchGuide(BUNDLED_GUIDE, searchText, language).faqEntries.map(
    entry => entry.id,
  );
}

it.each([
  ['청약 통장', 'ko', 'process-savings-account'],
  ['중복신청', 'ko', 'process-duplicate-application'],
  ['자산 보증금', 'ko', 'assets-lease-deposit'],
  ['맞벌ㅇ', 'ko', 'income-dual'],
  [' 60세? ', 'ko', 'homeownership-parent-aged-60'],
  ['LEASE deposit', 'en', 'assets-lease-deposit'],
])('finds "%s" in %s', (searchText, language, expectedId) => {
  expect(findEntryIds(searchText, language)).toContain(expectedId);
});

it('requires every word', () => {
  expect(findEntryIds('deposit spaceship', 'en')).toEqual([]);
});

it.each(['**', 'https', '.*'])(
  'does not match markup with "%s"',
  searchText => {
    expect(findEntryIds(searchText, 'en')).toEqual([]);
  },
);
