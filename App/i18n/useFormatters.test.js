import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './createI18n';
import { createLocales } from './testing/createLocales';
import { useFormatters } from './useFormatters';

const TIME_MS = new Date(2026, 2, 5, 14, 7).getTime();

function renderFormatters(languageTag) {
  const i18n = createI18n(createLocales(languageTag));
  const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
  return renderHook(useFormatters, { wrapper }).result.current;
}

test.each([
  ['en-US', '12,345.6'],
  ['de-DE', '12.345,6'],
  ['fr-FR', '12\u202f345,6'],
  ['es-ES', '12.345,6'],
])('a number in %s reads "%s"', (languageTag, expectedText) => {
  expect(renderFormatters(languageTag).formatNumber(12345.6)).toBe(expectedText);
});

test('Latin American Spanish, which is reported as es-UN, has a decimal point', () => {
  expect(renderFormatters('es-UN').formatNumber(1.5)).toBe('1.5');
});

test.each([
  ['en-US', 1.5e6, '1.5 MB'],
  ['de-DE', 1.5e6, '1,5 MB'],
  ['fr-FR', 512, '512\u00a0o'],
  ['fr-FR', 48200, '48\u00a0Ko'],
  ['fr-FR', 2.5e9, '2,5\u00a0Go'],
])('a size in %s of %d bytes reads "%s"', (languageTag, byteCount, expectedText) => {
  expect(renderFormatters(languageTag).formatByteCount(byteCount)).toBe(expectedText);
});

test.each([
  ['de-DE', 1500, '1,5 s'],
  ['zh-CN', 212, '212 毫秒'],
])('a duration in %s of %d ms reads "%s"', (languageTag, durationMs, expectedText) => {
  expect(renderFormatters(languageTag).formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  ['en-US', 'March 5, 2026'],
  ['en-GB', '5 March 2026'],
  ['de-DE', '5. März 2026'],
  ['pt-BR', '5 de março de 2026'],
  ['ja-JP', '2026年3月5日'],
  ['zh-Hant-TW', '2026年3月5日'],
])('a date in %s reads "%s"', (languageTag, expectedText) => {
  expect(renderFormatters(languageTag).formatDate(TIME_MS)).toBe(expectedText);
});

test('a time in German uses the 24-hour clock', () => {
  expect(renderFormatters('de-DE').formatTime(TIME_MS)).toBe('14:07');
});
