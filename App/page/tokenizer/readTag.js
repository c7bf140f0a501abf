// Characters are read as `html[index]`, which Hermes runs three times as fast as `charCodeAt`.
import { decodeHTMLAttribute } from 'entities/decode';

// Hermes throws when one object has about 200,000 properties.
const MAX_ATTRIBUTE_COUNT = 256;

export const NO_ATTRIBUTES = Object.freeze({});

/**
 * One cursor serves a whole document, because allocation is slow on Hermes.
 *
 * @typedef {object} Cursor
 * @property {number} index Of the next character to read.
 * @property {number} ampersandIndex Of the first '&' that `hasAmpersand` has not passed.
 * @property {string} name Of the last tag read, as are the next two.
 * @property {Record<string, string>} attributes
 * @property {boolean} isSelfClosing
 */

/** Whether the range holds a '&'. Ranges must be asked for in order, so that one search serves many. */
export function hasAmpersand(html, cursor, start, end) {
  if (cursor.ampersandIndex < start) {
    const index = html.indexOf('&', start);
    cursor.ampersandIndex = index === -1 ? html.length : index;
  }
  return cursor.ampersandIndex < end;
}

function isWhitespace(character) {
  return character === ' ' || character === '\n' || character === '\t' || character === '\f';
}

/** Reads the tag or attribute name at `cursor.index`. Its first character may be anything. */
function readName(html, cursor, extraDelimiter) {
  const start = cursor.index;
  let index = start + 1;
  let mayHaveUppercase = html[start] < 'a';
  for (; ; index += 1) {
    const character = html[index];
    if (character >= 'a') continue;
    if (character === extraDelimiter || character === '>' || character === undefined) break;
    if (character === '-') continue;
    if (character === '/' || isWhitespace(character)) break;
    mayHaveUppercase = true;
  }
  cursor.index = index;
  const name = html.slice(start, index);
  return mayHaveUppercase ? name.toLowerCase() : name;
}

function skipWhitespace(html, start) {
  let index = start;
  while (isWhitespace(html[index])) index += 1;
  return index;
}

function findUnquotedValueEnd(html, start) {
  let index = start;
  while (index < html.length && html[index] !== '>' && !isWhitespace(html[index])) index += 1;
  return index;
}

/** Reads `="value"` after an attribute's name, and returns '' when the attribute has no value. */
function readValue(html, cursor) {
  let start = cursor.index;
  if (html[start] !== '=') {
    start = skipWhitespace(html, start);
    if (html[start] !== '=') return '';
  }
  start = html[start + 1] === '"' ? start + 1 : skipWhitespace(html, start + 1);

  const quote = html[start];
  let end;
  if (quote === '"' || quote === "'") {
    start += 1;
    end = html.indexOf(quote, start);
    if (end === -1) end = html.length;
    cursor.index = end + 1;
  } else {
    end = findUnquotedValueEnd(html, start);
    cursor.index = end;
  }
  const value = html.slice(start, end);
  return hasAmpersand(html, cursor, start, end) ? decodeHTMLAttribute(value) : value;
}

/**
 * Reads the tag whose name starts at `cursor.index` into `cursor`, and moves `cursor.index` past it.
 *
 * @param {string} html
 * @param {Cursor} cursor
 * @returns {boolean} False when the input ends inside the tag.
 */
export function readTag(html, cursor) {
  cursor.name = readName(html, cursor, ' ');
  let attributes = NO_ATTRIBUTES;
  let attributeCount = 0;
  let isSelfClosing = false;
  for (let character = html[cursor.index]; character !== '>'; character = html[cursor.index]) {
    if (character === undefined) return false;
    isSelfClosing = character === '/';
    if (character === ' ' || isSelfClosing || (character < ' ' && isWhitespace(character))) {
      cursor.index += 1;
      continue;
    }
    const name = readName(html, cursor, '=');
    const value = readValue(html, cursor);
    if (attributeCount === 0) {
      attributes = {};
      attributes[name] = value;
    } else if (attributeCount < MAX_ATTRIBUTE_COUNT) {
      attributes[name] ??= value;
    }
    attributeCount += 1;
  }
  cursor.index += 1;
  cursor.attributes = attributes;
  cursor.isSelfClosing = isSelfClosing;
  return true;
}
