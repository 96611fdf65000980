import type {Announcement, UnitPrice} from '../../types/announcement.types';

/** Returns the amounts of the cheapest supply row that is known to be in `selectedRegions`. */
export function findLowestPrice(
  {lowestPrices, regions}: Announcement,
  selectedRegions: readonly string[],
): UnitPrice | undefined {
  const isSelected = (code: string) =>
    selectedRegions.length === 0 || selectedRegions.includes(code);
  return lowestPrices.find(({regionCode}) =>
    regionCode === null ? regions.every(isSelected) : isSelected(regionCode),
  );
}
