import { replaceEvery } from '../replaceEvery';
import { collapseWhitespace, getChildElements, getTextContent } from '../tree/element';
import { convertToScriptCharacters, getScriptPrefix, hasScriptCharacters } from './scriptText';

const SPACED_OPERATOR = /^[=<>≤≥≠≈≡∈→⇒⇔+−×±]$/;
const INVISIBLE_OPERATOR = /[\u2061-\u2064]/;
const MAX_CONVERTED_LENGTH = 40;

function formatScript(source = '', script) {
  if (source.length > MAX_CONVERTED_LENGTH) return `${getScriptPrefix(script)}${source})`;
  const text = source.replaceAll(' ', '');
  return hasScriptCharacters(text, script)
    ? convertToScriptCharacters(text, script)
    : `${getScriptPrefix(script)}${text})`;
}

function parenthesize(text = '') {
  return (text.length <= 2 && !/\d\D/.test(text)) || /^[\d.]+$/.test(text) ? text : `(${text.trim()})`;
}

/** Writes MathML in linear notation, such as `(a + b)/2` and `r²`. */
function formatMath(element, siblingIndex) {
  const children = getChildElements(element);
  const parts = [];
  for (let index = 0; index < children.length; index += 1) parts.push(formatMath(children[index], index));
  const [base = '', second, third] = parts;

  switch (element.name) {
    case 'annotation':
    case 'annotation-xml':
    case 'mphantom':
      return '';
    case 'mo': {
      const operator = getTextContent(element);
      if (operator === ',') return ', ';
      return siblingIndex > 0 && SPACED_OPERATOR.test(operator) ? ` ${operator} ` : operator;
    }
    case 'mspace':
    case 'mtext':
      return ` ${getTextContent(element)} `;
    case 'msup':
      return base + formatScript(second, 'sup');
    case 'msub':
    case 'munder':
      return base + formatScript(second, 'sub');
    case 'msubsup':
    case 'munderover':
      return base + formatScript(second, 'sub') + formatScript(third, 'sup');
    case 'mfrac':
      return `${parenthesize(base)}/${parenthesize(second)}`;
    case 'msqrt':
      return `√${parenthesize(parts.join(''))}`;
    case 'mroot':
      return `${formatScript(second, 'sup')}√${parenthesize(base)}`;
    case 'mtable':
      return parts.join('; ');
    case 'mtr':
      return parts.join(' ');
    default:
      return parts.length > 0 ? parts.join('') : getTextContent(element);
  }
}

export function renderMath(element, writer) {
  const formula = replaceEvery(formatMath(element, 0), INVISIBLE_OPERATOR, '');
  const text = collapseWhitespace(formula || (element.attributes.alttext ?? ''));
  if (text !== '') writer.inline.write(text);
}
