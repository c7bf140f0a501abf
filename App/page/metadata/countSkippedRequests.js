import { getKeyword } from '../tree/element';
import { getDefaultSource, getImageSource, getPlayerSource, getRequestUrl } from './mediaSources';

const PRELOAD_KINDS = new Map([
  ['font', 'fonts'],
  ['style', 'stylesheets'],
  ['script', 'scripts'],
  ['image', 'images'],
  ['video', 'media'],
  ['audio', 'media'],
]);

function getLinkKind(link) {
  const relations = getKeyword(link, 'rel').split(' ');
  if (relations.includes('stylesheet')) return 'stylesheets';
  if (relations.includes('modulepreload')) return 'scripts';
  if (relations.includes('font')) return 'fonts';
  if (!relations.includes('preload') && !relations.includes('prefetch')) return null;
  return PRELOAD_KINDS.get(getKeyword(link, 'as')) ?? 'other';
}

/** Returns the kind of resource that `element` loads, and a key that is '' when it loads none. */
function getResource(element) {
  const { name, attributes, parent } = element;
  switch (name) {
    case 'img':
    case 'amp-img': {
      const url = getDefaultSource(element) || getImageSource(element);
      return { kind: 'images', key: url === '' && parent.name === 'picture' ? parent : url };
    }
    case 'script':
      return { kind: 'scripts', key: getRequestUrl(attributes.src) };
    case 'link':
      return { kind: getLinkKind(element), key: getRequestUrl(attributes.href) };
    case 'video':
    case 'audio':
      return { kind: 'media', key: getPlayerSource(element) };
    case 'iframe':
    case 'frame':
    case 'embed':
    case 'object':
      return { kind: 'other', key: getDefaultSource(element) || getRequestUrl(attributes.data) };
    default:
      return null;
  }
}

/**
 * Counts each resource once, however many sources it lists and however often the page names it.
 *
 * @param {import('../tree/element').Element[]} elements
 * @returns {import('../pageModel').SkippedCounts}
 */
export function countSkippedRequests(elements) {
  const counts = { images: 0, scripts: 0, stylesheets: 0, fonts: 0, media: 0, other: 0 };
  const countedKeys = new Set(['']);
  elements.forEach((element) => {
    const resource = getResource(element);
    if (!resource?.kind || countedKeys.has(resource.key)) return;
    countedKeys.add(resource.key);
    counts[resource.kind] += 1;
  });
  return counts;
}
