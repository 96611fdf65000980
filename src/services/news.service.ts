import {apiClient} from '../api/client';
import type {ApiSchemas} from '../types/api.types';
import type {NewsItem} from '../types/news.types';
import {isNewsItem} from '../utils/news/isNewsItem';

/** Returns the newest first. */
export async function fetchNews(): Promise<NewsItem[]> {
  const {data} = await apiClient.get<ApiSchemas['NewsList']>('/news');
  if (!Array.isArray(data.items)) {
    throw new Error('GET /news returned no items array');
  }
  return data.items.filter(isNewsItem);
}
