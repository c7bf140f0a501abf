import { findPartitionPoint } from './findPartitionPoint';

/**
 * @typedef {object} Row One item of the Reader's list: a block, or the toggle of a region.
 * @property {number} key Ascends in reading order, and is the same whichever regions are expanded.
 * @property {string} type The block's type, or 'region'.
 * @property {number} parentRegionIndex The region that hides the row while collapsed, or -1.
 * @property {number} [regionIndex] The region that a toggle expands.
 * @property {boolean} [followsContent] A toggle comes after main content, not first or after another region.
 * @property {import('../../page/pageModel').Block} [block]
 * @property {number} [blockIndex]
 * @property {import('../../page/pageModel').Block | null} [previousBlock] Null after the edge of a region.
 * @property {number} [quoteIndentDepth] The indent depth at which the block's outermost quote began.
 * @property {boolean} [endsRegion]
 */

// Blocks take the odd keys, and a region's toggle the even key before its first block.
export const getRowKey = (blockIndex) => blockIndex * 2 + 1;
export const getBlockIndex = (rowKey) => Math.floor(rowKey / 2);

function getQuoteIndentDepth(block, previousRow) {
  const ownDepth = Math.max(0, block.indentDepth - (block.marker ? 1 : 0));
  return previousRow?.block.quoteDepth ? Math.min(previousRow.quoteIndentDepth, ownDepth) : ownDepth;
}

/** @returns {Row[]} The rows of the blocks from `start` to `end`. */
export function buildBlockRows(blocks, { start, end }, parentRegionIndex = -1) {
  const rows = [];
  for (let blockIndex = start; blockIndex < end; blockIndex += 1) {
    const block = blocks[blockIndex];
    const previousRow = rows[rows.length - 1];
    rows.push({
      key: getRowKey(blockIndex),
      type: block.type,
      parentRegionIndex,
      block,
      blockIndex,
      previousBlock: previousRow?.block ?? null,
      quoteIndentDepth: block.quoteDepth > 0 ? getQuoteIndentDepth(block, previousRow) : 0,
      endsRegion: parentRegionIndex !== -1 && blockIndex === end - 1,
    });
  }
  return rows;
}

/** @returns {Row[]} Every row of the page, as if all its regions were expanded. */
export function buildRows({ blocks, regions }) {
  const rowGroups = [];
  let contentStart = 0;
  regions.forEach((region, regionIndex) => {
    rowGroups.push(buildBlockRows(blocks, { start: contentStart, end: region.start }));
    // The toggle of a `details` region is its summary block.
    if (region.kind !== 'details') {
      const key = getRowKey(region.start) - 1;
      const followsContent = region.start > contentStart;
      rowGroups.push([{ key, type: 'region', parentRegionIndex: -1, regionIndex, followsContent }]);
    }
    rowGroups.push(buildBlockRows(blocks, region, regionIndex));
    contentStart = region.end;
  });
  rowGroups.push(buildBlockRows(blocks, { start: contentStart, end: blocks.length }));
  return rowGroups.flat();
}

/** Returns the index of the row with `rowKey`, or of the toggle that hides it. */
export function findRowIndex(rows, rowKey) {
  return Math.max(0, findPartitionPoint(rows, (row) => row.key <= rowKey) - 1);
}

/** Returns the index of the region that holds the block, or -1. */
export function findRegionIndex({ regions }, blockIndex) {
  const regionIndex = findPartitionPoint(regions, (region) => region.end <= blockIndex);
  return regions[regionIndex]?.start <= blockIndex ? regionIndex : -1;
}
