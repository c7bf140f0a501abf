import { getRequestUrl, resolveLink } from './webUrl';

const BASE_URL = 'https://a.example/docs/intro';

test.each([
  ['next', 'https://a.example/docs/next'],
  [' ../a b\n', 'https://a.example/a%20b'],
  ['//b.example', 'https://b.example/'],
  ['https://bank.example@b.example/', 'https://b.example/'],
  ['https://BÜCHER.example/', 'https://xn--bcher-kva.example/'],
])('resolves %j to the web URL %s', (href, expectedUrl) => {
  expect(resolveLink(href, BASE_URL)).toEqual({ kind: 'web', url: expectedUrl });
});

test.each(['mailto:desk@a.example', 'tel:+15550100', 'maps://pier'])('hands %s to another app', (href) => {
  expect(resolveLink(href, BASE_URL)).toEqual({ kind: 'external', url: href });
});

test.each([
  'javascript:alert(1)',
  ' Java\tScript:alert(1)',
  'data:text/html,a',
  'file:///a',
  'content://a',
  'intent://a',
  'http://filesystem.local/a',
  'http://',
])('sends %j nowhere', (href) => {
  expect(resolveLink(href, BASE_URL)).toBeNull();
});

test('refuses a URL of more than 8,192 characters', () => {
  expect(resolveLink(`/${'a'.repeat(8192)}`, BASE_URL)).toBeNull();
});

test.each([
  ['https://a.example/?t=A|B%20C&f[]=5%#top', 'https://a.example/?t=A%7CB%20C&f%5B%5D=5%25'],
  ['http://[2001:db8::1]/a', 'http://[2001:db8::1]/a'],
])('requests %s as %s', (url, expectedUrl) => {
  expect(getRequestUrl(url)).toBe(expectedUrl);
});
