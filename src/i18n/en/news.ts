import type {news as korean} from '../ko/news';
import type {Translation} from '../translation.types';

export const news: Translation<typeof korean> = {};
