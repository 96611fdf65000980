import type {detail as korean} from '../ko/detail';
import type {Translation} from '../translation.types';

export const detail: Translation<typeof korean> = {};
