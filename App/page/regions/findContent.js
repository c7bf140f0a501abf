import { findContainer } from './findContainer';
import { getEnclosingSections } from './layout';

// The more surely a page is an article, the smaller the share that its body needs.
const MAIN_SHARES = { declared: 0.5, headed: 0.8, other: 0.9, total: 0.5 };
const ARTICLE_SHARES = { declared: 0.4, headed: 0.6, other: 0.7, total: 0.3 };
const UNDECLARED_SHARES = { declared: 0.5, headed: 0.6, other: 0.75, total: 0.5 };
/** What a character of a heading, label or link counts for, beside one of prose. */
const LABEL_WEIGHT = 0.3;
const MIN_BODY_PROSE_SHARE = 0.7;
const MIN_DECLARED_BODY_LENGTH = 300;
const MIN_WHOLE_ARTICLE_LENGTH = 1000;
const ARTICLE_CLASS = /(?:^|\s)(?:article|post|story|hentry)(?:\s|$)/;
const MIN_BODY_LENGTH = 1500;
/** With more text than this between the headline and the body, the body is not the whole content. */
const MAX_DECLARED_LEAD_LENGTH = 1500;
const MAX_LEAD_LENGTH = 600;

/** The smallest element around the headline that holds a whole article, however much follows it. */
function findHeadedArticle({ rootSection, headlineIndex, totals }) {
  if (headlineIndex === -1) return undefined;
  return getEnclosingSections(rootSection, headlineIndex)
    .reverse()
    .find(
      (section) =>
        totals.getProseLength(section) >= MIN_WHOLE_ARTICLE_LENGTH &&
        (section.element.name === 'article' || ARTICLE_CLASS.test(section.element.attributes.class ?? '')),
    );
}

/**
 * Finds the main content: an article's body where the page has one, else the part of the page that
 * holds most of its text, links included.
 *
 * @param {import('./layout').Layout} layout
 */
export function findContent(layout) {
  const { totals, headlineIndex, isDeclaredArticle } = layout;
  const measureText = (range) => totals.getProseLength(range) + LABEL_WEIGHT * totals.getTextLength(range);
  const headedArticle = isDeclaredArticle && !layout.isDiscussion ? findHeadedArticle(layout) : undefined;
  const main = headedArticle ?? findContainer(layout.rootSection, layout, measureText, MAIN_SHARES);
  if (layout.isDiscussion) return { section: main, isArticle: false };

  const measureProse = (range) =>
    totals.getProseLength(range) +
    LABEL_WEIGHT * totals.getTextLength(range) * (1 - totals.getLinkDensity(range));
  const body = findContainer(
    main,
    layout,
    measureProse,
    isDeclaredArticle ? ARTICLE_SHARES : UNDECLARED_SHARES,
  );
  const proseLength = totals.getProseLength(body);
  const lead = { start: headlineIndex === -1 ? main.start : headlineIndex, end: body.start };
  const isArticle =
    proseLength >= (isDeclaredArticle ? MIN_DECLARED_BODY_LENGTH : MIN_BODY_LENGTH) &&
    proseLength >= MIN_BODY_PROSE_SHARE * totals.getTextLength(body) &&
    totals.getTextLength(lead) <= (isDeclaredArticle ? MAX_DECLARED_LEAD_LENGTH : MAX_LEAD_LENGTH);
  return { section: isArticle ? body : main, isArticle };
}
