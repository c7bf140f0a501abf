import { MAX_BLOCK_LENGTH, RunStyle } from '../pageModel';
import { getTextContent } from '../tree/element';
import { BLOCK, LINK } from '../tree/tags';
import { convertToScriptCharacters, getScriptPrefix, hasScriptCharacters } from './scriptText';
import { Gap } from './wordBoundaries';

/** Longer text in a heading element is body text, from a missing end tag or chosen for its size. */
const MAX_HEADING_LENGTH = 400;
/** Longer text in `sup` or `sub` is small print. */
const MAX_SCRIPT_LENGTH = 24;

export function createStyleRenderer(styleFlag) {
  return function renderStyled(element, writer, renderChildren) {
    const { inline } = writer;
    const { style } = inline;
    if (!inline.isPreformatted) inline.style |= styleFlag;
    renderChildren(element, writer);
    inline.style = style;
  };
}

const renderSmall = createStyleRenderer(RunStyle.SMALL);

function renderAsType(textType, element, writer, renderChildren) {
  const outerType = writer.textType;
  writer.textType = textType;
  renderChildren(element, writer);
  writer.endBlock();
  writer.textType = outerType;
}

export function renderHeading(element, writer, renderChildren) {
  const { inline } = writer;
  const { style } = inline;
  inline.style &= ~RunStyle.PLAIN_LINK;
  writer.headingLevel = Number(element.name[1]);
  renderAsType(
    element.textLength > MAX_HEADING_LENGTH ? 'paragraph' : 'heading',
    element,
    writer,
    renderChildren,
  );
  inline.style = style;
}

export function renderCaption(element, writer, renderChildren) {
  renderAsType('caption', element, writer, renderChildren);
}

export function renderBlockQuote(element, writer, renderChildren) {
  writer.quoteDepth += 1;
  renderChildren(element, writer);
  writer.endBlock();
  writer.quoteDepth -= 1;
}

export function renderInlineQuote(element, writer, renderChildren) {
  renderChildren({ children: ['“', ...element.children, '”'] }, writer);
}

export function renderLineBreak(element, writer) {
  const { inline } = writer;
  if (inline.isPreformatted) inline.write('\n');
  else if (writer.textType === 'heading') inline.addGap(Gap.SPACE);
  else if (inline.gap === Gap.LINE_BREAK) writer.endBlock();
  else inline.addGap(Gap.LINE_BREAK);
}

export function renderRule(element, writer) {
  const previousType = writer.blocks[writer.blocks.length - 1]?.type ?? 'rule';
  if (previousType !== 'rule' && writer.marker === null && !writer.isSingleBlock) writer.addBlock('rule');
}

export function renderRubyText(element, writer, renderChildren) {
  if (element.textLength === 0) return;
  writer.inline.gap = Gap.NONE;
  renderSmall({ children: [`(${getTextContent(element)})`] }, writer, renderChildren);
}

/** Only a declarative shadow root is shown without scripts. */
export function renderTemplate(element, writer, renderChildren) {
  if (element.attributes.shadowrootmode !== undefined) renderChildren(element, writer);
}

export function renderScriptText(element, writer, renderChildren) {
  const { inline } = writer;
  const { name: script, textLength, descendantFlags } = element;
  if (textLength === 0 || textLength > MAX_SCRIPT_LENGTH || descendantFlags & BLOCK) {
    renderChildren(element, writer);
    return;
  }
  const { style, convertText } = inline;
  const isReference = inline.link !== null || (descendantFlags & LINK) !== 0;
  const removeBrackets = (text) => (isReference ? text.replace(/[[\]]/g, '') : text);
  const text = getTextContent(element);
  if (isReference) inline.style |= RunStyle.FOOTNOTE;

  if (hasScriptCharacters(removeBrackets(text), script)) {
    inline.convertText = (part) => convertToScriptCharacters(removeBrackets(part), script);
    renderChildren(element, writer);
  } else if (isReference || text.startsWith('[')) {
    renderSmall(element, writer, renderChildren);
  } else {
    renderChildren({ children: [getScriptPrefix(script), ...element.children, ')'] }, writer);
  }
  inline.style = style;
  inline.convertText = convertText;
}

export function renderDetails(element, writer, renderChildren) {
  const summary = element.children.find((child) => child.name === 'summary');
  if (summary === undefined || element.attributes.open !== undefined || writer.isSingleBlock) {
    renderChildren(element, writer);
    return;
  }
  const content = writer.captureContent(() => renderChildren({ children: [summary] }, writer));
  const canBeRow = content.text !== '' && content.text.length <= MAX_BLOCK_LENGTH;
  if (canBeRow) writer.addBlock('paragraph', content);
  else if (content.text !== '') writer.addText(content);

  const start = writer.blocks.length;
  renderChildren({ children: element.children.filter((child) => child !== summary) }, writer);
  writer.endBlock();
  const end = writer.blocks.length;
  if (end > start) writer.closedRanges.push({ kind: canBeRow ? 'details' : 'hidden', start, end });
}
