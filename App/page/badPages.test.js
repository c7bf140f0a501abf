import * as fc from 'fast-check';

import { getPageText } from './getPageText';
import { MAX_BLOCK_LENGTH, MAX_INDENT_DEPTH, MAX_QUOTE_DEPTH } from './pageModel';
import { parse } from './testHelpers';
import { MAX_ELEMENT_COUNT } from './tree/buildTree';

const RUN_OPTIONS = { seed: 1902, numRuns: 300 };
const TEXT_TAGS =
  'p div span b i a ul ol li dl dt dd table tr td th caption pre blockquote br hr nav footer main details summary form img';
const OTHER_TAGS =
  'h1 h2 figcaption sup sub rt q math mfrac msup svg template select option input label button video picture source frame dialog';
const ATTRIBUTES = [
  '',
  '',
  '',
  ' href="#x"',
  ' href="/a"',
  ' id="x"',
  ' name="q"',
  ' src="/a.jpg"',
  ' class="comment"',
  ' class="line"',
  ' colspan="3"',
  ' rowspan="9"',
];
const HIDING_ATTRIBUTES = [' hidden role="tabpanel"', ' id="B:1"', ' hidden id="S:1"'];

function createMarkupArbitrary(tagNames, attributes, texts) {
  const name = fc.constantFrom(...tagNames.split(' '));
  const startTag = fc.tuple(name, fc.constantFrom(...attributes)).map((parts) => `<${parts.join('')}>`);
  const token = fc.oneof(
    startTag,
    startTag,
    name.map((tagName) => `</${tagName}>`),
    fc.constantFrom(...texts),
  );
  return fc.array(token, { maxLength: 80, size: 'max' }).map((tokens) => tokens.join(''));
}

const textMarkup = createMarkupArbitrary(TEXT_TAGS, ATTRIBUTES, ['z', ' z\n', ' ']);
const anyMarkup = createMarkupArbitrary(
  `${TEXT_TAGS} ${OTHER_TAGS}`,
  [...ATTRIBUTES, ...HIDING_ATTRIBUTES],
  ['z', ' 1\n', ' ', '[', '港', '&amp;', '\0'],
);

function areOrderedRanges(ranges, length) {
  return ranges.every(
    ({ start, end }, index) => start >= (ranges[index - 1]?.end ?? 0) && start < end && end <= length,
  );
}

function countLetters(text) {
  return text.split('z').length - 1;
}

function getWholeText(html) {
  return getPageText(parse(html), { includeCollapsed: true });
}

describe('random markup', () => {
  test.each([
    [
      'runs are ordered and inside their text',
      ({ blocks }) =>
        blocks
          .flatMap((block) => block.cells ?? block)
          .every(({ runs, text }) => areOrderedRanges(runs, text.length)),
    ],
    [
      'regions are ordered and inside the page',
      ({ regions, blocks }) => areOrderedRanges(regions, blocks.length),
    ],
    [
      'anchors are inside the page',
      ({ anchors, blocks }) => anchors.every((anchor) => areOrderedRanges([anchor], blocks.length)),
    ],
    [
      'each summary heads a details region',
      ({ blocks, regions }) =>
        blocks.every(
          ({ type }, index) =>
            (type === 'summary') ===
            regions.some(({ kind, start }) => kind === 'details' && start === index + 1),
        ),
    ],
    [
      'rows cover every column',
      ({ blocks }) =>
        blocks.every(
          ({ cells, table }) =>
            !cells || cells.reduce((sum, cell) => sum + cell.columnSpan, 0) === table.columnWidths.length,
        ),
    ],
  ])('%s', (_, isValid) => {
    fc.assert(
      fc.property(anyMarkup, (html) => isValid(parse(html))),
      RUN_OPTIONS,
    );
  });

  test('loses and repeats no text', () => {
    fc.assert(
      fc.property(textMarkup, (html) => countLetters(getWholeText(html)) === countLetters(html)),
      RUN_OPTIONS,
    );
  });

  test.each([
    ['CRLF line ends', (html) => html.replaceAll('\n', '\r\n')],
    ['upper-case names', (html) => html.replace(/<\/?\w+|\w+=/g, (name) => name.toUpperCase())],
    ['single quotes', (html) => html.replaceAll('"', "'")],
    ['a BOM', (html) => `\ufeff${html}`],
  ])('reads the same with %s', (_, rewrite) => {
    fc.assert(
      fc.property(anyMarkup, (html) => JSON.stringify(parse(rewrite(html))) === JSON.stringify(parse(html))),
      RUN_OPTIONS,
    );
  });
});

describe('huge markup', () => {
  test.each(['<div>z', '<b>z', '<table><tr><td>z', '<a href="/"><p>z</a>', '</div></b>z'])(
    'keeps the text of 100,000 times %s',
    (unit) => {
      expect(countLetters(getWholeText(unit.repeat(100_000)))).toBe(100_000);
    },
  );

  test('keeps the lines that follow the element limit', () => {
    expect(getWholeText(`${'<wbr>'.repeat(MAX_ELEMENT_COUNT)}<p>One<p>Two`)).toBe('One\nTwo');
  });

  test('clamps indents and quotes', () => {
    expect(parse(`${'<ul><li><blockquote>'.repeat(50)}z`).blocks).toMatchObject([
      { indentDepth: MAX_INDENT_DEPTH, quoteDepth: MAX_QUOTE_DEPTH },
    ]);
  });

  test.each(['<p>', '<h1>', '<pre>', '<table><tr><th>a<td>', '<details><summary>'])(
    'splits a huge word after %s',
    (prefix) => {
      const lengths = parse(prefix + 'z'.repeat(100_000)).blocks.map(({ text }) => text.length);

      expect(Math.max(...lengths)).toBe(MAX_BLOCK_LENGTH);
    },
  );
});
