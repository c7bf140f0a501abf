const TAB_WIDTH = 8;
const WIDE_CHARACTERS = /[\u1100-\u115f\u2e80-\ud7a3\uf900-\ufaff\uff00-\uff60]+/g;
const FIRST_STRONG_CHARACTER =
  /([\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc])|[A-Za-z\u00c0-\u0587\u0904-\u1fff\u3040-\ud7a3]/;

/** The width of one line in character cells, in which an East Asian character takes two. */
function getLineWidth(line) {
  const wideCount = line.length - line.replace(WIDE_CHARACTERS, '').length;
  const tabCount = line.includes('\t') ? line.split('\t').length - 1 : 0;
  return line.length + wideCount + tabCount * (TAB_WIDTH - 1);
}

export function getLongestLineWidth(text) {
  return text.split('\n').reduce((width, line) => {
    const canBeWider = line.length * 2 > width || line.includes('\t');
    return canBeWider ? Math.max(width, getLineWidth(line)) : width;
  }, 0);
}

/** The direction that `dir="auto"` gives: that of the first letter. */
export function detectDirection(text) {
  const initialCode = text.charCodeAt(0) | 0x20;
  if (initialCode >= 0x61 && initialCode <= 0x7a) return 'ltr';
  return FIRST_STRONG_CHARACTER.exec(text)?.[1] === undefined ? 'ltr' : 'rtl';
}
