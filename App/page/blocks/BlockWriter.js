import { MAX_BLOCK_LENGTH, MAX_CODE_LINE_COUNT, MAX_INDENT_DEPTH, MAX_QUOTE_DEPTH } from '../pageModel';
import { InlineBuffer, NO_RUNS } from './InlineBuffer';
import { isFiller, repeatsCaption, repeatsHeading } from './redundantText';
import { splitCode, splitProse } from './splitContent';
import { detectDirection, getLongestLineWidth } from './textMetrics';
import { Gap } from './wordBoundaries';

const NO_CONTENT = { text: '', runs: NO_RUNS };

/**
 * @typedef {object} Section The blocks that one element produced.
 * @property {import('../tree/element').Element} element
 * @property {number} start
 * @property {number} end
 * @property {Section[]} children
 */

/** Collects a page's blocks, anchors and sections while the renderers walk the tree. */
export class BlockWriter {
  constructor(redundantLinks = new Set()) {
    this.redundantLinks = redundantLinks;
    this.blocks = [];
    this.anchors = [];
    /** @type {Section[]} The finished children of the element that is being rendered. */
    this.sections = [];
    /** @type {{ kind: 'hidden' | 'details', start: number, end: number }[]} Innermost first. */
    this.closedRanges = [];
    this.inline = new InlineBuffer();
    /** Media met inside a paragraph or a table, which follow it so that they don't cut it in two. */
    this.pendingMedia = [];
    this.pendingAnchors = [];
    /** The block index at which each media source was last shown. */
    this.mediaIndexes = new Map();
    this.nextGroupId = 0;
    /** Equals `inline.writeCount` right after an empty line element of a listing. */
    this.blankLineWriteCount = -1;

    // The state that enclosing elements set.
    this.textType = 'paragraph';
    this.headingLevel = 0;
    this.indentDepth = 0;
    this.quoteDepth = 0;
    this.marker = null;
    this.direction = 'auto';
    this.language = null;
    this.list = null;
    this.form = null;
    /** In a table cell, a summary or a listing, block elements break lines and start no block. */
    this.isSingleBlock = false;
    this.blockGap = Gap.LINE_BREAK;
  }

  addBlock(type, { text, runs } = NO_CONTENT) {
    const { indentDepth, quoteDepth, direction } = this;
    const block = {
      type,
      text,
      runs,
      indentDepth: indentDepth < MAX_INDENT_DEPTH ? indentDepth : MAX_INDENT_DEPTH,
      marker: this.marker,
      quoteDepth: quoteDepth < MAX_QUOTE_DEPTH ? quoteDepth : MAX_QUOTE_DEPTH,
      direction: direction === 'auto' ? detectDirection(text) : direction,
      language: this.language,
    };
    this.marker = null;
    this.blocks.push(block);
    return block;
  }

  /** Records an anchor at the block that the next content goes into. */
  addAnchor(name) {
    const anchor = { name, start: this.blocks.length, end: this.blocks.length + 1 };
    this.anchors.push(anchor);
    const offset = this.inline.text.length;
    if (offset > 0) this.pendingAnchors.push({ anchor, offset });
    return anchor;
  }

  addMedia(media) {
    this.pendingMedia.push(media);
    if (this.inline.text === '') this.endBlock();
  }

  /** Turns the buffered text into a block, at the edge of a block element. */
  endBlock() {
    if (this.isSingleBlock) {
      this.inline.addGap(this.blockGap);
      return;
    }
    if (this.inline.text !== '') this.addText(this.inline.take());
    if (this.pendingMedia.length > 0) {
      for (const media of this.pendingMedia.splice(0)) this.addBlock('media').media = media;
    }
  }

  isRedundant(content) {
    const { blocks, closedRanges, textType } = this;
    if (textType === 'paragraph') return isFiller(content);
    // A copy in a collapsed range is no reason to leave out a visible one.
    const minIndex = closedRanges[closedRanges.length - 1]?.end ?? 0;
    return textType === 'caption'
      ? isFiller(content) || repeatsCaption(content.text, blocks, minIndex)
      : repeatsHeading(content.text, this.headingLevel, blocks, minIndex);
  }

  addText(content) {
    const { text } = content;
    if (this.isRedundant(content)) return;
    const mayHaveManyLines = text.length > 2 * MAX_CODE_LINE_COUNT && text.includes('\n');
    if (text.length > MAX_BLOCK_LENGTH || mayHaveManyLines) {
      this.addProseChunks(splitProse(content));
    } else {
      this.addTextBlock(content);
    }
  }

  addTextBlock(content) {
    const block = this.addBlock(this.textType, content);
    if (this.textType === 'heading') block.level = this.headingLevel;
  }

  addProseChunks(chunks) {
    this.moveAnchorsToChunks(chunks);
    this.addTextBlock(chunks[0]);
    for (const chunk of chunks.slice(1)) this.addBlock('paragraph', chunk).isContinuation = true;
  }

  addListing(content) {
    const chunks = splitCode(content);
    const columnCount = chunks.reduce((width, { text }) => Math.max(width, getLongestLineWidth(text)), 0);
    const listing = { id: this.nextGroupId++, chunkCount: chunks.length, columnCount };
    this.moveAnchorsToChunks(chunks);
    chunks.forEach((chunk, chunkIndex) => {
      const { endsLine } = chunk;
      Object.assign(this.addBlock('code', chunk), { direction: 'ltr', listing, chunkIndex, endsLine });
    });
  }

  moveAnchorsToChunks(chunks) {
    let chunkIndex = 0;
    for (const { anchor, offset } of this.pendingAnchors.splice(0)) {
      if (anchor.start !== this.blocks.length) continue;
      while (chunkIndex + 1 < chunks.length && chunks[chunkIndex + 1].offset <= offset + 1) chunkIndex += 1;
      anchor.start += chunkIndex;
      anchor.end = anchor.start + 1;
    }
  }

  /** Calls `render`, and returns all the text that it wrote as the content of one block. */
  captureContent(render, blockGap = Gap.LINE_BREAK) {
    this.isSingleBlock = true;
    this.blockGap = blockGap;
    render();
    this.isSingleBlock = false;
    return this.inline.take();
  }
}
