import type {guide as korean} from '../ko/guide';
import type {Translation} from '../translation.types';

export const guide: Translation<typeof korean> = {};
