import { getListingText } from '../getListingText';
import { parsePlainText } from '../parsePlainText';
import { getRuns, PAGE_URL, parse, repeatMarkup } from '../testHelpers';

test.each([
  ['tabs, blank lines and line breaks', '\n\ta  b\n\nc<br>d\n', '\ta  b\n\nc\nd'],
  [
    'numbered line elements',
    '<span class="line"><span class="lineno">1</span>if ok:</span><span class="line"><span class="lineno">2</span>  run() <span class="comment"># once</span></span>',
    'if ok:\n  run() # once',
  ],
  [
    'line elements between line ends',
    '<span class="line">a</span>\n<span class="line"></span>\n<span class="line">b</span>',
    'a\n\nb',
  ],
  [
    'line elements that hold their line end',
    '<span class="line">a\n</span><span class="line">\n</span><span class="line">b\n</span>',
    'a\n\nb',
  ],
  ['an empty line element', '<div>a</div><div></div><div>b</div>', 'a\n\nb'],
  ['a copy button', '<button>Copy</button><code>a</code>', 'a'],
])('keeps the exact text of code with %s', (_, markup, expected) => {
  expect(parse(`<pre>${markup}</pre>`).blocks).toMatchObject([{ type: 'code', text: expected }]);
});

test('keeps the links of a listing', () => {
  const [block] = parse('<pre>\n<a href="a/">a/</a>  4 KB</pre>').blocks;

  expect(getRuns(block)).toEqual([{ text: 'a/', style: 0, href: 'a/' }]);
});

test('drops a column of line numbers', () => {
  const html = '<table><tr><td class="linenos"><pre>1\n2</pre><td><pre>a\nb</pre></table>';

  expect(parse(html).blocks).toMatchObject([{ type: 'code', text: 'a\nb' }]);
});

test('splits a long listing into chunks of one width', () => {
  const { blocks } = parse(`<pre>${repeatMarkup(100, (number) => `line ${number}\n`)}</pre>`);

  expect(blocks.map(({ chunkIndex }) => chunkIndex)).toEqual([0, 1, 2]);
  expect(blocks[0].listing).toEqual({ id: 0, chunkCount: 3, columnCount: 8 });
});

test.each([
  ['many lines', `${'a\n\n'.repeat(100)}b`],
  ['many blank lines', `a${'\n'.repeat(100)}b`],
  ['one long line', `${'a b'.repeat(5000)}\nc`],
])('rejoins the chunks of %s exactly', (_, text) => {
  expect(getListingText(parsePlainText(text, { url: PAGE_URL }), 0)).toBe(text);
});

test('shows plain text preformatted, without reading markup', () => {
  expect(parsePlainText('<b>a</b>\r\n  b\r\n', { url: PAGE_URL }).blocks).toMatchObject([
    { type: 'code', text: '<b>a</b>\n  b' },
  ]);
});

test('gives blank plain text no blocks', () => {
  expect(parsePlainText(' \n', { url: PAGE_URL }).blocks).toEqual([]);
});
