import { tokenize } from './tokenize';

function getTokens(html) {
  const tokens = [];
  tokenize(html, {
    onStartTag: (name, attributes) => tokens.push([name, attributes]),
    onEndTag: (name) => tokens.push([`/${name}`]),
    onText: (text) => tokens.push(text),
  });
  return tokens;
}

test.each([
  ['lower-cases names', '<A HREF="/X"></A>', [['a', { href: '/X' }], ['/a']]],
  ['reads every form of attribute', `<p a="1" b='2' c = 3 d>`, [['p', { a: '1', b: '2', c: '3', d: '' }]]],
  ['keeps the first of two equal attributes', '<p a=1 a=2>', [['p', { a: '1' }]]],
  ['reads ">" inside a quoted value', '<p title="a > b">', [['p', { title: 'a > b' }]]],
  ['decodes references in text', '&lt;&#8212;&copy 1902', ['<—© 1902']],
  ['leaves query parameters undecoded', '<a href=?a&amp;b&copy=2>', [['a', { href: '?a&b&copy=2' }]]],
  ['keeps a "<" that opens no tag', '1 < 2 <3', ['1 < 2 <3']],
  ['skips comments and declarations', '<?xml?><!DOCTYPE html>a<!-- <p> -->b<!-->c', ['a', 'b', 'c']],
  ['skips script content', '<script>"</p>"</SCRIPT >a', [['script', {}], ['/script'], 'a']],
  ['reads past a self-closing script', '<script/>a', [['script', {}], 'a']],
  ['reads a title as text', '<title><b> &amp;</title>', [['title', {}], '<b> &', ['/title']]],
  ['normalizes line ends', 'a\r\nb\rc', ['a\nb\nc']],
  ['drops a tag that the input cuts off', 'a<img src="b', ['a']],
])('%s', (_, html, expected) => {
  expect(getTokens(html)).toEqual(expected);
});
