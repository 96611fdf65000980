import {useColorScheme} from 'react-native';
import colorTokens from '../constants/colorTokens.json';

export type ColorToken = keyof typeof colorTokens.light;

/** The current palette, for props that take a color value instead of a class name. */
export function useColors(): Record<ColorToken, string> {
  return useColorScheme() === 'dark' ? colorTokens.dark : colorTokens.light;
}
