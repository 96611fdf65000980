import type {settings as korean} from '../ko/settings';
import type {Translation} from '../translation.types';

export const settings: Translation<typeof korean> = {};
