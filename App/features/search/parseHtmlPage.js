import { parsePage } from '../../page/parsePage';
import { buildTree } from '../../page/tree/buildTree';
import { buildResultBlocks, isDuckDuckGoUrl } from './duckDuckGoResults/buildResultBlocks';

/** `parsePage`, with blocks of their own for DuckDuckGo's results. Markup that it does not know stays an ordinary page. */
export function parseHtmlPage(html, { url }) {
  const page = parsePage(html, { url });
  const blocks = isDuckDuckGoUrl(url) ? buildResultBlocks(buildTree(html).root, url) : null;
  return blocks === null ? page : { ...page, blocks, regions: [], anchors: [], needsScripts: false };
}
