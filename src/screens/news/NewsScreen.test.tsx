import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {launchOnboardedApp, navigateTo, restartApp} from '../../../test/app';
import {
  returnToForeground,
  server,
  setAirplaneMode,
} from '../../../test/device';
import {
  pressButton,
  pressControl,
  pullToRefresh,
  selectOption,
} from '../../../test/press';

function buildNewsItem(overrides = {}) {
  return {
    id: 'supply-plan',
    title: '주택 공급 계획',
    source: '국토교통부',
    publishedAt: '2027-01-13T01:00:00Z',
    tag: 'policy',
    summary: '',
    url: 'https://press.test/supply-plan',
    ...overrides,
  };
}

const POLICY_ITEM = buildNewsItem();
const GYEONGGI_ITEM = buildNewsItem({
  id: 'counseling',
  title: '주거복지 상담 확대',
  source: '경기도',
  tag: 'gyeonggi',
  summary: '상담사가 찾아간다.\n신청은 전화로 받는다.',
  url: 'https://press.test/counseling',
});

function serveNews(items) {
  server.handleGet('/news', () => ({items}));
}

function openNewsTab() {
  pressControl('tab', 'News');
}

async function launchNews(items) {
  serveNews(items);
  await launchOnboardedApp();
  openNewsTab();
}

async function launchLoadedNews(items = [POLICY_ITEM, GYEONGGI_ITEM]) {
  await launchNews(items);
  await screen.findAllByTestId('news-item');
}

beforeEach(() => Linking.openURL.mockResolvedValue());

it('shows the tag, headline, source and date of an item', async () => {
  await launchLoadedNews([POLICY_ITEM]);

  expect(screen.getByTestId('news-item')).toHaveTextContent(
    /Policy.*주택 공급 계획국토교통부 · 2 hours ago/,
  );
});

it('filters by tag', async () => {
  await launchLoadedNews();

  selectOption('Gyeonggi');

  expect(screen.getByTestId('news-item')).toHaveTextContent(/주거복지/);
});

it('returns to all news from a tag without items', async () => {
  await launchLoadedNews();
  selectOption('Subscription');

  pressButton('Show all news');

  expect(screen.getAllByTestId('news-item')).toHaveLength(2);
});

it('opens the link of an item without a summary', async () => {
  await launchLoadedNews();

  fireEvent.press(screen.getByText(POLICY_ITEM.title));

  expect(Linking.openURL).toHaveBeenCalledWith(POLICY_ITEM.url);
});

it('opens an item with a summary as an attributed article', async () => {
  await launchLoadedNews();

  fireEvent.press(screen.getByText(GYEONGGI_ITEM.title));

  expect(screen.getByText('신청은 전화로 받는다.')).toBeOnTheScreen();
  expect(screen.getByText('Source: 경기도')).toBeOnTheScreen();
});

it('links from the article to the original', async () => {
  await launchLoadedNews();
  fireEvent.press(screen.getByText(GYEONGGI_ITEM.title));

  pressButton('Read the original');

  expect(Linking.openURL.mock.calls).toEqual([[GYEONGGI_ITEM.url]]);
});

it('explains an article that has left the cache', async () => {
  await launchLoadedNews();

  await navigateTo('Article', {newsId: 'evicted'});

  expect(
    screen.getByText('This article is no longer listed'),
  ).toBeOnTheScreen();
});

it.each([
  ['pull to refresh', () => pullToRefresh('news-list')],
  ['a return to the foreground', returnToForeground],
])('loads new items on %s', async (_description, triggerSync) => {
  await launchLoadedNews([POLICY_ITEM]);
  serveNews([GYEONGGI_ITEM, POLICY_ITEM]);

  await triggerSync();

  expect(await screen.findByText(GYEONGGI_ITEM.title)).toBeOnTheScreen();
});

it('keeps the last 100 items for an offline restart', async () => {
  const items = Array.from({length: 101}, (_, index) =>
    buildNewsItem({id: `item-${index}`}),
  );
  await launchLoadedNews(items);
  await setAirplaneMode(true);

  await restartApp();
  openNewsTab();

  expect(screen.getByTestId('news-list').props.data).toEqual(
    items.slice(0, 100),
  );
});

it.each([503, 'disconnect', 'captive-portal'])(
  'shows the cache with the offline bar after failure %s',
  async failure => {
    await launchLoadedNews();
    server.failure = failure;

    await pullToRefresh('news-list');

    expect(screen.getByText('Offline – last updated 12:00')).toBeOnTheScreen();
    expect(screen.getAllByTestId('news-item')).toHaveLength(2);
  },
);

it('drops a malformed item and shows the rest', async () => {
  await launchLoadedNews([buildNewsItem({publishedAt: null}), GYEONGGI_ITEM]);

  expect(screen.getByTestId('news-item')).toHaveTextContent(/주거복지/);
});

it('shows a skeleton until the first response', async () => {
  await launchNews([]);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('explains an empty list', async () => {
  await launchNews([]);

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

it('loads the news on retry after a failed first request', async () => {
  server.failure = 500;
  await launchNews([POLICY_ITEM]);
  await screen.findByText('Could not load the news');
  server.failure = null;

  pressButton('Retry');

  expect(await screen.findByText(POLICY_ITEM.title)).toBeOnTheScreen();
});

it('loads the news when the network returns', async () => {
  await setAirplaneMode(true);
  await launchNews([POLICY_ITEM]);
  await screen.findByText('Could not load the news');

  await setAirplaneMode(false);

  expect(await screen.findByText(POLICY_ITEM.title)).toBeOnTheScreen();
});
