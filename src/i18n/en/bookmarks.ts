import type {bookmarks as korean} from '../ko/bookmarks';
import type {Translation} from '../translation.types';

export const bookmarks: Translation<typeof korean> = {};
