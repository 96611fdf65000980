import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../adapters/AdaptersContext';
import {useReminderSetting} from '../../hooks/useReminderSetting';
import {
  createBookmark,
  findBookmark,
  saveBookmark,
  useBookmarkStore,
} from '../../stores/bookmark.store';
import {findLoadedDetail, useDetailStore} from '../../stores/detail.store';
import type {Announcement} from '../../types/announcement.types';
import {planReminders} from '../../utils/alerts/planReminders';
import {showToast} from '../../utils/showToast';
import {IconButton} from '../ui/IconButton';
import {removeBookmarkWithUndo} from './removeBookmarkWithUndo';

export function BookmarkButton({announcement}: {announcement: Announcement}) {
  const {t} = useTranslation();
  const {getCurrentTime} = useAdapters();
  const {isActive, enableReminders} = useReminderSetting();
  const bookmark = useBookmarkStore(state =>
    findBookmark(state, announcement.id),
  );
  const cached = useDetailStore(state =>
    findLoadedDetail(state, announcement.id),
  );

  function addBookmark() {
    const newBookmark = createBookmark(announcement, cached?.detail);
    saveBookmark(newBookmark);
    if (planReminders([newBookmark], getCurrentTime()).length === 0) {
      showToast({message: t('bookmarks.added')});
    } else if (isActive) {
      showToast({message: t('bookmarks.addedWithReminders')});
    } else {
      showToast({
        message: t('bookmarks.added'),
        action: {
          label: t('bookmarks.enableReminders'),
          onPress: enableReminders,
        },
      });
    }
  }

  return (
    <IconButton
      variant="outline"
      icon={bookmark ? 'bookmark' : 'bookmark-outline'}
      color={bookmark ? 'accent' : 'heading'}
      label={t(bookmark ? 'bookmarks.remove' : 'bookmarks.add')}
      onPress={bookmark ? () => removeBookmarkWithUndo(bookmark) : addBookmark}
    />
  );
}
