import { buildTree, MAX_TREE_DEPTH } from './buildTree';

function serialize({ children }) {
  return children
    .map((child) => (typeof child === 'string' ? child : `${child.name}(${serialize(child)})`))
    .join('');
}

function getDepth(node) {
  return typeof node === 'string' ? 0 : 1 + Math.max(0, ...node.children.map(getDepth));
}

test.each([
  ['ends a paragraph at the next block', '<p>1<div>2', 'p(1)div(2)'],
  ['ends a list item within its own list', '<ul><li>1<ul><li>2</ul><li>3', 'ul(li(1ul(li(2)))li(3))'],
  ['ends cells and rows', '<table><tr><td>1<td>2<tr><th>3', 'table(tr(td(1)td(2))tr(th(3)))'],
  ['ends a link at the next link', '<a>1<a>2', 'a(1)a(2)'],
  ['ends a heading at any heading end tag', '<h1>1</h2>2', 'h1(1)2'],
  ['ends an unclosed svg at the next block', '<svg><g><p>1', 'svg(g())p(1)'],
  ['ignores a stray end tag', '<p>1</span></div>2', 'p(12)'],
  ['keeps an end tag in a cell from closing the table', '<div><table><td>1</div>2', 'div(table(td(12)))'],
  ['keeps content after the body', '<body>1</body></html>2', '12'],
  ['reopens interrupted formatting', '<p><b>1<p>2</b>3', 'p(b(1))p(b(2)3)'],
  ['keeps formatting inside its cell', '<table><td><b>1<td>2', 'table(td(b(1))td(2))'],
  ['ends formatting inside a block', '<b>1<p>2</b>3</p>', 'b(1)p(b(2)3)'],
  ['reads </br> and a lone </p> as breaks', '1</br>2</p>3', '1br()2p()3'],
  ['drops NUL characters', '1\u00002', '12'],
])('%s', (_, html, expected) => {
  expect(serialize(buildTree(html).root)).toBe(expected);
});

test('flattens nesting past the depth limit', () => {
  expect(getDepth(buildTree('<div>'.repeat(1000)).root)).toBe(MAX_TREE_DEPTH + 1);
});
