// Hermes has no Intl.PluralRules, and without it i18next applies English plural rules to every language.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { resolveLanguage } from './resolveLanguage';
import { TRANSLATION_LOADERS } from './translations';

/** Creates the i18next instance. Its `language` is the system's locale tag, and `resolvedLanguage` the translation. */
export function createI18n(locales) {
  const { language, localeTag } = resolveLanguage(locales, Object.keys(TRANSLATION_LOADERS));
  const i18n = createInstance();
  i18n.init({
    lng: localeTag,
    fallbackLng: language,
    resources: { [language]: { translation: TRANSLATION_LOADERS[language]() } },
    initAsync: false,
    // React Native draws strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
