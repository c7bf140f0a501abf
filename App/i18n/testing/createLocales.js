/** Returns what react-native-localize's `getLocales` reports for a system that prefers `languageTags`. */
export function createLocales(...languageTags) {
  return languageTags.map((languageTag) => {
    const subtags = languageTag.split('-');
    return {
      languageTag,
      languageCode: subtags[0],
      scriptCode: subtags.length === 3 ? subtags[1] : undefined,
      countryCode: subtags.at(-1),
    };
  });
}
