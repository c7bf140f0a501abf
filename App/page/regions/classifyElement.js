import { hasHidingClass } from '../blocks/visibility';

function invertTable(table) {
  return new Map(
    Object.entries(table).flatMap(([kind, keys]) => keys.split(/\s+/).map((key) => [key, kind])),
  );
}

const KINDS_BY_TAG = invertTable({ menu: 'nav', sidebar: 'aside', footer: 'footer', other: 'dialog' });

const KINDS_BY_ROLE = invertTable({
  menu: 'navigation banner menu menubar toolbar',
  sidebar: 'complementary',
  footer: 'contentinfo',
  other: 'dialog alertdialog tooltip',
});

/** Words of class names and ids. */
const KINDS_BY_WORD = invertTable({
  menu: 'nav navbar navigation menu megamenu submenu breadcrumb breadcrumbs crumbs masthead topbar toolbar toc dropdown skip filters facets',
  sidebar: 'sidebar aside rail',
  cookieNotice: 'cookie cookies consent gdpr',
  share: 'share sharing social sharebar',
  related: 'related recommended recommendations recirc popular trending tags',
  comments: 'comment comments commentlist respond',
  footer: 'footer copyright',
  other:
    'ad ads advert advertisement advertising sponsor sponsored promo newsletter subscribe subscription signup modal popup login bio signature disclaimer disclosure legal drawer minicart reviews',
});

/** Class names that describe a state or a topic of the content, such as `has-sidebar` and `tag-cookies`. */
const MODIFIER_PREFIX = /^(?:has|no|with|without|is|tag|category|topic)[-_]|[:[]/;
/** A longer id is made from a heading's words, and names no role. */
const MAX_ID_LENGTH = 24;
const MAX_NAME_LENGTH = 100;

function classifyName(name) {
  if (name === 'side') return 'sidebar';
  const words = name.slice(0, MAX_NAME_LENGTH).match(/[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g) ?? [];
  for (let index = 0; index < words.length; index += 1) {
    const kind = KINDS_BY_WORD.get(words[index].toLowerCase());
    if (kind !== undefined) return MODIFIER_PREFIX.test(name) ? null : kind;
  }
  return null;
}

function classifyNames(names, cache) {
  const tokens = names.split(' ');
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    let kind = cache.get(token);
    if (kind === undefined) {
      kind = classifyName(token);
      cache.set(token, kind);
    }
    if (kind !== null) return kind;
  }
  return null;
}

/** The kind of boilerplate that an element's tag or role declares it to be, or null. */
export function getLandmarkKind({ name, attributes }) {
  return KINDS_BY_TAG.get(name) ?? KINDS_BY_ROLE.get(attributes.role?.toLowerCase()) ?? null;
}

/**
 * The kind of boilerplate that an element's class names or id suggest, or null.
 *
 * @param {import('../tree/element').Element} element
 * @param {Map<string, string | null>} cache Results by class name, shared by one page's calls.
 */
export function getNamedKind({ attributes }, cache) {
  if (attributes.class && hasHidingClass(attributes.class)) return 'hidden';
  const classKind = attributes.class ? classifyNames(attributes.class, cache) : null;
  return (
    classKind ??
    (attributes.id && attributes.id.length <= MAX_ID_LENGTH ? classifyNames(attributes.id, cache) : null)
  );
}
