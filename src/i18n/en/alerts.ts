import type {alerts as korean} from '../ko/alerts';
import type {Translation} from '../translation.types';

export const alerts: Translation<typeof korean> = {};
