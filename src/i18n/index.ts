import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Language} from '../types/api.types';
import {en} from './en';
import {ko} from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof ko};
  }
}

i18next.use(initReactI18next).init({
  resources: {ko: {translation: ko}, en: {translation: en}},
  lng: 'ko',
  fallbackLng: 'ko',
  // React Native renders strings as text, so HTML escaping would show entities to the user.
  interpolation: {escapeValue: false},
  showSupportNotice: false,
});

export function getLanguage(): Language {
  return i18next.language === 'en' ? 'en' : 'ko';
}

export function applyLanguage(language: Language): void {
  if (language !== getLanguage()) {
    i18next.changeLanguage(language);
  }
}
