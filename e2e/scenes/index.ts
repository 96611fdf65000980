import {alertsScenes} from './alerts';
import {announcementsScenes} from './announcements';
import {detailScenes} from './detail';
import {guideScenes} from './guide';
import {newsScenes} from './news';
import {pricesScenes} from './prices';

export const SCENES = [
  ...alertsScenes,
  ...announcementsScenes,
  ...detailScenes,
  ...guideScenes,
  ...newsScenes,
  ...pricesScenes,
];
