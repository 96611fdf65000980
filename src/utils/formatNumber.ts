import {t} from 'i18next';
import floor from 'lodash-es/floor';

export const KRW_PER_MANWON = 10_000;
const SQUARE_METERS_PER_PYEONG = 3.3058;
const NO_BREAK_SPACE = '\u00a0';

const numberFormat = new Intl.NumberFormat('en-US', {maximumFractionDigits: 1});

/** Groups thousands and keeps at most one decimal. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Rounds to one decimal of 만원: 247,680 is "24.8만원". */
export function formatKrw(amountKrw: number): string {
  const roundedKrw = Math.round(amountKrw / 1000) * 1000;
  return `${formatNumber(roundedKrw / KRW_PER_MANWON)}만원`;
}

/** Keeps every digit: 247,680 is "24만 7,680원". */
export function formatExactKrw(amountKrw: number): string {
  const manwon = Math.floor(amountKrw / KRW_PER_MANWON);
  const remainderKrw = amountKrw % KRW_PER_MANWON;
  if (manwon === 0) {
    return `${formatNumber(remainderKrw)}원`;
  }
  if (remainderKrw === 0) {
    return `${formatNumber(manwon)}만원`;
  }
  return `${formatNumber(manwon)}만${NO_BREAK_SPACE}${formatNumber(
    remainderKrw,
  )}원`;
}

/** "84.97m² (25.7평)". */
export function formatArea(areaM2: number): string {
  return t('common.area', {
    // Rounding 59.998 up to 60 would cross a size class that eligibility rules depend on.
    squareMeters: floor(areaM2, 2),
    pyeong: (areaM2 / SQUARE_METERS_PER_PYEONG).toFixed(1),
  });
}
