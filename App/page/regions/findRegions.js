import { BlockTotals } from './BlockTotals';
import { collapseBoilerplate } from './collapseBoilerplate';
import { collapseOutsideContent } from './findContent';
import { findHeadline } from './findHeadline';
import { mergeRegions } from './mergeRegions';

export function findRegions({ blocks, rootSection, closedRanges }, metadata) {
  const totals = new BlockTotals(blocks);
  const headlineIndex = findHeadline(blocks, totals, metadata);
  const kinds = new Array(blocks.length).fill(null);
  const layout = { blocks, rootSection, totals, headlineIndex, kinds };
  const pageProse = totals.getProseLength(rootSection);
  for (const range of closedRanges) {
    const { kind, start, end } = range;
    if (
      kind === 'hidden' &&
      !(headlineIndex >= start && headlineIndex < end) &&
      totals.getProseLength(range) <= Math.max(1000, pageProse * 0.5)
    )
      kinds.fill(kind, start, end);
  }
  collapseBoilerplate(layout);
  totals.excludeCollapsed(kinds);
  collapseOutsideContent(layout);
  return {
    headlineIndex,
    regions: mergeRegions(
      layout,
      closedRanges.filter(({ kind }) => kind === 'details'),
    ),
  };
}
