import {buildTransaction} from '../../../test/priceFactories';
import {applyLanguage} from '../../i18n';
import {formatAreaAndFloor} from './formatTransaction';

it.each([
  [12, '84.9m² (25.7평) · 12층'],
  [-1, '84.9m² (25.7평) · 지하\u00a01층'],
  [null, '84.9m² (25.7평)'],
])('formats floor %s as %s', (floor, expected) => {
  applyLanguage('ko');

  expect(formatAreaAndFloor(buildTransaction({floor}))).toBe(expected);
});
