import { splitFragment } from '../../../network/webUrl';
import { findAnchor } from '../../../page/findAnchor';
import { setRegionExpanded } from '../readerSlice';
import { findRegionIndex, getRowKey } from '../rows';
import { TOP_POSITION } from './scrollPosition';

/** Makes the tab entry start at the block, and expands the region that holds it or that it is the summary of. */
export function positionEntryAtBlock(pageView, entry, blockIndex) {
  return (dispatch) => {
    const { page } = pageView.pageLoad;
    pageView.scrollPositions.set(entry.id, {
      rowKey: getRowKey(blockIndex),
      rowFraction: 0,
      viewportFraction: 0,
    });
    const isSummary = page.blocks[blockIndex].type === 'summary';
    const regionIndex = findRegionIndex(page, isSummary ? blockIndex + 1 : blockIndex);
    if (regionIndex !== -1)
      dispatch(setRegionExpanded({ pageViewId: pageView.id, regionIndex, isExpanded: true }));
  };
}

/** Gives a tab entry that is shown for the first time the position that its URL's fragment names, if any. */
export function positionEntryAtFragment(pageView, entry) {
  return (dispatch) => {
    const { fragment } = splitFragment(entry.url);
    if (fragment === null || pageView.scrollPositions.has(entry.id)) return;
    const anchor = findAnchor(pageView.pageLoad.page, fragment);
    // An anchor at the first block means the top, and must not expand the site menu.
    const isTop = anchor ? anchor.start === 0 : /^(top)?$/i.test(fragment);
    if (isTop) pageView.scrollPositions.set(entry.id, TOP_POSITION);
    else if (anchor) dispatch(positionEntryAtBlock(pageView, entry, anchor.start));
  };
}
