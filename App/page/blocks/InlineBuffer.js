import { RunStyle } from '../pageModel';
import { collapseWhitespace, hasExtraWhitespace } from '../tree/element';
import { Gap, getSeparator } from './wordBoundaries';

export const NO_RUNS = Object.freeze([]);

/** Editors split one link in two within a word, while a script's buttons all link to '#'. */
function areSeparateLinks(first, second) {
  return (
    first !== null &&
    second !== null &&
    first !== second &&
    (first.href !== second.href || first.href === '#')
  );
}

/** Collects the text and runs of one block. White space is written only once text follows it. */
export class InlineBuffer {
  constructor() {
    this.text = '';
    this.runs = NO_RUNS;
    this.gap = Gap.NONE;
    /** Goes before the next text, if there is any: the marker of a list item in a table cell. */
    this.prefix = '';
    this.lastText = '';
    this.lastLink = null;
    /** Counts all writes, so that a renderer can tell whether an element produced any text. */
    this.writeCount = 0;

    // The state that enclosing elements set.
    this.style = 0;
    /** @type {{ href: string, hasMedia: boolean } | null} One object per link element. */
    this.link = null;
    this.isPreformatted = false;
    /** @type {((text: string) => string) | null} */
    this.convertText = null;
  }

  addGap(gap) {
    if (gap > this.gap) this.gap = gap;
  }

  markElementStart() {
    this.addGap(this.gap === Gap.ELEMENT_END ? Gap.ADJACENT_ELEMENTS : Gap.ELEMENT_START);
  }

  /** Adds a text node, collapsing its white space as a browser does. */
  addText(source) {
    if (this.isPreformatted) {
      this.write(source);
      return;
    }
    const trimmed = source.trim();
    const isPadded = trimmed.length < source.length;
    if (isPadded && source[0] !== trimmed[0]) this.addGap(source[0] === '\n' ? Gap.SEGMENT_BREAK : Gap.SPACE);
    if (trimmed === '') return;

    if (hasExtraWhitespace(trimmed)) this.writeLines(trimmed);
    else this.write(trimmed);
    if (isPadded && source[source.length - 1] !== trimmed[trimmed.length - 1]) {
      this.gap = source.includes('\n', source.trimEnd().length) ? Gap.SEGMENT_BREAK : Gap.SPACE;
    }
  }

  writeLines(text) {
    const lines = text.split('\n');
    for (let index = 0; index < lines.length; index += 1) {
      if (index > 0) this.addGap(Gap.SEGMENT_BREAK);
      this.write(collapseWhitespace(lines[index]));
    }
  }

  /** Adds `source` with its white space as it is. */
  write(source) {
    const text = this.convertText === null ? source : this.convertText(source);
    if (text === '') return;
    const previousEnd = this.text.length;
    const separator = previousEnd === 0 ? '' : this.getSeparatorBefore(text);
    this.text += separator + this.prefix + text;
    this.prefix = '';
    if (this.style !== 0 || this.link !== null) this.addRun(previousEnd, this.text.length - text.length);
    this.gap = Gap.NONE;
    this.lastText = text;
    this.lastLink = this.link;
    this.writeCount += 1;
  }

  getSeparatorBefore(text) {
    const { gap, link, lastLink, lastText } = this;
    if (this.isPreformatted) {
      return gap === Gap.LINE_BREAK && text[0] !== '\n' && !lastText.endsWith('\n') ? '\n' : '';
    }
    if (gap < Gap.SPACE && areSeparateLinks(lastLink, link)) return ' ';
    // Syntax highlighters wrap each token of inline code in an element.
    if (gap === Gap.NONE || (gap <= Gap.ADJACENT_ELEMENTS && this.style & RunStyle.CODE)) return '';
    return getSeparator(gap, lastText, text);
  }

  addRun(previousEnd, start) {
    const end = this.text.length;
    const run = { start, end, style: this.style, href: this.link === null ? null : this.link.href };
    if (this.runs === NO_RUNS) {
      this.runs = [run];
      return;
    }
    const lastRun = this.runs[this.runs.length - 1];
    if (lastRun.end === previousEnd && lastRun.style === this.style && this.lastLink === this.link) {
      lastRun.end = end;
    } else {
      this.runs.push(run);
    }
  }

  /** Returns the collected content and empties the buffer. */
  take() {
    const content = { text: this.text, runs: this.runs };
    this.text = '';
    this.runs = NO_RUNS;
    this.gap = Gap.NONE;
    return content;
  }
}
