import {fetchAnnouncements} from '../services/announcement.service';
import type {Announcement} from '../types/announcement.types';
import {createSerialTask} from '../utils/createSerialTask';
import {isAnnouncement} from '../utils/announcements/isAnnouncement';
import {toKoreanDate} from '../utils/koreanTime';
import {mergeAnnouncements} from '../utils/announcements/mergeAnnouncements';
import {createPersistedStore} from './createPersistedStore';

interface AnnouncementState {
  announcements: Announcement[];
  nextSince: string | null;
  /** Null until the first successful sync. */
  lastSyncedAt: number | null;
  hasSyncFailed: boolean;
  /** The cache before a live update. The list keeps this row order until `releaseListOrder`. */
  frozenAnnouncements: Announcement[] | null;
}

export const useAnnouncementStore = createPersistedStore<AnnouncementState>({
  name: 'announcements',
  version: 1,
  initialState: {
    announcements: [],
    nextSince: null,
    lastSyncedAt: null,
    hasSyncFailed: false,
    frozenAnnouncements: null,
  },
  partialize: ({announcements, nextSince, lastSyncedAt}) => ({
    announcements,
    nextSince,
    lastSyncedAt,
  }),
  isValid: ({announcements}) =>
    Array.isArray(announcements) && announcements.every(isAnnouncement),
});

function freezeListOrder(): void {
  const {announcements, frozenAnnouncements} = useAnnouncementStore.getState();
  if (frozenAnnouncements === null && announcements.length > 0) {
    useAnnouncementStore.setState({frozenAnnouncements: announcements});
  }
}

/** Fetches the changes since the last sync. A failure sets `hasSyncFailed` and does not reject. */
const syncAnnouncements = createSerialTask(
  async (getCurrentTime: () => number, kind: 'liveUpdate' | 'refresh') => {
    const {announcements, nextSince} = useAnnouncementStore.getState();
    try {
      const response = await fetchAnnouncements(nextSince);
      const now = getCurrentTime();
      if (kind === 'liveUpdate') {
        freezeListOrder();
      }
      useAnnouncementStore.setState({
        announcements: mergeAnnouncements(
          response.isSnapshot ? [] : announcements,
          response.items,
          toKoreanDate(now),
        ),
        nextSince: response.nextSince,
        lastSyncedAt: now,
        hasSyncFailed: false,
      });
    } catch {
      useAnnouncementStore.setState({hasSyncFailed: true});
    }
  },
);

/** Syncs without moving the rows that the user may be touching. */
export function syncLiveUpdate(getCurrentTime: () => number): Promise<void> {
  return syncAnnouncements(getCurrentTime, 'liveUpdate');
}

/** Syncs and shows the result at once: for launch, foreground and pull to refresh. */
export async function refreshAnnouncements(
  getCurrentTime: () => number,
): Promise<void> {
  await syncAnnouncements(getCurrentTime, 'refresh');
  releaseListOrder();
}

export function releaseListOrder(): void {
  if (useAnnouncementStore.getState().frozenAnnouncements !== null) {
    useAnnouncementStore.setState({frozenAnnouncements: null});
  }
}
