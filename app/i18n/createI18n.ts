import {createInstance} from 'i18next';
import type {i18n} from 'i18next';
import type {Language} from '../../src/settings/settings';
import {english} from './en';
import {simplifiedChinese} from './zh-Hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: english},
      'zh-Hans': {translation: simplifiedChinese},
    },
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
