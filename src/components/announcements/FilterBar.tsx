import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {updateFilters, useFilterStore} from '../../stores/filter.store';
import type {Announcement, StatusFilter} from '../../types/announcement.types';
import {AppText} from '../ui/AppText';
import {ChipRow} from '../ui/ChipRow';
import {IconButton} from '../ui/IconButton';
import {SearchField} from '../ui/SearchField';
import {FilterSheet} from './FilterSheet';
import {
  FollowedRegionsChip,
  RegionFilterChip,
  RegionFilterGrid,
} from './RegionFilter';
import {StatusFilterControl} from './StatusFilterControl';
import {SupplyTypeChips} from './SupplyTypeChips';

interface FilterBarProps {
  searchText: string;
  matchesByStatus: Record<StatusFilter, Announcement[]>;
  onChangeSearchText: (searchText: string) => void;
  onClearFilters: () => void;
}

function FilterHeading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) {
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-between gap-2">
      <AppText role="heading" variant="bodyStrong" tone="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function FilterBar({
  searchText,
  matchesByStatus,
  onChangeSearchText,
  onClearFilters,
}: FilterBarProps) {
  const {t} = useTranslation();
  const {status, supplyTypes} = useFilterStore();
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const [isFullSheetOpen, setIsFullSheetOpen] = useState(false);
  const resultCount = matchesByStatus[status].length;

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={onChangeSearchText}
        placeholder={t('announcements.searchPlaceholder')}>
        <IconButton
          variant="primary"
          icon="tune-variant"
          label={t('announcements.filters.title')}
          // A selected supply type chip can be scrolled out of view.
          hasDot={supplyTypes.length > 0}
          onPress={() => setIsFullSheetOpen(true)}
        />
      </SearchField>
      <ChipRow>
        <RegionFilterChip onPress={() => setIsRegionSheetOpen(true)} />
        <SupplyTypeChips />
      </ChipRow>
      <StatusFilterControl matchesByStatus={matchesByStatus} />

      <FilterSheet
        isOpen={isRegionSheetOpen}
        onClose={() => setIsRegionSheetOpen(false)}
        title={t('announcements.filters.region')}
        headerAction={<FollowedRegionsChip />}
        resultCount={resultCount}
        onReset={() => updateFilters({regions: []})}>
        <RegionFilterGrid />
      </FilterSheet>

      <FilterSheet
        isOpen={isFullSheetOpen}
        onClose={() => setIsFullSheetOpen(false)}
        title={t('announcements.filters.title')}
        resultCount={resultCount}
        onReset={onClearFilters}>
        <StatusFilterControl matchesByStatus={matchesByStatus} />
        <FilterHeading title={t('announcements.filters.supplyType')} />
        <View className="flex-row flex-wrap gap-2">
          <SupplyTypeChips />
        </View>
        <FilterHeading title={t('announcements.filters.region')}>
          <FollowedRegionsChip />
        </FilterHeading>
        <RegionFilterGrid />
      </FilterSheet>
    </>
  );
}
