const MIN_MEDIA_RUN_LENGTH = 4;

function createRegion(kind, range, { blocks, totals }) {
  let mediaCount = 0;
  for (let index = range.start; index < range.end; index += 1) {
    if (blocks[index].type === 'media') mediaCount += 1;
  }
  return { kind, start: range.start, end: range.end, linkCount: totals.getLinkCount(range), mediaCount };
}

export function mergeRegions(layout, details) {
  const { kinds, blocks } = layout;
  const regions = [];
  const detailsEnds = new Map(details.map(({ start, end }) => [start, end]));
  for (let start = 0; start < kinds.length;) {
    let end = start;
    if (detailsEnds.has(start) && kinds[start - 1] === null && regions[regions.length - 1]?.end !== start) {
      end = detailsEnds.get(start);
      blocks[start - 1].type = 'summary';
      regions.push(createRegion('details', { start, end }, layout));
    } else if (kinds[start] !== null) {
      while (end < kinds.length && kinds[end] !== null) end += 1;
      regions.push(createRegion(kinds[start], { start, end }, layout));
    }
    start = Math.max(end, start + 1);
  }
  return regions;
}
