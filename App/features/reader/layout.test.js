import { parsePage } from '../../page/parsePage';
import { getSpaceAbove } from './blocks/blockLayout';
import { getColumnEdges } from './blocks/getColumnEdges';
import { buildRows } from './rows';
import { locateCharacter } from './text/locateCharacter';
import { createTypography, getTextFormat } from './typography';

const PHONE = { familyId: 'serif', textSize: 17, readingWidth: 70, fontScale: 1, viewportWidth: 390 };

const parse = (html) => parsePage(html, { url: 'https://a.example/' });

describe('typography', () => {
  test.each([
    [45, 56],
    [60, 34],
    [70, 20],
    [85, 14],
    [100, 8],
  ])('turns a reading width of %i into margins of %i on a phone', (readingWidth, expectedMargin) => {
    expect(createTypography({ ...PHONE, readingWidth }).margin).toBe(expectedMargin);
  });

  test('centres a column of the reading width on a tablet', () => {
    expect(createTypography({ ...PHONE, viewportWidth: 820 })).toMatchObject({
      margin: 130,
      columnWidth: 560,
    });
  });

  test.each([
    ['<p>At dawn.</p>', { fontSize: 20, lineHeight: 31 }],
    ['<p lang="ja">港へ行く</p>', { fontSize: 20, lineHeight: 35 }],
    ['<h1>Ferries</h1>', { fontSize: 35, lineHeight: 42, isBold: true }],
    ['<pre>run()</pre>', { fontSize: 16, familyId: 'mono' }],
  ])('formats %s', (html, expectedFormat) => {
    const [block] = parse(html).blocks;

    expect(getTextFormat(block, createTypography({ ...PHONE, textSize: 20 }))).toMatchObject(expectedFormat);
  });

  test('keeps a headline at the body size when the text is very large', () => {
    const [block] = parse('<h1>Ferries</h1>').blocks;

    expect(getTextFormat(block, createTypography({ ...PHONE, textSize: 32, fontScale: 2 })).fontSize).toBe(
      32,
    );
  });
});

describe('spacing', () => {
  test.each([
    ['paragraphs', '<p>One sails.</p><p>Two sail.</p>', 0.85],
    ['a paragraph and a heading', '<p>One sails.</p><h2>Two</h2>', 1.3],
    ['a heading and a paragraph', '<h2>One</h2><p>Two sail.</p>', 0.45],
    ['list items', '<ul><li>One sails.<li>Two sail.</ul>', 0.3],
    ['a term and its definition', '<dl><dt>Aft<dd>The rear.</dl>', 0.3],
    ['fragments', '<div>Adult</div><div>$8</div>', 0.3],
    ['chunks of one listing', `<pre>${'run()\n'.repeat(50)}</pre>`, 0],
  ])('separates %s', (_, html, expectedSpace) => {
    const [first, second] = parse(html).blocks;

    expect(getSpaceAbove(second, first)).toBe(expectedSpace);
  });

  test.each([
    ['a list in a quote', '<blockquote><p>Pack:</p><ul><li>Rope</ul></blockquote>', 0],
    ['a quote in a list', '<ul><li>Sign:<blockquote>No diving.</blockquote></ul>', 1],
  ])('indents the bar of %s', (_, html, expectedDepth) => {
    expect(buildRows(parse(html))[1].quoteIndentDepth).toBe(expectedDepth);
  });
});

describe('table columns', () => {
  const options = { em: 10, availableWidth: 286 };

  test('stretches a narrow table to the column', () => {
    expect(
      getColumnEdges(
        [
          { min: 3, max: 3 },
          { min: 3, max: 3 },
        ],
        options,
      ),
    ).toEqual([0, 150, 300]);
  });

  test('wraps a column of sentences so that the table fits', () => {
    expect(
      getColumnEdges(
        [
          { min: 5, max: 5 },
          { min: 7, max: 40 },
        ],
        options,
      ),
    ).toEqual([0, 64, 300]);
  });

  test('lets a table overflow before it breaks a word', () => {
    expect(
      getColumnEdges(
        [
          { min: 15, max: 15 },
          { min: 15, max: 15 },
        ],
        options,
      ),
    ).toEqual([0, 164, 328]);
  });
});

test('locates a character among the lines of a text', () => {
  const lines = [
    { text: 'High ', x: 0, y: 0, width: 50 },
    { text: 'tide', x: 0, y: 26, width: 40 },
  ];

  expect(locateCharacter(lines, 7)).toEqual({ x: 20, y: 26 });
});
