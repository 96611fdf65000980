import bundledGuide from '../src/assets/data/guide.json';
import type {Guide} from '../src/types/guide.types';
import {launchOnboardedApp} from './app';
import {pressControl} from './press';

export const BUNDLED_GUIDE = bundledGuide as Guide;

export async function launchGuide() {
  await launchOnboardedApp();
  pressControl('tab', 'Guide');
}
