import {useCallback, useMemo} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';
import {isNotFoundError} from '../api/client';
import {useAnnouncementStore} from '../stores/announcement.store';
import {findBookmark, useBookmarkStore} from '../stores/bookmark.store';
import {
  findLoadedDetail,
  refreshDetail,
  restoreDetail,
  useDetailStore,
} from '../stores/detail.store';
import type {
  Announcement,
  AnnouncementDetail,
} from '../types/announcement.types';
import {
  applySummary,
  selectNewest,
} from '../utils/announcements/announcementVersions';
import {readAnnouncementId} from '../utils/announcements/readAnnouncementId';
import {useRequest} from './useRequest';

export type DetailFailure = 'notFound' | 'unreachable';

interface AnnouncementDetailData {
  /** The newest known summary. It is available before `detail` if the list or a bookmark has it. */
  announcement: Announcement | null;
  /** Its summary fields are those of `announcement`, also while its sections are outdated. */
  detail: AnnouncementDetail | null;
  fetchedAt: number | null;
  /** The result of the latest request. A retry clears `unreachable` while it is pending. */
  failure: DetailFailure | null;
  refresh: () => Promise<void>;
}

/** Rejects if the server is unreachable. */
async function loadDetail(
  announcementId: string,
  getCurrentTime: () => number,
): Promise<'notFound' | null> {
  if (readAnnouncementId({announcementId}) === null) {
    return 'notFound';
  }
  try {
    await restoreDetail(announcementId);
    await refreshDetail(announcementId, getCurrentTime);
    return null;
  } catch (error) {
    if (isNotFoundError(error)) {
      return 'notFound';
    }
    throw error;
  }
}

export function useAnnouncementDetail(
  announcementId: string,
): AnnouncementDetailData {
  const {getCurrentTime} = useAdapters();
  const listCopy = useAnnouncementStore(state =>
    state.announcements.find(({id}) => id === announcementId),
  );
  const bookmark = useBookmarkStore(state =>
    findBookmark(state, announcementId),
  );
  const cached = useDetailStore(state =>
    findLoadedDetail(state, announcementId),
  );

  const {response, hasFailed, refresh} = useRequest(
    useCallback(
      () => loadDetail(announcementId, getCurrentTime),
      [announcementId, getCurrentTime],
    ),
    // It changes seconds after a push, when the server has read the PDF's amounts.
    listCopy?.updatedAt,
  );
  const failure = hasFailed ? 'unreachable' : response?.data ?? null;

  const announcement = selectNewest([
    listCopy,
    cached?.detail,
    bookmark?.announcement,
  ]);
  const detail = useMemo(
    () =>
      cached && announcement ? applySummary(cached.detail, announcement) : null,
    [cached, announcement],
  );
  const fetchedAt = cached?.fetchedAt ?? null;
  return {announcement, detail, fetchedAt, failure, refresh};
}
