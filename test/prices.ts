import {screen, waitFor} from '@testing-library/react-native';
import type {Transaction} from '../src/types/price.types';
import {launchOnboardedApp} from './app';
import {server} from './device';
import {pressButton, pressControl, selectOption} from './press';
import {buildTransaction} from './priceFactories';

/** Serves one transaction for each of `overridesList`, which must be newest first. */
export function serveTransactions(
  overridesList: Partial<Transaction>[],
  unavailableMonths: string[] = [],
) {
  function listDistrictItems(query: URLSearchParams) {
    return overridesList
      .map(buildTransaction)
      .filter(
        ({districtCode, dealType}) =>
          districtCode === query.get('district') &&
          dealType === query.get('type'),
      );
  }

  server.handleGet('/prices', query => {
    const month = query.get('month');
    const prices = {
      items: listDistrictItems(query).filter(({dealDate}) =>
        dealDate.startsWith(month),
      ),
      fetchedAt: '2027-01-12T20:00:00Z',
      isProvisional: month >= '2026-12',
    };
    return unavailableMonths.includes(month) ? undefined : prices;
  });
  server.handleGet('/prices/history', query => ({
    items: listDistrictItems(query).filter(
      ({neighborhood, complexName}) =>
        neighborhood === query.get('neighborhood') &&
        complexName === query.get('complexName'),
    ),
    unavailableMonths,
  }));
}

export async function launchPrices(prefs = {}) {
  await launchOnboardedApp(prefs);
  pressControl('tab', 'Prices');
}

export function selectMonth(name) {
  pressButton(/^Month:/);
  selectOption(name);
}

/** Each complex row, in order, must contain its element of `texts`. */
export function expectComplexRows(texts: string[]) {
  return waitFor(() => {
    const rows = screen.getAllByTestId('complex-row');
    expect(rows.length).toBe(texts.length);
    rows.forEach((row, index) =>
      expect(row).toHaveTextContent(texts[index], {exact: false}),
    );
  });
}
