import { BLOCK, HEADING, LINK, MATH } from '../tree/tags';

const HIDING_STYLE = /(?:^|[;\s])(?:display\s*:\s*none|visibility\s*:\s*hidden)/i;
const PANEL_NAME = /tab|accordion|panel|collaps|answer|faq|spoiler|toggle/i;
/** Hidden text this long is content that a script would reveal, and not a status message. */
const MIN_PANEL_LENGTH = 120;
const MAX_HIDDEN_LABEL_LENGTH = 40;
const MAX_INITIALS_LENGTH = 2;
const MAX_ANNOTATION_LENGTH = 1000;

// Text for screen readers, ligature names of icon fonts, and tooltips.
const ANNOTATION_CLASS =
  /sr-only|visually-?hidden|screen-?reader|show-for-sr|offscreen|material-(?:icons|symbols)|(?:tooltip|popover|rollover|hovercard)[-_]*(?:text|content|body|block)/i;
const LINE_NUMBER_CLASS =
  /(?:^|[\s_-])(?:line-?nos?|line-?num(?:ber)?|line-numbers-rows|lnt?|gutter)(?:\s|$)/i;

const HIDING_CLASS = /(?:^|\s)(?:hidden|hide|is-hidden|d-none)(?:\s|$)/;
const RESPONSIVE_DISPLAY_CLASS = /(?::|\bd-\w\w-)(?:block|flex|grid|inline|table)/;

/** Whether `className` holds a utility class that hides an element at every screen size. */
export function hasHidingClass(className) {
  const mayHide = className.includes('hid') || className.includes('d-none');
  return mayHide && HIDING_CLASS.test(className) && !RESPONSIVE_DISPLAY_CLASS.test(className);
}

function isHidden({ hidden, style }) {
  return hidden !== undefined || (style !== undefined && HIDING_STYLE.test(style));
}

function isPanel(element) {
  const { attributes, textLength, descendantFlags } = element;
  if (textLength >= MIN_PANEL_LENGTH) return true;
  if (textLength === 0 || !((element.flags | descendantFlags) & BLOCK)) return false;
  return (
    (descendantFlags & (HEADING | LINK)) !== 0 ||
    attributes.hidden === 'until-found' ||
    attributes['aria-labelledby'] !== undefined ||
    PANEL_NAME.test(`${attributes.role} ${attributes.class} ${attributes.id}`)
  );
}

/** Formulas come as MathML for screen readers, beside an image or styled spans for the eye. */
function isFormulaFallback(element) {
  const { parent } = element;
  return (
    (parent?.descendantFlags & (MATH | BLOCK)) === MATH &&
    !((element.flags | element.descendantFlags) & MATH) &&
    element.attributes['aria-hidden'] === 'true'
  );
}

function isAnnotation({ name, flags, descendantFlags, attributes, textLength }, isPreformatted) {
  const className = attributes.class;
  if (className === undefined || textLength === 0) return false;
  if (isPreformatted || name === 'td') return LINE_NUMBER_CLASS.test(className);
  if (textLength <= MAX_INITIALS_LENGTH && className.includes('avatar')) return true;
  const isInline = !(flags & LINK || (flags | descendantFlags) & BLOCK);
  if (!isInline || textLength > MAX_ANNOTATION_LENGTH) return false;
  return (
    ANNOTATION_CLASS.test(className) || (textLength < MAX_HIDDEN_LABEL_LENGTH && hasHidingClass(className))
  );
}

/**
 * @param {import('../tree/element').Element} element
 * @param {boolean} isPreformatted Whether `element` is inside a code listing.
 * @returns {'visible' | 'collapsed' | 'omitted'}
 */
export function getVisibility(element, isPreformatted) {
  if (isFormulaFallback(element)) return 'omitted';
  if (((element.flags | element.descendantFlags) & (MATH | BLOCK)) === MATH) return 'visible';
  if (isHidden(element.attributes)) return isPanel(element) ? 'collapsed' : 'omitted';
  if (element.name === 'dialog' && element.attributes.open === undefined) return 'collapsed';
  return isAnnotation(element, isPreformatted) ? 'omitted' : 'visible';
}
