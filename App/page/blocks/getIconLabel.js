import { findDescendant, getTextContent } from '../tree/element';

const MAX_LABEL_LENGTH = 200;

function getOwnLabel(element) {
  const { name, attributes } = element;
  const label = name === 'title' ? getTextContent(element) : attributes['aria-label'] || attributes.alt;
  return (label || attributes.title || '').trim();
}

/** The accessible name of a link or a table cell that shows only an icon, or ''. */
export function getIconLabel(element) {
  const icon = findDescendant(element, (descendant) => getOwnLabel(descendant) !== '');
  const label =
    getOwnLabel(element) || getTextContent(element) || (icon === undefined ? '' : getOwnLabel(icon));
  return label.slice(0, MAX_LABEL_LENGTH);
}

/** '✓' or '✗' for the unlabelled tick or cross of a comparison table, else ''. */
export function getIconSymbol(element) {
  const hasIcon = (pattern) =>
    findDescendant(element, ({ attributes }) => pattern.test(`${attributes.class} ${attributes.src}`)) !==
    undefined;
  if (hasIcon(/(?:\b|_)(?:check(?:mark)?|tick)(?:\b|_)/i)) return '✓';
  return hasIcon(/(?:\b|_)(?:cross|times|xmark)(?:\b|_)/i) ? '✗' : '';
}
