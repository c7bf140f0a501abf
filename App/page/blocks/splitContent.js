import { MAX_BLOCK_LENGTH, MAX_CODE_LINE_COUNT } from '../pageModel';
import { NO_RUNS } from './InlineBuffer';

/**
 * @typedef {{ text: string, runs: import('../pageModel').Run[] }} Content
 * @typedef {Content & { offset: number, endsLine: boolean }} Chunk
 */

function isLowSurrogate(code) {
  return code >= 0xdc00 && code <= 0xdfff;
}

/** Returns the length of the first chunk of `window`, which is one character longer than a block. */
function findChunkLength(window, breakPoints) {
  let lineEnd = -1;
  for (let lineCount = 0; lineCount < MAX_CODE_LINE_COUNT; lineCount += 1) {
    lineEnd = window.indexOf('\n', lineEnd + 1);
    if (lineEnd === -1) break;
  }
  if (lineEnd !== -1) return lineEnd;
  if (window.length <= MAX_BLOCK_LENGTH) return window.length;

  for (const breakPoint of breakPoints) {
    const index = window.lastIndexOf(breakPoint, MAX_BLOCK_LENGTH - 1);
    if (index > 0) return index + breakPoint.trim().length;
  }
  return isLowSurrogate(window.charCodeAt(MAX_BLOCK_LENGTH)) ? MAX_BLOCK_LENGTH - 1 : MAX_BLOCK_LENGTH;
}

function clipRuns(runs, firstRunIndex, start, end) {
  const clippedRuns = [];
  for (let index = firstRunIndex; index < runs.length && runs[index].start < end; index += 1) {
    const run = runs[index];
    const { style, href } = run;
    clippedRuns.push({
      start: Math.max(run.start - start, 0),
      end: Math.min(run.end, end) - start,
      style,
      href,
    });
  }
  return clippedRuns.length === 0 ? NO_RUNS : clippedRuns;
}

/** @type {(content: Content, start: number, end: number) => Content} */
export function sliceContent({ text, runs }, start, end) {
  const overlappingRuns = runs.filter((run) => run.end > start);
  return { text: text.slice(start, end), runs: clipRuns(overlappingRuns, 0, start, end) };
}

function splitContent({ text, runs }, breakPoints) {
  const chunks = [];
  let runIndex = 0;
  for (let start = 0; start < text.length;) {
    const end = start + findChunkLength(text.slice(start, start + MAX_BLOCK_LENGTH + 1), breakPoints);
    while (runIndex < runs.length && runs[runIndex].end <= start) runIndex += 1;
    chunks.push({
      text: text.slice(start, end),
      runs: clipRuns(runs, runIndex, start, end),
      offset: start,
      endsLine: end === text.length || text[end] === '\n',
    });
    start = text[end] === '\n' || (text[end] === ' ' && breakPoints.includes(' ')) ? end + 1 : end;
  }
  return chunks;
}

/** @type {(content: Content) => Chunk[]} Splits after a line, else a sentence, else a word. */
export function splitProse(content) {
  return splitContent(content, ['\n', '. ', '。', ' ']);
}

/** @type {(content: Content) => Chunk[]} Splits after a line. */
export function splitCode(content) {
  return splitContent(content, ['\n']);
}
