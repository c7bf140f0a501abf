import { RunStyle } from '../pageModel';
import { getTextContent } from '../tree/element';
import { BLOCK, HEADING } from '../tree/tags';
import { getIconLabel } from './getIconLabel';

const INERT_HREF = /^(?:javascript|data|file|content|intent):/i;
const PERMALINK_TEXT = /^(?:[#¶§\u200b\ue000-\uf8ff]|🔗)?$/;
const NOTE_REFERENCE_NAME = /noteref|footnote|fnref/i;
const MAX_NOTE_REFERENCE_LENGTH = 6;
/** A link around blocks with more text than this is a card, which would be a wall of underlines. */
const MAX_UNDERLINED_CARD_LENGTH = 160;

function getLinkStyle({ attributes, descendantFlags, textLength }, href) {
  if (descendantFlags & HEADING || (descendantFlags & BLOCK && textLength > MAX_UNDERLINED_CARD_LENGTH)) {
    return RunStyle.PLAIN_LINK;
  }
  const isNoteReference =
    href[0] === '#' &&
    textLength <= MAX_NOTE_REFERENCE_LENGTH &&
    NOTE_REFERENCE_NAME.test(`${attributes.role} ${attributes.class} ${attributes.rel} ${attributes.id}`);
  return isNoteReference ? RunStyle.FOOTNOTE : 0;
}

/** The sign beside a heading that links to the heading itself. */
function isPermalink(link, href, writer) {
  if (link.textLength > 2 || !href.includes('#')) return false;
  return (link.textLength > 0 || writer.textType === 'heading') && PERMALINK_TEXT.test(getTextContent(link));
}

export function renderLink(element, writer, renderChildren) {
  const { attributes } = element;
  if (attributes.name) writer.addAnchor(attributes.name);
  const href = attributes.href?.trim();
  if (href === undefined || (href[0] !== 'h' && href[0] !== '/' && INERT_HREF.test(href))) {
    renderChildren(element, writer);
    return;
  }
  if (isPermalink(element, href, writer)) return;

  const { inline } = writer;
  const { link: outerLink, style, writeCount } = inline;
  const link = { href, hasMedia: false };
  inline.link = link;
  inline.style |= getLinkStyle(element, href);
  renderChildren(element, writer);
  const isBlank = inline.writeCount === writeCount && !link.hasMedia && !inline.isPreformatted;
  // An icon that links within the page is a script's button or a permalink.
  if (isBlank && href[0] !== '#' && !writer.redundantLinks.has(element)) {
    inline.addText(` ${getIconLabel(element)} `);
  }
  inline.link = outerLink;
  inline.style = style;
}

/** A frame set has no content of its own, so each frame becomes a link. */
export function renderFrame(element, writer, renderChildren) {
  const { src, title, name } = element.attributes;
  if (!src) return;
  renderLink(
    { ...element, attributes: { href: src }, children: [title || name || src] },
    writer,
    renderChildren,
  );
}
