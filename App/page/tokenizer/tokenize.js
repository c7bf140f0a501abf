import { decodeHTML } from 'entities/decode';

import { replaceEvery } from '../replaceEvery';
import { hasAmpersand, NO_ATTRIBUTES, readTag } from './readTag';

/** Elements whose content is not markup, and how that content is reported. */
const TEXT_MODES = new Map([
  ['script', 'skipped'],
  ['style', 'skipped'],
  ['iframe', 'skipped'],
  ['title', 'decoded'],
  ['textarea', 'decoded'],
  ['xmp', 'literal'],
]);

function isAsciiLetter(character) {
  return character >= 'a' ? character <= 'z' : character >= 'A' && character <= 'Z';
}

function readText(html, cursor, start, end) {
  const text = html.slice(start, end);
  return hasAmpersand(html, cursor, start, end) ? decodeHTML(text) : text;
}

function findIndexAfter(html, terminator, start) {
  const index = html.indexOf(terminator, start);
  return index === -1 ? html.length : index + terminator.length;
}

/** Returns the index after the comment, doctype or processing instruction that opens at `start`. */
function findDeclarationEnd(html, start) {
  if (!html.startsWith('<!--', start)) return findIndexAfter(html, '>', start);
  for (let index = start + 2; index !== -1; index = html.indexOf('--', index + 1)) {
    if (html[index + 2] === '>') return index + 3;
    if (index >= start + 4 && html.startsWith('!>', index + 2)) return index + 4;
  }
  return html.length;
}

function findEndTag(html, name, start) {
  const initialCode = name.charCodeAt(0);
  for (let index = html.indexOf('</', start); index !== -1; index = html.indexOf('</', index + 2)) {
    if ((html.charCodeAt(index + 2) | 0x20) !== initialCode) continue;
    const nameEnd = index + 2 + name.length;
    if ('> \n\t\f/'.includes(html[nameEnd]) && html.slice(index + 2, nameEnd).toLowerCase() === name) {
      return index;
    }
  }
  return html.length;
}

function reportStartTag(html, cursor, handler) {
  const { name, isSelfClosing, index: contentStart } = cursor;
  handler.onStartTag(name, cursor.attributes, isSelfClosing);

  // XHTML and SVG write `<script/>` and `<title/>`, which must not swallow the rest of the page.
  const textMode = isSelfClosing ? undefined : TEXT_MODES.get(name);
  if (textMode === undefined) return;
  cursor.index = findEndTag(html, name, contentStart);
  if (textMode !== 'skipped' && cursor.index > contentStart) {
    const text = html.slice(contentStart, cursor.index);
    handler.onText(textMode === 'decoded' ? decodeHTML(text) : text);
  }
}

export function normalizeLineEnds(text) {
  return text.includes('\r') ? replaceEvery(replaceEvery(text, '\r\n', '\n'), '\r', '\n') : text;
}

/**
 * Reports the tags and text of `source` in order, as the HTML standard tokenizes them. Names are in
 * lower case, character references are decoded and line ends are '\n'. The content of script, style
 * and iframe elements is skipped. Tags are not balanced: `buildTree` does that.
 *
 * @param {string} source
 * @param {object} handler
 * @param {(name: string, attributes: Record<string, string>, isSelfClosing: boolean) => void} handler.onStartTag
 * @param {(name: string) => void} handler.onEndTag
 * @param {(text: string) => void} handler.onText White space is not collapsed.
 * @param {(markup: string) => void} [handler.onComment] A comment or doctype, with its delimiters.
 */
export function tokenize(source, handler) {
  const text = normalizeLineEnds(source);
  // NUL is replaced everywhere but in text. Both strings have the same indexes.
  const html = replaceEvery(text, '\0', '\ufffd');
  const cursor = { index: 0, ampersandIndex: -1, name: '', attributes: NO_ATTRIBUTES, isSelfClosing: false };
  let textStart = 0;

  for (let start = html.indexOf('<'); start !== -1; start = html.indexOf('<', cursor.index)) {
    const next = html[start + 1];
    const isEndTag = next === '/' && start + 2 < html.length;
    cursor.index = isEndTag ? start + 2 : start + 1;
    const isTag = isAsciiLetter(html[cursor.index]);
    if (!isTag && !isEndTag && next !== '!' && next !== '?') continue;

    if (start > textStart) handler.onText(readText(text, cursor, textStart, start));
    if (!isTag) {
      cursor.index = findDeclarationEnd(html, start);
      handler.onComment?.(html.slice(start, cursor.index));
    } else if (!readTag(html, cursor)) {
      return;
    } else if (isEndTag) {
      handler.onEndTag(cursor.name);
    } else {
      reportStartTag(html, cursor, handler);
    }
    textStart = cursor.index;
  }
  if (textStart < html.length) handler.onText(readText(text, cursor, textStart, text.length));
}
