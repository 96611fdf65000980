import {buildSupplyUnit} from '../../../test/detail';
import {HANAM} from '../../../test/factories';
import {applyLanguage} from '../../i18n';
import {
  formatAmountLines,
  formatUnitType,
  groupByComplex,
  selectAmountFields,
  summarizeComplex,
} from './supplyTable';

const NO_AMOUNTS = {depositKrw: null, monthlyRentKrw: null};

beforeEach(() => applyLanguage('ko'));

it.each([
  ['happy', NO_AMOUNTS, ['depositKrw', 'monthlyRentKrw']],
  ['long_term_jeonse', {monthlyRentKrw: null}, ['depositKrw']],
  ['jeonse', {}, ['depositKrw', 'monthlyRentKrw']],
  ['presale', NO_AMOUNTS, ['salePriceKrw']],
  ['commercial', {...NO_AMOUNTS, salePriceKrw: 1}, ['salePriceKrw']],
  [
    'other',
    {salePriceKrw: 1},
    ['depositKrw', 'monthlyRentKrw', 'salePriceKrw'],
  ],
])('selects the columns of %s with %j', (supplyType, amounts, expected) => {
  expect(selectAmountFields(supplyType, [buildSupplyUnit(amounts)])).toEqual(
    expected,
  );
});

it.each([
  [{}, ['2,500만원', '월 11만\u00a08,000원']],
  [NO_AMOUNTS, ['공고문 확인']],
  [{depositKrw: 0, monthlyRentKrw: 0}, ['공고문 확인']],
  [{monthlyRentKrw: null}, ['2,500만원', '월\u00a0임대료: 공고문 확인']],
  [
    {isMinimumAmount: true, monthlyRentKrw: 340_000},
    ['2,500만원부터', '월 34만원부터'],
  ],
])('formats the amounts %j', (amounts, expected) => {
  expect(
    formatAmountLines(buildSupplyUnit(amounts), [
      'depositKrw',
      'monthlyRentKrw',
    ]),
  ).toEqual(expected);
});

it.each([
  ['055.9700A', '55A'],
  ['101.1200', '101'],
  ['36A', '36A'],
  ['26.5', '26.5'],
])('formats the unit type %s as %s', (unitType, expected) => {
  expect(formatUnitType(unitType)).toBe(expected);
});

it('lists the complexes of one region together', () => {
  const units = [
    buildSupplyUnit({complexName: '1'}),
    buildSupplyUnit({complexName: '2', regionCode: HANAM}),
    buildSupplyUnit({complexName: '3'}),
  ];

  const groups = groupByComplex(units, []);

  expect(groups.map(group => group.complexName)).toEqual(['1', '3', '2']);
});

it('groups by complex, with the preferred regions first', () => {
  const units = [
    buildSupplyUnit({complexName: '2'}),
    buildSupplyUnit({complexName: '1'}),
    buildSupplyUnit({complexName: '3', regionCode: HANAM}),
    buildSupplyUnit({complexName: '2'}),
  ];

  const groups = groupByComplex(units, [HANAM]);

  expect(groups.map(group => [group.complexName, group.units.length])).toEqual([
    ['3', 1],
    ['2', 2],
    ['1', 1],
  ]);
});

it.each([
  [
    {depositKrw: 18_000_000, exclusiveAreaM2: 59.93},
    '수원시 · 16~59m² · 보증금 1,800만원부터',
  ],
  [{}, '수원시 · 16m² · 보증금 2,500만원부터'],
  [{depositKrw: null, exclusiveAreaM2: null}, '수원시 · 대학생'],
])('summarizes a complex whose second row is %j', (overrides, expected) => {
  const [group] = groupByComplex(
    [buildSupplyUnit(), buildSupplyUnit(overrides)],
    [],
  );

  expect(summarizeComplex(group, 'depositKrw')).toBe(expected);
});

it('names each category of a complex without amounts once', () => {
  const units = ['대학생,청년', '청년(주거약자)', '청년, 고령자'].map(
    category => buildSupplyUnit({...NO_AMOUNTS, category}),
  );

  const [group] = groupByComplex(units, []);

  expect(summarizeComplex(group, 'depositKrw')).toBe(
    '수원시 · 16m² · 대학생, 청년, 고령자',
  );
});
