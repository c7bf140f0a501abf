// These functions take URLs from `normalizeWebUrl`, which have a punycode host, no credentials and a path. Lists call
// them for every row, so they slice the text instead of parsing it again.

function getHostRange(url) {
  const start = url.indexOf('//') + 2;
  return [start, url.indexOf('/', start)];
}

/** Returns the exact host, with its port. */
export function getHost(url) {
  return url.slice(...getHostRange(url));
}

/** Returns the host without a leading `www.`. */
export function getDisplayHost(url) {
  return getHost(url).replace(/^www\./, '');
}

/** Returns everything after the host, or '' for a site's root. */
export function getDisplayPath(url) {
  const [, hostEnd] = getHostRange(url);
  const path = url.slice(hostEnd);
  return path === '/' ? '' : path;
}

export function isSecureUrl(url) {
  return url.startsWith('https:');
}

/** Returns the title of a page, or its host if it has none. */
export function getPageName({ title, url }) {
  return title || getDisplayHost(url);
}
