import {useCallback, useEffect} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';
import {selectIsAllowed, usePrefsStore} from '../stores/prefs.store';
import {
  refreshRegistration,
  sendEditedPrefs,
  syncDevice,
} from '../stores/syncDevice';
import {useForegroundEffect} from './useForegroundEffect';
import {useIsOffline} from './useIsOffline';
import {useLanguage} from './useLanguage';

export const RESYNC_DELAY_MS = 30_000;

/** Syncs the device whenever the server's copy of it may be out of date. */
export function useDeviceSync(): void {
  const {pushService} = useAdapters();
  const {regions, supplyTypes, quietHours, failureCount} = usePrefsStore();
  const isAllowed = usePrefsStore(selectIsAllowed);
  const language = useLanguage();
  const isOffline = useIsOffline();

  const startSync = useCallback(() => {
    syncDevice(pushService);
  }, [pushService]);

  useForegroundEffect(startSync);

  useEffect(() => {
    refreshRegistration(pushService);
  }, [pushService, isAllowed, isOffline]);

  useEffect(() => {
    sendEditedPrefs(pushService);
  }, [pushService, isAllowed, regions, supplyTypes, quietHours, language]);

  useEffect(
    () => pushService.onTokenRefresh(() => refreshRegistration(pushService)),
    [pushService],
  );

  // A later success does not cancel this timer: the server can still apply a request that timed
  // out on the phone, and that would overwrite newer prefs.
  useEffect(() => {
    if (failureCount > 0) {
      const timer = setTimeout(startSync, RESYNC_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [failureCount, startSync]);
}
