import {createContext, type ReactNode, useContext} from 'react';

const MIN_LARGE_FONT_SCALE = 1.5;

const FontScaleContext = createContext(1);

interface LargeTextProviderProps {
  fontScale: number;
  children: ReactNode;
}

export function LargeTextProvider({
  fontScale,
  children,
}: LargeTextProviderProps) {
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}

export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** With large text, components omit decoration and stack their columns. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
