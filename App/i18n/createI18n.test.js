import { createLocales } from './testing/createLocales';

// Jest gives each test file its own Intl. These go before the polyfill loads, so that it runs as on Hermes.
delete Intl.PluralRules;
delete Intl.Locale;
delete Intl.getCanonicalLocales;
const { createI18n } = require('./createI18n');

describe('the language', () => {
  test.each([
    ['en-GB', 'en'],
    ['es-MX', 'es'],
    ['de-CH', 'de'],
    ['pt-BR', 'pt'],
    ['pt-PT', 'pt'],
    ['zh-CN', 'zh-Hans'],
    ['zh-SG', 'zh-Hans'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh-TW', 'zh-Hant'],
    ['zh-HK', 'zh-Hant'],
    ['zh-MO', 'zh-Hant'],
    ['zh-Hant-TW', 'zh-Hant'],
    ['zh-Hant-CN', 'zh-Hant'],
  ])('of a system in %s is %s', (languageTag, expectedLanguage) => {
    expect(createI18n(createLocales(languageTag)).resolvedLanguage).toBe(expectedLanguage);
  });

  test('is the first supported one in the system list', () => {
    const i18n = createI18n(createLocales('nl-BE', 'fr-BE', 'en-US'));

    expect(i18n).toMatchObject({ resolvedLanguage: 'fr', language: 'fr-BE' });
  });

  test('is English when the system lists no supported one', () => {
    expect(createI18n(createLocales('ko-KR'))).toMatchObject({ resolvedLanguage: 'en', language: 'en' });
  });
});

describe('a count', () => {
  test.each([
    ['en-US', 0, '0 pages'],
    ['en-US', 1, '1 page'],
    ['de-DE', 1, '1 Seite'],
    ['de-DE', 12345, '12.345 Seiten'],
    ['es-ES', 12345, '12.345 páginas'],
    ['es-MX', 12345, '12,345 páginas'],
    ['it-IT', 1, '1 pagina'],
    ['fr-FR', 0, '0 page'],
    ['fr-FR', 2, '2 pages'],
    ['pt-BR', 0, '0 páginas'],
    ['pt-BR', 1, '1 página'],
    ['pt-PT', 0, '0 páginas'],
    ['ja-JP', 1, '1ページ'],
    ['zh-Hans-CN', 1, '1 个网页'],
    ['zh-Hant-TW', 1, '1 個網頁'],
    ['zh-HK', 1, '1 個網頁'],
  ])('in %s of %d reads "%s"', (languageTag, count, expectedText) => {
    const i18n = createI18n(createLocales(languageTag));

    expect(i18n.t('history.clear.pageCount', { count })).toBe(expectedText);
  });
});
