import {useSyncExternalStore} from 'react';

const DEFAULT_FONT_SIZE = 16;

function subscribeToRootStyle(onChange: () => void) {
  const observer = new MutationObserver(onChange);
  observer.observe(document.documentElement, {attributeFilter: ['style']});
  return () => observer.disconnect();
}

function getRootFontScale(): number {
  const {fontSize} = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_FONT_SIZE;
}

/** The root element's font size acts as a phone's font scale. */
export function useRootFontScale(): number {
  return useSyncExternalStore(subscribeToRootStyle, getRootFontScale);
}
