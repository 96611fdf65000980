import type {
  Announcement,
  AnnouncementDetail,
  SupplyUnit,
} from '../../types/announcement.types';
import {listDistrictCodes} from './districts';

/** Returns the announcement's districts in the region, or all of them if it names none. */
function listPossibleDistrictCodes(
  {districtCodes}: Announcement,
  regionCode: string,
): string[] {
  const allCodes = listDistrictCodes(regionCode);
  const knownCodes = allCodes.filter(code => districtCodes.includes(code));
  return knownCodes.length > 0 ? knownCodes : allCodes;
}

/** Returns the districts to offer for an announcement, starting with those of `userRegions`. */
export function listNearbyDistrictCodes(
  announcement: Announcement,
  userRegions: readonly string[],
): string[] {
  const {regionScope, regions, districtCodes} = announcement;
  const userCodes = userRegions.flatMap(listDistrictCodes);
  const codes =
    regionScope === 'listed'
      ? regions.flatMap(code => listPossibleDistrictCodes(announcement, code))
      : districtCodes;
  if (codes.length === 0) {
    return userCodes;
  }
  return [
    ...new Set([...userCodes.filter(code => codes.includes(code)), ...codes]),
  ];
}

function isPossiblyInDistrict(
  announcement: Announcement,
  unit: SupplyUnit,
  districtCode: string,
): boolean {
  if (unit.districtCode !== null) {
    return unit.districtCode === districtCode;
  }
  const unitRegions = unit.regionCode
    ? [unit.regionCode]
    : announcement.regions;
  // A row that could be in any of several cities would invite a comparison with the wrong market.
  return (
    unitRegions.length === 1 &&
    listPossibleDistrictCodes(announcement, unitRegions[0]).includes(
      districtCode,
    )
  );
}

function getUpfrontKrw({depositKrw, salePriceKrw}: SupplyUnit): number {
  return depositKrw ?? salePriceKrw ?? Number.MAX_SAFE_INTEGER;
}

/** Returns the district's supply row with the lowest deposit or sale price. */
export function findComparisonUnit(
  detail: AnnouncementDetail,
  districtCode: string,
): SupplyUnit | undefined {
  return detail.supplyUnits
    .filter(unit => isPossiblyInDistrict(detail, unit, districtCode))
    .sort((first, second) => getUpfrontKrw(first) - getUpfrontKrw(second))[0];
}
