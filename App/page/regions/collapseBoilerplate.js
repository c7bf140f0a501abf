import { HEADING } from '../tree/tags';
import { getLandmarkKind, getNamedKind } from './classifyElement';

const FORUM_TYPE = /schema\.org\/(?:DiscussionForumPosting|QAPage)/i;

function containsIndex({ start, end }, index) {
  return index >= start && index < end;
}

function isDiscussion(section) {
  const { itemtype } = section.element.attributes;
  if (itemtype !== undefined && FORUM_TYPE.test(itemtype)) return true;
  for (let index = 0; index < section.children.length; index += 1) {
    if (isDiscussion(section.children[index])) return true;
  }
  return false;
}

export function collapseBoilerplate(layout) {
  const { rootSection, totals, kinds, headlineIndex, blocks } = layout;
  const pageProseLength = totals.getProseLength(rootSection);
  const cache = new Map();
  layout.isDiscussion = isDiscussion(rootSection);
  let keepsComments = layout.isDiscussion;

  function getKind(section) {
    const { element } = section;
    if (containsIndex(section, headlineIndex)) return null;
    const landmarkKind = getLandmarkKind(element);
    let kind = landmarkKind;
    if (kind === null && !(element.flags & HEADING)) kind = getNamedKind(element, cache);
    if (kind === null) return element.name === 'header' && section.end <= headlineIndex ? 'menu' : null;
    const proseLength = totals.getProseLength(section);
    if (kind === 'comments') {
      const leadLength = totals.getProseLength({ start: Math.max(headlineIndex, 0), end: section.start });
      if ((proseLength > 0 && leadLength < 500) || pageProseLength < 200) keepsComments = true;
      return keepsComments ? null : kind;
    }
    const share = landmarkKind ? 0.7 : 0.4;
    return proseLength > pageProseLength * share && proseLength > 400 ? null : kind;
  }

  function visit({ children }) {
    for (let index = 0; index < children.length; index += 1) {
      const section = children[index];
      const kind = getKind(section);
      if (kind === null) visit(section);
      else {
        kinds.fill(kind, section.start, section.end);
      }
    }
  }
  visit(rootSection);
}
