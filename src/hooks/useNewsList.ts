import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';
import {syncNews, useNewsStore} from '../stores/news.store';
import type {NewsFilter} from '../types/news.types';
import {useIsForeground} from './useIsForeground';
import {useIsOffline} from './useIsOffline';

/** Syncs whenever the screen becomes visible, and when connectivity changes while it is. */
export function useNewsList() {
  const {getCurrentTime} = useAdapters();
  const {items, lastSyncedAt, hasSyncFailed} = useNewsStore();
  const [filter, setFilter] = useState<NewsFilter>('all');
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isFocused && isForeground) {
      syncNews(getCurrentTime);
    }
  }, [getCurrentTime, isFocused, isForeground, isOffline]);

  return {
    items: filter === 'all' ? items : items.filter(({tag}) => tag === filter),
    filter,
    setFilter,
    lastSyncedAt,
    hasSyncFailed,
    refreshNews: () => syncNews(getCurrentTime),
  };
}
