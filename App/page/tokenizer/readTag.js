import { decodeHTMLAttribute } from 'entities/decode';

const SPACE = 0x20;
const QUOTATION_MARK = 0x22;
const APOSTROPHE = 0x27;
const SOLIDUS = 0x2f;
const EQUALS_SIGN = 0x3d;
const GREATER_THAN_SIGN = 0x3e;
const LOWERCASE_A = 0x61;

// Hermes throws when one object has about 200,000 properties.
const MAX_ATTRIBUTE_COUNT = 256;

export const NO_ATTRIBUTES = Object.freeze({});

function isWhitespace(code) {
  return code === SPACE || code === 0x0a || code === 0x09 || code === 0x0c;
}

/** Reads the tag or attribute name at `cursor.index`. Its first character may be anything. */
function readName(html, cursor, extraDelimiter) {
  const start = cursor.index;
  let index = start;
  let mayHaveUppercase = false;
  for (;;) {
    let code = html.charCodeAt(index);
    while (code >= LOWERCASE_A) {
      index += 1;
      code = html.charCodeAt(index);
    }
    const isDelimiter =
      code === GREATER_THAN_SIGN || code === extraDelimiter || code === SOLIDUS || isWhitespace(code);
    if ((isDelimiter && index > start) || index >= html.length) break;
    mayHaveUppercase ||= code > GREATER_THAN_SIGN;
    index += 1;
  }
  cursor.index = index;
  const name = html.slice(start, index);
  return mayHaveUppercase ? name.toLowerCase() : name;
}

function skipWhitespace(html, start) {
  let index = start;
  while (isWhitespace(html.charCodeAt(index))) index += 1;
  return index;
}

function findUnquotedValueEnd(html, start) {
  let index = start;
  while (index < html.length && html[index] !== '>' && !isWhitespace(html.charCodeAt(index))) index += 1;
  return index;
}

/** Reads `="value"` after an attribute's name, and returns '' when the attribute has no value. */
function readValue(html, cursor) {
  const equalsIndex = html[cursor.index] === '=' ? cursor.index : skipWhitespace(html, cursor.index);
  if (html[equalsIndex] !== '=') return '';

  const start = html[equalsIndex + 1] === '"' ? equalsIndex + 1 : skipWhitespace(html, equalsIndex + 1);
  const code = html.charCodeAt(start);
  let value;
  if (code === QUOTATION_MARK || code === APOSTROPHE) {
    const end = html.indexOf(code === APOSTROPHE ? "'" : '"', start + 1);
    cursor.index = end === -1 ? html.length : end + 1;
    value = end === -1 ? '' : html.slice(start + 1, end);
  } else {
    cursor.index = findUnquotedValueEnd(html, start);
    value = html.slice(start, cursor.index);
  }
  return value.includes('&') ? decodeHTMLAttribute(value) : value;
}

/**
 * Reads the tag whose name starts at `cursor.index` into `cursor`, and moves `cursor.index` past it.
 * One cursor serves a whole document, because allocation dominates on Hermes.
 *
 * @param {string} html
 * @param {{ index: number, name: string, attributes: object, isSelfClosing: boolean }} cursor
 * @returns {boolean} False when the input ends inside the tag.
 */
export function readTag(html, cursor) {
  cursor.name = readName(html, cursor, SPACE);
  let attributes = NO_ATTRIBUTES;
  let attributeCount = 0;
  let previousCode = 0;
  for (;;) {
    const code = html.charCodeAt(cursor.index);
    if (code === GREATER_THAN_SIGN) break;
    if (code === SPACE || code === SOLIDUS || (code < SPACE && isWhitespace(code))) {
      cursor.index += 1;
    } else if (cursor.index >= html.length) {
      return false;
    } else {
      const name = readName(html, cursor, EQUALS_SIGN);
      const value = readValue(html, cursor);
      if (attributeCount === 0) {
        attributes = {};
        attributes[name] = value;
      } else if (attributeCount < MAX_ATTRIBUTE_COUNT) {
        attributes[name] ??= value;
      }
      attributeCount += 1;
    }
    previousCode = code;
  }
  cursor.index += 1;
  cursor.attributes = attributes;
  cursor.isSelfClosing = previousCode === SOLIDUS;
  return true;
}
