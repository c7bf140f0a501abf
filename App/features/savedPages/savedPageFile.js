import { LoadError } from '../../network/LoadError';
import { parseDocument } from '../../network/parseDocument';
import { parseHtmlPage } from '../search/parseHtmlPage';

const FILE_FORMAT_VERSION = 1;

export function getFileName(savedPageId) {
  return `${savedPageId}.json`;
}

/** The file holds the decoded document rather than its blocks, so that the page model can change between releases. */
export function serializePageLoad({ format, encoding, source, status, byteCount, truncation }) {
  return JSON.stringify({
    version: FILE_FORMAT_VERSION,
    content: { format, encoding, source, status, byteCount, truncation },
  });
}

/**
 * @returns {Promise<import('../../network/loadPage').PageLoad>}
 * @throws {LoadError}
 */
export async function readSavedPage({ id, url }, fileStore) {
  const startTime = performance.now();
  try {
    const { content } = JSON.parse(await fileStore.readText(getFileName(id)));
    const page = parseDocument(content, { url, parseHtml: parseHtmlPage });
    return {
      ...content,
      page,
      finalUrl: url,
      requestCount: 0,
      loadMs: Math.round(performance.now() - startTime),
    };
  } catch {
    throw new LoadError('savedCopyUnreadable', { url });
  }
}
