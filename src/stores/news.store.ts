import {fetchNews} from '../services/news.service';
import type {NewsItem} from '../types/news.types';
import {createSerialTask} from '../utils/createSerialTask';
import {isNewsItem} from '../utils/news/isNewsItem';
import {createPersistedStore} from './createPersistedStore';

const MAX_CACHED_ITEMS = 100;

interface NewsState {
  items: NewsItem[];
  /** Null until the first successful sync. */
  lastSyncedAt: number | null;
  hasSyncFailed: boolean;
}

export const useNewsStore = createPersistedStore<NewsState>({
  name: 'news',
  version: 1,
  initialState: {items: [], lastSyncedAt: null, hasSyncFailed: false},
  partialize: ({items, lastSyncedAt}) => ({items, lastSyncedAt}),
  isValid: ({items}) => Array.isArray(items) && items.every(isNewsItem),
});

/** Replaces the cache. A failure sets `hasSyncFailed` and does not reject. */
export const syncNews = createSerialTask(
  async (getCurrentTime: () => number) => {
    try {
      const items = await fetchNews();
      useNewsStore.setState({
        items: items.slice(0, MAX_CACHED_ITEMS),
        lastSyncedAt: getCurrentTime(),
        hasSyncFailed: false,
      });
    } catch {
      useNewsStore.setState({hasSyncFailed: true});
    }
  },
);
