import { NO_ATTRIBUTES } from '../tokenizer/readTag';
import { getKeyword } from '../tree/element';
import { BLOCK, FORMATTING, LINK, TABLE_PART } from '../tree/tags';
import { BlockWriter } from './BlockWriter';
import { findRedundantLinks } from './redundantText';
import { RENDERERS } from './renderers';
import { getVisibility } from './visibility';
import { Gap } from './wordBoundaries';

const NO_SECTIONS = Object.freeze([]);
const DIRECTIONS = ['ltr', 'rtl', 'auto'];

function renderChildren({ children }, writer) {
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    if (typeof child === 'string') writer.inline.addText(child);
    else renderElement(child, writer);
  }
}

function renderContent(element, writer) {
  const render = RENDERERS.get(element.name);
  if (render === undefined) renderChildren(element, writer);
  else render(element, writer, renderChildren);
}

function renderInline(element, writer) {
  const { inline } = writer;
  // `un<b>believ</b>able` is one word, while other elements may be laid out as boxes.
  const mayEndWord = (element.flags & (FORMATTING | LINK)) !== FORMATTING;
  if (element.attributes.id) writer.addAnchor(element.attributes.id);
  if (mayEndWord) inline.markElementStart();
  renderContent(element, writer);
  if (mayEndWord) inline.addGap(Gap.ELEMENT_END);
}

function appendSection(sections, section) {
  if (sections === NO_SECTIONS) return [section];
  sections.push(section);
  return sections;
}

function renderSection(element, writer, isCollapsed) {
  writer.endBlock();
  const { attributes } = element;
  const { blocks, direction, language, sections: siblings } = writer;
  const start = blocks.length;
  const anchor = attributes.id ? writer.addAnchor(attributes.id) : null;
  if (attributes.lang) writer.language = attributes.lang;
  if (attributes.dir && DIRECTIONS.includes(getKeyword(element, 'dir'))) {
    writer.direction = getKeyword(element, 'dir');
  }
  writer.sections = NO_SECTIONS;

  renderContent(element, writer);
  writer.endBlock();

  const end = blocks.length;
  if (end > start) {
    writer.sections = appendSection(siblings, { element, start, end, children: writer.sections });
    if (anchor !== null) anchor.end = end;
    if (isCollapsed) writer.closedRanges.push({ kind: 'hidden', start, end });
  } else {
    writer.sections = siblings;
  }
  writer.direction = direction;
  writer.language = language;
}

/** The short cells of a layout table's row share one paragraph, as they share one line on screen. */
function isInlineCell({ name, descendantFlags, textLength }) {
  return (name === 'td' || name === 'th') && !(descendantFlags & BLOCK) && textLength < 200;
}

function renderElement(element, writer) {
  const visibility =
    element.attributes === NO_ATTRIBUTES && element.name !== 'dialog'
      ? 'visible'
      : getVisibility(element, writer.inline.isPreformatted);
  if (visibility === 'visible') {
    const isBlock = (element.flags | element.descendantFlags) & BLOCK;
    if (isBlock && !(element.flags & TABLE_PART && isInlineCell(element)))
      renderSection(element, writer, false);
    else renderInline(element, writer);
  } else if (visibility === 'collapsed' && !writer.isSingleBlock) {
    renderSection(element, writer, true);
  }
}

/** Anchors after the last block point to that block. */
function clampAnchors(anchors, blockCount) {
  if (blockCount === 0) return [];
  return anchors.map((anchor) =>
    anchor.start < blockCount ? anchor : { name: anchor.name, start: blockCount - 1, end: blockCount },
  );
}

/**
 * Flattens the tree into blocks. `rootSection` tells which element produced which blocks, and
 * `closedRanges` which blocks the markup itself hides.
 *
 * @param {import('../tree/buildTree').Tree} tree
 */
export function buildBlocks({ root, links }) {
  const writer = new BlockWriter(findRedundantLinks(links));
  renderSection(root, writer, false);
  const { blocks, anchors, sections, closedRanges } = writer;
  const rootSection = sections[0] ?? { element: root, start: 0, end: 0, children: [] };
  return { blocks, anchors: clampAnchors(anchors, blocks.length), rootSection, closedRanges };
}
