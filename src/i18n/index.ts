import { createInstance } from 'i18next';

import type { Language } from '../types/domain';
import en from './locales/en';
import it from './locales/it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, it: { translation: it } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

/** Returns the supported language for `languageCode`: Italian for Italian, English for any other. */
export function toLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'it' ? 'it' : 'en';
}
