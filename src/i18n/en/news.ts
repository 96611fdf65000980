import type {news as korean} from '../ko/news';
import type {Translation} from '../translation.types';

export const news: Translation<typeof korean> = {
  tags: {policy: 'Policy', subscription: 'Subscription', gyeonggi: 'Gyeonggi'},
  justNow: 'Just now',
  minutesAgo: '{{count}}\u00a0min ago',
  hoursAgo: '{{count}}\u00a0hours ago',
  hoursAgo_one: '1\u00a0hour ago',
  today: 'Today',
  yesterday: 'Yesterday',
  opensBrowser: 'Opens the original in the browser',
  loadFailed: 'Could not load the news',
  noNews: {
    title: 'No news yet',
    description: 'Housing policy and subscription news will appear here.',
    refresh: 'Refresh',
  },
  noTaggedNews: {
    title: 'No recent {{tag}} news',
    description: 'Have a look at the other topics.',
    showAll: 'Show all news',
  },
  article: {
    source: 'Source: {{source}}',
    excerptNotice: 'This is an excerpt. The original has the full text.',
    openOriginal: 'Read the original',
    notFound: 'This article is no longer listed',
    backToList: 'Back to the news',
  },
};
