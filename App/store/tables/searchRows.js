import { decodeUrlPart } from '../../page/decodeUrlPart';
import { memoizeByPartition } from './partitions';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

/** Removes differences of case, accents, character width and apostrophe style. */
function normalizeSearchText(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text.normalize('NFKD').replace(DIACRITIC_PATTERN, '').replace(/[‘’]/g, "'").toLowerCase();
}

// The scheme is left out, or "h" would match every row.
function getSearchText({ title, url }) {
  const address = url ? url.slice(url.indexOf('//') + 2) : '';
  return `${normalizeSearchText(title)} ${address.includes('%') ? normalizeSearchText(decodeUrlPart(address)) : address.toLowerCase()}`;
}

export const getSearchTexts = memoizeByPartition((rows) => rows.map(getSearchText));

/** Splits `query` into search terms. The longest comes first, because it rejects the most rows. */
export function parseSearchTerms(query) {
  return normalizeSearchText(decodeUrlPart(query))
    .replace(/https?:\/\//g, '')
    .split(/\s+/)
    .filter(Boolean)
    .sort((first, second) => second.length - first.length);
}

/** Returns the rows of `partition` that have each of `terms` in the title or URL. */
export function searchRows(partition, terms) {
  if (terms.length === 0) return partition.rows;
  const searchTexts = getSearchTexts(partition);
  return partition.rows.filter((row, rowIndex) => {
    for (let termIndex = 0; termIndex < terms.length; termIndex += 1) {
      if (searchTexts[rowIndex].indexOf(terms[termIndex]) === -1) return false;
    }
    return true;
  });
}
