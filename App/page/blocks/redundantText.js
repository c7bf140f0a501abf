// Text that only makes sense beside what a text browser doesn't draw, or that a page holds twice
// because a style sheet shows one copy at a time.

// Punctuation between items that would be set in one row, invisible characters and icon fonts.
const DECORATION_ONLY = /^[\s|/\\·•›»«‹<>×✕,.:;()[\]\-–—→←\u00ad\u200b-\u200f\u2060\ue000-\uf8ff]+$/;
const EMPTY_SLOT_LABEL =
  /^\W*(?:advertisement|loading ?(?:\.\.\.|…)|(?:story|article) continues (?:below|after)[\w ]*|anzeige|publicidade?|publicité)\W*$/i;
const MAX_DECORATION_LENGTH = 5;
const MAX_SLOT_LABEL_LENGTH = 45;
const MAX_REPEAT_DISTANCE = 8;
const MIN_REPEATED_CAPTION_LENGTH = 15;
/** Galleries repeat a caption in full and cut short. */
const CAPTION_PREFIX_LENGTH = 60;

export function isFiller({ text, runs }) {
  if (text.length <= MAX_DECORATION_LENGTH) return DECORATION_ONLY.test(text) && !runs[0]?.href;
  return text.length <= MAX_SLOT_LABEL_LENGTH && runs.length === 0 && EMPTY_SLOT_LABEL.test(text);
}

/** Whether `text` repeats the caption of the same picture in `blocks`, from index `minIndex` on. */
export function repeatsCaption(text, blocks, minIndex) {
  if (text.length < MIN_REPEATED_CAPTION_LENGTH) return false;
  const prefix = text.slice(0, CAPTION_PREFIX_LENGTH);
  const firstIndex = Math.max(minIndex, blocks.length - MAX_REPEAT_DISTANCE);
  for (let index = blocks.length - 1; index >= firstIndex && blocks[index].text !== ''; index -= 1) {
    if (blocks[index].type === 'caption' && blocks[index].text.startsWith(prefix)) return true;
  }
  return false;
}

/** Whether the last of `blocks`, at `minIndex` or later, is the same heading at `level` or above. */
export function repeatsHeading(text, level, blocks, minIndex) {
  const previous = blocks[blocks.length - 1];
  return (
    blocks.length > minIndex &&
    previous.type === 'heading' &&
    previous.level <= level &&
    previous.text === text
  );
}

/** Returns the links without text whose neighbour, such as a teaser's title, has their target and text. */
export function findRedundantLinks(links) {
  const namesTarget = (neighbour, link) =>
    neighbour?.textLength > 0 && neighbour.attributes.href === link.attributes.href;
  return new Set(
    links.filter(
      (link, index) =>
        link.textLength === 0 && (namesTarget(links[index + 1], link) || namesTarget(links[index - 1], link)),
    ),
  );
}
