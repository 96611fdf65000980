import type {Scene} from '../support/scene.types';

export const guideScenes: Scene[] = [];
