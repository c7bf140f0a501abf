import { parsePage } from '../../page/parsePage';
import { findMatches, getMatchFromBlock, getMatchRanges } from './findMatches';
import { foldText } from './textIndex';

const parse = (html) => parsePage(html, { url: 'https://a.example/' });

test.each([
  ['ignores letter case', '<p>Tide, TIDE, tide', 'tIDe', 3],
  ['takes the query literally', '<p>a.b axb (a.b)', 'a.b', 2],
  ['counts overlapping text once', '<p>aaaaa', 'aa', 2],
  ['matches across inline elements', '<p>un<b>believ</b>able', 'unbelievable', 1],
  ['matches no text across blocks', '<p>high<p>tide', 'high tide', 0],
  ['matches no text across cells', '<table><tr><th>high<th>tide<tr><td>1<td>2</table>', 'high\ttide', 0],
  ['matches a no-break space with a space', '<p>5&nbsp;km', '5 km', 1],
  ['matches straight and curly apostrophes', "<p>it’s it's", 'it’s', 2],
  ['matches a final sigma', '<p>ΟΔΟΣ οδος', 'οδοσ', 2],
  ['matches a dotted capital I', '<p>İzmir', 'izmir', 1],
  ['matches across the chunks of a long line', `<pre>${'x'.repeat(3998)}tide</pre>`, 'tide', 1],
  ['matches across the chunks of a long paragraph', `<p>${'Ebb. '.repeat(1000)}Ebb`, '. ebb', 1000],
  ['counts thousands of matches', '<p>tide</p>'.repeat(3000), 'tide', 3000],
  ['matches nothing for an empty query', '<p>tide', '', 0],
])('%s', (_, html, query, expectedCount) => {
  expect(findMatches(parse(html), query)).toHaveLength(expectedCount);
});

test('folds every character without changing the length', () => {
  const text = Array.from({ length: 0x20000 }, (_, codePoint) => String.fromCodePoint(codePoint)).join(' ');

  expect(foldText(text).length).toBe(text.length);
});

test('clips a match to each chunk that it crosses', () => {
  const page = parse(`<pre>${'x'.repeat(3998)}tide</pre>`);

  const ranges = getMatchRanges(page, 'tide', { blockIndex: 1, textOffset: 0, length: 2 });

  expect(ranges).toEqual([{ start: 0, end: 2, matchIndex: 0 }]);
});

test('wraps to the first match when none follows the reading position', () => {
  const page = parse('<p>High tide.<p>Low tide.<p>Calm sea.');

  expect(getMatchFromBlock(page, 'tide', 2)).toEqual({ index: 0, blockIndex: 0 });
});
