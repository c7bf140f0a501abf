import { getPageText } from '../../page/getPageText';
import { RunStyle } from '../../page/pageModel';
import { createResult, RESULT_PAGE } from '../../testing/duckDuckGoPages';
import { parseHtmlPage } from './parseHtmlPage';

const SEARCH_URL = 'https://html.duckduckgo.com/html/?q=tides';

const parse = (html, url = SEARCH_URL) => parseHtmlPage(html, { url });
const getResults = (page) => page.blocks.flatMap((block) => block.result ?? []);

test('reads the title, address and snippet of a result', () => {
  const page = parse(
    createResult({ href: 'https://www.a.example/caf%C3%A9/', title: 'Tides', snippet: 'Two <b>tides</b>' }),
  );

  expect(getResults(page)).toEqual([
    {
      url: 'https://www.a.example/caf%C3%A9/',
      address: 'a.example/café',
      title: 'Tides',
      snippet: { text: 'Two tides', runs: [{ start: 4, end: 9, style: RunStyle.BOLD, href: null }] },
    },
  ]);
});

test('gives the results as the page text', () => {
  const page = parse(createResult({ href: 'https://a.example/', title: 'Tides', snippet: 'Twice a day.' }));

  expect(getPageText(page)).toBe('a.example\nTides\nTwice a day.');
});

test.each(['//duckduckgo.com/l/', '/l/'])('unwraps a link through %s', (redirectPath) => {
  const href = `${redirectPath}?uddg=https%3A%2F%2Fa.example%2F%3Fx%3D1%26y%3D%2520&amp;rut=9`;

  expect(getResults(parse(createResult({ href, title: 'Tides' })))[0].url).toBe(
    'https://a.example/?x=1&y=%20',
  );
});

test.each([
  ['an ad', { href: 'https://duckduckgo.com/y.js?ad=1', className: 'result--ad' }],
  ['a wrapped link that is no web URL', { href: '/l/?uddg=javascript%3Arun()' }],
])('leaves out %s', (_, result) => {
  expect(getResults(parse(createResult({ title: 'Tides', ...result }) + RESULT_PAGE))).toHaveLength(3);
});

test('keeps the spelling suggestion above the results', () => {
  const page = parse(
    `<div id="did_you_mean">Did you mean <a href="/html/?q=tide">tide</a>?</div>${RESULT_PAGE}`,
  );

  expect(getPageText(page).split('\n')[0]).toBe('Did you mean tide?');
});

test('treats the same markup on another site as an ordinary page', () => {
  expect(getResults(parse(RESULT_PAGE, 'https://duckduckgo.com.a.example/html/?q=tides'))).toEqual([]);
});

test('treats another page of DuckDuckGo as an ordinary page', () => {
  expect(getPageText(parse('<h1>Privacy</h1>', 'https://duckduckgo.com/privacy'))).toBe('Privacy');
});
