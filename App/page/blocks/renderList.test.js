import { parse } from '../testHelpers';

function getItems(html) {
  return parse(html).blocks.map(({ indentDepth, marker, text }) => [indentDepth, marker, text]);
}

test('numbers nested lists and indents definitions', () => {
  expect(getItems('<ol start="4"><li>Board<ul><li>Ticket</ul><li>Sit</ol><dl><dt>Aft<dd>Rear</dl>')).toEqual([
    [1, '4.', 'Board'],
    [2, '◦', 'Ticket'],
    [1, '5.', 'Sit'],
    [0, null, 'Aft'],
    [1, null, 'Rear'],
  ]);
});

test.each([
  ['<ol reversed><li>A<li>B', ['2.', '1.']],
  ['<ol type="a" start="26"><li>A<li>B', ['z.', 'aa.']],
  ['<ol type="I" start="9"><li>A<li>B', ['IX.', 'X.']],
  ['<ol><li value="7">A<li>B', ['7.', '8.']],
  ['<ol start="x"><li>A<li>B', ['1.', '2.']],
  ['<ul><li>A<li> <li>B', ['•', '•']],
])('%s has the markers %j', (html, expected) => {
  expect(parse(html).blocks.map(({ marker }) => marker)).toEqual(expected);
});

test('indents the code and quotes of an item under one marker', () => {
  expect(parse('<ol><li><p>Run<pre>ls</pre><blockquote>Done</blockquote></ol>').blocks).toMatchObject([
    { type: 'paragraph', indentDepth: 1, marker: '1.' },
    { type: 'code', indentDepth: 1, marker: null },
    { quoteDepth: 1, indentDepth: 1, marker: null },
  ]);
});

test('indents a list that is nested with no item around it', () => {
  expect(getItems('<ul><li>A</li><ul><li>B</ul></ul>')[1]).toEqual([2, '◦', 'B']);
});

test('shows a list of cards without bullets', () => {
  expect(getItems('<ul><li><h3>Storm</h3></ul>')).toEqual([[0, null, 'Storm']]);
});

test('sets a short inline list in one line', () => {
  expect(getItems('<ul class="list-inline"><li>May 4<li><div>Reply</div></ul>')).toEqual([
    [0, null, 'May 4 · Reply'],
  ]);
});

test('shows the state of a task list item', () => {
  expect(getItems('<ul><li><input type="checkbox" disabled checked> Moor')).toEqual([[1, '•', '☑ Moor']]);
});

test('indents an article that replies to the article around it', () => {
  expect(getItems('<article class="post">Why?<article class="post">The seal.</article></article>')).toEqual([
    [0, null, 'Why?'],
    [1, null, 'The seal.'],
  ]);
});
