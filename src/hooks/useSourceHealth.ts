import {useCallback, useState} from 'react';
import {fetchSourceHealth, type SourceHealth} from '../services/health.service';
import {useForegroundEffect} from './useForegroundEffect';

interface SourceHealthState {
  status: 'loading' | 'loaded' | 'failed';
  sources: SourceHealth[];
}

export function useSourceHealth() {
  const [state, setState] = useState<SourceHealthState>({
    status: 'loading',
    sources: [],
  });

  const loadHealth = useCallback(async () => {
    setState(({sources}) => ({status: 'loading', sources}));
    try {
      setState({status: 'loaded', sources: await fetchSourceHealth()});
    } catch {
      // An earlier report is dropped, because its "up to date" may no longer be true.
      setState({status: 'failed', sources: []});
    }
  }, []);
  useForegroundEffect(loadHealth);

  return {...state, loadHealth};
}
