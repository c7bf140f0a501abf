import { RunStyle } from '../../../page/pageModel';
import { getFontStyle } from '../../../theme/fonts';
import { CURRENT_MATCH_COLORS } from '../../../theme/palettes';

const INLINE_CODE_SCALE = 0.85;
const RUBY_SCALE = 0.65;
const UNDERLINE_ALPHA = '66';

/** Returns the style of a whole text. iOS takes the paragraph's direction from `writingDirection`. */
export function getTextStyle({ familyId, fontSize, lineHeight, isBold, color }, colors, direction) {
  return {
    ...getFontStyle(familyId, { isBold }),
    fontSize,
    lineHeight,
    color: colors[color],
    direction,
    writingDirection: direction,
  };
}

function getFaceStyle(style, format) {
  if (!(style & (RunStyle.BOLD | RunStyle.ITALIC | RunStyle.CODE))) return null;
  return getFontStyle(style & RunStyle.CODE ? 'mono' : format.familyId, {
    isBold: format.isBold || Boolean(style & RunStyle.BOLD),
    isItalic: Boolean(style & RunStyle.ITALIC),
  });
}

function getLinkStyle({ style, href }, { colors, underlinesLinks }) {
  if (href === null || style & RunStyle.PLAIN_LINK) return null;
  if (!underlinesLinks || style & RunStyle.FOOTNOTE) return { color: colors.link };
  return {
    color: colors.link,
    textDecorationLine: 'underline',
    textDecorationColor: colors.link + UNDERLINE_ALPHA,
  };
}

function getHighlightStyle({ style, highlight }, colors) {
  if (highlight?.selectionId) {
    return { color: CURRENT_MATCH_COLORS.text, backgroundColor: CURRENT_MATCH_COLORS.background };
  }
  return highlight || style & RunStyle.MARK
    ? { color: colors.text, backgroundColor: colors.highlight }
    : null;
}

function getInlineCodeStyle({ format, colors }) {
  // In monospaced text the face alone would not mark the code.
  if (format.familyId === 'mono') return { backgroundColor: colors.fill };
  return { fontSize: format.fontSize * INLINE_CODE_SCALE };
}

/**
 * Returns the styles that set a segment apart from the text around it. Plain text has none.
 *
 * @param {import('./splitText').Segment} segment
 * @param {{ format: import('../typography').TextFormat, colors: object, underlinesLinks: boolean }} appearance
 */
export function getSegmentStyles(segment, appearance) {
  const { style } = segment;
  const { format, colors } = appearance;
  return [
    getFaceStyle(style, format),
    style & RunStyle.CODE && getInlineCodeStyle(appearance),
    style & RunStyle.SMALL && { fontSize: format.fontSize * RUBY_SCALE, color: colors.textSecondary },
    getLinkStyle(segment, appearance),
    style & RunStyle.STRIKETHROUGH && { textDecorationLine: 'line-through' },
    getHighlightStyle(segment, colors),
  ].filter(Boolean);
}
