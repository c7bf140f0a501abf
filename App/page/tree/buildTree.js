import { NO_ATTRIBUTES } from '../tokenizer/readTag';
import { tokenize } from '../tokenizer/tokenize';
import { appendChild, createElement } from './element';
import { OpenElementStack } from './OpenElementStack';
import { BOUNDARY_END, insertStreamedSegments, isStreamedSegment } from './streamedSegments';
import {
  BLOCK,
  FORMATTING,
  HEADING,
  INDEXED,
  LINK,
  MATH,
  METADATA,
  PREFORMATTED,
  ROOT,
  SCOPE,
  TABLE_PART,
  TAG_FLAGS,
  VOID,
} from './tags';

/** Bounds the recursion of everything that walks the tree. */
export const MAX_TREE_DEPTH = 256;
/** Closing several levels at the limit keeps the paragraphs and links that follow intact. */
const FLATTENED_LEVEL_COUNT = 32;
/** Bounds memory. Later tags only break lines, and their text is kept. */
export const MAX_ELEMENT_COUNT = 200_000;
const MAX_REOPENED_COUNT = 4;
const MAX_MISNESTED_DEPTH = 8;

const LINE_BREAK = createElement('br', VOID, NO_ATTRIBUTES);
const HEADING_NAMES = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

/** A tokenizer handler with the HTML standard's error recovery, as far as that affects text. */
class TreeBuilder {
  constructor() {
    this.root = createElement('html', BLOCK, {});
    this.stack = new OpenElementStack(this.root);
    this.indexedElements = [];
    this.links = [];
    this.streamedSegments = [];
    /** Formatting elements that were closed without their end tag, outermost first. */
    this.interruptedElements = [];
    this.elementCount = 0;
    /** White space right after the edge of a block is never shown. It is most of a page's text nodes. */
    this.isAtBlockEdge = true;
    this.paragraphTag = this.stack.getTag('p');
    this.svgTag = this.stack.getTag('svg');
  }

  onStartTag(name, attributes, isSelfClosing) {
    if (this.elementCount >= MAX_ELEMENT_COUNT) {
      this.flattenTag(name);
      return;
    }
    const tag = this.stack.getTag(name);
    const { flags } = tag;
    if (flags & METADATA) {
      this.indexedElements.push(createElement(tag.name, flags, attributes));
      this.elementCount += 1;
    } else if (flags & ROOT) {
      this.mergeRootAttributes(attributes);
    } else {
      this.closeImpliedElements(tag);
      if (this.interruptedElements.length > 0 && !(flags & BLOCK)) this.reopenInterruptedElements();
      this.openElement(tag, attributes);
      if (flags & BLOCK) this.isAtBlockEdge = true;
      else if (flags & (VOID | MATH)) this.isAtBlockEdge = false;
      // Browsers ignore the slash of `<div/>` and `<a href/>`. SVG, MathML and XHTML need it elsewhere.
      if (flags & VOID || (isSelfClosing && !(flags & (BLOCK | LINK)))) this.stack.pop();
    }
  }

  onEndTag(name) {
    const { stack } = this;
    if (this.interruptedElements.length > 0 && this.forgetInterruptedElement(name)) return;
    if (stack.top.element.name === name && stack.top.depth > 0) {
      const { flags } = stack.pop();
      if (flags & BLOCK) this.isAtBlockEdge = true;
      if (flags & SCOPE) this.interruptedElements.length = 0;
    } else if (name === 'br' || (name === 'p' && this.paragraphTag.openDepth <= stack.top.scopeDepth)) {
      this.onStartTag(name, NO_ATTRIBUTES, false);
      this.closeInScope(name);
    } else if (name !== 'script') {
      this.closeInScope(name);
    }
  }

  onText(source) {
    const { length } = source.trim();
    if (length > 0) {
      this.isAtBlockEdge = false;
      if (this.interruptedElements.length > 0) this.reopenInterruptedElements();
    } else if (this.isAtBlockEdge && !(this.stack.top.openFlags & PREFORMATTED)) {
      return;
    }
    const { element } = this.stack.top;
    appendChild(element, source.includes('\0') ? source.replaceAll('\0', '') : source);
    element.textLength += length;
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
    while (this.stack.top.depth > 0) this.stack.pop();
    if (TAG_FLAGS.get(name) & BLOCK || name === 'br') appendChild(this.root, LINE_BREAK);
  }

  openElement(tag, attributes) {
    if (this.stack.top.depth >= MAX_TREE_DEPTH) this.closeFrom(MAX_TREE_DEPTH - FLATTENED_LEVEL_COUNT);
    const element = createElement(tag.name, tag.flags, attributes);
    this.stack.push(element, tag);
    this.elementCount += 1;
    if (tag.flags & LINK) this.links.push(element);
    if (tag.flags & INDEXED) this.indexedElements.push(element);
    if (attributes.hidden !== undefined && isStreamedSegment(element)) this.streamedSegments.push(element);
  }

  closeImpliedElements({ flags, impliedEnd, openDepth }) {
    const { stack } = this;
    if (flags & BLOCK) {
      const svgDepth = this.svgTag.openDepth;
      if (svgDepth > 0 && svgDepth > stack.getOpenDepth('foreignobject')) this.closeFrom(svgDepth);
      if (this.paragraphTag.openDepth > stack.top.scopeDepth) this.closeFrom(this.paragraphTag.openDepth);
    } else if (flags & LINK && (openDepth > 0 || this.interruptedElements.length > 0)) {
      this.onEndTag('a');
    }
    if (impliedEnd !== undefined) this.applyImpliedEnd(impliedEnd);
  }

  applyImpliedEnd({ closes, within }) {
    for (let index = 0; index < closes.length; index += 1) {
      const depth = this.stack.getOpenDepth(closes[index]);
      if (depth > 0 && depth > this.getInnermostDepth(within)) this.closeFrom(depth);
    }
  }

  getInnermostDepth(names) {
    return names.reduce((depth, name) => Math.max(depth, this.stack.getOpenDepth(name)), 0);
  }

  /** Handles an end tag that does not match the current element. */
  closeInScope(name) {
    const flags = TAG_FLAGS.get(name) ?? 0;
    const depth = flags & HEADING ? this.getInnermostDepth(HEADING_NAMES) : this.stack.getOpenDepth(name);
    if (depth === 0 || depth < this.getScopeDepth(name, flags)) return;

    if (flags & (BLOCK | SCOPE) || depth > this.stack.top.blockDepth) {
      this.closeFrom(depth);
    } else if (flags & FORMATTING) {
      this.closeMisnestedElement(depth);
    } else if (name !== 'span') {
      this.closeFrom(depth);
    }
  }

  getScopeDepth(name, flags) {
    if (name === 'template') return 0;
    if (flags & TABLE_PART) return this.getInnermostDepth(['table', 'template']);
    const listDepth = name === 'li' ? this.getInnermostDepth(['ul', 'ol']) : 0;
    return Math.max(this.stack.top.scopeDepth, listDepth);
  }

  /** Closes the element at `depth` and all elements inside it. */
  closeFrom(depth) {
    const { stack, interruptedElements } = this;
    while (stack.top.depth >= depth) {
      const isInterrupted = stack.top.depth > depth;
      const element = stack.pop();
      if (element.flags & SCOPE) {
        interruptedElements.length = 0;
      } else if (
        isInterrupted &&
        element.flags & FORMATTING &&
        interruptedElements.length < MAX_REOPENED_COUNT
      ) {
        interruptedElements.unshift(element);
      }
    }
  }

  /** Turns `<b>1<p>2</b>3` into `<b>1</b><p><b>2</b>3`, as the adoption agency algorithm does. */
  closeMisnestedElement(depth) {
    const { stack } = this;
    if (stack.top.depth - depth > MAX_MISNESTED_DEPTH) return;
    const innerElements = [];
    while (stack.top.depth > depth) {
      innerElements.unshift(stack.pop());
      stack.top.element.children.pop();
    }
    const { name, flags, attributes } = stack.pop();
    for (const element of innerElements) {
      element.children = [{ ...element, name, flags, attributes, parent: element }];
      stack.push(element, stack.getTag(element.name));
    }
    this.elementCount += innerElements.length;
  }

  reopenInterruptedElements() {
    for (const { name, attributes } of this.interruptedElements.splice(0)) {
      this.openElement(this.stack.getTag(name), attributes);
    }
  }

  forgetInterruptedElement(name) {
    const index = this.interruptedElements.findIndex((element) => element.name === name);
    if (index !== -1) this.interruptedElements.splice(index, 1);
    return index !== -1;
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
  builder.closeFrom(1);
  insertStreamedSegments(builder.streamedSegments, builder.indexedElements);
  return { root: builder.root, indexedElements: builder.indexedElements, links: builder.links };
}
