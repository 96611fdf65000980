import type {pdf as korean} from '../ko/pdf';
import type {Translation} from '../translation.types';

export const pdf: Translation<typeof korean> = {};
