import { RunStyle } from '../../../page/pageModel';

/**
 * @typedef {object} Segment A piece of text with one appearance.
 * @property {number} start
 * @property {string} text
 * @property {number} style `RunStyle` flags.
 * @property {string | null} href
 * @property {import('../../find/useHighlights').Highlight | null} highlight
 *
 * @typedef {object} Span Consecutive segments that form one link, or that lie between links.
 * @property {string | null} href
 * @property {Segment[]} segments
 */

const LAST_WORD = /\S{0,12}$/;

/** The style of the word that extends a footnote mark's touch target. */
export const FOOTNOTE_PREFIX_STYLE = RunStyle.FOOTNOTE | RunStyle.PLAIN_LINK;

/** A footnote mark is too small for a thumb, so the plain word before it opens the note too. */
function widenFootnotes(text, runs) {
  return runs.flatMap((run, index) => {
    if (!(run.style & RunStyle.FOOTNOTE)) return run;
    const [word] = LAST_WORD.exec(text.slice(runs[index - 1]?.end ?? 0, run.start));
    return word === ''
      ? run
      : [
          { start: run.start - word.length, end: run.start, style: FOOTNOTE_PREFIX_STYLE, href: run.href },
          run,
        ];
  });
}

/** Returns a function that takes ascending offsets, and gives the range at each and the offset of the next change. */
function createRangeCursor(ranges) {
  let index = 0;
  return function readRange(offset) {
    while (ranges[index]?.end <= offset) index += 1;
    const range = ranges[index];
    if (range === undefined) return [null, Infinity];
    return range.start <= offset ? [range, range.end] : [null, range.start];
  };
}

/**
 * Cuts `text` wherever a run or a highlight starts or ends.
 *
 * @returns {Span[]}
 */
export function splitText(text, runs, highlights) {
  const readRun = createRangeCursor(widenFootnotes(text, runs));
  const readHighlight = createRangeCursor(highlights);
  const spans = [];
  let start = 0;
  while (start < text.length) {
    const [run, runBoundary] = readRun(start);
    const [highlight, highlightBoundary] = readHighlight(start);
    const end = Math.min(runBoundary, highlightBoundary, text.length);
    const href = run?.href ?? null;
    if (spans[spans.length - 1]?.href !== href) spans.push({ href, segments: [] });
    spans[spans.length - 1].segments.push({
      start,
      text: text.slice(start, end),
      style: run?.style ?? 0,
      href,
      highlight,
    });
    start = end;
  }
  return spans;
}
