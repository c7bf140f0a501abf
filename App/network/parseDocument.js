import { parsePage } from '../page/parsePage';
import { parsePlainText } from '../page/parsePlainText';

/** Builds the page model of a decoded document. `parseHtml` has the signature of `parsePage`. */
export function parseDocument({ format, source }, { url, parseHtml = parsePage }) {
  return format === 'html' ? parseHtml(source, { url }) : parsePlainText(source, { url });
}
