import { getChildElements } from '../tree/element';
import { BLOCK, HEADING, LIST, MEDIA, PREFORMATTED, TABLE_PART } from '../tree/tags';
import { Gap } from './wordBoundaries';

const BULLETS = ['•', '◦', '▪'];
const ROW_CLASS =
  /inline|horizontal|flat|pairs|meta|attribution|actions|buttons|pagina|page-?nav|tags|crumb/i;
const MAX_ROW_LENGTH = 120;
const MAX_LONE_ITEM_LENGTH = 40;
const ROMAN_NUMERALS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});

function formatRoman(number) {
  let remainder = number;
  let text = '';
  for (const [numeral, value] of ROMAN_NUMERALS) {
    text += numeral.repeat(Math.floor(remainder / value));
    remainder %= value;
  }
  return text;
}

function formatAlphabetic(number) {
  const letter = String.fromCharCode(0x61 + ((number - 1) % 26));
  return number > 26 ? formatAlphabetic(Math.floor((number - 1) / 26)) + letter : letter;
}

function formatOrdinal(number, type) {
  if (number < 1 || number > 3999 || !/^[ai]$/i.test(type)) return String(number);
  const text = type.toLowerCase() === 'a' ? formatAlphabetic(number) : formatRoman(number);
  return type === type.toUpperCase() ? text.toUpperCase() : text;
}

function parseOrdinal(value, defaultValue) {
  const number = Number.parseInt(value, 10);
  return Number.isSafeInteger(number) ? number : defaultValue;
}

function createNumbering(list) {
  const { reversed, start, type } = list.attributes;
  if (reversed === undefined) return { type, step: 1, nextNumber: parseOrdinal(start, 1) };
  const itemCount = getChildElements(list).filter((child) => child.name === 'li').length;
  return { type, step: -1, nextNumber: parseOrdinal(start, itemCount) };
}

function takeMarker({ attributes }, list) {
  if (!list?.numbering) return BULLETS[(list?.depth ?? 0) % BULLETS.length];
  const { numbering } = list;
  const number = parseOrdinal(attributes.value, numbering.nextNumber);
  numbering.nextNumber = number + numbering.step;
  return `${formatOrdinal(number, attributes.type ?? numbering.type ?? '1')}.`;
}

/** Galleries and grids of teasers are marked up as lists, and styled without bullets. */
function isCard({ descendantFlags, textLength, children }) {
  if (descendantFlags & HEADING) return true;
  if (!(descendantFlags & MEDIA)) return false;
  const hasOwnText = children.some((child) =>
    typeof child === 'string' ? child.trim() : child.name === 'p',
  );
  return textLength === 0 || ((descendantFlags & BLOCK) !== 0 && !hasOwnText);
}

/** Short lists of details, tags or actions, which a style sheet would set in one line. */
function isRow({ name, attributes, children, descendantFlags, textLength }, writer) {
  if (attributes.class === undefined || textLength > MAX_ROW_LENGTH || writer.isSingleBlock) return false;
  if (descendantFlags & (HEADING | LIST | PREFORMATTED | TABLE_PART)) return false;
  const isLoneItem =
    name === 'ul' && writer.list === null && children.length === 1 && textLength <= MAX_LONE_ITEM_LENGTH;
  return isLoneItem || ROW_CLASS.test(attributes.class);
}

function renderRow({ children }, writer, renderChildren) {
  function renderItems() {
    for (const child of children) {
      if (child.name === 'li' || child.name === 'dt') writer.inline.addGap(Gap.LIST_ITEM);
      renderChildren({ children: [child] }, writer);
    }
  }
  const content = writer.captureContent(renderItems, Gap.SPACE);
  if (content.text !== '') writer.addText(content);
}

export function renderDefinitionList(element, writer, renderChildren) {
  if (isRow(element, writer)) renderRow(element, writer, renderChildren);
  else renderChildren(element, writer);
}

export function renderList(element, writer, renderChildren) {
  if (isRow(element, writer)) {
    renderRow(element, writer, renderChildren);
    return;
  }
  const outerList = writer.list;
  writer.list = {
    depth: outerList === null ? 0 : outerList.depth + 1,
    numbering: element.name === 'ol' ? createNumbering(element) : null,
  };
  // Editors nest a list directly in a list, with no item around it.
  if (element.parent.name === 'ul' || element.parent.name === 'ol')
    renderIndented(element, writer, renderChildren);
  else renderChildren(element, writer);
  writer.list = outerList;
}

export function renderIndented(element, writer, renderChildren) {
  writer.indentDepth += 1;
  renderChildren(element, writer);
  writer.endBlock();
  writer.indentDepth -= 1;
}

/** An article directly inside another of the same class is a reply to it. */
export function renderArticle(element, writer, renderChildren) {
  const { parent, attributes } = element;
  const isReply =
    parent.name === 'article' &&
    attributes.class !== undefined &&
    attributes.class === parent.attributes.class;
  if (isReply) renderIndented(element, writer, renderChildren);
  else renderChildren(element, writer);
}

export function renderListItem(element, writer, renderChildren) {
  const { list, inline } = writer;
  const marker = takeMarker(element, list);
  if (writer.isSingleBlock) {
    const startsLine = writer.blockGap === Gap.LINE_BREAK && !inline.isPreformatted;
    if (startsLine) inline.prefix = `${marker} `;
    renderChildren(element, writer);
    inline.prefix = '';
  } else if (!list?.numbering && !list?.depth && isCard(element)) {
    renderChildren(element, writer);
  } else {
    writer.marker = marker;
    renderIndented(element, writer, renderChildren);
    writer.marker = null;
  }
}
