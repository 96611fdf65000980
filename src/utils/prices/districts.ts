import type {Language} from '../../types/api.types';
import {type Region, REGIONS} from '../regions';

/** A region without 구 is one district that has the region's code. */
export function listDistrictCodes(regionCode: string): string[] {
  const districts = REGIONS.find(({code}) => code === regionCode)?.districts;
  return districts?.length ? districts.map(({code}) => code) : [regionCode];
}

export function findRegionOfDistrict(districtCode: string): Region | undefined {
  return REGIONS.find(({code}) =>
    listDistrictCodes(code).includes(districtCode),
  );
}

/** For example "수원시 영통구", "Suwon Yeongtong-gu" or "하남시". */
export function getDistrictName(
  districtCode: string,
  language: Language,
): string {
  const region = findRegionOfDistrict(districtCode);
  const district = region?.districts.find(({code}) => code === districtCode);
  return [region?.name[language], district?.name[language]].join(' ').trim();
}
