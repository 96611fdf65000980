import {t} from 'i18next';
import {fetchAnnouncementDetail} from '../services/announcement.service';
import {isNewer} from '../utils/announcements/announcementVersions';
import {showToast} from '../utils/showToast';
import {findBookmark, updateBookmark, useBookmarkStore} from './bookmark.store';
import {createPersistedStore} from './createPersistedStore';
import {
  type CachedDetail,
  readCachedDetail,
  removeCachedDetail,
  writeCachedDetail,
} from './detailStorage';
import {findSavedPdf, usePdfStore} from './pdf.store';

// 30 details of 60 kB take under 2 MB.
const MAX_UNPINNED_DETAIL_COUNT = 30;

interface DetailState {
  /** The ids that have a value in storage, most recently fetched first. */
  cachedIds: string[];
  /** The details that have been read or fetched since launch. */
  loadedDetails: CachedDetail[];
}

export const useDetailStore = createPersistedStore<DetailState>({
  name: 'details',
  version: 1,
  initialState: {cachedIds: [], loadedDetails: []},
  partialize: ({cachedIds}) => ({cachedIds}),
  isValid: ({cachedIds}) => Array.isArray(cachedIds),
});

export function findLoadedDetail(
  {loadedDetails}: DetailState,
  announcementId: string,
): CachedDetail | undefined {
  return loadedDetails.find(({detail}) => detail.id === announcementId);
}

function isPinned(announcementId: string): boolean {
  return Boolean(
    findBookmark(useBookmarkStore.getState(), announcementId) ??
      findSavedPdf(usePdfStore.getState(), announcementId),
  );
}

function setLoadedDetail(entry: CachedDetail): void {
  const {id} = entry.detail;
  useDetailStore.setState(({cachedIds, loadedDetails}) => ({
    cachedIds: [...new Set([id, ...cachedIds])],
    loadedDetails: [
      entry,
      ...loadedDetails.filter(({detail}) => detail.id !== id),
    ],
  }));
}

async function evictOldDetails(): Promise<void> {
  const {cachedIds, loadedDetails} = useDetailStore.getState();
  const evictedIds = cachedIds
    .filter(id => !isPinned(id))
    .slice(MAX_UNPINNED_DETAIL_COUNT);
  const isKept = (id: string) => !evictedIds.includes(id);
  useDetailStore.setState({
    cachedIds: cachedIds.filter(isKept),
    loadedDetails: loadedDetails.filter(({detail}) => isKept(detail.id)),
  });
  await Promise.all(evictedIds.map(removeCachedDetail));
}

/** Loads a detail from storage, unless it is already in memory. */
export async function restoreDetail(announcementId: string): Promise<void> {
  const entry = await readCachedDetail(announcementId);
  if (entry && !findLoadedDetail(useDetailStore.getState(), announcementId)) {
    setLoadedDetail(entry);
  }
}

/** Fetches and caches a detail. Rejects if the request fails. */
export async function refreshDetail(
  announcementId: string,
  getCurrentTime: () => number,
): Promise<void> {
  const detail = await fetchAnnouncementDetail(announcementId);
  const current = findLoadedDetail(useDetailStore.getState(), announcementId);
  // Responses to overlapping requests can arrive out of order.
  if (current && isNewer(current.detail, detail)) {
    return;
  }
  const entry = {detail, fetchedAt: getCurrentTime()};
  setLoadedDetail(entry);
  updateBookmark(detail);
  try {
    await evictOldDetails();
    await writeCachedDetail(entry);
  } catch {
    showToast({message: t('common.saveFailed')});
  }
}
