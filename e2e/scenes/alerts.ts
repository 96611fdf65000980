import type {Scene} from '../support/scene.types';

export const alertsScenes: Scene[] = [];
