import type {FaqTopic} from '../types/guide.types';

/** In display order. */
export const FAQ_TOPICS: readonly FaqTopic[] = [
  'income',
  'assets',
  'homeownership',
  'process',
];
