import type {
  Announcement,
  AnnouncementDetail,
} from '../types/announcement.types';
import type {Bookmark} from '../types/bookmark.types';
import {isNewer, toSummary} from '../utils/announcementVersions';
import {isAnnouncement} from '../utils/isAnnouncement';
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

export function createBookmark(
  source: Announcement | AnnouncementDetail,
): Bookmark {
  return {
    announcement: toSummary(source),
    schedule:
      'scheduleSteps' in source
        ? {steps: source.scheduleSteps, updatedAt: source.updatedAt}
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

/** Copies `source` into its bookmark, unless there is none or the bookmark is newer. */
export function updateBookmark(
  source: Announcement | AnnouncementDetail,
): void {
  const current = findBookmark(useBookmarkStore.getState(), source.id);
  if (current && !isNewer(current.announcement, source)) {
    const {announcement, schedule} = createBookmark(source);
    saveBookmark({announcement, schedule: schedule ?? current.schedule});
  }
}

export function setRemindersEnabled(areRemindersEnabled: boolean): void {
  useBookmarkStore.setState({areRemindersEnabled});
}
