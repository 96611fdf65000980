import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAdapters} from '../../adapters/AdaptersContext';
import {AlertsButton} from '../../components/alerts/AlertsButton';
import {AnnouncementList} from '../../components/announcements/AnnouncementList';
import {EmptyListState} from '../../components/announcements/EmptyListState';
import {FilterBar} from '../../components/announcements/FilterBar';
import {IconButton} from '../../components/ui/IconButton';
import {OfflineBar} from '../../components/ui/OfflineBar';
import {Screen} from '../../components/ui/Screen';
import {TabHeader} from '../../components/ui/TabHeader';
import {useAnnouncementList} from '../../hooks/useAnnouncementList';
import {useToday} from '../../hooks/useClock';
import {useDebouncedSearchText} from '../../hooks/useDebouncedSearchText';
import {
  refreshAnnouncements,
  useAnnouncementStore,
} from '../../stores/announcement.store';
import {clearFilters} from '../../stores/filter.store';

export function AnnouncementsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {getCurrentTime} = useAdapters();
  const today = useToday();
  const {hasSyncFailed, lastSyncedAt} = useAnnouncementStore();
  const [searchText, setSearchText] = useState('');
  const {rows, matchesByStatus, pendingAnnouncements} = useAnnouncementList(
    useDebouncedSearchText(searchText),
    today,
  );

  function refreshList() {
    return refreshAnnouncements(getCurrentTime);
  }

  function clearSearchAndFilters() {
    setSearchText('');
    clearFilters();
  }

  return (
    <Screen>
      <TabHeader title={t('announcements.title')}>
        <AlertsButton />
        <IconButton
          variant="muted"
          icon="bookmark-outline"
          label={t('announcements.bookmarks')}
          onPress={() => navigation.navigate('Bookmarks')}
        />
      </TabHeader>
      <AnnouncementList
        rows={rows}
        pendingAnnouncements={pendingAnnouncements}
        today={today}
        onRefresh={refreshList}
        header={
          <View className="mb-3 gap-3">
            <FilterBar
              searchText={searchText}
              matchesByStatus={matchesByStatus}
              onChangeSearchText={setSearchText}
              onClearFilters={clearSearchAndFilters}
            />
            {hasSyncFailed && lastSyncedAt !== null && (
              <OfflineBar lastUpdatedAt={lastSyncedAt} />
            )}
          </View>
        }
        emptyState={
          <EmptyListState
            onRefresh={refreshList}
            onClearFilters={clearSearchAndFilters}
          />
        }
      />
    </Screen>
  );
}
