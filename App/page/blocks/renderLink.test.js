import { findAnchor } from '../findAnchor';
import { RunStyle } from '../pageModel';
import { getLines, getRuns, parse } from '../testHelpers';

function getPageRuns(html) {
  return parse(html).blocks.flatMap(getRuns);
}

test('reads unusual attributes', () => {
  expect(getPageRuns('<A TITLE="a > b" HREF=/x?a=1&copy=2>Go</A>')).toEqual([
    { text: 'Go', style: 0, href: '/x?a=1&copy=2' },
  ]);
});

test('separates adjacent links', () => {
  const [block] = parse('<nav><a href="/a">News</a><a href="/b">Sport</a></nav>').blocks;

  expect(block.text).toBe('News Sport');
  expect(getRuns(block)).toMatchObject([
    { text: 'News', href: '/a' },
    { text: 'Sport', href: '/b' },
  ]);
});

test('makes only the heading of a link around blocks look like a link', () => {
  expect(getPageRuns('<a href="/s"><h2>Storm</h2><p>Ports close.</p></a>')).toEqual([
    { text: 'Storm', style: 0, href: '/s' },
    { text: 'Ports close.', style: RunStyle.PLAIN_LINK, href: '/s' },
  ]);
});

test.each([
  '<a href="/cart" aria-label="Cart"><svg>…</svg></a>',
  '<a href="/cart"><svg><title>Cart</title></svg></a>',
  '<a href="/cart"><img src="/c.png" width="16" alt="Cart"></a>',
  '<a href="/cart"><i class="icon"></i><span class="sr-only">Cart</span></a>',
])('labels the icon link %s', (html) => {
  expect(getPageRuns(html)).toEqual([{ text: 'Cart', style: 0, href: '/cart' }]);
});

test('leaves no bullet for a link with no label', () => {
  expect(parse('<ul><li><a href="/x"><svg></svg></a></ul>').blocks).toEqual([]);
});

test('drops the permalink sign of a heading', () => {
  expect(getLines('<h2 id="n">Neaps<a href="#n" title="Permalink">¶</a></h2>')).toEqual(['Neaps']);
});

test.each(['javascript:go()', ' JavaScript:go()', 'data:text/html,a', 'file:///a'])(
  'shows a link to %s as text',
  (href) => {
    expect(parse(`<a href="${href}">Go</a>`).blocks).toMatchObject([{ text: 'Go', runs: [] }]);
  },
);

test('turns frames into links', () => {
  expect(getPageRuns('<frameset><frame src="toc.html" name="Contents"></frameset>')).toMatchObject([
    { text: 'Contents', href: 'toc.html' },
  ]);
});

describe('footnotes', () => {
  const NOTES = '<footer><ol><li id="n1">See the <a href="/log">log</a>.<li>Other</ol></footer>';

  test.each([
    '<sup><a href="#n1">1</a></sup>',
    '<a href="#n1"><sup>1</sup></a>',
    '<sup><a href="#n1"><span>[</span>1<span>]</span></a></sup>',
  ])('marks the reference %s', (reference) => {
    const [block] = parse(`<p>Built in 1902.${reference}</p>${NOTES}`).blocks;

    expect(block.text).toBe('Built in 1902.¹');
    expect(getRuns(block)).toEqual([{ text: '¹', style: RunStyle.FOOTNOTE, href: '#n1' }]);
  });

  test("gives the note's blocks", () => {
    const page = parse(`<p>Built in 1902.</p>${NOTES}`);

    const { start, end } = findAnchor(page, 'n1');

    expect(page.blocks.slice(start, end)).toMatchObject([{ text: 'See the log.', runs: [{ href: '/log' }] }]);
  });

  test.each([
    ['a missing note', '<p>Built<sup><a href="#n1">1</a></sup>'],
    ['the text above', '<p id="r1">Built<p><sup><a href="#r1">1</a></sup> Note'],
  ])('does not mark a link to %s', (_, html) => {
    expect(getPageRuns(html)).toMatchObject([{ style: 0 }]);
  });
});

describe('anchors', () => {
  test.each([
    ['an id', '<p>A<h2 id="x">B</h2>', 'x'],
    ['an empty named link', '<p>A</p><a name="x"></a><p>B', 'x'],
    ['a percent-encoded fragment', '<p>A<p id="港">B', '%E6%B8%AF'],
    ['an anchor after the last block', '<p>A<p>B</p><div id="x"></div>', 'x'],
    ['an anchor in a long listing', `<pre>${'A\n'.repeat(45)}<span id="x">B</span></pre>`, 'x'],
  ])('finds the block of %s', (_, html, fragment) => {
    expect(findAnchor(parse(html), fragment)).toMatchObject({ start: 1, end: 2 });
  });
});
