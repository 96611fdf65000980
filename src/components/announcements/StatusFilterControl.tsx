import {useTranslation} from 'react-i18next';
import {useAnnouncementStore} from '../../stores/announcement.store';
import {updateFilters, useFilterStore} from '../../stores/filter.store';
import type {Announcement, StatusFilter} from '../../types/announcement.types';
import {SegmentedControl} from '../ui/SegmentedControl';

const STATUS_FILTERS: StatusFilter[] = ['all', 'open', 'upcoming', 'closed'];

interface StatusFilterControlProps {
  matchesByStatus: Record<StatusFilter, Announcement[]>;
}

export function StatusFilterControl({
  matchesByStatus,
}: StatusFilterControlProps) {
  const {t} = useTranslation();
  const selectedStatus = useFilterStore(state => state.status);
  const hasSynced = useAnnouncementStore(state => state.lastSyncedAt !== null);

  const options = STATUS_FILTERS.map(value => ({
    value,
    label: t(`announcements.filters.statuses.${value}`),
    count: hasSynced ? matchesByStatus[value].length : undefined,
  }));

  return (
    <SegmentedControl
      accessibilityLabel={t('announcements.filters.status')}
      options={options}
      selectedValue={selectedStatus}
      onChange={status => updateFilters({status})}
    />
  );
}
