import {addDays} from '../koreanTime';

const PRICE_MONTH_COUNT = 12;

/** Returns the months that the server has prices for, newest first. */
export function listPriceMonths(today: string): string[] {
  const months = [];
  let date = today;
  while (months.length < PRICE_MONTH_COUNT) {
    const month = date.slice(0, 7);
    months.push(month);
    date = addDays(`${month}-01`, -1);
  }
  return months;
}
