import { millisecondsInMinute } from 'date-fns/constants';
import { createInstance, type i18n as I18n } from 'i18next';

import { en } from './en';
import { es } from './es';
import type { Locale } from '../domain/types/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * A cached Intl formatter keeps the time zone that it was created in. This one formats in UTC and
 * shifts each date by its own offset, so it stays right after the device changes time zone.
 */
function createDateFormatter(
  language: string | undefined,
  options: Intl.DateTimeFormatOptions,
): (date: Date) => string {
  const formatter = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
  return date => formatter.format(date.getTime() - date.getTimezoneOffset() * millisecondsInMinute);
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
  instance.services.formatter?.addCached('datetime', createDateFormatter);
  return instance;
}
