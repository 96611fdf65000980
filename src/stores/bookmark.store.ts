import type {
  Announcement,
  AnnouncementDetail,
} from '../types/announcement.types';
import type {Bookmark} from '../types/bookmark.types';
import {isNewer, toSummary} from '../utils/announcements/announcementVersions';
import {isAnnouncement} from '../utils/announcements/isAnnouncement';
import {createPersistedStore} from './createPersistedStore';

interface BookmarkState {
  bookmarks: Bookmark[];
  areRemindersEnabled: boolean;
}

export const useBookmarkStore = createPersistedStore<BookmarkState>({
  name: 'bookmarks',
  version: 1,
  initialState: {bookmarks: [], areRemindersEnabled: true},
  isValid: ({bookmarks}) =>
    Array.isArray(bookmarks) &&
    bookmarks.every(bookmark => isAnnouncement(bookmark?.announcement)),
});

export function findBookmark(
  {bookmarks}: BookmarkState,
  announcementId: string,
): Bookmark | undefined {
  return bookmarks.find(({announcement}) => announcement.id === announcementId);
}

/** `detail` can be older than `announcement`, which marks the schedule as outdated. */
export function createBookmark(
  announcement: Announcement,
  detail: AnnouncementDetail | undefined,
): Bookmark {
  return {
    announcement: toSummary(announcement),
    schedule: detail
      ? {steps: detail.scheduleSteps, updatedAt: detail.updatedAt}
      : null,
  };
}

function excludeBookmark(announcementId: string): Bookmark[] {
  return useBookmarkStore
    .getState()
    .bookmarks.filter(({announcement}) => announcement.id !== announcementId);
}

/** Adds `bookmark`, or replaces the one of the same announcement. */
export function saveBookmark(bookmark: Bookmark): void {
  useBookmarkStore.setState({
    bookmarks: [bookmark, ...excludeBookmark(bookmark.announcement.id)],
  });
}

export function removeBookmark(announcementId: string): void {
  useBookmarkStore.setState({bookmarks: excludeBookmark(announcementId)});
}

/** Copies `detail` into its bookmark, unless there is none or the bookmark is newer. */
export function updateBookmark(detail: AnnouncementDetail): void {
  const current = findBookmark(useBookmarkStore.getState(), detail.id);
  if (current && !isNewer(current.announcement, detail)) {
    saveBookmark(createBookmark(detail, detail));
  }
}

export function setRemindersEnabled(areRemindersEnabled: boolean): void {
  useBookmarkStore.setState({areRemindersEnabled});
}
