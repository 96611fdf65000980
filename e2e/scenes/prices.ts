import type {Scene} from '../support/scene.types';

export const pricesScenes: Scene[] = [];
