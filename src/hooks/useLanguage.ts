import {useAdapters} from '../adapters/AdaptersContext';
import {useLanguageStore} from '../stores/language.store';
import type {Language} from '../types/api.types';

export function useLanguage(): Language {
  const {deviceLocale} = useAdapters();
  const languageSetting = useLanguageStore(state => state.languageSetting);
  if (languageSetting !== 'device') {
    return languageSetting;
  }
  return deviceLocale.split('-')[0] === 'ko' ? 'ko' : 'en';
}
