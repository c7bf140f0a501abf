/**
 * What the region rules share. Each rule marks blocks in `kinds`, and `mergeRegions` reads the marks.
 *
 * @typedef {object} Layout
 * @property {import('../pageModel').Block[]} blocks
 * @property {import('../blocks/BlockWriter').Section} rootSection
 * @property {import('./BlockTotals').BlockTotals} totals
 * @property {number} headlineIndex -1 when the page has no headline.
 * @property {boolean} isDeclaredArticle The page's metadata calls it an article.
 * @property {boolean} isDiscussion The page's comments are its content.
 * @property {Map<string, string | null>} nameCache For `getNamedKind`.
 * @property {(import('../pageModel').RegionKind | null)[]} kinds By block index. Null is expanded.
 */

export function containsIndex({ start, end }, index) {
  return index >= start && index < end;
}

/** Collapses the blocks of `range` that no earlier rule has collapsed. */
export function collapseRange({ kinds }, kind, { start, end }) {
  for (let index = start; index < end; index += 1) kinds[index] ??= kind;
}

/** Visits the sections below `section` in order, and skips those inside one for which `visit` is true. */
export function visitSections({ children }, visit) {
  for (let index = 0; index < children.length; index += 1) {
    if (!visit(children[index])) visitSections(children[index], visit);
  }
}

/** Returns the sections that hold the block at `index`, outermost first. */
export function getEnclosingSections(rootSection, index) {
  const sections = [];
  const holdsIndex = (section) => containsIndex(section, index);
  for (let section = rootSection; section !== undefined; section = section.children.find(holdsIndex)) {
    sections.push(section);
  }
  return sections;
}

/** Returns the maximal ranges of indexes below `length` that satisfy `predicate`. */
export function findRanges(length, predicate) {
  const ranges = [];
  for (let end = 0; end < length; end += 1) {
    const start = end;
    while (end < length && predicate(end)) end += 1;
    if (end > start) ranges.push({ start, end });
  }
  return ranges;
}
