import { BLOCK } from '../tree/tags';
import { renderCaption } from './renderText';
import { sliceContent } from './splitContent';
import { Gap } from './wordBoundaries';

const LINE_CLASS = /(?:^|\s)(?:(?:code|token|ec|cm)-)?line(?:\s|$)/;
const MAX_CAPTION_LENGTH = 400;

/** Removes the line end after `<pre>` and the white space before `</pre>`. */
function trimListing(content) {
  return sliceContent(content, content.text[0] === '\n' ? 1 : 0, content.text.trimEnd().length);
}

export function renderListing(element, writer, renderChildren) {
  if (writer.isSingleBlock) {
    renderChildren(element, writer);
    return;
  }
  writer.inline.isPreformatted = true;
  const content = trimListing(writer.captureContent(() => renderChildren(element, writer)));
  writer.inline.isPreformatted = false;
  writer.addListing(content);
}

/** Syntax highlighters wrap each line in an element, with or without line ends between them. */
function renderCodeLine(element, writer, renderChildren) {
  const { inline } = writer;
  const followsLine = inline.gap === Gap.LINE_BREAK;
  const isLineOpen = inline.text !== '' && !inline.lastText.endsWith('\n');
  if (isLineOpen || (followsLine && writer.blankLineWriteCount === inline.writeCount)) inline.write('\n');

  const { writeCount } = inline;
  renderChildren(element, writer);
  if (inline.writeCount === writeCount && inline.text !== '') writer.blankLineWriteCount = writeCount;
  inline.addGap(Gap.LINE_BREAK);
}

/** A div or span, which only its class can make a line of code or a caption. */
export function renderContainer(element, writer, renderChildren) {
  const className = element.attributes.class ?? '';
  const isBlock = (element.flags & BLOCK) !== 0;
  if (writer.inline.isPreformatted && (isBlock || LINE_CLASS.test(className))) {
    renderCodeLine(element, writer, renderChildren);
  } else if (isBlock && element.textLength <= MAX_CAPTION_LENGTH && className.includes('caption')) {
    renderCaption(element, writer, renderChildren);
  } else {
    renderChildren(element, writer);
  }
}
