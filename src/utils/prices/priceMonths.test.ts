import {listPriceMonths} from './priceMonths';

it.each(['2027-03-01', '2027-03-31'])('lists 12 months back from %s', today => {
  expect(listPriceMonths(today).join(' ')).toBe(
    '2027-03 2027-02 2027-01 2026-12 2026-11 2026-10 2026-09 2026-08 2026-07 2026-06 2026-05 2026-04',
  );
});
