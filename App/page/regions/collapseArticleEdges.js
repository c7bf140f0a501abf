/** How many blocks are examined after the headline, and at the end of the body. */
const EDGE_BLOCK_COUNT = 12;
const MAX_PROMPT_LENGTH = 300;
const MIN_REPEAT_LENGTH = 20;

const PROMPT =
  /\b(?:(?:sign up|subscribe|join)\b[^.]{0,60}\bnewsletter|follow [^.]{1,30} on (?:twitter|facebook|instagram))/i;

/** A short paragraph whose link asks the reader to subscribe or follow. */
function isPrompt({ type, text, runs }) {
  return (
    type === 'paragraph' &&
    text.length <= MAX_PROMPT_LENGTH &&
    runs.some(({ href }) => href !== null) &&
    PROMPT.test(text)
  );
}

function collapsePrompts({ blocks, kinds }, { start, end }) {
  for (let index = start; index < end; index += 1) {
    if (kinds[index] === null && isPrompt(blocks[index])) kinds[index] = 'other';
  }
}

/** Pages repeat the byline, standfirst or caption for another screen size. The first copy stays expanded. */
function collapseRepeatedLines({ blocks, kinds }, { start, end }) {
  const expandedTexts = [];
  for (let index = start; index < end; index += 1) {
    const { text } = blocks[index];
    if (kinds[index] !== null || text.length < MIN_REPEAT_LENGTH) continue;
    if (expandedTexts.includes(text)) kinds[index] = 'other';
    else expandedTexts.push(text);
  }
}

/** Collapses the clutter that has no wrapper of its own, at the start and end of an article's `body`. */
export function collapseArticleEdges(layout, body) {
  const start = layout.headlineIndex === -1 ? body.start : layout.headlineIndex + 1;
  const openingEnd = Math.min(start + EDGE_BLOCK_COUNT, body.end);
  // Within the body a repeat is the author's, as a refrain is.
  collapseRepeatedLines(layout, { start, end: Math.min(openingEnd, body.start) });
  collapsePrompts(layout, { start, end: openingEnd });
  collapsePrompts(layout, { start: Math.max(body.end - EDGE_BLOCK_COUNT, openingEnd), end: body.end });
}
