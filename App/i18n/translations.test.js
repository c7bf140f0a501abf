import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TRANSLATION_LOADERS } from './translations';

const APP_DIRECTORY = join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_OR_TAG = /{{.*?}}|<.*?>/g;
const LITERAL_KEY = /(?:\bt\(\s*'|\bi18nKey=")([^'"]+)/g;

// CLDR puts 0 in the `one` category in Portuguese, but Brazilians write "0 páginas".
const EXTRA_PLURAL_CATEGORIES = { pt: ['zero'] };

function listEntries(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : listEntries(value, `${keyPrefix}${name}.`),
  );
}

function loadMessages(language) {
  return Object.fromEntries(listEntries(TRANSLATION_LOADERS[language]()));
}

const ENGLISH_MESSAGES = loadMessages('en');

/** Returns the English keys, with each plural key in every form that `language` needs. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const categories = [...pluralCategories, ...(EXTRA_PLURAL_CATEGORIES[language] ?? [])];
  const keys = Object.keys(ENGLISH_MESSAGES).flatMap((key) =>
    PLURAL_SUFFIX.test(key) ? categories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)) : key,
  );
  return [...new Set(keys)];
}

function joinPlaceholders(message = '') {
  return (message.match(PLACEHOLDER_OR_TAG) ?? []).sort().join();
}

function listLiteralKeys() {
  return readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.includes('.test.'))
    .flatMap((path) => [...readFileSync(join(APP_DIRECTORY, path), 'utf8').matchAll(LITERAL_KEY)])
    .map(([, key]) => key);
}

describe.each(Object.keys(TRANSLATION_LOADERS))('the %s translation', (language) => {
  const messages = loadMessages(language);
  const keys = Object.keys(messages);
  const expectedKeys = listExpectedKeys(language);

  test('has every key and plural form', () => {
    expect(expectedKeys.filter((key) => !messages[key])).toEqual([]);
  });

  test('has no extra key or plural form', () => {
    expect(keys.filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has the placeholders and tags of the English messages', () => {
    const mismatchedKeys = keys.filter((key) => {
      const englishMessage = ENGLISH_MESSAGES[key.replace(PLURAL_SUFFIX, '_other')];
      return joinPlaceholders(messages[key]) !== joinPlaceholders(englishMessage);
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('quotes the query as the search row does, so that the row can highlight it', () => {
    expect(messages['address.searchFor']).toContain(messages['address.quotedQuery']);
  });
});

test('English has every key that the code names literally', () => {
  const literalKeys = listLiteralKeys();

  const missingKeys = literalKeys.filter(
    (key) => !ENGLISH_MESSAGES[key] && !ENGLISH_MESSAGES[`${key}_other`],
  );

  expect(literalKeys).toContain('common.cancel');
  expect(missingKeys).toEqual([]);
});
