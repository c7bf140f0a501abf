import fs from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

const LOCALE_DIRECTORY = path.join(__dirname, '../../App/i18n/locales');

const readJson = (...segments) =>
  JSON.parse(fs.readFileSync(path.join(LOCALE_DIRECTORY, ...segments), 'utf8'));

function readMessages(language) {
  if (fs.existsSync(path.join(LOCALE_DIRECTORY, `${language}.json`))) return readJson(`${language}.json`);
  const fileNames = fs
    .readdirSync(path.join(LOCALE_DIRECTORY, 'en'))
    .filter((name) => name.endsWith('.json'));
  return Object.fromEntries(fileNames.map((name) => [path.basename(name, '.json'), readJson('en', name)]));
}

/** Returns i18next's `t` for the app's messages in `language`. It throws on an unknown key. */
export function createTranslator(language) {
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: readMessages(language) } },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`no message for key=${key} in language=${language}`);
    },
  });
}
