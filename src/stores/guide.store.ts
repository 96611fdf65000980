import bundledGuide from '../assets/data/guide.json';
import {fetchGuide} from '../services/guide.service';
import type {Guide} from '../types/guide.types';
import {createSerialTask} from '../utils/createSerialTask';
import {isGuide} from '../utils/guide/isGuide';
import {HOUR_MS} from '../utils/koreanTime';
import {createPersistedStore} from './createPersistedStore';

const SYNC_INTERVAL_MS = HOUR_MS;

interface GuideState {
  /** Null until the server has a guide that differs from the bundled one. */
  downloadedGuide: Guide | null;
  lastSyncedAt: number;
}

export const useGuideStore = createPersistedStore<GuideState>({
  name: 'guide',
  version: 1,
  initialState: {downloadedGuide: null, lastSyncedAt: 0},
  partialize: ({downloadedGuide}) => ({downloadedGuide}),
  isValid: ({downloadedGuide}) =>
    downloadedGuide === null || isGuide(downloadedGuide),
});

/** After an app update, the bundled guide can be newer than the downloaded one. */
export function selectNewestGuide({downloadedGuide}: GuideState): Guide {
  return downloadedGuide && downloadedGuide.version >= bundledGuide.version
    ? downloadedGuide
    : (bundledGuide as Guide);
}

/** Also accepts an edit whose version the operator did not increase. */
function isUpdate(serverGuide: Guide, currentGuide: Guide): boolean {
  return (
    serverGuide.version >= currentGuide.version &&
    JSON.stringify(serverGuide) !== JSON.stringify(currentGuide)
  );
}

/** A failure keeps the current guide and does not reject. The next call retries. */
export const syncGuide = createSerialTask(async (now: number) => {
  const state = useGuideStore.getState();
  if (now - state.lastSyncedAt < SYNC_INTERVAL_MS) {
    return;
  }
  const serverGuide = await fetchGuide().catch(() => null);
  if (serverGuide) {
    useGuideStore.setState({
      lastSyncedAt: now,
      downloadedGuide: isUpdate(serverGuide, selectNewestGuide(state))
        ? serverGuide
        : state.downloadedGuide,
    });
  }
});
