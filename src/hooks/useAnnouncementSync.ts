import {useEffect} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';
import {subscribeToAnnouncementChanges} from '../api/changeSocket';
import {
  refreshAnnouncements,
  syncLiveUpdate,
} from '../stores/announcement.store';
import {useIsForeground} from './useIsForeground';
import {useIsOffline} from './useIsOffline';

export const POLL_INTERVAL_MS = 60_000;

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

  // Repeats a failed sync, and replaces a socket that is blocked or has silently disconnected.
  useEffect(() => {
    if (isForeground) {
      const timer = setInterval(
        () => syncLiveUpdate(getCurrentTime),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [getCurrentTime, isForeground]);
}
