import {createPersistedStore} from './createPersistedStore';

const MAX_OPENED_ID_COUNT = 1000;

interface SeenState {
  /** Most recently opened first. */
  openedIds: string[];
  /** The sync time of the newest list that the user has viewed. */
  lastListViewedAt: number | null;
}

export const useSeenStore = createPersistedStore<SeenState>({
  name: 'seen',
  version: 1,
  initialState: {openedIds: [], lastListViewedAt: null},
});

export function markAnnouncementsOpened(announcementIds: string[]): void {
  useSeenStore.setState(({openedIds}) => ({
    openedIds: [...new Set([...announcementIds, ...openedIds])].slice(
      0,
      MAX_OPENED_ID_COUNT,
    ),
  }));
}

export function markListViewed(lastListViewedAt: number): void {
  useSeenStore.setState({lastListViewedAt});
}
