import type { Language } from '@standbook/domain';
import { createInstance, type i18n } from 'i18next';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Creates a synchronously initialised instance for `I18nextProvider`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, de },
    initAsync: false,
    // React Native renders strings as text, so escaping would show HTML entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
