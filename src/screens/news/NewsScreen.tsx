import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyNewsState} from '../../components/news/EmptyNewsState';
import {NewsFilterChips} from '../../components/news/NewsFilterChips';
import {NewsList} from '../../components/news/NewsList';
import {OfflineBar} from '../../components/ui/OfflineBar';
import {Screen} from '../../components/ui/Screen';
import {TabHeader} from '../../components/ui/TabHeader';
import {useNewsList} from '../../hooks/useNewsList';

export function NewsScreen() {
  const {t} = useTranslation();
  const {items, filter, setFilter, lastSyncedAt, hasSyncFailed, refreshNews} =
    useNewsList();
  const hasSynced = lastSyncedAt !== null;
  return (
    <Screen>
      <TabHeader title={t('common.tabs.News')} />
      <NewsList
        items={items}
        onRefresh={refreshNews}
        header={
          <View className="gap-3 pb-3 pt-1">
            <NewsFilterChips selectedFilter={filter} onChange={setFilter} />
            {hasSynced && hasSyncFailed && (
              <OfflineBar lastUpdatedAt={lastSyncedAt} />
            )}
          </View>
        }
        emptyState={
          <EmptyNewsState
            filter={filter}
            hasSynced={hasSynced}
            hasSyncFailed={hasSyncFailed}
            onRefresh={refreshNews}
            onClearFilter={() => setFilter('all')}
          />
        }
      />
    </Screen>
  );
}
