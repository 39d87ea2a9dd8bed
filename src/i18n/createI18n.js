import { createInstance } from 'i18next';

import { en } from './locales/en';

/** Returns an initialised i18next instance for `languageTag`, with English as the fallback. */
export function createI18n(languageTag) {
  const i18n = createInstance();
  i18n.init({
    lng: languageTag,
    // Otherwise numbers inside English texts would follow the phone's language, and other numbers would not.
    supportedLngs: ['en'],
    fallbackLng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    showSupportNotice: false,
    // React renders interpolated values as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
