import type {ApiSchemas} from './api.types';

/** The server's `status` is omitted because it becomes stale in a cache: use `deriveStatus`. */
export type Announcement = Omit<ApiSchemas['AnnouncementSummary'], 'status'>;
export type AnnouncementDetail = Omit<
  ApiSchemas['AnnouncementDetail'],
  'status'
>;
export type AnnouncementList = ApiSchemas['AnnouncementList'];
export type AnnouncementStatus = ApiSchemas['AnnouncementStatus'];
export type SupplyType = ApiSchemas['SupplyType'];
export type UnitPrice = ApiSchemas['UnitPrice'];
export type SupplyUnit = ApiSchemas['SupplyUnit'];
export type EligibilityItem = ApiSchemas['EligibilityItem'];
export type ScheduleStep = ApiSchemas['ScheduleStep'];
export type RequiredDocument = ApiSchemas['RequiredDocument'];
export type Ad = ApiSchemas['Ad'];

/** An empty array selects every value of its dimension. */
export interface AnnouncementFilters {
  regions: string[];
  supplyTypes: SupplyType[];
  searchText?: string;
}

export type StatusFilter = 'all' | 'open' | 'upcoming' | 'closed';
