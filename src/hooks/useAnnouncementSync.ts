import {useEffect} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';
import {subscribeToAnnouncementChanges} from '../api/changeSocket';
import {
  refreshAnnouncements,
  syncLiveUpdate,
} from '../stores/announcement.store';
import {useIsForeground} from './useIsForeground';
import {useIsOffline} from './useIsOffline';

/** Keeps the announcement cache current while the app is in the foreground. */
export function useAnnouncementSync(): void {
  const {getCurrentTime} = useAdapters();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    // Also attempted while offline: its failure is what shows the offline bar.
    refreshAnnouncements(getCurrentTime);
    if (!isOffline) {
      return subscribeToAnnouncementChanges(() =>
        syncLiveUpdate(getCurrentTime),
      );
    }
  }, [getCurrentTime, isForeground, isOffline]);
}
