import { createInstance } from 'i18next';
import { TRANSLATION_LOADERS } from '../../App/i18n/translations';

/** Returns i18next's `t` for the app's messages in `language`. It throws on an unknown key. */
export function createTranslator(language) {
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: TRANSLATION_LOADERS[language]() } },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`no message for key=${key} in language=${language}`);
    },
  });
}
