import type {ApiSchemas} from './api.types';

export type DealType = ApiSchemas['DealType'];
export type Transaction = ApiSchemas['Transaction'];
export type ComplexHistory = ApiSchemas['ComplexHistory'];

/** A month is `YYYY-MM` throughout the price feature. */
export type MonthlyPrices = ApiSchemas['MonthlyPrices'] & {month: string};

export type ComplexQuery = Pick<
  Transaction,
  'districtCode' | 'neighborhood' | 'complexName' | 'dealType'
>;

export type ComplexRouteParams = {query: ComplexQuery; initialMonth: string};

export interface MonthlyMedian {
  month: string;
  /** Null for a month without transactions. */
  krwPerM2: number | null;
}
