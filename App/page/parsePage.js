import { buildBlocks } from './blocks/buildBlocks';
import { confirmFootnotes } from './blocks/confirmFootnotes';
import { getPageText } from './getPageText';
import { countSkippedRequests } from './metadata/countSkippedRequests';
import { readMetadata } from './metadata/readMetadata';
import { findRegions } from './regions/findRegions';
import { markHeadline } from './regions/markHeadline';
import { buildTree } from './tree/buildTree';

const MAX_NOTICE_BLOCK_COUNT = 5;
const MAX_NOTICE_LENGTH = 300;
const SCRIPT_NOTICE = /javascript|\bJS\b|^loading\W*$/i;

/** True when nothing is expanded but a short "enable JavaScript" or "Loading" notice. */
function lacksContent(page) {
  const { blocks, regions } = page;
  const expandedCount = regions.reduce((count, { start, end }) => count - (end - start), blocks.length);
  if (expandedCount > MAX_NOTICE_BLOCK_COUNT) return false;
  const text = getPageText(page);
  return expandedCount === 0 || (text.length <= MAX_NOTICE_LENGTH && SCRIPT_NOTICE.test(text));
}

/**
 * Turns an HTML document into the page model. It accepts any string and never throws.
 *
 * @param {string} html
 * @param {{ url: string }} options `url` is the document's final URL.
 * @returns {import('./pageModel').Page}
 */
export function parsePage(html, { url }) {
  const tree = buildTree(html);
  const metadata = readMetadata(tree, url);
  const content = buildBlocks(tree);
  const { blocks, anchors } = content;
  confirmFootnotes(blocks, anchors);
  const { regions, headlineIndex } = findRegions(content, metadata);

  if (headlineIndex !== -1) markHeadline(blocks[headlineIndex], url);

  return {
    title: metadata.title || metadata.socialTitle || (blocks[headlineIndex]?.text ?? ''),
    description: metadata.description,
    language: metadata.language,
    baseUrl: metadata.baseUrl,
    blocks,
    regions,
    anchors,
    skippedCounts: countSkippedRequests(tree.indexedElements),
    refreshUrl: metadata.refreshUrl,
    needsScripts: metadata.hasScripts && lacksContent({ blocks, regions }),
  };
}
