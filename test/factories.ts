import type {ApiSchemas} from '../src/types/api.types';

export const TODAY = '2027-01-13';

export const SUWON = '41110';
export const HANAM = '41450';
export const YONGIN = '41460';

/** A happy housing announcement in Suwon that is open on `TODAY`. */
export function buildAnnouncement(
  overrides: Partial<ApiSchemas['AnnouncementDetail']> = {},
): ApiSchemas['AnnouncementDetail'] {
  return {
    id: 'gh-1',
    sourceId: '1',
    title: '수원 광교 경기행복주택 예비입주자 모집공고',
    provider: 'GH',
    supplyType: 'happy',
    regions: [SUWON],
    regionScope: 'listed',
    districtCodes: ['41117'],
    postedAt: '2026-12-30T01:00:00Z',
    applyStart: '2027-01-11',
    applyStartTime: '10:00:00',
    applyEnd: '2027-01-15',
    applyEndTime: '17:00:00',
    status: 'open',
    sourceStatus: 'open',
    isCorrected: false,
    lowestPrices: [],
    pdfUrl: 'https://gh.test/files/1.pdf',
    pdfSizeBytes: null,
    pdfVersion: 'v1',
    sourceUrl: 'https://gh.test/posts/1',
    updatedAt: '2026-12-30T01:00:00Z',
    supplyUnits: [],
    eligibilityItems: [],
    scheduleSteps: [],
    requiredDocuments: [],
    ...overrides,
  };
}

export function buildUnitPrice(
  overrides: Partial<ApiSchemas['UnitPrice']> = {},
): ApiSchemas['UnitPrice'] {
  return {
    regionCode: SUWON,
    depositKrw: 25_000_000,
    monthlyRentKrw: 118_000,
    salePriceKrw: null,
    ...overrides,
  };
}
