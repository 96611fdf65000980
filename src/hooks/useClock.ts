import {useCallback, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useAdapters} from '../adapters/AdaptersContext';
import {MINUTE_MS, toKoreanDate} from '../utils/koreanTime';

/** Reads the clock on each render, at the start of each minute, and on return to the foreground. */
function useClockValue<Value>(
  selectValue: (timestamp: number) => Value,
): Value {
  const {getCurrentTime} = useAdapters();

  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick() {
        timer = setTimeout(() => {
          scheduleTick();
          onChange();
        }, MINUTE_MS - (getCurrentTime() % MINUTE_MS));
      }
      scheduleTick();
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [getCurrentTime],
  );

  return useSyncExternalStore(subscribeToClock, () =>
    selectValue(getCurrentTime()),
  );
}

/** Returns today's date in Korea as `YYYY-MM-DD`. */
export function useToday(): string {
  return useClockValue(toKoreanDate);
}

/** Returns the timestamp at which the current minute started. */
export function useCurrentMinute(): number {
  return useClockValue(timestamp => timestamp - (timestamp % MINUTE_MS));
}
