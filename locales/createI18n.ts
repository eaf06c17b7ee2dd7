import { createInstance, type i18n as I18n } from 'i18next';

import { en } from './en';
import { es } from './es';
import type { Locale } from '../domain/types/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an instance for `locale`. Both languages use US number and date formats. */
export function createI18n(locale: Locale): I18n {
  const instance = createInstance();
  void instance.init({
    lng: `${locale}-US`,
    resources: { [locale]: { translation: locale === 'es' ? es : en } },
    initAsync: false,
    // React Native renders text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
