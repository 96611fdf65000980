import {
  buildAnnouncement,
  buildUnitPrice,
  HANAM,
  SUWON,
} from '../../../test/factories';
import {findLowestPrice} from './findLowestPrice';

const SUWON_PRICE = buildUnitPrice({regionCode: SUWON});
const HANAM_PRICE = buildUnitPrice({regionCode: HANAM});
const UNLOCATED_PRICE = buildUnitPrice({regionCode: null});

it.each([
  [
    'the cheapest row without a filter',
    [SUWON_PRICE, HANAM_PRICE],
    [],
    SUWON_PRICE,
  ],
  [
    'the row of the selected region',
    [SUWON_PRICE, HANAM_PRICE],
    [HANAM],
    HANAM_PRICE,
  ],
  [
    'nothing when only another region has amounts',
    [SUWON_PRICE],
    [HANAM],
    undefined,
  ],
  [
    'nothing when the row may be in another region',
    [UNLOCATED_PRICE],
    [HANAM],
    undefined,
  ],
  [
    'a row without a region when all regions are selected',
    [UNLOCATED_PRICE],
    [HANAM, SUWON],
    UNLOCATED_PRICE,
  ],
])('returns %s', (_case, lowestPrices, selectedRegions, expected) => {
  const announcement = buildAnnouncement({
    regions: [SUWON, HANAM],
    lowestPrices,
  });

  expect(findLowestPrice(announcement, selectedRegions)).toBe(expected);
});
