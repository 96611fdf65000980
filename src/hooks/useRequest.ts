import {useCallback, useEffect, useRef, useState} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';
import {useIsForeground} from './useIsForeground';
import {useIsOffline} from './useIsOffline';

interface RequestState<Data> {
  /** The latest successful response. It remains when a later refresh fails. */
  response: {data: Data; receivedAt: number} | null;
  hasFailed: boolean;
}

export interface RequestResult<Data> extends RequestState<Data> {
  refresh: () => Promise<void>;
}

const PENDING_STATE = {response: null, hasFailed: false};

/**
 * Loads data, and reloads it in the foreground when the app returns, the network changes or
 * `dataVersion` changes. `fetchData` must be memoized: its identity is the query's key.
 */
export function useRequest<Data>(
  fetchData: () => Promise<Data>,
  dataVersion?: string,
): RequestResult<Data> {
  const {getCurrentTime} = useAdapters();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const [state, setState] = useState<RequestState<Data> & {key?: unknown}>(
    PENDING_STATE,
  );
  const requestCountRef = useRef(0);

  const refresh = useCallback(async () => {
    const requestNumber = ++requestCountRef.current;

    function updateState(changes: Partial<RequestState<Data>>) {
      if (requestNumber === requestCountRef.current) {
        setState(previous => ({
          ...(previous.key === fetchData ? previous : PENDING_STATE),
          ...changes,
          key: fetchData,
        }));
      }
    }

    updateState({hasFailed: false});
    try {
      const data = await fetchData();
      updateState({response: {data, receivedAt: getCurrentTime()}});
    } catch {
      updateState({hasFailed: true});
    }
  }, [fetchData, getCurrentTime]);

  useEffect(() => {
    if (isForeground) {
      refresh();
    }
  }, [refresh, isForeground, isOffline, dataVersion]);

  const {response, hasFailed} = state.key === fetchData ? state : PENDING_STATE;
  return {response, hasFailed, refresh};
}
