import { createCookieJar } from './createCookieJar';
import { LoadError } from './LoadError';
import { parseDocument } from './parseDocument';
import { readDocument } from './readDocument';
import { sendRequest } from './sendRequest';
import { normalizeWebUrl, splitFragment } from './webUrl';

const MAX_REDIRECT_COUNT = 10;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

/**
 * @typedef {object} PageLoad
 * @property {string} finalUrl
 * @property {number} status
 * @property {number} requestCount One, plus one for each redirect.
 * @property {number} byteCount Size of the document after decompression.
 * @property {number} loadMs
 * @property {'sizeLimit' | 'interrupted' | 'stopped' | null} truncation Why only a part of the document arrived.
 * @property {'html' | 'text'} format
 * @property {string} source The decoded document, which "Save for offline" stores.
 * @property {import('../page/pageModel').Page} page
 */

/** Makes one request. Returns `{ location }` for a redirect, else `{ content }`. */
async function requestPage(url, cookieJar, { fetch, stopSignal, onProgress, parseHtml }) {
  const response = await sendRequest(url, { fetch, stopSignal, headers: cookieJar.getRequestHeaders(url) });
  const { status, headers } = response;
  const createRedirect = (location) => {
    cookieJar.storeCookies(url, headers);
    return { location };
  };

  if (REDIRECT_STATUSES.has(status) && headers.has('location')) {
    response.close();
    return createRedirect(headers.get('location'));
  }
  const decodedDocument = await readDocument(response, { url, onProgress }).finally(response.close);
  const page = parseDocument(decodedDocument, { url, parseHtml });
  if (page.refreshUrl !== null && page.blocks.length === 0) return createRedirect(page.refreshUrl);
  return { content: { ...decodedDocument, status, page } };
}

function resolveRedirect(location, url) {
  const targetUrl = normalizeWebUrl(location, url);
  if (targetUrl === null) throw new LoadError('invalidRedirect', { url });
  // A target without a fragment inherits the fragment of the request (RFC 9110, section 10.2.2).
  const { fragment } = splitFragment(url);
  return fragment === null || targetUrl.includes('#') ? targetUrl : `${targetUrl}#${fragment}`;
}

function assertHasContent({ page, status, truncation }, url) {
  if (page.blocks.length > 0) return;
  if (truncation === 'stopped') throw new LoadError('stopped', { url });
  if (truncation === 'interrupted') throw new LoadError('connection', { url });
  if (status >= 400) throw new LoadError('httpStatus', { url, status });
  if (!page.needsScripts) throw new LoadError('emptyPage', { url });
}

/**
 * Loads a page with one request, plus one for each redirect. Aborting `options.stopSignal` ends the download and
 * keeps what has arrived. `options.onProgress` receives an estimate from 0 to 1.
 *
 * @param {string} address
 * @param {{ fetch: Function, stopSignal?: AbortSignal, onProgress?: Function, parseHtml?: Function }} options
 * @returns {Promise<PageLoad>}
 * @throws {LoadError}
 */
export async function loadPage(address, options) {
  let url = normalizeWebUrl(address);
  if (url === null) throw new LoadError('invalidAddress', { url: address });
  const startTime = performance.now();
  const cookieJar = createCookieJar();

  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const { location, content } = await requestPage(url, cookieJar, options);
    if (content) {
      assertHasContent(content, url);
      const loadMs = Math.round(performance.now() - startTime);
      return { ...content, finalUrl: url, requestCount: redirectCount + 1, loadMs };
    }
    url = resolveRedirect(location, url);
  }
  throw new LoadError('tooManyRedirects', { url: normalizeWebUrl(address) });
}
