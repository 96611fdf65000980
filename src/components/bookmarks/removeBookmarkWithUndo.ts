import {t} from 'i18next';
import {removeBookmark, saveBookmark} from '../../stores/bookmark.store';
import type {Bookmark} from '../../types/bookmark.types';
import {showToast} from '../../utils/showToast';

export function removeBookmarkWithUndo(bookmark: Bookmark): void {
  removeBookmark(bookmark.announcement.id);
  showToast({
    message: t('bookmarks.removed'),
    action: {label: t('bookmarks.undo'), onPress: () => saveBookmark(bookmark)},
  });
}
