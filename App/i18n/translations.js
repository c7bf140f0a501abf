/** A loader by language, so that start-up evaluates the strings of one language only. */
export const TRANSLATION_LOADERS = {
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  de: () => require('./locales/de.json'),
  fr: () => require('./locales/fr.json'),
  it: () => require('./locales/it.json'),
  pt: () => require('./locales/pt.json'),
  ja: () => require('./locales/ja.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
};
