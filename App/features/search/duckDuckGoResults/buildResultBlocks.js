import { URL, URLSearchParams } from 'whatwg-url-minimum';
import { getDisplayHost, getDisplayPath, getHost } from '../../../network/displayUrl';
import { normalizeWebUrl } from '../../../network/webUrl';
import { buildBlocks } from '../../../page/blocks/buildBlocks';
import { detectDirection } from '../../../page/blocks/textMetrics';
import { decodeUrlPart } from '../../../page/decodeUrlPart';
import { findDescendant, getChildElements, getKeyword, getTextContent } from '../../../page/tree/element';

/**
 * Blocks that only DuckDuckGo's pages have, beside those of the page model.
 *
 * @typedef {import('../../../page/pageModel').BlockBase} BlockBase
 * @typedef {BlockBase & { type: 'searchResult', result: SearchResult }} SearchResultBlock Its `text` holds the
 *   address, the title and the snippet, one on each line.
 * @typedef {BlockBase & { type: 'moreResults', href: string }} MoreResultsBlock
 * @typedef {BlockBase & { type: 'searchFailure', reason: 'noResults' | 'botCheck', query: string }} SearchFailureBlock
 *
 * @typedef {object} SearchResult
 * @property {string} url
 * @property {string} address
 * @property {string} title
 * @property {{ text: string, runs: import('../../../page/pageModel').Run[] }} snippet The query's words are bold.
 */

const SEARCH_PATH = '/html/';

export function isDuckDuckGoUrl(url) {
  return /^(html\.|www\.)?duckduckgo\.com$/.test(getHost(url));
}

const hasClass = (element, className) => element.attributes.class?.split(/\s+/).includes(className) ?? false;
const findByClass = (root, className) => findDescendant(root, (element) => hasClass(element, className));
const findById = (root, id) => findDescendant(root, (element) => element.attributes.id === id);

/** Returns the outermost descendants that satisfy `predicate`. */
function findOutermostDescendants(root, predicate) {
  return getChildElements(root).flatMap((child) =>
    predicate(child) ? [child] : findOutermostDescendants(child, predicate),
  );
}

function createBlock(type, fields) {
  const base = {
    text: '',
    runs: [],
    indentDepth: 0,
    marker: null,
    quoteDepth: 0,
    direction: 'ltr',
    language: null,
  };
  return { type, ...base, ...fields };
}

/** Returns the web URL that `href` leads to, without the hop through DuckDuckGo's `/l/?uddg=` redirect, or null. */
function unwrapLink(href, pageUrl) {
  const url = normalizeWebUrl(href, pageUrl);
  if (url === null || !isDuckDuckGoUrl(url)) return url;
  const { pathname, searchParams } = new URL(url);
  return pathname === '/l/' && searchParams.has('uddg') ? normalizeWebUrl(searchParams.get('uddg')) : url;
}

function readBlocks(element) {
  return element ? buildBlocks({ root: element, links: [] }).blocks : [];
}

function readSnippet(resultElement) {
  const [block] = readBlocks(findByClass(resultElement, 'result__snippet'));
  // The whole result is one link.
  return {
    text: block?.text ?? '',
    runs: block?.runs.filter((run) => run.style !== 0).map((run) => ({ ...run, href: null })) ?? [],
  };
}

function readResult(element, pageUrl) {
  const link = findByClass(element, 'result__a');
  const url = link?.attributes.href ? unwrapLink(link.attributes.href, pageUrl) : null;
  if (url === null || hasClass(element, 'result--ad')) return [];
  const address = getDisplayHost(url) + decodeUrlPart(getDisplayPath(url)).replace(/\/$/, '');
  const title = getTextContent(link);
  const snippet = readSnippet(element);
  const text = [address, title, snippet.text].join('\n');
  return [
    createBlock('searchResult', {
      text,
      direction: detectDirection(title),
      result: { url, address, title, snippet },
    }),
  ];
}

/** Returns the text blocks of the spelling suggestion and the instant answer. */
function readHints(root, pageUrl) {
  const unwrapRun = (run) => ({ ...run, href: run.href && unwrapLink(run.href, pageUrl) });
  return [findById(root, 'did_you_mean'), findByClass(root, 'zci')]
    .flatMap(readBlocks)
    .filter((block) => block.type === 'heading' || block.type === 'paragraph')
    .map((block) => ({ ...block, runs: block.runs.map(unwrapRun) }));
}

/** The Next form is a POST form, and the site answers a GET with the same fields. */
function readMoreResults(root) {
  const isNextButton = (input) =>
    getKeyword(input, 'type') === 'submit' && getKeyword(input, 'value') === 'next';
  const form = findDescendant(
    root,
    (element) => element.name === 'form' && findDescendant(element, isNextButton),
  );
  if (!form) return [];
  const inputs = findOutermostDescendants(
    form,
    (element) => getKeyword(element, 'type') === 'hidden' && element.attributes.name,
  );
  const query = new URLSearchParams(
    inputs.map(({ attributes }) => [attributes.name, attributes.value ?? '']),
  );
  return [createBlock('moreResults', { href: `${SEARCH_PATH}?${query}` })];
}

function createSearchForm(query) {
  const field = {
    kind: 'search',
    name: 'q',
    value: query,
    label: '',
    placeholder: '',
    isChecked: false,
    options: [],
  };
  const submitButton = { label: '', name: '', value: '' };
  return createBlock('form', { form: { action: SEARCH_PATH, fields: [field], submitButton } });
}

/** Returns the blocks of a result page or a bot check, or null if the document tree `root` is neither. */
export function buildResultBlocks(root, pageUrl) {
  const query = new URL(pageUrl).searchParams.get('q') ?? '';
  const createFailureBlocks = (reason) => [
    createSearchForm(query),
    createBlock('searchFailure', { reason, query }),
  ];
  if (findById(root, 'challenge-form')) return createFailureBlocks('botCheck');

  const resultElements = findOutermostDescendants(root, (element) => hasClass(element, 'result'));
  const results = resultElements.flatMap((element) => readResult(element, pageUrl));
  if (results.length > 0) {
    return [createSearchForm(query), ...readHints(root, pageUrl), ...results, ...readMoreResults(root)];
  }
  const saysNoResults = findByClass(root, 'no-results') ?? findByClass(root, 'result--no-result');
  return saysNoResults ? createFailureBlocks('noResults') : null;
}
