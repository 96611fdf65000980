import {useFilterStore} from '../stores/filter.store';
import {usePrefsStore} from '../stores/prefs.store';
import type {Announcement} from '../types/announcement.types';

/** The list's region filter if `announcement` matches it, and otherwise the followed regions. */
export function usePreferredRegions({regions}: Announcement): string[] {
  const filteredRegions = useFilterStore(state => state.regions);
  const followedRegions = usePrefsStore(state => state.regions);
  return filteredRegions.some(code => regions.includes(code))
    ? filteredRegions
    : followedRegions;
}
