// The HTML standard's recovery from omitted, stray and misnested end tags, as far as it affects text.
import { BLOCK, FORMATTING, HEADING, LINK, TABLE_PART } from './tags';

const MAX_INTERRUPTED_COUNT = 4;
const MAX_MISNESTED_DEPTH = 8;
const HEADING_NAMES = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const TABLE_SCOPE_NAMES = ['table', 'template'];
const LIST_NAMES = ['ul', 'ol'];

/** Closes the element at `depth` and all elements inside it. */
export function closeFromDepth(stack, depth) {
  const { interruptedElements } = stack;
  while (stack.top.depth >= depth) {
    const isInterrupted = stack.top.depth > depth;
    const element = stack.pop();
    if (isInterrupted && element.flags & FORMATTING && interruptedElements.length < MAX_INTERRUPTED_COUNT) {
      interruptedElements.unshift(element);
    }
  }
}

/** Turns `<b>1<p>2</b>3` into `<b>1</b><p><b>2</b>3`, as the adoption agency algorithm does. */
function closeMisnestedElement(stack, depth) {
  if (stack.top.depth - depth > MAX_MISNESTED_DEPTH) return;
  const innerElements = [];
  while (stack.top.depth > depth) {
    innerElements.unshift(stack.pop());
    stack.top.element.children.pop();
  }
  const { name, flags, attributes } = stack.pop();
  for (const element of innerElements) {
    element.children = [{ ...element, name, flags, attributes, parent: element }];
    stack.push(element, stack.getTag(element.name));
  }
}

/** An end tag cannot close an element below this depth. */
function getScopeDepth(stack, { name, flags }) {
  if (name === 'template') return 0;
  if (flags & TABLE_PART) return stack.getInnermostDepth(TABLE_SCOPE_NAMES);
  return Math.max(stack.top.scopeDepth, name === 'li' ? stack.getInnermostDepth(LIST_NAMES) : 0);
}

function forgetInterruptedElement({ interruptedElements }, name) {
  const index = interruptedElements.findIndex((element) => element.name === name);
  if (index !== -1) interruptedElements.splice(index, 1);
  return index !== -1;
}

/** Closes what the end tag of `tag` closes, which may be nothing. */
export function closeByEndTag(stack, tag) {
  const { name, flags, openDepth } = tag;
  if (stack.interruptedElements.length > 0 && forgetInterruptedElement(stack, name)) return;
  const depth = flags & HEADING ? stack.getInnermostDepth(HEADING_NAMES) : openDepth;
  if (depth === 0 || depth < getScopeDepth(stack, tag)) return;

  const holdsOpenBlock = depth < stack.top.blockDepth;
  if (holdsOpenBlock && flags & FORMATTING) closeMisnestedElement(stack, depth);
  else if (!holdsOpenBlock || name !== 'span') closeFromDepth(stack, depth);
}

/** Closes the elements whose end the start tag of `tag` implies. */
export function closeByStartTag(stack, tag) {
  const { flags, impliedEnd } = tag;
  if (flags & BLOCK) {
    const svgDepth = stack.svgTag.openDepth;
    if (svgDepth > 0 && svgDepth > stack.getTag('foreignobject').openDepth) closeFromDepth(stack, svgDepth);
    const paragraphDepth = stack.paragraphTag.openDepth;
    if (paragraphDepth > stack.top.scopeDepth) closeFromDepth(stack, paragraphDepth);
  } else if (flags & LINK) {
    closeByEndTag(stack, tag);
  }
  if (impliedEnd === undefined) return;

  const { closes, within } = impliedEnd;
  for (let index = 0; index < closes.length; index += 1) {
    const depth = stack.getTag(closes[index]).openDepth;
    if (depth > 0 && depth > stack.getInnermostDepth(within)) closeFromDepth(stack, depth);
  }
}
