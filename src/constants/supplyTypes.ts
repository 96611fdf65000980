import type {SupplyType} from '../types/announcement.types';

/** In display order. */
export const SUPPLY_TYPES: readonly SupplyType[] = [
  'happy',
  'national',
  'purchased',
  'jeonse',
  'integrated',
  'permanent',
  'long_term_jeonse',
  'presale',
  'commercial',
  'other',
];
