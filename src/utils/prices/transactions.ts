import mean from 'lodash-es/mean';
import type {MonthlyMedian, Transaction} from '../../types/price.types';

export function isTransaction(value: unknown): boolean {
  const transaction: Partial<Transaction> = value ?? {};
  const {complexName, neighborhood, dealDate, amountKrw, areaM2} = transaction;
  return (
    [complexName, neighborhood, dealDate].every(
      text => typeof text === 'string',
    ) && [amountKrw, areaM2].every(Number.isFinite)
  );
}

/** Includes the neighborhood, because names such as 현대 repeat within a district. */
export function getComplexKey({
  neighborhood,
  complexName,
}: Transaction): string {
  return `${neighborhood} ${complexName}`;
}

export function getDealMonth({dealDate}: Transaction): string {
  return dealDate.slice(0, 7);
}

export function filterByMonth(
  transactions: readonly Transaction[],
  month: string,
): Transaction[] {
  return transactions.filter(({dealDate}) => dealDate.startsWith(month));
}

export function getKrwPerM2({amountKrw, areaM2}: Transaction): number {
  return amountKrw / areaM2;
}

/** `transactions` must be newest first, as the API returns them. */
export function selectLatestPerComplex(
  transactions: readonly Transaction[],
): Transaction[] {
  const latestByComplex = new Map<string, Transaction>();
  for (const transaction of transactions) {
    const complexKey = getComplexKey(transaction);
    if (!latestByComplex.has(complexKey)) {
      latestByComplex.set(complexKey, transaction);
    }
  }
  return [...latestByComplex.values()];
}

export function calculateMonthlyMedian(
  transactions: readonly Transaction[],
  month: string,
): MonthlyMedian {
  const values = filterByMonth(transactions, month)
    .map(getKrwPerM2)
    .sort((first, second) => first - second);
  if (values.length === 0) {
    return {month, krwPerM2: null};
  }
  const middleIndex = (values.length - 1) / 2;
  const middleValues = [
    values[Math.floor(middleIndex)],
    values[Math.ceil(middleIndex)],
  ];
  return {month, krwPerM2: mean(middleValues)};
}
