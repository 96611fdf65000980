import {fetchSourceHealth, type SourceHealth} from '../services/health.service';
import {useRequest} from './useRequest';

interface SourceHealthData {
  status: 'loading' | 'loaded' | 'failed';
  sources: SourceHealth[];
  loadHealth: () => Promise<void>;
}

export function useSourceHealth(): SourceHealthData {
  const {response, hasFailed, refresh} = useRequest(fetchSourceHealth);
  if (hasFailed) {
    // An earlier report is omitted, because its "up to date" may no longer be true.
    return {status: 'failed', sources: [], loadHealth: refresh};
  }
  return {
    status: response ? 'loaded' : 'loading',
    sources: response?.data ?? [],
    loadHealth: refresh,
  };
}
