import {fireEvent, screen} from '@testing-library/react-native';
import bundledGuide from '../src/assets/data/guide.json';
import type {Guide} from '../src/types/guide.types';
import {launchOnboardedApp} from './app';

export const BUNDLED_GUIDE = bundledGuide as Guide;

export async function launchGuide() {
  await launchOnboardedApp();
  fireEvent.press(screen.getByRole('tab', {name: 'Guide'}));
}
