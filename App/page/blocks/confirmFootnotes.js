import { decodeUrlPart } from '../decodeUrlPart';
import { RunStyle } from '../pageModel';

/**
 * Clears the FOOTNOTE style of runs that only look like references: those whose target is missing,
 * and the links that lead from a note back up to the text.
 */
export function confirmFootnotes(blocks, anchors) {
  let anchorStarts = null;

  function confirmRuns(runs, blockIndex) {
    for (let index = 0; index < runs.length; index += 1) {
      const run = runs[index];
      if (!(run.style & RunStyle.FOOTNOTE)) continue;
      // The first anchor of a name wins, as in `findAnchor`.
      anchorStarts ??= new Map(anchors.map(({ name, start }) => [name, start]).reverse());
      const noteIndex =
        run.href?.[0] === '#' ? anchorStarts.get(decodeUrlPart(run.href.slice(1))) : undefined;
      if (noteIndex === undefined || noteIndex <= blockIndex) run.style &= ~RunStyle.FOOTNOTE;
    }
  }

  blocks.forEach((block, blockIndex) => {
    if (block.type === 'tableRow') block.cells.forEach((cell) => confirmRuns(cell.runs, blockIndex));
    else confirmRuns(block.runs, blockIndex);
  });
}
