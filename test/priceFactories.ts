import type {Transaction} from '../src/types/price.types';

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
