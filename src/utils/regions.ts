import regionTable from '../assets/data/regions.json';
import type {Language} from '../types/api.types';

export interface District {
  code: string;
  name: Record<Language, string>;
}

export interface Region extends District {
  /** Empty for a region without 구. */
  districts: District[];
}

export const REGIONS: readonly Region[] = regionTable;

const REGION_BY_CODE = new Map(REGIONS.map(region => [region.code, region]));

/** For example "수원시" or "Suwon". */
export function getRegionName(code: string, language: Language): string {
  return REGION_BY_CODE.get(code)?.name[language] ?? '';
}

/** For example "수원" or "Suwon". */
export function getShortRegionName(code: string, language: Language): string {
  return getRegionName(code, language).replace(/[시군]$/, '');
}

export function sortRegionsByName(language: Language): Region[] {
  return [...REGIONS].sort((first, second) =>
    first.name[language] < second.name[language] ? -1 : 1,
  );
}
