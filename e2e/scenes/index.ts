import {alertsScenes} from './alerts';
import {announcementsScenes} from './announcements';
import {bookmarksScenes} from './bookmarks';
import {crashScenes} from './crash';
import {detailScenes} from './detail';
import {guideScenes} from './guide';
import {newsScenes} from './news';
import {onboardingScenes} from './onboarding';
import {pdfScenes} from './pdf';
import {pricesScenes} from './prices';
import {settingsScenes} from './settings';

export const SCENES = [
  ...alertsScenes,
  ...announcementsScenes,
  ...bookmarksScenes,
  ...crashScenes,
  ...detailScenes,
  ...guideScenes,
  ...newsScenes,
  ...onboardingScenes,
  ...pdfScenes,
  ...pricesScenes,
  ...settingsScenes,
];
