import { replaceEvery } from '../replaceEvery';
import { BLOCK } from './tags';

/**
 * @typedef {object} Element
 * @property {string} name
 * @property {number} flags The flags of `name` in tags.js.
 * @property {Record<string, string>} attributes
 * @property {(Element | string)[]} children
 * @property {Element | null} parent
 * @property {number} descendantFlags The union of all descendants' flags.
 * @property {number} textLength The total length of the trimmed descendant text nodes.
 */

const NO_CHILDREN = Object.freeze([]);
const EXTRA_WHITESPACE = /[\t\n][\t\n ]*| [\t\n ]+/;
const TEXTLESS_ELEMENTS = new Set(['select', 'svg', 'template', 'textarea']);

/** @returns {Element} */
export function createElement(name, flags, attributes) {
  return { parent: null, descendantFlags: 0, textLength: 0, name, flags, attributes, children: NO_CHILDREN };
}

export function appendChild(parent, child) {
  // Most elements have one child or none, and growing an empty array is slow on Hermes.
  if (parent.children === NO_CHILDREN) parent.children = [child];
  else parent.children.push(child);
}

/** Adds what `child` holds to the summary fields of `ancestor`. */
export function addToSummary(ancestor, child) {
  ancestor.descendantFlags |= child.flags | child.descendantFlags;
  ancestor.textLength += child.textLength;
}

export function getChildElements(element) {
  return element.children.filter((child) => typeof child !== 'string');
}

/** Returns the first descendant in document order that satisfies `predicate`. */
export function findDescendant(element, predicate) {
  const { children } = element;
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    if (typeof child === 'string') continue;
    const match = predicate(child) ? child : findDescendant(child, predicate);
    if (match !== undefined) return match;
  }
  return undefined;
}

function concatenateText({ children }) {
  let text = '';
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    if (typeof child === 'string') {
      text += child;
    } else if (child.flags & BLOCK || child.name === 'br') {
      text += ` ${concatenateText(child)} `;
    } else if (!TEXTLESS_ELEMENTS.has(child.name)) {
      text += concatenateText(child);
    }
  }
  return text;
}

/** Whether trimmed text needs collapsing. On Hermes three searches beat one regular expression. */
export function hasExtraWhitespace(text) {
  return text.includes('\n') || text.includes('  ') || text.includes('\t');
}

/** Trims `text` and turns each inner sequence of white space into one space. */
export function collapseWhitespace(text) {
  const trimmed = text.trim();
  return hasExtraWhitespace(trimmed) ? replaceEvery(trimmed, EXTRA_WHITESPACE, ' ') : trimmed;
}

export function getTextContent(element) {
  return element.textLength === 0 ? '' : collapseWhitespace(concatenateText(element));
}

/** Reads an enumerated attribute such as `type`, whose value ignores letter case. */
export function getKeyword(element, attributeName) {
  return element.attributes[attributeName]?.trim().toLowerCase() ?? '';
}
