import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {
  releaseListOrder,
  useAnnouncementStore,
} from '../stores/announcement.store';
import {useFilterStore} from '../stores/filter.store';
import type {Announcement, StatusFilter} from '../types/announcement.types';
import {
  filterAnnouncements,
  groupByStatusFilter,
} from '../utils/announcements/filterAnnouncements';
import {sortAnnouncements} from '../utils/announcements/sortAnnouncements';

interface AnnouncementListData {
  /** The announcements to display, in order. */
  rows: Announcement[];
  /** All current matches, by status filter. */
  matchesByStatus: Record<StatusFilter, Announcement[]>;
  /** Matches from a live update, which are not in `rows` until `releaseListOrder` is called. */
  pendingAnnouncements: Announcement[];
}

export function useAnnouncementList(
  searchText: string,
  today: string,
): AnnouncementListData {
  const announcements = useAnnouncementStore(state => state.announcements);
  const frozenAnnouncements = useAnnouncementStore(
    state => state.frozenAnnouncements,
  );
  const filters = useFilterStore();
  const isFocused = useIsFocused();

  // The user expects the rows to change at these moments.
  useEffect(releaseListOrder, [filters, searchText, isFocused]);

  return useMemo(() => {
    function selectMatches(source: Announcement[]) {
      const matches = filterAnnouncements(source, {...filters, searchText});
      return groupByStatusFilter(sortAnnouncements(matches, today), today);
    }

    const matchesByStatus = selectMatches(announcements);
    const currentRows = matchesByStatus[filters.status];
    if (frozenAnnouncements === null) {
      return {rows: currentRows, matchesByStatus, pendingAnnouncements: []};
    }

    const frozenIds = new Set(
      selectMatches(frozenAnnouncements)[filters.status].map(({id}) => id),
    );
    const currentById = new Map(
      announcements.map(announcement => [announcement.id, announcement]),
    );
    return {
      // Only the order is frozen: each row shows its current dates and amounts.
      rows: [...frozenIds].flatMap(id => currentById.get(id) ?? []),
      matchesByStatus,
      pendingAnnouncements: currentRows.filter(({id}) => !frozenIds.has(id)),
    };
  }, [announcements, frozenAnnouncements, filters, searchText, today]);
}
