import type {NewsItem} from '../../types/news.types';

/** Checks the fields whose absence would crash the news screens. */
export function isNewsItem(value: unknown): boolean {
  const {id, title, summary, url, publishedAt}: Partial<NewsItem> = value ?? {};
  return (
    [id, title, summary, url].every(field => typeof field === 'string') &&
    !Number.isNaN(Date.parse(String(publishedAt)))
  );
}
