import { getChildElements, getKeyword } from '../tree/element';

/** The width in pixels of a phone's column at twice the density. */
const TARGET_WIDTH = 720;

const SRCSET_CANDIDATE = /([^\s,]\S*[^\s,])(?:\s+([\d.]+)([wx]))?/g;

/** Returns `value` trimmed when a request could load it, else ''. */
export function getRequestUrl(value) {
  if (value === undefined) return '';
  const url = value.trim();
  const hasOtherScheme =
    url[0] !== 'h' && url[0] !== '/' && /^(?:(?:data|blob|about|javascript):|#)/i.test(url);
  return hasOtherScheme || url.includes('{') ? '' : url;
}

/** Picks the narrowest candidate that fills a phone's column, else the widest. */
function selectCandidate(srcset) {
  if (!srcset || srcset.startsWith('data:')) return '';
  let bestUrl = '';
  let bestWidth = 0;
  for (let match = SRCSET_CANDIDATE.exec(srcset); match !== null; match = SRCSET_CANDIDATE.exec(srcset)) {
    const width = match[3] === 'w' ? Number(match[2]) : (Number(match[2] ?? 1) * TARGET_WIDTH) / 2;
    if (bestWidth < TARGET_WIDTH ? width > bestWidth : width >= TARGET_WIDTH && width < bestWidth) {
      bestUrl = match[1];
      bestWidth = width;
    }
  }
  return getRequestUrl(bestUrl);
}

function getSrcsetSource({ attributes }) {
  return selectCandidate(attributes['data-srcset'] ?? attributes['data-lazy-srcset'] ?? attributes.srcset);
}

/** The one source that an element names, where a script's lazy source replaces the stand-in `src`. */
export function getDefaultSource({ attributes }) {
  const lazyUrl = getRequestUrl(
    attributes['data-src'] ??
      attributes['data-lazy-src'] ??
      attributes['data-original'] ??
      attributes['data-lazy'],
  );
  return lazyUrl.includes('/') || lazyUrl.includes('.') ? lazyUrl : getRequestUrl(attributes.src);
}

function getSourceElements(element) {
  return getChildElements(element).filter((child) => child.name === 'source');
}

function suitsPhone(source) {
  const minWidth = Number(/min-width:\s*(\d+)/.exec(getKeyword(source, 'media'))?.[1] ?? 0);
  const isForWideScreen = minWidth * (getKeyword(source, 'media').includes('em') ? 16 : 1) > 430;
  return !isForWideScreen && !/avif|jxl|dark/.test(getKeyword(source, 'type') + getKeyword(source, 'media'));
}

/** Returns the phone-sized source that the `source` children of a picture offer, or ''. */
export function getPictureSource(picture) {
  const source = getSourceElements(picture).find(suitsPhone);
  return source === undefined ? '' : getSrcsetSource(source);
}

/** Returns the phone-sized source of an img element, or ''. */
export function getImageSource(image) {
  return getSrcsetSource(image) || getDefaultSource(image);
}

/** Returns the source of a video or audio element, preferring formats that iOS plays too, or ''. */
export function getPlayerSource(player) {
  const urls = [player, ...getSourceElements(player)].map(getDefaultSource).filter((url) => url !== '');
  return urls.find((url) => !/\.(?:webm|og[agv])\b/i.test(url)) ?? urls[0] ?? '';
}
