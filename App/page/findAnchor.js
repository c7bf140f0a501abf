function decodeFragment(fragment) {
  try {
    return decodeURIComponent(fragment);
  } catch {
    // A stray '%' is part of the name.
    return fragment;
  }
}

/**
 * @param {import('./pageModel').Page} page
 * @param {string} fragment A URL fragment without its '#', percent-encoded or not.
 * @returns {import('./pageModel').Anchor | undefined}
 */
export function findAnchor(page, fragment) {
  const decodedFragment = decodeFragment(fragment);
  return page.anchors.find(({ name }) => name === fragment || name === decodedFragment);
}
