import {useEffect, useMemo} from 'react';
import {useAnnouncementStore} from '../stores/announcement.store';
import {setBaselineIds, usePrefsStore} from '../stores/prefs.store';
import {useSeenStore} from '../stores/seen.store';
import {type Alerts, selectAlerts} from '../utils/alerts/selectAlerts';

/** The ids in the first list after onboarding, so that a new user starts with nothing unread. */
function useBaselineIds(): string[] {
  const {announcements, lastSyncedAt} = useAnnouncementStore();
  const storedIds = usePrefsStore(state => state.baselineIds);
  const baselineIds = useMemo(
    () => storedIds ?? announcements.map(({id}) => id),
    [storedIds, announcements],
  );

  useEffect(() => {
    if (storedIds === null && lastSyncedAt !== null) {
      setBaselineIds(baselineIds);
    }
  }, [storedIds, lastSyncedAt, baselineIds]);

  return baselineIds;
}

/** Derived from the cache, because an offline phone receives only the last of several pushes. */
export function useAlerts(today: string): Alerts {
  const announcements = useAnnouncementStore(state => state.announcements);
  const regions = usePrefsStore(state => state.regions);
  const supplyTypes = usePrefsStore(state => state.supplyTypes);
  const openedIds = useSeenStore(state => state.openedIds);
  const baselineIds = useBaselineIds();

  return useMemo(() => {
    const readIds = new Set([...baselineIds, ...openedIds]);
    return selectAlerts(announcements, {regions, supplyTypes}, readIds, today);
  }, [announcements, regions, supplyTypes, baselineIds, openedIds, today]);
}
