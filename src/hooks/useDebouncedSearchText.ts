import debounce from 'lodash-es/debounce';
import {useEffect, useMemo, useState} from 'react';

const SEARCH_DEBOUNCE_MS = 250;

/** Returns `searchText` once typing pauses. Clearing the text applies immediately. */
export function useDebouncedSearchText(searchText: string): string {
  const [debouncedText, setDebouncedText] = useState(searchText);
  const scheduleUpdate = useMemo(
    () => debounce(setDebouncedText, SEARCH_DEBOUNCE_MS),
    [],
  );

  useEffect(() => {
    scheduleUpdate(searchText);
    if (searchText === '') {
      scheduleUpdate.flush();
    }
    return scheduleUpdate.cancel;
  }, [searchText, scheduleUpdate]);

  return debouncedText;
}
