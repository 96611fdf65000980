import type {reminders as korean} from '../ko/reminders';
import type {Translation} from '../translation.types';

export const reminders: Translation<typeof korean> = {};
