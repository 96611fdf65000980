import type {SupplyUnit} from '../src/types/announcement.types';
import type {Transaction} from '../src/types/price.types';
import {buildUnitPrice} from './factories';

/** A jeonse in Suwon's Jangan-gu in the month of `TODAY`. */
export function buildTransaction(
  overrides: Partial<Transaction> = {},
): Transaction {
  return {
    districtCode: '41111',
    neighborhood: '정자동',
    complexName: '솔빛 아파트',
    dealType: 'jeonse',
    amountKrw: 380_000_000,
    monthlyRentKrw: 0,
    areaM2: 84.9,
    floor: 12,
    dealDate: '2027-01-05',
    isRenewal: false,
    isDirectDeal: false,
    ...overrides,
  };
}

export function buildSupplyUnit(
  overrides: Partial<SupplyUnit> = {},
): SupplyUnit {
  return {
    ...buildUnitPrice(),
    complexName: null,
    districtCode: '41117',
    unitType: '26A',
    category: '청년',
    exclusiveAreaM2: 26.4,
    units: 40,
    isMinimumAmount: false,
    pdfPageNumber: null,
    ...overrides,
  };
}
