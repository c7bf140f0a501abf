import { decodeUrlPart } from './decodeUrlPart';

/**
 * @param {import('./pageModel').Page} page
 * @param {string} fragment A URL fragment without its '#', percent-encoded or not.
 * @returns {import('./pageModel').Anchor | undefined}
 */
export function findAnchor(page, fragment) {
  const decodedFragment = decodeUrlPart(fragment);
  return page.anchors.find(({ name }) => name === fragment || name === decodedFragment);
}
