import {useCallback} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';
import {
  selectNewestGuide,
  syncGuide,
  useGuideStore,
} from '../stores/guide.store';
import type {Guide} from '../types/guide.types';
import {useForegroundEffect} from './useForegroundEffect';

/** Returns the newest guide on the device at once, and checks the server for an update. */
export function useGuide(): Guide {
  const {getCurrentTime} = useAdapters();
  useForegroundEffect(
    useCallback(() => syncGuide(getCurrentTime()), [getCurrentTime]),
  );
  return useGuideStore(selectNewestGuide);
}
