import { decodeDocument } from './decodeDocument';

function toBytes(ascii, hex = '') {
  const hexBytes = (hex.match(/../g) ?? []).map((pair) => Number.parseInt(pair, 16));
  return Uint8Array.from([...Array.from(ascii, (character) => character.charCodeAt(0)), ...hexBytes]);
}

describe.each([
  ['Shift_JIS', '93fa967b', '日本'],
  ['GBK', 'd6d0cec4', '中文'],
  ['Big5', 'a4a4a4e5', '中文'],
  ['EUC-KR', 'c7d1b1db', '한글'],
  ['windows-1251', 'ece8f0', 'мир'],
])('%s', (label, hex, expected) => {
  test('declared by the header', () => {
    expect(decodeDocument(toBytes('', hex), `text/html; Charset="${label}"`)).toBe(expected);
  });

  test('declared by a meta element', () => {
    const meta = `<META CHARSET=${label}>`;

    expect(decodeDocument(toBytes(meta, hex), 'text/html')).toBe(meta + expected);
  });
});

test.each([
  ['UTF-8', 'efbbbfc3a9'],
  ['UTF-16LE', 'fffee900'],
  ['UTF-16BE', 'feff00e9'],
])('a %s BOM overrides the header', (_, hex) => {
  expect(decodeDocument(toBytes('', hex), 'text/html; charset=windows-1251')).toBe('é');
});

test.each([null, 'text/html; charset=unknown'])('decodes UTF-8 when the header is %s', (contentType) => {
  expect(decodeDocument(toBytes('', 'c3a9'), contentType)).toBe('é');
});

test('replaces a character that the size limit cut in two', () => {
  expect(decodeDocument(toBytes('a', 'c3'), null)).toBe('a\ufffd');
});
