import { isRegionExpanded } from './readerSlice';
import { findRegionIndex } from './rows';

/** `details` elements belong to the content. The headings of menus and footers count only once they are shown. */
function isListed(page, blockIndex, expansion) {
  const regionIndex = findRegionIndex(page, blockIndex);
  return (
    regionIndex === -1 ||
    page.regions[regionIndex].kind === 'details' ||
    isRegionExpanded(expansion, regionIndex)
  );
}

/** Returns `{ blockIndex, text, depth }` of each heading. `depth` counts its ancestors, whatever levels they skip. */
export function getOutline(page, expansion) {
  const headings = [];
  let ancestorLevels = [];
  page.blocks.forEach(({ type, level, text }, blockIndex) => {
    if (type !== 'heading' || !isListed(page, blockIndex, expansion)) return;
    ancestorLevels = ancestorLevels.filter((ancestorLevel) => ancestorLevel < level);
    headings.push({ blockIndex, text: text.replaceAll('\n', ' '), depth: ancestorLevels.length });
    ancestorLevels.push(level);
  });
  return headings;
}
