import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { resolveLanguage } from './resolveLanguage';
import { TRANSLATIONS } from './translations';

/** Creates the i18next instance. Its `language` is the system's locale tag, and `resolvedLanguage` the translation. */
export function createI18n(locales) {
  const { language, localeTag } = resolveLanguage(locales, Object.keys(TRANSLATIONS));
  const i18n = createInstance();
  i18n.init({
    lng: localeTag,
    fallbackLng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native draws strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
