import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Calls `callback` on mount and on each return to the foreground. It must be memoized. */
export function useForegroundEffect(callback: () => void): void {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        callback();
      }
    });
    return () => subscription.remove();
  }, [callback]);
}
