function isMain({ name, attributes }) {
  return name === 'main' || attributes.role === 'main';
}

function collapse(kinds, kind, start, end) {
  for (let index = start; index < end; index += 1) kinds[index] ??= kind;
}

function findContainer({ rootSection, totals, headlineIndex }) {
  const weigh = (section) => totals.getProseLength(section) + 0.1 * totals.getTextLength(section);
  const afterHeadline = (section) =>
    weigh({ start: Math.min(Math.max(section.start, headlineIndex), section.end), end: section.end });
  const total = afterHeadline(rootSection);
  let container = rootSection;
  for (;;) {
    let best = null;
    let bestWeight = 0;
    for (const child of container.children) {
      const weight = afterHeadline(child);
      if (weight > bestWeight) [best, bestWeight] = [child, weight];
    }
    if (best === null || best.end - best.start < 2) return container;
    const { element } = best;
    const hasHeadline = headlineIndex >= best.start && headlineIndex < best.end;
    const isBody =
      element.attributes.itemprop === 'articleBody' ||
      /(?:article|entry|post|story|blog)[-_]*(?:body|content|text)/i.test(element.attributes.class ?? '');
    const isSemantic = isMain(element) || (element.name === 'article' && hasHeadline) || isBody;
    const hasTwin = container.children.some(
      (child) =>
        child !== best &&
        child.element.name === element.name &&
        child.element.attributes.class?.split(' ')[0] === element.attributes.class?.split(' ')[0] &&
        afterHeadline(child) > 150,
    );
    const share = isSemantic ? 0.5 : hasHeadline ? 0.7 : 0.8;
    if (
      hasTwin ||
      (['ul', 'ol', 'table', 'pre', 'dl', 'blockquote'].includes(element.name) && !hasHeadline) ||
      bestWeight < share * afterHeadline(container) ||
      bestWeight < 0.4 * total
    )
      return container;
    container = best;
  }
}

export function collapseOutsideContent(layout) {
  const { kinds, totals, headlineIndex, blocks } = layout;
  const container = findContainer(layout);
  const start = headlineIndex === -1 ? container.start : headlineIndex;
  collapse(kinds, 'other', 0, start);
  collapse(kinds, 'other', container.end, kinds.length);
  const isArticle = totals.getProseLength(container) > 0.55 * totals.getTextLength(container);
  if (!isArticle) return;

  function visit(section) {
    for (const child of section.children) {
      if (child.end <= start + 1 || child.start >= container.end) continue;
      const isOutside = child.end <= container.start;
      if (
        child.start > start &&
        child.end - child.start >= 2 &&
        totals.getLinkCount(child) >= 3 &&
        totals.getLinkDensity(child) > 0.65 &&
        child.element.name !== 'table'
      ) {
        collapse(kinds, 'related', child.start, child.end);
      } else visit(child);
    }
  }
  visit(layout.rootSection);
}
