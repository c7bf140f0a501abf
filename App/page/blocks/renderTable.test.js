import { getLines, getRuns, parse } from '../testHelpers';

const FARES =
  '<table><caption>Fares</caption><tr><th rowspan=2>Route<th colspan=2>Price<tr><th>Adult<th>Child<tr><td><a href="/n">North</a><td>8<td>4</table>';

function getGrid(html) {
  return parse(html)
    .blocks.filter(({ type }) => type === 'tableRow')
    .map(({ cells }) =>
      cells.map(({ text, columnSpan }) => (columnSpan > 1 ? `${text}×${columnSpan}` : text)),
    );
}

test('aligns cells under spanning headers', () => {
  expect(getGrid(FARES)).toEqual([
    ['Route', 'Price×2'],
    ['', 'Adult', 'Child'],
    ['North', '8', '4'],
  ]);
});

test('puts the caption above the header rows', () => {
  expect(parse(FARES).blocks).toMatchObject([
    { type: 'caption', text: 'Fares' },
    { rowIndex: 0, isHeader: true },
    { rowIndex: 1, isHeader: true },
    { rowIndex: 2, isHeader: false },
  ]);
});

test('keeps links in cells', () => {
  expect(getRuns(parse(FARES).blocks[3].cells[0])).toEqual([{ text: 'North', style: 0, href: '/n' }]);
});

test('sizes columns to their content, up to a width at which text wraps', () => {
  const { blocks } = parse(
    `<table><tr><th>Port<th>港港港<th>Note<tr><td>A<td>B<td>${'long '.repeat(40)}</table>`,
  );

  expect(blocks[0].table).toEqual({ id: 0, rowCount: 2, columnWidths: [4, 6, 32] });
});

test.each([
  [
    'has no header',
    '<tr><td>A<td>1<tr><td>B<td>2',
    [
      ['A', '1'],
      ['B', '2'],
    ],
  ],
  [
    'has an empty column',
    '<tr><th>A<th><th>B<tr><td>1<td><td>2',
    [
      ['A', 'B'],
      ['1', '2'],
    ],
  ],
  [
    'has a short row',
    '<tr><th>A<th>B<tr><td>1',
    [
      ['A', 'B'],
      ['1', ''],
    ],
  ],
  ['has a huge span', '<tr><th>A<th>B<tr><td colspan=1000000 rowspan=1000000>1', [['A', 'B'], ['1×2']]],
  ['has blocks in a cell', '<tr><th>A<td><p>1</p><p>2</p>', [['A', '1\n2']]],
  ['has an icon for a value', '<tr><th>A<td><img src="y.png" width=16 alt="Yes"><td>B', [['A', 'Yes', 'B']]],
  ['has an unlabelled tick', '<tr><th>A<td><i class="fa fa-check"></i><td>B', [['A', '✓', 'B']]],
  ['has an empty item in a cell', '<tr><th>A<td><ul><li>1<li><button>Buy</button></ul>', [['A', '• 1']]],
  ['has a hidden row', '<tr><th>A<th>B<tr hidden><td>1<td>2', [['A', 'B']]],
])('shows a grid for a table that %s', (_, rows, expected) => {
  expect(getGrid(`<table>${rows}</table>`)).toEqual(expected);
});

test('shows the pictures of a table after its rows', () => {
  const { blocks } = parse('<table><tr><th>A<th>B<img src="/pier.jpg"><tr><td>1<td>2</table>');

  expect(blocks.map(({ type }) => type)).toEqual(['tableRow', 'tableRow', 'media']);
});

test('flows the short cells of a layout row in one line', () => {
  expect(getLines('<table role="presentation"><tr><td>1.<td>Storm<tr><td>2.<td>Calm</table>')).toEqual([
    '1. Storm',
    '2. Calm',
  ]);
});

test('indents the replies of a layout table by their spacer images', () => {
  const createRow = (width, text) =>
    `<tr><td><table><tr><td><img src="s.gif" height="1" width="${width}"><td><div class="comment">${text}</div></table>`;

  const page = parse(`<table>${createRow(0, 'Why?')}${createRow(40, 'Seal.')}</table>`);

  expect(page).toMatchObject({
    blocks: [
      { type: 'paragraph', text: 'Why?', indentDepth: 0 },
      { type: 'paragraph', text: 'Seal.', indentDepth: 1 },
    ],
    regions: [],
  });
});
