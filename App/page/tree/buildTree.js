import { replaceEvery } from '../replaceEvery';
import { NO_ATTRIBUTES } from '../tokenizer/readTag';
import { tokenize } from '../tokenizer/tokenize';
import { closeByEndTag, closeByStartTag, closeFromDepth } from './closeElements';
import { appendChild, createElement } from './element';
import { OpenElementStack } from './OpenElementStack';
import { BOUNDARY_END, insertStreamedSegments, isStreamedSegment } from './streamedSegments';
import { BLOCK, INDEXED, LINK, MATH, METADATA, PREFORMATTED, ROOT, SHAPE, TAG_FLAGS, VOID } from './tags';

/** Bounds the recursion of everything that walks the tree. */
export const MAX_TREE_DEPTH = 256;
/** Closing several levels at the limit keeps the paragraphs and links that follow intact. */
const FLATTENED_LEVEL_COUNT = 32;
/** Bounds memory. Later tags only break lines, and their text is kept. */
export const MAX_ELEMENT_COUNT = 200_000;

const LINE_BREAK = createElement('br', VOID, NO_ATTRIBUTES);

/** The tokenizer handler that builds the tree. */
class TreeBuilder {
  constructor() {
    this.root = createElement('html', BLOCK, {});
    this.stack = new OpenElementStack(this.root);
    this.indexedElements = [];
    this.links = [];
    this.streamedSegments = [];
    /** White space right after the edge of a block is never shown. It is most of a page's text nodes. */
    this.isAtBlockEdge = true;
  }

  onStartTag(name, attributes, isSelfClosing) {
    const { stack } = this;
    if (stack.pushCount + this.indexedElements.length >= MAX_ELEMENT_COUNT) {
      this.flattenTag(name);
      return;
    }
    const tag = stack.getTag(name);
    const { flags } = tag;
    if (flags & METADATA) {
      this.indexedElements.push(createElement(tag.name, flags, attributes));
    } else if (flags & ROOT) {
      this.mergeRootAttributes(attributes);
    } else if (!(flags & SHAPE)) {
      closeByStartTag(stack, tag);
      if (stack.interruptedElements.length > 0 && !(flags & BLOCK)) this.reopenInterruptedElements();
      this.openElement(tag, attributes);
      if (flags & (BLOCK | VOID | MATH)) this.isAtBlockEdge = (flags & BLOCK) !== 0;
      // Browsers ignore the slash of `<div/>` and `<a href/>`. SVG, MathML and XHTML need it elsewhere.
      if (flags & VOID || (isSelfClosing && !(flags & (BLOCK | LINK)))) stack.pop();
    }
  }

  onEndTag(name) {
    const { stack } = this;
    const { tag, scopeDepth } = stack.top;
    if (tag?.name === name && stack.interruptedElements.length === 0) {
      stack.pop();
      if (tag.flags & BLOCK) this.isAtBlockEdge = true;
      return;
    }
    const actsAsStartTag = name === 'br' || (name === 'p' && stack.paragraphTag.openDepth <= scopeDepth);
    if (actsAsStartTag) this.onStartTag(name, NO_ATTRIBUTES, false);
    closeByEndTag(stack, stack.getTag(name));
  }

  onText(text) {
    const { stack } = this;
    const { length } = text.trim();
    if (length > 0) {
      this.isAtBlockEdge = false;
      if (stack.interruptedElements.length > 0) this.reopenInterruptedElements();
    } else if (this.isAtBlockEdge && !(stack.top.openFlags & PREFORMATTED)) {
      return;
    }
    appendChild(stack.top.element, replaceEvery(text, '\0', ''));
    stack.top.element.textLength += length;
  }

  onComment(markup) {
    if (markup === '<!--/$-->') appendChild(this.stack.top.element, BOUNDARY_END);
  }

  mergeRootAttributes(attributes) {
    const { lang, dir } = this.root.attributes;
    this.root.attributes = {
      lang: lang || attributes.lang || attributes['xml:lang'],
      dir: attributes.dir || dir,
    };
  }

  flattenTag(name) {
    closeFromDepth(this.stack, 1);
    this.stack.interruptedElements.length = 0;
    if (TAG_FLAGS.get(name) & BLOCK || name === 'br') appendChild(this.root, LINE_BREAK);
  }

  openElement(tag, attributes) {
    const { stack } = this;
    if (stack.top.depth >= MAX_TREE_DEPTH) closeFromDepth(stack, MAX_TREE_DEPTH - FLATTENED_LEVEL_COUNT);
    const element = createElement(tag.name, tag.flags, attributes);
    stack.push(element, tag);
    if (tag.flags & LINK) this.links.push(element);
    if (tag.flags & INDEXED) this.indexedElements.push(element);
    if (attributes.hidden !== undefined && isStreamedSegment(element)) this.streamedSegments.push(element);
  }

  reopenInterruptedElements() {
    for (const { name, attributes } of this.stack.interruptedElements.splice(0)) {
      this.openElement(this.stack.getTag(name), attributes);
    }
  }
}

/**
 * @typedef {object} Tree
 * @property {import('./element').Element} root Stands for html, head and body at once.
 * @property {import('./element').Element[]} indexedElements Metadata and resources, in document order.
 * @property {import('./element').Element[]} links
 *
 * @param {string} html
 * @returns {Tree}
 */
export function buildTree(html) {
  const builder = new TreeBuilder();
  tokenize(html, builder);
  closeFromDepth(builder.stack, 1);
  insertStreamedSegments(builder.streamedSegments, builder.indexedElements);
  return { root: builder.root, indexedElements: builder.indexedElements, links: builder.links };
}
