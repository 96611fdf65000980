import {t} from 'i18next';
import type {Transaction} from '../../types/price.types';
import {formatArea} from '../formatNumber';

function formatFloor(floor: number): string {
  return floor < 0
    ? t('prices.basementFloor', {floor: -floor})
    : t('prices.floor', {floor});
}

/** "84.9m² (25.7평) · 12층". */
export function formatAreaAndFloor({areaM2, floor}: Transaction): string {
  const area = formatArea(areaM2);
  return floor === null ? area : `${area} · ${formatFloor(floor)}`;
}
