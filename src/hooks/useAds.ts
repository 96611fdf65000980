import {useCallback, useState} from 'react';
import {fetchAds} from '../services/ad.service';
import type {Ad} from '../types/announcement.types';
import {useForegroundEffect} from './useForegroundEffect';

export function useAds(): Ad[] {
  const [ads, setAds] = useState<Ad[]>([]);
  useForegroundEffect(
    useCallback(() => {
      fetchAds().then(setAds, () => setAds([]));
    }, []),
  );
  return ads;
}
