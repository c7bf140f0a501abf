import { RunStyle } from '../pageModel';

const HOST = /^(?:https?:)?\/\/(?:www\.)?([^/?#]*)/i;

function isOnSameSite(href, documentUrl) {
  const host = HOST.exec(href)?.[1];
  return host === undefined || host === HOST.exec(documentUrl)?.[1];
}

/** Makes `block` look like a headline: a heading, and a link only when it leads to another site. */
export function markHeadline(block, documentUrl) {
  if (block.type === 'paragraph') Object.assign(block, { type: 'heading', level: 1 });
  for (const run of block.runs) {
    const isPermalink =
      run.href !== null && !(run.style & RunStyle.FOOTNOTE) && isOnSameSite(run.href, documentUrl);
    if (isPermalink) run.style |= RunStyle.PLAIN_LINK;
  }
}
