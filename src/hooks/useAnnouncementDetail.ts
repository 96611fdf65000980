import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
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
import {useIsOffline} from './useIsOffline';

export type DetailFailure = 'notFound' | 'unreachable';

interface AnnouncementDetailData {
  /** The newest known summary. It is available before `detail` if the list or a bookmark has it. */
  announcement: Announcement | null;
  /** Its summary fields are those of `announcement`, also while its sections are outdated. */
  detail: AnnouncementDetail | null;
  fetchedAt: number | null;
  /** The result of the latest request. Null while a request is pending. */
  failure: DetailFailure | null;
  refresh: () => Promise<void>;
}

async function loadDetail(
  announcementId: string,
  getCurrentTime: () => number,
): Promise<DetailFailure | null> {
  if (readAnnouncementId({announcementId}) === null) {
    return 'notFound';
  }
  try {
    await restoreDetail(announcementId);
    await refreshDetail(announcementId, getCurrentTime);
    return null;
  } catch (error) {
    return isNotFoundError(error) ? 'notFound' : 'unreachable';
  }
}

export function useAnnouncementDetail(
  announcementId: string,
): AnnouncementDetailData {
  const {getCurrentTime} = useAdapters();
  const isOffline = useIsOffline();
  const listCopy = useAnnouncementStore(state =>
    state.announcements.find(({id}) => id === announcementId),
  );
  const bookmark = useBookmarkStore(state =>
    findBookmark(state, announcementId),
  );
  const cached = useDetailStore(state =>
    findLoadedDetail(state, announcementId),
  );
  const [failure, setFailure] = useState<DetailFailure | null>(null);
  const requestCountRef = useRef(0);

  const refresh = useCallback(async () => {
    const requestNumber = ++requestCountRef.current;
    setFailure(null);
    const result = await loadDetail(announcementId, getCurrentTime);
    if (requestNumber === requestCountRef.current) {
      setFailure(result);
    }
  }, [announcementId, getCurrentTime]);

  // The list's copy changes seconds after a push, when the server has read the PDF's amounts.
  useEffect(() => {
    refresh();
  }, [refresh, listCopy?.updatedAt, isOffline]);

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
