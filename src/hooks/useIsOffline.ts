import NetInfo from '@react-native-community/netinfo';
import {useEffect, useState} from 'react';

/** True when the device has no network, as in airplane mode. */
export function useIsOffline(): boolean {
  const [isOffline, setIsOffline] = useState(false);
  useEffect(
    () =>
      NetInfo.addEventListener(state =>
        setIsOffline(state.isConnected === false),
      ),
    [],
  );
  return isOffline;
}
