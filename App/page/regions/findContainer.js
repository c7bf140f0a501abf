import { TABLE_PART } from '../tree/tags';
import { containsIndex } from './layout';

const BODY_CLASS = /(?:article|entry|post|story|blog)[-_]*(?:body|content|text)/i;

/** A sibling of the same shape with this weight, and this share of a section's, continues its text. */
const MIN_TWIN_WEIGHT = 400;
const MIN_TWIN_SHARE = 0.15;

function getFirstClass({ attributes }) {
  return attributes.class?.split(' ', 1)[0];
}

function hasTwin(section, siblings, getWeight) {
  const minWeight = Math.max(MIN_TWIN_WEIGHT, MIN_TWIN_SHARE * getWeight(section));
  return siblings.some(
    (sibling) =>
      sibling !== section &&
      sibling.element.name === section.element.name &&
      getWeight(sibling) > minWeight &&
      getFirstClass(sibling.element) === getFirstClass(section.element),
  );
}

/** A list, listing, quote or data table is a part of a text, and never the whole. */
function isTextStructure({ element, end }, blocks) {
  const isDataTable = (element.flags & TABLE_PART) !== 0 && blocks[end - 1].type === 'tableRow';
  return isDataTable || ['ul', 'ol', 'dl', 'pre', 'blockquote'].includes(element.name);
}

function isDeclaredContent(section, headlineIndex) {
  const { name, attributes } = section.element;
  return (
    name === 'main' ||
    attributes.role === 'main' ||
    (name === 'article' && containsIndex(section, headlineIndex)) ||
    attributes.itemprop === 'articleBody' ||
    BODY_CLASS.test(attributes.class ?? '')
  );
}

/**
 * Descends from `section` for as long as one child holds most of the weight.
 *
 * @param {{ declared: number, headed: number, other: number, total: number }} minShares The share of
 *   its parent that a child needs when its markup declares it the content, when it holds the
 *   headline and otherwise, and the share of `section` that it needs in any case.
 */
export function findContainer(section, { headlineIndex, blocks }, measure, minShares) {
  const getWeight = ({ start, end }) =>
    measure({ start: Math.min(Math.max(start, headlineIndex), end), end });
  const minWeight = minShares.total * getWeight(section);
  let container = section;
  while (container.children.length > 0) {
    const { children } = container;
    const weights = children.map(getWeight);
    const weight = weights.reduce((first, second) => Math.max(first, second));
    const child = children[weights.indexOf(weight)];
    const hasHeadline = containsIndex(child, headlineIndex);
    const isLeaf = child.end - child.start < 2 || (!hasHeadline && isTextStructure(child, blocks));
    const undeclaredShare = hasHeadline ? minShares.headed : minShares.other;
    const minShare = isDeclaredContent(child, headlineIndex) ? minShares.declared : undeclaredShare;
    if (isLeaf || weight === 0 || weight < minWeight || weight < minShare * getWeight(container)) break;
    if (hasTwin(child, children, getWeight)) break;
    container = child;
  }
  return container;
}
