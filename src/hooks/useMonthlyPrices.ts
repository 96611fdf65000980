import {useCallback, useMemo} from 'react';
import {isNotFoundError} from '../api/client';
import {fetchMonthlyPrices} from '../services/price.service';
import type {DealType, MonthlyPrices} from '../types/price.types';
import {createTextMatcher} from '../utils/createTextMatcher';
import {listPriceMonths} from '../utils/prices/priceMonths';
import {
  getComplexKey,
  selectLatestPerComplex,
} from '../utils/prices/transactions';
import {useToday} from './useClock';
import {useRequest} from './useRequest';

interface PriceSelection {
  districtCode: string;
  dealType: DealType;
  /** Null until the user picks a month. */
  pickedMonth: string | null;
  searchText: string;
}

/** Returns the current month, or the previous one while the current one has no transactions. */
async function fetchLatestPrices(
  districtCode: string,
  dealType: DealType,
  [currentMonth, previousMonth]: string[],
): Promise<MonthlyPrices> {
  try {
    const prices = await fetchMonthlyPrices(
      districtCode,
      dealType,
      currentMonth,
    );
    if (prices.items.length > 0) {
      return prices;
    }
  } catch (error) {
    // The server answers 404 in the first minutes of a month, until it has fetched that month.
    if (!isNotFoundError(error)) {
      throw error;
    }
  }
  return fetchMonthlyPrices(districtCode, dealType, previousMonth);
}

export function useMonthlyPrices({
  districtCode,
  dealType,
  pickedMonth,
  searchText,
}: PriceSelection) {
  const today = useToday();
  const months = useMemo(() => listPriceMonths(today), [today]);
  // The oldest month leaves the server's range when a new month starts.
  const validMonth = months.find(month => month === pickedMonth);

  const request = useRequest(
    useCallback(
      () =>
        validMonth
          ? fetchMonthlyPrices(districtCode, dealType, validMonth)
          : fetchLatestPrices(districtCode, dealType, months),
      [districtCode, dealType, validMonth, months],
    ),
  );
  const prices = request.response?.data;

  const rows = useMemo(() => {
    const isMatch = createTextMatcher(searchText);
    return selectLatestPerComplex(prices?.items ?? []).filter(transaction =>
      isMatch(getComplexKey(transaction)),
    );
  }, [prices, searchText]);

  return {request, rows, month: prices?.month ?? validMonth ?? months[0]};
}
