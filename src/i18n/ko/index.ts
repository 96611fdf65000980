import {alerts} from './alerts';
import {announcements} from './announcements';
import {bookmarks} from './bookmarks';
import {common} from './common';
import {detail} from './detail';
import {guide} from './guide';
import {news} from './news';
import {onboarding} from './onboarding';
import {pdf} from './pdf';
import {prices} from './prices';
import {reminders} from './reminders';
import {settings} from './settings';

export const ko = {
  alerts,
  announcements,
  bookmarks,
  common,
  detail,
  guide,
  news,
  onboarding,
  pdf,
  prices,
  reminders,
  settings,
};
