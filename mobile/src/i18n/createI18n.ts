import { createInstance, type i18n } from 'i18next';
import { en } from './en/index.ts';
import { ko } from './ko/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Starts in English; the store sets the language once it has read the preferences. */
export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React Native draws text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
