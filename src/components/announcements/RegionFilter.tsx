import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../hooks/useLanguage';
import {
  toggleRegionFilter,
  updateFilters,
  useFilterStore,
} from '../../stores/filter.store';
import {usePrefsStore} from '../../stores/prefs.store';
import {getShortRegionName} from '../../utils/regions';
import {Chip} from '../ui/Chip';
import {RegionGrid} from '../ui/RegionGrid';

function useRegionFilterLabel(regions: string[]): string {
  const {t} = useTranslation();
  const language = useLanguage();
  if (regions.length === 0) {
    return t('announcements.filters.allRegions');
  }
  const name = getShortRegionName(regions[0], language);
  return regions.length === 1
    ? name
    : t('announcements.filters.regionAndOthers', {
        name,
        count: regions.length - 1,
      });
}

export function RegionFilterChip({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const regions = useFilterStore(state => state.regions);
  const selection = useRegionFilterLabel(regions);
  return (
    <Chip
      role="button"
      label={selection}
      accessibilityLabel={t('announcements.filters.regionButton', {selection})}
      trailingIcon="chevron-down"
      isSelected={regions.length > 0}
      onPress={onPress}
    />
  );
}

/** Hidden while the user follows every region, where it would equal the "All" chip. */
export function FollowedRegionsChip() {
  const {t} = useTranslation();
  const regions = usePrefsStore(state => state.regions);
  return (
    regions.length > 0 && (
      <Chip
        role="button"
        leadingIcon="bell-outline"
        label={t('announcements.filters.followedRegions')}
        onPress={() => updateFilters({regions})}
      />
    )
  );
}

export function RegionFilterGrid() {
  const regions = useFilterStore(state => state.regions);
  return (
    <RegionGrid
      selectedCodes={regions}
      onPressRegion={toggleRegionFilter}
      onPressAll={() => updateFilters({regions: []})}
    />
  );
}
