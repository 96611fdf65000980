import type {Announcement} from '../types/announcement.types';
import type {Bookmark} from '../types/bookmark.types';
import {isNewer} from '../utils/announcements/announcementVersions';
import {createSerialTask} from '../utils/createSerialTask';
import {planReminders} from '../utils/alerts/planReminders';
import {useAnnouncementStore} from './announcement.store';
import {saveBookmark, useBookmarkStore} from './bookmark.store';
import {refreshDetail, useDetailStore} from './detail.store';

function findListCopy({announcement}: Bookmark): Announcement | undefined {
  return useAnnouncementStore
    .getState()
    .announcements.find(({id}) => id === announcement.id);
}

function needsDetailRefresh(bookmark: Bookmark, now: number): boolean {
  const {announcement, schedule} = bookmark;
  const isCached = useDetailStore
    .getState()
    .cachedIds.includes(announcement.id);
  if (!isCached || schedule === null || isNewer(announcement, schedule)) {
    return true;
  }
  // The list reports no change of an evicted announcement, whose result dates can still move.
  return !findListCopy(bookmark) && planReminders([bookmark], now).length > 0;
}

/** A failed request is repeated by the next call. */
const refreshBookmarkedDetails = createSerialTask(
  async (getCurrentTime: () => number) => {
    const {bookmarks} = useBookmarkStore.getState();
    await Promise.allSettled(
      bookmarks
        .filter(bookmark => needsDetailRefresh(bookmark, getCurrentTime()))
        .map(({announcement}) =>
          refreshDetail(announcement.id, getCurrentTime),
        ),
    );
  },
);

/** Copies the list's changes into the bookmarks, and then fetches the outdated details. */
export function syncBookmarks(getCurrentTime: () => number): Promise<void> {
  for (const bookmark of useBookmarkStore.getState().bookmarks) {
    const listCopy = findListCopy(bookmark);
    if (listCopy && isNewer(listCopy, bookmark.announcement)) {
      saveBookmark({...bookmark, announcement: listCopy});
    }
  }
  return refreshBookmarkedDetails(getCurrentTime);
}
