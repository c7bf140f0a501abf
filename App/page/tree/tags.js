// What the tree builder and the block builder know about each tag name, as bit flags.
export const BLOCK = 1 << 0;
export const VOID = 1 << 1;
/** Reopened when another element's end tag closes it early. */
export const FORMATTING = 1 << 2;
/** An end tag inside it cannot close an element outside it. */
export const SCOPE = 1 << 3;
export const TABLE_PART = 1 << 4;
export const HEADING = 1 << 5;
export const LINK = 1 << 6;
export const MEDIA = 1 << 7;
export const MATH = 1 << 8;
export const CONTROL = 1 << 9;
export const PREFORMATTED = 1 << 10;
/** Listed in `Tree.indexedElements`, so that reading metadata needs no walk of the tree. */
export const INDEXED = 1 << 11;
export const MAIN = 1 << 12;
export const NAVIGATION = 1 << 13;

export const ROOT = 1 << 14;
export const LIST = 1 << 15;
/** Never shown, and so only listed in `Tree.indexedElements`. */
export const METADATA = 1 << 16;

/** SVG shapes, which hold no text and are left out of the tree. */
export const SHAPE = 1 << 17;

const NAMES_BY_FLAG = [
  [SHAPE, 'circle ellipse line path polygon polyline rect stop use'],
  [ROOT, 'body head html'],
  [METADATA, 'base link meta script style'],
  [
    BLOCK,
    `address article aside blockquote caption center dd details dialog dir div dl dt fieldset figcaption
     figure footer form frame h1 h2 h3 h4 h5 h6 header hgroup hr legend li listing main menu nav ol p
     plaintext pre search section summary table tbody td tfoot th thead tr ul xmp`,
  ],
  [
    VOID,
    'area base basefont bgsound br col embed frame hr img input keygen link meta param source track wbr',
  ],
  [FORMATTING, 'a b code em font i s strike strong tt u'],
  [SCOPE, 'caption object table td template th'],
  [TABLE_PART, 'caption table tbody td tfoot th thead tr'],
  [HEADING, 'h1 h2 h3 h4 h5 h6'],
  [LINK, 'a'],
  [LIST, 'dl ol ul'],
  [MAIN, 'main'],
  [NAVIGATION, 'nav'],
  [MEDIA, 'amp-img audio img picture video'],
  [MATH, 'math'],
  [CONTROL, 'button input label select textarea'],
  [PREFORMATTED, 'listing plaintext pre xmp'],
  [INDEXED, 'amp-img audio embed frame iframe img object template title video'],
];

/** @type {Map<string, number>} */
export const TAG_FLAGS = new Map();
for (const [flag, names] of NAMES_BY_FLAG) {
  for (const name of names.split(/\s+/)) TAG_FLAGS.set(name, TAG_FLAGS.get(name) | flag);
}

const CELL_RULE = { closes: ['td', 'th', 'caption', 'colgroup'], within: ['table', 'template'] };
const ROW_RULE = { ...CELL_RULE, closes: ['tr', ...CELL_RULE.closes] };
const ROW_GROUP_RULE = { ...CELL_RULE, closes: ['tbody', 'thead', 'tfoot', ...ROW_RULE.closes] };
const DEFINITION_RULE = { closes: ['dd', 'dt'], within: ['dl', 'table', 'template'] };
const RUBY_RULE = { closes: ['rb', 'rp', 'rt'], within: ['ruby'] };

/**
 * A start tag ends the first open element named in `closes`, unless an element named in `within`
 * was opened after that one.
 */
export const IMPLIED_END_TAGS = new Map([
  ['li', { closes: ['li'], within: ['ul', 'ol', 'menu', 'table', 'template'] }],
  ['dd', DEFINITION_RULE],
  ['dt', DEFINITION_RULE],
  ['td', CELL_RULE],
  ['th', CELL_RULE],
  ['tr', ROW_RULE],
  ['tbody', ROW_GROUP_RULE],
  ['thead', ROW_GROUP_RULE],
  ['tfoot', ROW_GROUP_RULE],
  ['table', { closes: ['table'], within: ['td', 'th', 'caption', 'template'] }],
  ['option', { closes: ['option'], within: ['select'] }],
  ['optgroup', { closes: ['optgroup', 'option'], within: ['select'] }],
  ['input', { closes: ['select'], within: [] }],
  ['button', { closes: ['button'], within: ['table', 'template'] }],
  ['rb', RUBY_RULE],
  ['rp', RUBY_RULE],
  ['rt', RUBY_RULE],
]);
