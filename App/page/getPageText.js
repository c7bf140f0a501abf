/** The text of one block. The cells of a table row are joined by one tab. */
export function getBlockText(block) {
  return block.type === 'tableRow' ? block.cells.map((cell) => cell.text).join('\t') : block.text;
}

function getExpandedBlocks({ blocks, regions }) {
  const isCollapsed = new Uint8Array(blocks.length);
  regions.forEach(({ start, end }) => isCollapsed.fill(1, start, end));
  return blocks.filter((block, index) => !isCollapsed[index]);
}

/**
 * Returns the page's text in reading order, one line or more per block, with tabs between table
 * cells. List markers, media labels and form controls are left out.
 *
 * @param {import('./pageModel').Page} page
 * @param {{ includeCollapsed?: boolean }} [options]
 * @returns {string}
 */
export function getPageText(page, { includeCollapsed = false } = {}) {
  return (includeCollapsed ? page.blocks : getExpandedBlocks(page))
    .filter((block) => block.text !== '' || block.type === 'tableRow')
    .map((block) => (block.endsLine === false ? block.text : `${getBlockText(block)}\n`))
    .join('')
    .slice(0, -1);
}
