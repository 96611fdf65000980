import {buildSupplyUnit} from '../../../test/detail';
import {buildAnnouncement, HANAM, SUWON, YONGIN} from '../../../test/factories';
import {findComparisonUnit, listNearbyDistrictCodes} from './nearbyPrices';

const JANGAN = '41111';
const YEONGTONG = '41117';
const YONGIN_DISTRICTS = ['41461', '41463', '41465'];

describe('listNearbyDistrictCodes', () => {
  it.each([
    ['the known districts', {}, [YEONGTONG]],
    [
      'every district of a region that has no known one',
      {regions: [SUWON, YONGIN]},
      [YEONGTONG, ...YONGIN_DISTRICTS],
    ],
    ["the user's region first", {regions: [SUWON, HANAM]}, [HANAM, YEONGTONG]],
    [
      "the user's region for the province",
      {regionScope: 'province', districtCodes: []},
      [HANAM],
    ],
    [
      "the user's region for an unknown scope",
      {regionScope: 'unknown', districtCodes: []},
      [HANAM],
    ],
  ])('lists %s', (_description, overrides, expected) => {
    expect(
      listNearbyDistrictCodes(buildAnnouncement(overrides), [HANAM]),
    ).toEqual(expected);
  });
});

describe('findComparisonUnit', () => {
  it('selects the lowest known deposit of the district', () => {
    const supplyUnits = [
      {districtCode: JANGAN, depositKrw: 10_000_000},
      {districtCode: YEONGTONG, depositKrw: null},
      {districtCode: YEONGTONG, depositKrw: 80_000_000},
      {districtCode: YEONGTONG, depositKrw: 40_000_000},
    ].map(buildSupplyUnit);

    const unit = findComparisonUnit(
      buildAnnouncement({supplyUnits}),
      YEONGTONG,
    );

    expect(unit).toBe(supplyUnits[3]);
  });

  it.each([
    {
      regions: [SUWON],
      regionCode: null,
      districtCode: YEONGTONG,
      isFound: true,
    },
    {regions: [SUWON], regionCode: null, districtCode: JANGAN, isFound: false},
    {
      regions: [SUWON, HANAM],
      regionCode: null,
      districtCode: HANAM,
      isFound: false,
    },
    {
      regions: [SUWON, HANAM],
      regionCode: HANAM,
      districtCode: HANAM,
      isFound: true,
    },
    {
      regions: [SUWON, HANAM],
      regionCode: SUWON,
      districtCode: HANAM,
      isFound: false,
    },
  ])(
    'locates a row without a district by its region: %j',
    ({regions, regionCode, districtCode, isFound}) => {
      const supplyUnits = [buildSupplyUnit({regionCode, districtCode: null})];

      const unit = findComparisonUnit(
        buildAnnouncement({regions, supplyUnits}),
        districtCode,
      );

      expect(unit !== undefined).toBe(isFound);
    },
  );
});
