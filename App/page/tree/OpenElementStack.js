import { addToSummary, appendChild } from './element';
import { BLOCK, IMPLIED_END_TAGS, SCOPE, TAG_FLAGS } from './tags';

function createLevel(element, below, depth) {
  return {
    element,
    tag: null,
    below,
    above: null,
    depth,
    scopeDepth: 0,
    blockDepth: 0,
    previousOpenDepth: 0,
    openFlags: 0,
  };
}

/**
 * The stack of open elements. Every query takes constant time, so that stray end tags in a deep
 * tree cost no search. The root has depth 0, which therefore also means "not open".
 */
export class OpenElementStack {
  constructor(root) {
    this.tags = new Map();
    this.top = createLevel(root, null, 0);
    /** Formatting elements that were closed without their end tag, outermost first. */
    this.interruptedElements = [];
    this.pushCount = 0;
    // Every block's start tag asks about these two.
    this.paragraphTag = this.getTag('p');
    this.svgTag = this.getTag('svg');
  }

  /** Returns the record of a tag name. Its `openDepth` is that of the innermost open element. */
  getTag(name) {
    let tag = this.tags.get(name);
    if (tag === undefined) {
      tag = { name, flags: TAG_FLAGS.get(name) ?? 0, impliedEnd: IMPLIED_END_TAGS.get(name), openDepth: 0 };
      this.tags.set(name, tag);
    }
    return tag;
  }

  getInnermostDepth(names) {
    let innermostDepth = 0;
    for (let index = 0; index < names.length; index += 1) {
      const { openDepth } = this.getTag(names[index]);
      if (openDepth > innermostDepth) innermostDepth = openDepth;
    }
    return innermostDepth;
  }

  /** Appends `element` to the current element and makes it the current one. */
  push(element, tag) {
    const below = this.top;
    const depth = below.depth + 1;
    element.parent = below.element;
    appendChild(below.element, element);

    // Levels are reused, because allocation is slow on Hermes.
    below.above ??= createLevel(element, below, depth);
    const level = below.above;
    level.element = element;
    level.tag = tag;
    level.scopeDepth = tag.flags & SCOPE ? depth : below.scopeDepth;
    level.blockDepth = tag.flags & (BLOCK | SCOPE) ? depth : below.blockDepth;
    level.previousOpenDepth = tag.openDepth;
    level.openFlags = below.openFlags | tag.flags;
    this.top = level;
    tag.openDepth = depth;
    this.pushCount += 1;
  }

  pop() {
    const { element, tag, below, previousOpenDepth } = this.top;
    tag.openDepth = previousOpenDepth;
    this.top = below;
    if (tag.flags & SCOPE) this.interruptedElements.length = 0;
    addToSummary(below.element, element);
    return element;
  }
}
