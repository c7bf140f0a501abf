const FALLBACK = { language: 'en', localeTag: 'en' };
const TRADITIONAL_CHINESE_REGIONS = new Set(['TW', 'HK', 'MO']);

function getLanguage({ languageCode, scriptCode, countryCode }) {
  if (languageCode !== 'zh') return languageCode;
  const isTraditional = scriptCode ? scriptCode === 'Hant' : TRADITIONAL_CHINESE_REGIONS.has(countryCode);
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

// react-native-localize reports region 419 (Latin America) as UN, for which Intl would use Spain's formats.
function getLocaleTag({ languageTag }) {
  return languageTag.replace(/-UN$/, '-419');
}

/**
 * Picks the first of the system's `locales` (from react-native-localize) that is in `supportedLanguages`.
 * `localeTag` keeps the region, for dates and numbers.
 */
export function resolveLanguage(locales, supportedLanguages) {
  const locale = locales.find((candidate) => supportedLanguages.includes(getLanguage(candidate)));
  return locale ? { language: getLanguage(locale), localeTag: getLocaleTag(locale) } : FALLBACK;
}
