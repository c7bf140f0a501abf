/**
 * The page model that `parsePage` and `parsePlainText` return. It is plain, JSON-compatible data.
 * Every range is half-open (`start` inclusive, `end` exclusive). Every `href`, `src`, `action` and
 * `refreshUrl` is as the page wrote it: resolve it against `Page.baseUrl` when it is used.
 *
 * @typedef {object} Page
 * @property {string} title The document title, else the headline, else ''.
 * @property {string} description The meta description, or ''.
 * @property {string | null} language BCP 47 tag of the document.
 * @property {string} baseUrl Absolute: the document's URL, or its `<base href>`.
 * @property {Block[]} blocks Flat and in reading order. Empty when the page has nothing to show.
 * @property {Region[]} regions Sorted by `start`. They never overlap or nest.
 * @property {Anchor[]} anchors Targets of same-page links. Look one up with `findAnchor`.
 * @property {SkippedCounts} skippedCounts
 * @property {string | null} refreshUrl Target of a meta refresh: a redirect when `blocks` is
 *   empty, else a link to show above the content.
 * @property {boolean} needsScripts The page has scripts and no content of its own. `blocks` may
 *   still hold its menus or its "enable JavaScript" message.
 */

/**
 * @typedef {object} SkippedCounts Requests that a graphical browser would have made.
 * @property {number} images
 * @property {number} scripts
 * @property {number} stylesheets
 * @property {number} fonts
 * @property {number} media
 * @property {number} other
 */

/** Bit flags of `Run.style`. Test one with `run.style & RunStyle.BOLD`. */
export const RunStyle = Object.freeze({
  BOLD: 1,
  ITALIC: 2,
  CODE: 4,
  STRIKETHROUGH: 8,
  MARK: 16,
  /** Ruby readings. */
  SMALL: 32,
  /** The run opens `href` but looks like body text, as a teaser under a linked heading does. */
  PLAIN_LINK: 64,
  /** `href` is `#name`, and `findAnchor(page, name)` gives the note's blocks. */
  FOOTNOTE: 128,
});

/**
 * @typedef {object} Run A styled or linked range of `text`, in UTF-16 offsets. Runs are sorted and
 *   never overlap. Text between runs is plain. Superscripts and subscripts need no run, because
 *   `text` already holds them as Unicode characters, or as `^(…)` and `_(…)`.
 * @property {number} start
 * @property {number} end
 * @property {number} style `RunStyle` flags.
 * @property {string | null} href
 */

/**
 * @typedef {object} BlockBase What every block has.
 * @property {string} text At most `MAX_BLOCK_LENGTH` long, and may hold '\n'. It is '' in rule,
 *   media, form and tableRow blocks.
 * @property {Run[]} runs
 * @property {number} indentDepth 0 to `MAX_INDENT_DEPTH`: enclosing lists, definitions and reply
 *   levels. An item of a top-level list has 1, and so have that item's later blocks.
 * @property {string | null} marker '•', '◦', '▪', '4.', 'b.' or 'iv.' on the first block of a list
 *   item, whatever its type. It hangs in the innermost indent.
 * @property {number} quoteDepth 0 to `MAX_QUOTE_DEPTH`: enclosing block quotes.
 * @property {'ltr' | 'rtl'} direction
 * @property {string | null} language BCP 47 tag.
 */

/**
 * @typedef {HeadingBlock | ParagraphBlock | CaptionBlock | SummaryBlock | CodeBlock | TableRowBlock
 *   | MediaBlock | FormBlock | RuleBlock} Block
 *
 * @typedef {BlockBase & { type: 'heading', level: number }} HeadingBlock `level` is 1 to 6.
 *
 * @typedef {BlockBase & { type: 'paragraph', isContinuation?: true }} ParagraphBlock Body text,
 *   which includes list items, quotes, terms and definitions. `isContinuation` marks the second
 *   and later chunks of a huge paragraph, which take no space above.
 *
 * @typedef {BlockBase & { type: 'caption' }} CaptionBlock Of a figure or a table.
 *
 * @typedef {BlockBase & { type: 'summary' }} SummaryBlock The always visible row of the `details`
 *   region that starts at the next index. The two only occur together.
 *
 * @typedef {BlockBase & { type: 'rule' }} RuleBlock
 */

/**
 * @typedef {BlockBase & { type: 'code', listing: Listing, chunkIndex: number, endsLine: boolean }}
 *   CodeBlock At most `MAX_CODE_LINE_COUNT` lines of a listing, with exact white space. `endsLine`
 *   is false where an overlong line continues in the next chunk. `getListingText` joins the chunks.
 *
 * @typedef {object} Listing Shared by the consecutive chunks of one preformatted text.
 * @property {number} id Unique among the page's listings and tables.
 * @property {number} chunkCount
 * @property {number} columnCount Width of the longest line, in characters.
 */

/**
 * @typedef {BlockBase & { type: 'tableRow', table: Table, rowIndex: number, isHeader: boolean,
 *   cells: TableCell[] }} TableRowBlock `cells` cover every column in order: the positions under a
 *   row span, and those that the page left out, hold empty cells.
 *
 * @typedef {object} Table Shared by the consecutive rows of one data table.
 * @property {number} id Unique among the page's listings and tables.
 * @property {number} rowCount
 * @property {number[]} columnWidths In characters, without padding. Longer cell text wraps.
 *
 * @typedef {object} TableCell
 * @property {string} text
 * @property {Run[]} runs
 * @property {number} columnIndex
 * @property {number} columnSpan
 * @property {boolean} isHeader
 */

/**
 * @typedef {BlockBase & { type: 'media', media: Media }} MediaBlock
 *
 * @typedef {object} Media
 * @property {'image' | 'video' | 'audio'} kind
 * @property {string} src
 * @property {string} label Alt text, else title, else file name, else ''.
 * @property {string | null} href The link around the item.
 * @property {number | null} width Declared, in CSS pixels.
 * @property {number | null} height
 */

/**
 * @typedef {BlockBase & { type: 'form', form: Form }} FormBlock
 *
 * @typedef {object} Form A GET form. Submitting replaces the query of `action` with the fields.
 * @property {string} action '' means the document's own URL.
 * @property {FormField[]} fields In document order. At least one is not hidden.
 * @property {{ label: string, name: string, value: string }} submitButton Each may be ''. A button
 *   with a name is submitted after the fields.
 *
 * @typedef {object} FormField
 * @property {'text' | 'search' | 'select' | 'checkbox' | 'radio' | 'hidden'} kind
 * @property {string} name Never ''. Radio buttons of one group share it.
 * @property {string} value The initial value. For a select, that of the selected option.
 * @property {string} label May be ''.
 * @property {string} placeholder May be ''.
 * @property {boolean} isChecked A checkbox or radio button is submitted only when checked.
 * @property {{ label: string, value: string }[]} options Empty unless `kind` is 'select'.
 */

/**
 * @typedef {object} Region A range of blocks that starts collapsed behind one row.
 * @property {RegionKind} kind
 * @property {number} start Index into `Page.blocks`.
 * @property {number} end
 * @property {number} linkCount
 * @property {number} mediaCount
 *
 * @typedef {'menu' | 'sidebar' | 'cookieNotice' | 'share' | 'related' | 'comments' | 'footer'
 *   | 'hidden' | 'other' | 'media' | 'details'} RegionKind `hidden` holds text that only a script
 *   would reveal, `other` whatever else lies outside the main content, and `media` a long run of
 *   placeholders. The row of a `details` region is the summary block at `start - 1`.
 */

/**
 * @typedef {object} Anchor An element's `id`, or a link's `name`.
 * @property {string} name
 * @property {number} start Index of the block to scroll to.
 * @property {number} end `blocks.slice(start, end)` is the element's content: one block or more.
 */

export const MAX_BLOCK_LENGTH = 4000;
export const MAX_CODE_LINE_COUNT = 40;
export const MAX_INDENT_DEPTH = 6;
export const MAX_QUOTE_DEPTH = 4;
