import { createCookieJar } from './createCookieJar';
import { LoadError } from './LoadError';
import { parseDocument } from './parseDocument';
import { readDocument } from './readDocument';
import { sendRequest } from './sendRequest';
import { normalizeWebUrl, splitFragment } from './webUrl';

const MAX_REDIRECT_COUNT = 10;
const UTF8_BYTE_SEQUENCE = /[\xC2-\xF4][\x80-\xBF]+/g;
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
 * @property {string} encoding The document's character encoding, in which its forms are submitted.
 * @property {string} source The decoded document, which "Save for offline" stores.
 * @property {import('../page/pageModel').Page} page
 */

function readLocation(headers) {
  // A repeated header arrives comma-joined, and raw UTF-8 can arrive as one character per byte.
  const location = [...new Set(headers.get('location').split(', '))].join(', ');
  return location.replace(UTF8_BYTE_SEQUENCE, (bytes) => escape(bytes));
}

/** Makes one request. Returns `{ content }`, or `{ redirectUrl }`, which is null if it must not be followed. */
async function requestPage(url, cookieJar, { fetch, stopSignal, onProgress, parseHtml }) {
  const response = await sendRequest(url, { fetch, stopSignal, headers: cookieJar.getRequestHeaders(url) });
  const { status, headers } = response;
  const createRedirect = (location, baseUrl) => {
    cookieJar.storeCookies(url, headers);
    return { redirectUrl: normalizeWebUrl(location, baseUrl) };
  };

  if (REDIRECT_STATUSES.has(status) && headers.has('location')) {
    response.close();
    return createRedirect(readLocation(headers), url);
  }
  const decodedDocument = await readDocument(response, { url, onProgress }).finally(response.close);
  const page = parseDocument(decodedDocument, { url, parseHtml });
  if (page.refreshUrl !== null && page.blocks.length === 0)
    return createRedirect(page.refreshUrl, page.baseUrl);
  return { content: { ...decodedDocument, status, page } };
}

/** A redirect's target without a fragment takes that of the request (RFC 9110, section 10.2.2). */
function inheritFragment(targetUrl, url) {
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
    const { redirectUrl, content } = await requestPage(url, cookieJar, options);
    if (content) {
      assertHasContent(content, url);
      const loadMs = Math.round(performance.now() - startTime);
      return { ...content, finalUrl: url, requestCount: redirectCount + 1, loadMs };
    }
    if (redirectUrl === null) throw new LoadError('invalidRedirect', { url });
    url = inheritFragment(redirectUrl, url);
  }
  throw new LoadError('tooManyRedirects', { url: normalizeWebUrl(address) });
}
