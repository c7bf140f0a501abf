/**
 * Joins the chunks of one code listing into its exact text, for the clipboard.
 *
 * @param {import('./pageModel').Page} page
 * @param {number} listingId
 * @returns {string}
 */
export function getListingText(page, listingId) {
  const chunks = page.blocks.filter((block) => block.listing?.id === listingId);
  return chunks
    .map(({ text, endsLine }, index) => (endsLine && index < chunks.length - 1 ? `${text}\n` : text))
    .join('');
}
