// Style sheets put space between neighbouring elements that have none in the markup. Without them,
// the characters on both sides of an element's edge tell whether a word ends there.

/** What lies between the text written so far and the next text. A larger value takes precedence. */
export const Gap = Object.freeze({
  NONE: 0,
  /** One edge of an element, as in `text<span>`. */
  ELEMENT_END: 1,
  ELEMENT_START: 2,
  /** `</span><span>` */
  ADJACENT_ELEMENTS: 3,
  /** A line end in the source, which is no space between two Chinese or Japanese characters. */
  SEGMENT_BREAK: 4,
  SPACE: 5,
  LINE_BREAK: 6,
  /** Between the items of a list that is set in one line. */
  LIST_ITEM: 7,
});

const UNSPACED_CHARACTER = /[\u2e80-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uff9f]/;

/** True for the characters of Chinese and Japanese, which put no spaces between words. */
export function isUnspacedCharacter(character) {
  return character >= '\u2e80' && UNSPACED_CHARACTER.test(character);
}

function classifyCharacter(character) {
  if (character >= '0' && character <= '9') return 'digit';
  if (character !== character.toUpperCase()) return 'lowercase';
  if (character !== character.toLowerCase()) return 'uppercase';
  if (':;!?)%…'.includes(character)) return 'closing';
  if ('.,'.includes(character)) return 'point';
  if ('($€£#'.includes(character)) return 'opening';
  return '|•·'.includes(character) ? 'separator' : 'other';
}

function separatesAdjacentElements(previous, next, nextText) {
  if (previous === 'separator' || next === 'separator') return true;
  if (previous === 'other' || previous === 'opening') return false;
  switch (next) {
    case 'uppercase':
      // Animated headings wrap each letter in an element.
      return previous !== 'uppercase' || nextText !== nextText.toUpperCase();
    case 'lowercase':
      return previous === 'digit' || previous === 'closing';
    case 'digit':
      return previous !== 'point' && (previous !== 'digit' || nextText.length > 1);
    default:
      return next === 'opening';
  }
}

/** Returns what to write between `previousText` and `nextText`. */
export function getSeparator(gap, previousText, nextText) {
  if (gap === Gap.SPACE) return ' ';
  if (gap === Gap.LINE_BREAK) return '\n';
  if (gap === Gap.LIST_ITEM) return ' · ';
  const previousCharacter = previousText[previousText.length - 1];
  if (gap === Gap.SEGMENT_BREAK) {
    return isUnspacedCharacter(previousCharacter) && isUnspacedCharacter(nextText[0]) ? '' : ' ';
  }
  const previous = classifyCharacter(previousCharacter);
  const next = classifyCharacter(nextText[0]);
  if (gap === Gap.ADJACENT_ELEMENTS) return separatesAdjacentElements(previous, next, nextText) ? ' ' : '';
  if (previous === 'closing' && next === 'lowercase') return ' ';
  const startsWord = next === 'uppercase' && nextText.length > 2;
  return startsWord && (previous === 'lowercase' || previous === 'closing' || previous === 'digit')
    ? ' '
    : '';
}
