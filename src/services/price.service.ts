import {apiClient} from '../api/client';
import type {ApiSchemas} from '../types/api.types';
import type {
  ComplexHistory,
  ComplexQuery,
  DealType,
  MonthlyPrices,
} from '../types/price.types';
import {isTransaction} from '../utils/prices/transactions';

export async function fetchMonthlyPrices(
  districtCode: string,
  dealType: DealType,
  month: string,
): Promise<MonthlyPrices> {
  const {data} = await apiClient.get<ApiSchemas['MonthlyPrices']>('/prices', {
    params: {district: districtCode, month, type: dealType},
  });
  if (!data.items.every(isTransaction) || !Date.parse(data.fetchedAt)) {
    throw new Error('GET /prices returned a malformed body');
  }
  return {...data, month};
}

export async function fetchComplexHistory({
  districtCode,
  dealType,
  neighborhood,
  complexName,
}: ComplexQuery): Promise<ComplexHistory> {
  const {data} = await apiClient.get<ComplexHistory>('/prices/history', {
    params: {district: districtCode, type: dealType, neighborhood, complexName},
  });
  if (
    !data.items.every(isTransaction) ||
    !Array.isArray(data.unavailableMonths)
  ) {
    throw new Error('GET /prices/history returned a malformed body');
  }
  return data;
}
