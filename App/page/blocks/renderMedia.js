import { decodeUrlPart } from '../decodeUrlPart';
import {
  getDefaultSource,
  getImageSource,
  getPictureSource,
  getPlayerSource,
} from '../metadata/mediaSources';
import { collapseWhitespace, findDescendant } from '../tree/element';

const MAX_ICON_SIZE = 64;
const MAX_SPACER_SIZE = 10;
const MIN_PHOTO_WIDTH = 250;
const MAX_DUPLICATE_DISTANCE = 30;
const MAX_LABEL_LENGTH = 300;

const DECORATION_FILE =
  /^(?:blank|clear|pixel|px|trans(?:parent)?|1x1|loading|loader|spinner)\.|(?:^|[_-])(?:spacer|sprite|icon|favicon|avatar|placeholder)(?![a-z])|^(?:icon|arrow|bullet|check\b|tick\b|cross\b|divider|underline).*\.(?:gif|png|svg)$/i;
const CONTENT_HASH = /[\da-f]{16,64}[-_]|[-_.][\da-f]{16,64}/g;
const SIZE_SUFFIX = /-\d+x\d+(?=\.)|(?<=\.(?:jpe?g|png|webp))\?.*/;
const DECORATION_CLASS = /(?:^|[\s_-])(?:icon|avatar|gravatar|spinner)(?![a-z])/i;
const TEXT_IMAGE_CLASS = /emoji|emoticon|smil(?:ey|ie)|latex|math/i;
const EMOJI_ONLY = /^(?:[\u2190-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff]|\u200d|\ufe0f){1,32}$/;
const STYLE_SIZES = { width: /(?:^|[;\s])width:\s*(\d+)px/i, height: /(?:^|[;\s])height:\s*(\d+)px/i };

function getDeclaredSize({ attributes }, dimension) {
  const value =
    attributes[dimension] ?? (attributes.style && STYLE_SIZES[dimension].exec(attributes.style)?.[1]);
  const size = Number.parseInt(value, 10);
  return size >= 0 && size < Infinity && !value.includes('%') ? size : null;
}

function getFileName(url) {
  const queryIndex = url.indexOf('?');
  const path = queryIndex === -1 ? url : url.slice(0, queryIndex);
  return path.slice(path.lastIndexOf('/') + 1);
}

function getFileLabel(url) {
  return decodeUrlPart(getFileName(url).slice(-MAX_LABEL_LENGTH)).replace(CONTENT_HASH, '');
}

function getAuthorLabel({ attributes }) {
  return collapseWhitespace(attributes.alt || attributes['aria-label'] || attributes.title || '');
}

function createMedia(kind, element, src, link) {
  return {
    kind,
    src,
    label: getAuthorLabel(element).slice(0, MAX_LABEL_LENGTH) || getFileLabel(src),
    href: link === null ? null : link.href,
    width: getDeclaredSize(element, 'width'),
    height: getDeclaredSize(element, 'height'),
  };
}

/** Tracking pixels, spacers, icons and avatars. */
function isDecoration(image, { src, width, height }) {
  if (width !== null || height !== null) {
    const isFluid = width === 0 && image.attributes.srcset !== undefined;
    if (isFluid) return false;
    if (Math.min(width ?? height, height ?? width) <= MAX_SPACER_SIZE) return true;
    if (Math.max(width, height) <= MAX_ICON_SIZE) return true;
    if (width >= MIN_PHOTO_WIDTH) return false;
  }
  const fileName = getFileName(src);
  const isBeacon =
    image.parent.name === 'noscript' && !image.attributes.alt && !/\.(?:jpe?g|png|webp)/i.test(fileName);
  const isUnlabelledDrawing = fileName.endsWith('.svg') && image.attributes.alt === '';
  return (
    isBeacon ||
    isUnlabelledDrawing ||
    DECORATION_FILE.test(fileName) ||
    DECORATION_CLASS.test(image.attributes.class ?? '')
  );
}

/** Responsive layouts put several crops of one picture side by side, and show one of them. */
function isResizedCopy({ src }, previousMedia) {
  return (
    previousMedia !== undefined && src.replace(SIZE_SUFFIX, '') === previousMedia.src.replace(SIZE_SUFFIX, '')
  );
}

/** Adds `media` unless the page has already shown it, as a `noscript` copy of a lazy image does. */
function addOnce(media, defaultSource, writer) {
  const { blocks, mediaIndexes, inline } = writer;
  if (inline.link !== null) inline.link.hasMedia = true;
  // A thumbnail far above, perhaps in a collapsed menu, must not stand in for the picture itself.
  const isRecent = (source) => blocks.length - mediaIndexes.get(source) <= MAX_DUPLICATE_DISTANCE;
  if (
    isRecent(media.src) ||
    isRecent(defaultSource) ||
    isResizedCopy(media, blocks[blocks.length - 1]?.media)
  )
    return;
  mediaIndexes.set(media.src, blocks.length).set(defaultSource || media.src, blocks.length);
  writer.addMedia(media);
}

function addImage(image, src, writer) {
  const { alt, class: className } = image.attributes;
  if (alt && (EMOJI_ONLY.test(alt) || (className !== undefined && TEXT_IMAGE_CLASS.test(className)))) {
    writer.inline.addText(alt);
    return;
  }
  const media = src === '' ? null : createMedia('image', image, src, writer.inline.link);
  if (media !== null && !isDecoration(image, media)) {
    addOnce(media, getDefaultSource(image), writer);
  }
}

export function renderImage(element, writer) {
  addImage(element, getImageSource(element), writer);
}

export function renderPicture(element, writer, renderChildren) {
  const image = findDescendant(element, ({ name }) => name === 'img') ?? element;
  addImage(image, getPictureSource(element) || getImageSource(image), writer);
  if (element.textLength > 0) {
    renderChildren({ children: element.children.filter((child) => child !== image) }, writer);
  }
}

export function renderPlayer(element, writer) {
  const src = getPlayerSource(element);
  if (src !== '') addOnce(createMedia(element.name, element, src, writer.inline.link), src, writer);
}
