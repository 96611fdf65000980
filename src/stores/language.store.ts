import type {Language} from '../types/api.types';
import {createPersistedStore} from './createPersistedStore';

export type LanguageSetting = Language | 'device';

export const useLanguageStore = createPersistedStore<{
  languageSetting: LanguageSetting;
}>({
  name: 'language',
  version: 1,
  initialState: {languageSetting: 'device'},
});

export function setLanguageSetting(languageSetting: LanguageSetting): void {
  useLanguageStore.setState({languageSetting});
}
