import { looksLikeUrl, resolveAddress } from './resolveAddress';

test.each([
  ['a.b', 'https://a.b/'],
  ['a.b:8080/x', 'https://a.b:8080/x'],
  ['HTTP://A.Example/Path', 'http://a.example/Path'],
  ['  https://a.example/x\r\n', 'https://a.example/x'],
  ['https://a.example/long\n-path', 'https://a.example/long-path'],
  ['\u00a0a.example\ufeff', 'https://a.example/'],
  ['\u202ahttps://a.example/x\u200e', 'https://a.example/x'],
  ['192.0.2.1', 'https://192.0.2.1/'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443/'],
  ['localhost:3000', 'https://localhost:3000/'],
  ['Bücher.example', 'https://xn--bcher-kva.example/'],
  ['bu\u0308cher.example', 'https://xn--bcher-kva.example/'],
  ['例え.テスト', 'https://xn--r8jz45g.xn--zckzah/'],
  ['ａ．ｅｘａｍｐｌｅ', 'https://a.example/'],
  ['a.example/@user?q=1#top', 'https://a.example/@user?q=1#top'],
])('opens %j as %s', (input, expectedUrl) => {
  expect(resolveAddress(input)).toEqual({ kind: 'url', url: expectedUrl });
});

test.each([
  'tide',
  'what is node.js',
  '3.14',
  'desk@a.example',
  'site:a.example',
  'javascript:alert(1)',
  'wait...',
  'console.log()',
  '潮。満ち引き',
])('searches for %j', (input) => {
  expect(resolveAddress(input).kind).toBe('search');
});

test.each(['https://', 'http://a b.example', 'https://a.example:port'])('reports %j as invalid', (input) => {
  expect(resolveAddress(input).kind).toBe('invalid');
});

test.each([
  ['a.example', true],
  ['clinic.', true],
  ['https:', true],
  ['intranet/payroll', true],
  ['see https://a.example/reset?token=1', true],
  ['tide tables', false],
  ['St. Ives tides', false],
])('looksLikeUrl(%j) is %s', (input, expected) => {
  expect(looksLikeUrl(input)).toBe(expected);
});
