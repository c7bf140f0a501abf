import { URL } from 'whatwg-url-minimum';

export const MAX_URL_LENGTH = 8192;

// On Android, expo/fetch reads any URL with this prefix from the local file system.
const LOCAL_FILE_PREFIX = 'http://filesystem.local';
const FORBIDDEN_URI_CHARACTERS = /[[\]|{}^`\\]|%(?![\da-f]{2})/gi;
const WEB_PROTOCOLS = new Set(['http:', 'https:']);
const BLOCKED_PROTOCOLS = new Set([
  'javascript:',
  'vbscript:',
  'data:',
  'blob:',
  'about:',
  'file:',
  'content:',
  'intent:',
]);

function parseUrl(text, baseUrl) {
  if (text.length > MAX_URL_LENGTH) return null;
  try {
    return new URL(text, baseUrl);
  } catch {
    return null;
  }
}

/** Returns the absolute http or https URL of `text`, without credentials, or null if it must not be requested. */
export function normalizeWebUrl(text, baseUrl) {
  const url = parseUrl(text, baseUrl);
  if (url === null || !WEB_PROTOCOLS.has(url.protocol)) return null;
  url.username = '';
  url.password = '';
  const { href } = url;
  return href.startsWith(LOCAL_FILE_PREFIX) || href.length > MAX_URL_LENGTH ? null : href;
}

/**
 * Resolves a page's link. A `web` link opens in Pilcrow and an `external` one in another app.
 *
 * @returns {{ kind: 'web' | 'external', url: string } | null} Null for a link that goes nowhere.
 */
export function resolveLink(href, baseUrl) {
  const webUrl = normalizeWebUrl(href, baseUrl);
  if (webUrl !== null) return { kind: 'web', url: webUrl };
  const url = parseUrl(href, baseUrl);
  if (url === null || WEB_PROTOCOLS.has(url.protocol) || BLOCKED_PROTOCOLS.has(url.protocol)) return null;
  return { kind: 'external', url: url.href };
}

/** Splits a normalized URL at its `#`. `fragment` is null when there is none. */
export function splitFragment(url) {
  const hashIndex = url.indexOf('#');
  if (hashIndex === -1) return { documentUrl: url, fragment: null };
  return { documentUrl: url.slice(0, hashIndex), fragment: url.slice(hashIndex + 1) };
}

/**
 * Returns a normalized URL as it is handed to native code: without its fragment, and with the characters escaped that
 * RFC 3986 forbids. iOS would otherwise escape the whole URL again, turning `%20` into `%2520`.
 */
export function getRequestUrl(url) {
  const { documentUrl } = splitFragment(url);
  const pathStart = documentUrl.indexOf('/', 'https://'.length);
  const path = documentUrl.slice(pathStart).replace(FORBIDDEN_URI_CHARACTERS, encodeURIComponent);
  return documentUrl.slice(0, pathStart) + path;
}
