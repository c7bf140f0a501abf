const FALLBACK = { language: 'en', localeTag: 'en' };
const TRADITIONAL_CHINESE_REGIONS = new Set(['TW', 'HK', 'MO']);

function getLanguage({ languageCode, scriptCode, countryCode }) {
  if (languageCode !== 'zh') return languageCode;
  const isTraditional = scriptCode ? scriptCode === 'Hant' : TRADITIONAL_CHINESE_REGIONS.has(countryCode);
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/**
 * Picks the first of the system's `locales` (from react-native-localize) that is in `supportedLanguages`.
 * `localeTag` keeps the region, for dates and numbers.
 */
export function resolveLanguage(locales, supportedLanguages) {
  const locale = locales.find((candidate) => supportedLanguages.includes(getLanguage(candidate)));
  return locale ? { language: getLanguage(locale), localeTag: locale.languageTag } : FALLBACK;
}
