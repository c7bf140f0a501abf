import { URL } from 'whatwg-url-minimum';

import { collapseWhitespace, getTextContent } from '../tree/element';

const MAX_METADATA_LENGTH = 1000;
const MAX_URL_LENGTH = 8192;
/** A refresh with a longer delay is a session timeout, and not a redirect. */
const MAX_REFRESH_DELAY_SECONDS = 30;
const FORUM_URL = /\/(?:forums?|threads?|comments|showthread|viewtopic)[/.]/i;
const REFRESH_TARGET = /^[\d.]+\s*[;,\s]\s*(?:url\s*=\s*)?(?:"([^"]*)|'([^']*)|(.*))/i;

function normalizeText(text) {
  return collapseWhitespace(text ?? '').slice(0, MAX_METADATA_LENGTH);
}

function isSvgPart(element) {
  return ['svg', 'symbol', 'g', 'defs'].includes(element.name);
}

function resolveUrl(href, baseUrl) {
  return href.length <= MAX_URL_LENGTH && URL.canParse(href, baseUrl) ? new URL(href, baseUrl).href : '';
}

function getBaseUrl(elements, documentUrl) {
  const base = elements.find(({ name, attributes }) => name === 'base' && attributes.href !== undefined);
  const baseUrl = base === undefined ? '' : resolveUrl(base.attributes.href, documentUrl);
  return /^https?:/.test(baseUrl) ? baseUrl : documentUrl;
}

/** Maps the name, property or http-equiv of each meta element to its first content. */
function getMetaContents(elements) {
  const contents = new Map();
  elements.forEach((element) => {
    if (element.name !== 'meta' || !element.attributes.content) return;
    const { property, name, 'http-equiv': header } = element.attributes;
    const key = (property || name || header || '').toLowerCase();
    if (!contents.has(key)) contents.set(key, element.attributes.content);
  });
  return contents;
}

function getRefreshUrl(content, baseUrl, documentUrl) {
  if (Number.parseFloat(content) > MAX_REFRESH_DELAY_SECONDS) return null;
  const match = REFRESH_TARGET.exec(collapseWhitespace(content ?? ''));
  const target = (match?.[1] ?? match?.[2] ?? match?.[3] ?? '').trim();
  // A refresh to the page's own address is a timed reload.
  return target === '' || resolveUrl(target, baseUrl) === documentUrl ? null : target;
}

/**
 * @param {import('../tree/buildTree').Tree} tree
 * @param {string} documentUrl
 */
export function readMetadata({ root, indexedElements }, documentUrl) {
  const contents = getMetaContents(indexedElements);
  const title = indexedElements.find(({ name, parent }) => name === 'title' && !isSvgPart(parent));
  const baseUrl = getBaseUrl(indexedElements, documentUrl);
  return {
    title: normalizeText(title && getTextContent(title)),
    socialTitle: normalizeText(contents.get('og:title') ?? contents.get('twitter:title')),
    description: normalizeText(contents.get('description') ?? contents.get('og:description')),
    language: root.attributes.lang?.trim() || null,
    baseUrl,
    refreshUrl: getRefreshUrl(contents.get('refresh'), baseUrl, documentUrl),
    isDeclaredArticle: contents.get('og:type')?.toLowerCase() === 'article',
    hasForumUrl: FORUM_URL.test(documentUrl),
    hasScripts: indexedElements.some(({ name }) => name === 'script'),
  };
}
