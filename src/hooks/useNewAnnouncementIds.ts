import {useIsFocused, useNavigationState} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';
import {useAnnouncementStore} from '../stores/announcement.store';
import {markListViewed, useSeenStore} from '../stores/seen.store';
import {DAY_MS} from '../utils/koreanTime';
import {useIsForeground} from './useIsForeground';

// Before the first list view, only announcements this recent count as new.
const FIRST_VISIT_LOOKBACK_MS = 3 * DAY_MS;

function getLastViewTime(now: number): number {
  return (
    useSeenStore.getState().lastListViewedAt ?? now - FIRST_VISIT_LOOKBACK_MS
  );
}

/** The time of the last list view before this visit. Opening a Detail does not end a visit. */
function usePreviousViewTime(hasPendingRows: boolean): number {
  const {getCurrentTime} = useAdapters();
  const lastSyncedAt = useAnnouncementStore(state => state.lastSyncedAt);
  const selectedTabIndex = useNavigationState(state => state.index);
  const isForeground = useIsForeground();
  const isFullListVisible = useIsFocused() && isForeground && !hasPendingRows;
  const [previousViewTime, setPreviousViewTime] = useState(() =>
    getLastViewTime(getCurrentTime()),
  );

  useEffect(() => {
    setPreviousViewTime(getLastViewTime(getCurrentTime()));
  }, [selectedTabIndex, isForeground, getCurrentTime]);

  useEffect(() => {
    if (isFullListVisible && lastSyncedAt !== null) {
      markListViewed(lastSyncedAt);
    }
  }, [isFullListVisible, lastSyncedAt]);

  return previousViewTime;
}

/** The ids that get the "new" dot: posted after the last list view, and never opened. */
export function useNewAnnouncementIds(hasPendingRows: boolean): Set<string> {
  const announcements = useAnnouncementStore(state => state.announcements);
  const openedIds = useSeenStore(state => state.openedIds);
  const previousViewTime = usePreviousViewTime(hasPendingRows);
  return useMemo(() => {
    const newAnnouncements = announcements.filter(
      ({id, postedAt}) =>
        Date.parse(postedAt) > previousViewTime && !openedIds.includes(id),
    );
    return new Set(newAnnouncements.map(({id}) => id));
  }, [announcements, openedIds, previousViewTime]);
}
