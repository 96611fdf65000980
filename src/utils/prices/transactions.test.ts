import {buildTransaction} from '../../../test/priceFactories';
import {calculateMonthlyMedian} from './transactions';

it.each([
  [[], null],
  [[500], 50],
  [[1000, 90, 200], 20],
  [[1000, 90, 200, 300], 25],
])(
  'calculates the median of amounts %j for 10 m² as %s',
  (amounts, expected) => {
    const transactions = amounts.map(amountKrw =>
      buildTransaction({amountKrw, areaM2: 10}),
    );

    expect(calculateMonthlyMedian(transactions, '2027-01').krwPerM2).toBe(
      expected,
    );
  },
);
