import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {BookmarkRow} from '../../components/bookmarks/BookmarkRow';
import {AppText} from '../../components/ui/AppText';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {StackHeader} from '../../components/ui/StackHeader';
import {StateMessage} from '../../components/ui/StateMessage';
import {useToday} from '../../hooks/useClock';
import {returnToList} from '../../navigation/navigationRef';
import {useBookmarkStore} from '../../stores/bookmark.store';
import type {Bookmark} from '../../types/bookmark.types';
import {sortAnnouncements} from '../../utils/announcements/sortAnnouncements';

function sortBookmarks(bookmarks: Bookmark[], today: string): Bookmark[] {
  const items = bookmarks.map(bookmark => ({
    ...bookmark.announcement,
    bookmark,
  }));
  return sortAnnouncements(items, today).map(item => item.bookmark);
}

export function BookmarksScreen() {
  const {t} = useTranslation();
  const today = useToday();
  const bookmarks = useBookmarkStore(state => state.bookmarks);
  const rows = useMemo(
    () => sortBookmarks(bookmarks, today),
    [bookmarks, today],
  );

  return (
    <Screen>
      <StackHeader title={t('announcements.bookmarks')} />
      {rows.length === 0 ? (
        <ScreenScrollView>
          <StateMessage
            icon="bookmark-outline"
            title={t('bookmarks.empty.title')}
            description={t('bookmarks.empty.description')}
            action={{label: t('bookmarks.empty.action'), onPress: returnToList}}
          />
        </ScreenScrollView>
      ) : (
        <FlatList
          data={rows}
          keyExtractor={bookmark => bookmark.announcement.id}
          renderItem={({item}) => <BookmarkRow bookmark={item} today={today} />}
          ListFooterComponent={
            <AppText
              variant="caption"
              tone="muted"
              className="px-5 pb-6 pt-1 text-center">
              {t('bookmarks.swipeHint')}
            </AppText>
          }
        />
      )}
    </Screen>
  );
}
