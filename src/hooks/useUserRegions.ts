import {useFilterStore} from '../stores/filter.store';
import {usePrefsStore} from '../stores/prefs.store';

const SUWON_CODE = '41110';

/** Returns the followed regions, else those of the list's filter, else the provincial capital. */
export function useUserRegions(): string[] {
  const followedRegions = usePrefsStore(state => state.regions);
  const filterRegions = useFilterStore(state => state.regions);
  return (
    [followedRegions, filterRegions].find(regions => regions.length > 0) ?? [
      SUWON_CODE,
    ]
  );
}
