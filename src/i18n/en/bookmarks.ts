import type {bookmarks as korean} from '../ko/bookmarks';
import type {Translation} from '../translation.types';

export const bookmarks: Translation<typeof korean> = {
  add: 'Add bookmark',
  remove: 'Remove bookmark',
  swipeAction: 'Remove',
  swipeHint: 'Swipe left to remove a bookmark.',
  added: 'Bookmarked',
  addedWithReminders: 'Bookmarked. We will remind you of its dates.',
  enableReminders: 'Get reminders',
  removed: 'Bookmark removed',
  undo: 'Undo',
  pdfSaved: 'PDF saved',
  empty: {
    title: 'No bookmarks yet',
    description: 'Tap the bookmark on an announcement to keep it here.',
    action: 'Browse announcements',
  },
};
