import { RunStyle } from '../pageModel';
import { renderListing, renderContainer } from './renderCode';
import { renderButton, renderControl, renderForm, renderLabel } from './renderForm';
import { renderFrame, renderLink } from './renderLink';
import {
  renderArticle,
  renderDefinitionList,
  renderIndented,
  renderList,
  renderListItem,
} from './renderList';
import { renderMath } from './renderMath';
import { renderImage, renderPicture, renderPlayer } from './renderMedia';
import { renderLayoutCell, renderLayoutRow, renderTable } from './renderTable';
import {
  createStyleRenderer,
  renderBlockQuote,
  renderCaption,
  renderDetails,
  renderHeading,
  renderInlineQuote,
  renderLineBreak,
  renderRubyText,
  renderRule,
  renderScriptText,
  renderTemplate,
} from './renderText';

/**
 * @callback Renderer Writes the content of one element.
 * @param {import('../tree/element').Element} element
 * @param {import('./BlockWriter').BlockWriter} writer
 * @param {(element: { children: unknown[] }, writer: unknown) => void} renderChildren
 */

function renderNothing() {}

const RENDERERS_BY_NAMES = {
  'area canvas datalist embed rp source svg title track': renderNothing,
  'b strong dt legend summary': createStyleRenderer(RunStyle.BOLD),
  'i em cite dfn var': createStyleRenderer(RunStyle.ITALIC),
  'code kbd samp tt': createStyleRenderer(RunStyle.CODE),
  's del strike': createStyleRenderer(RunStyle.STRIKETHROUGH),
  mark: createStyleRenderer(RunStyle.MARK),
  'h1 h2 h3 h4 h5 h6': renderHeading,
  'caption figcaption': renderCaption,
  'sub sup': renderScriptText,
  blockquote: renderBlockQuote,
  q: renderInlineQuote,
  br: renderLineBreak,
  hr: renderRule,
  rt: renderRubyText,
  details: renderDetails,
  template: renderTemplate,
  a: renderLink,
  frame: renderFrame,
  'ul ol menu dir': renderList,
  dl: renderDefinitionList,
  li: renderListItem,
  dd: renderIndented,
  article: renderArticle,
  'pre listing plaintext xmp': renderListing,
  'span div': renderContainer,
  math: renderMath,
  table: renderTable,
  tr: renderLayoutRow,
  'td th': renderLayoutCell,
  'img amp-img': renderImage,
  picture: renderPicture,
  'audio video': renderPlayer,
  form: renderForm,
  'input select textarea': renderControl,
  label: renderLabel,
  button: renderButton,
};

/** @type {Map<string, Renderer>} An element that is not listed renders its children. */
export const RENDERERS = new Map(
  Object.entries(RENDERERS_BY_NAMES).flatMap(([names, render]) =>
    names.split(' ').map((name) => [name, render]),
  ),
);
