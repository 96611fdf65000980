import {applyLanguage} from '../i18n';
import {formatArea, formatExactKrw, formatKrw} from './formatNumber';

it.each([
  [25_000_000, '2,500만원'],
  [650_000_000, '65,000만원'],
  [247_680, '24.8만원'],
  [112_500, '11.3만원'],
])('rounds %d to %s', (amountKrw, expected) => {
  expect(formatKrw(amountKrw)).toBe(expected);
});

it.each([
  [25_000_000, '2,500만원'],
  [247_680, '24만\u00a07,680원'],
  [9500, '9,500원'],
])('formats %d exactly as %s', (amountKrw, expected) => {
  expect(formatExactKrw(amountKrw)).toBe(expected);
});

it.each([
  [26.4, '26.4m² (8.0평)'],
  [84.9712, '84.97m² (25.7평)'],
  [59.9981, '59.99m² (18.1평)'],
])('formats %d square meters as %s', (areaM2, expected) => {
  applyLanguage('ko');

  expect(formatArea(areaM2)).toBe(expected);
});
