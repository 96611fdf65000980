import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, useRef} from 'react';
import {FlatList, type ListRenderItemInfo} from 'react-native';
import {useCurrentMinute} from '../../hooks/useClock';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import type {NewsItem} from '../../types/news.types';
import {CardRow} from '../ui/CardRow';
import {NewsHeadline} from './NewsHeadline';

interface NewsListProps {
  items: NewsItem[];
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<void>;
}

export function NewsList({
  items,
  header,
  emptyState,
  onRefresh,
}: NewsListProps) {
  const listRef = useRef<FlatList<NewsItem>>(null);
  const now = useCurrentMinute();
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToTop(listRef);

  function renderRow({item, index}: ListRenderItemInfo<NewsItem>) {
    if (index === 0) {
      return <NewsHeadline isFeatured item={item} now={now} />;
    }
    return (
      <CardRow isFirst={index === 1} isLast={index === items.length - 1}>
        <NewsHeadline item={item} now={now} />
      </CardRow>
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="news-list"
      data={items}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      contentContainerClassName="px-5 pb-6"
    />
  );
}
