import { SCREEN_MARGIN } from '../../theme/tokens';
import { DEFAULT_SETTINGS, READING_WIDTH_RANGE } from '../settings/settingsSlice';

/**
 * @typedef {object} Typography
 * @property {string} familyId
 * @property {number} textSize The body font size. `Text` multiplies it by `fontScale` itself.
 * @property {number} fontScale The system text scale.
 * @property {number} em The body font size as drawn, for lengths that follow the text.
 * @property {number} columnWidth
 * @property {number} margin On each side of the column.
 *
 * @typedef {object} TextFormat
 * @property {string} familyId
 * @property {number} fontSize
 * @property {number} lineHeight
 * @property {boolean} isBold
 * @property {string} color A palette token.
 */

export const MONO_CHARACTER_WIDTH_EM = 0.6;
const PROSE_CHARACTER_WIDTH_EM = 0.47;
const MIN_MARGIN = 8;
const MAX_PHONE_MARGIN = 56;

const FORMAT_OPTIONS = {
  paragraph: { leading: 1.55 },
  summary: { leading: 1.35, isBold: true },
  caption: { scale: 0.85, leading: 1.4, color: 'textSecondary' },
  tableRow: { scale: 0.88, leading: 1.4 },
  code: { scale: 0.8, leading: 1.55, familyId: 'mono' },
};
const HEADING_SCALES = [1.75, 1.3, 1.15, 1, 1, 1];
const MIN_HEADING_LINE_WIDTH_EM = 9;
const MAX_HEADLINE_LENGTH = 160;
const CJK_EXTRA_LEADING = 0.2;
const CJK_LANGUAGE = /^(zh|ja)\b/i;
// Hebrew, Arabic, the scripts of South Asia, Thai and Korean.
const UNBUNDLED_SCRIPT = /^.{0,16}[\u0590-\u0eff\uac00-\ud7a3]/;
const CJK_TEXT = /[\u3040-\u30ff\u4e00-\u9fff]{8}/;

/** A phone is narrower than most reading widths, so there the setting moves the margins around their default. */
function getPhoneMargin(readingWidth) {
  const defaultWidth = DEFAULT_SETTINGS.readingWidth;
  const [limitWidth, limitMargin] =
    readingWidth < defaultWidth
      ? [READING_WIDTH_RANGE.min, MAX_PHONE_MARGIN]
      : [READING_WIDTH_RANGE.max, MIN_MARGIN];
  const progress = (readingWidth - defaultWidth) / (limitWidth - defaultWidth);
  return SCREEN_MARGIN + (limitMargin - SCREEN_MARGIN) * progress;
}

/** @returns {Typography} */
export function createTypography({ familyId, textSize, readingWidth, fontScale, viewportWidth }) {
  const em = textSize * fontScale;
  const characterWidth = em * (familyId === 'mono' ? MONO_CHARACTER_WIDTH_EM : PROSE_CHARACTER_WIDTH_EM);
  const centeringMargin = (viewportWidth - readingWidth * characterWidth) / 2;
  const margin = Math.round(Math.max(getPhoneMargin(readingWidth), centeringMargin));
  return { familyId, textSize, fontScale, em, margin, columnWidth: viewportWidth - 2 * margin };
}

function isCjk({ language, text }) {
  return CJK_LANGUAGE.test(language ?? '') || CJK_TEXT.test(text);
}

/** Headings shrink where large text would break their words, and where a page marks up a paragraph as one. */
function getHeadingScale({ level, text }, { columnWidth, em }) {
  if (text.length > MAX_HEADLINE_LENGTH) return 1;
  return Math.max(1, Math.min(HEADING_SCALES[level - 1], columnWidth / em / MIN_HEADING_LINE_WIDTH_EM));
}

/** @returns {TextFormat} `scale` multiplies the body size, and `leading` the resulting size. */
export function createTextFormat({ familyId, textSize }, { scale = 1, leading, ...overrides }) {
  const fontSize = textSize * scale;
  return {
    familyId,
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    isBold: false,
    color: 'text',
    ...overrides,
  };
}

function getFormatOptions(block, typography) {
  if (block.type !== 'heading') return FORMAT_OPTIONS[block.type] ?? FORMAT_OPTIONS.paragraph;
  const scale = getHeadingScale(block, typography);
  return { scale, leading: scale > 1 ? 1.2 : 1.35, isBold: true };
}

/** @returns {TextFormat} */
export function getTextFormat(block, typography) {
  const options = getFormatOptions(block, typography);
  const hasCjkText = block.type !== 'code' && isCjk(block);
  // The bundled fonts lack these scripts, and a fallback font would lose the bold and italic faces.
  const familyId = hasCjkText || UNBUNDLED_SCRIPT.test(block.text) ? 'system' : typography.familyId;
  const leading = options.leading + (hasCjkText ? CJK_EXTRA_LEADING : 0);
  return createTextFormat(typography, { familyId, ...options, leading });
}
