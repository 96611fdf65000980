import {createContext, type ReactNode, useContext} from 'react';

const MIN_LARGE_FONT_SCALE = 1.5;

const LargeTextContext = createContext(false);

interface LargeTextProviderProps {
  fontScale: number;
  children: ReactNode;
}

export function LargeTextProvider({
  fontScale,
  children,
}: LargeTextProviderProps) {
  return (
    <LargeTextContext value={fontScale >= MIN_LARGE_FONT_SCALE}>
      {children}
    </LargeTextContext>
  );
}

/** With large text, components omit decoration and stack their columns. */
export function useIsLargeText(): boolean {
  return useContext(LargeTextContext);
}
