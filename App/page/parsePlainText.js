import { BlockWriter } from './blocks/BlockWriter';
import { countSkippedRequests } from './metadata/countSkippedRequests';
import { normalizeLineEnds } from './tokenizer/tokenize';

/**
 * Turns plain text, JSON or source code into a page with one preformatted listing.
 *
 * @param {string} text
 * @param {{ url: string }} options
 * @returns {import('./pageModel').Page}
 */
export function parsePlainText(text, { url }) {
  const writer = new BlockWriter();
  writer.addListing({ text: normalizeLineEnds(text).trimEnd(), runs: [] });
  return {
    title: '',
    description: '',
    language: null,
    baseUrl: url,
    blocks: writer.blocks,
    regions: [],
    anchors: [],
    skippedCounts: countSkippedRequests([]),
    refreshUrl: null,
    needsScripts: false,
  };
}
