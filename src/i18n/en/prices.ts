import type {prices as korean} from '../ko/prices';
import type {Translation} from '../translation.types';

export const prices: Translation<typeof korean> = {};
