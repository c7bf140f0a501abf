import { getPageText } from './getPageText';
import { parsePage } from './parsePage';

export const PAGE_URL = 'https://a.example/docs/page';

export function parse(html) {
  return parsePage(html, { url: PAGE_URL });
}

/** The lines of text that are visible when the page opens. */
export function getLines(html) {
  return getPageText(parse(html)).split('\n');
}

/** Each run of a block or cell, with its text in place of its offsets. */
export function getRuns({ text, runs }) {
  return runs.map(({ start, end, style, href }) => ({ text: text.slice(start, end), style, href }));
}

export function repeatMarkup(count, createMarkup) {
  return Array.from({ length: count }, (_, index) => createMarkup(index + 1)).join('');
}
