import {useEffect} from 'react';
import {useAdapters} from '../../adapters/AdaptersContext';
import {useIsForeground} from '../../hooks/useIsForeground';
import {useLanguage} from '../../hooks/useLanguage';
import {useReminderSetting} from '../../hooks/useReminderSetting';
import {useAnnouncementStore} from '../../stores/announcement.store';
import {useBookmarkStore} from '../../stores/bookmark.store';
import {syncBookmarks} from '../../stores/syncBookmarks';
import {syncReminders} from '../../stores/syncReminders';

/** Keeps the bookmarks current, and the scheduled reminders consistent with them. */
export function ReminderHost() {
  const {reminderScheduler, getCurrentTime} = useAdapters();
  const announcements = useAnnouncementStore(state => state.announcements);
  const bookmarks = useBookmarkStore(state => state.bookmarks);
  const {isActive} = useReminderSetting();
  const isForeground = useIsForeground();
  const language = useLanguage();

  // Every successful sync replaces `announcements`.
  useEffect(() => {
    syncBookmarks(getCurrentTime);
  }, [getCurrentTime, announcements, bookmarks.length]);

  useEffect(() => {
    syncReminders(reminderScheduler, getCurrentTime);
  }, [
    reminderScheduler,
    getCurrentTime,
    bookmarks,
    isActive,
    isForeground,
    language,
  ]);

  return null;
}
