import {t} from 'i18next';
import type {SourceHealth} from '../services/health.service';

export const SOURCE_GROUPS = ['announcements', 'prices', 'news'] as const;

const GH_URL = 'https://apply.gh.or.kr';
const MYHOME_URL = 'https://www.myhome.go.kr';

// Bundled, so that the sources are credited offline too. `name` is the name in `GET /health`.
const BUILT_IN_SOURCES = [
  {name: 'gh_rental', group: 'announcements', url: GH_URL},
  {name: 'gh_purchased', group: 'announcements', url: GH_URL},
  {name: 'gh_commercial', group: 'announcements', url: GH_URL},
  {name: 'lh', group: 'announcements', url: 'https://apply.lh.or.kr'},
  {name: 'myhome_rental', group: 'announcements', url: MYHOME_URL},
  {name: 'myhome_sale', group: 'announcements', url: MYHOME_URL},
  {name: 'molit_prices', group: 'prices', url: 'https://rt.molit.go.kr'},
  {name: 'molit_news', group: 'news', url: 'https://www.molit.go.kr'},
  {name: 'gyeonggi_news', group: 'news', url: 'https://gnews.gg.go.kr'},
] as const;

// A feed that the operator adds is named by this prefix and its publisher.
const CONFIGURED_FEED_PREFIX = 'news:';

export interface DataSource {
  title: string;
  url?: string;
  health?: SourceHealth;
}

function listConfiguredFeeds(report: SourceHealth[]): DataSource[] {
  return report
    .filter(({name}) => name.startsWith(CONFIGURED_FEED_PREFIX))
    .map(health => ({
      title: health.name.slice(CONFIGURED_FEED_PREFIX.length),
      health,
    }));
}

export function listDataSources(
  group: (typeof SOURCE_GROUPS)[number],
  report: SourceHealth[],
): DataSource[] {
  const sources = BUILT_IN_SOURCES.filter(source => source.group === group).map(
    ({name, url}) => ({
      title: t(`settings.about.sources.${name}`),
      url,
      health: report.find(health => health.name === name),
    }),
  );
  return group === 'news'
    ? [...sources, ...listConfiguredFeeds(report)]
    : sources;
}
