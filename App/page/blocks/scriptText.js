// React Native has no baseline shift, so superscripts and subscripts become Unicode characters.

function createCharacterMap(from, to) {
  return new Map(Array.from(from, (character, index) => [character, to[index]]));
}

const SCRIPTS = {
  sup: {
    prefix: '^',
    characters: createCharacterMap(
      '0123456789+-−–=()abcdefghijklmnoprstuvwxyzABDEGHIJKLMNOPRTUW',
      '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᴬᴮᴰᴱᴳᴴᴵᴶᴷᴸᴹᴺᴼᴾᴿᵀᵁᵂ',
    ),
  },
  sub: {
    prefix: '_',
    characters: createCharacterMap(
      '0123456789+-−–=()aehijklmnoprstuvx',
      '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ',
    ),
  },
};

/** Characters that read the same without a shift. */
const NEUTRAL_CHARACTERS = ' \u00a0,.*†‡§®™℠©°′″$€£';

/** @type {(text: string, script: 'sup' | 'sub') => boolean} */
export function hasScriptCharacters(text, script) {
  const { characters } = SCRIPTS[script];
  return Array.from(text).every(
    (character) => characters.has(character) || NEUTRAL_CHARACTERS.includes(character),
  );
}

export function convertToScriptCharacters(text, script) {
  return Array.from(text, (character) => SCRIPTS[script].characters.get(character) ?? character).join('');
}

/** The notation for text that has no Unicode form is this prefix, the text, and ')'. */
export function getScriptPrefix(script) {
  return `${SCRIPTS[script].prefix}(`;
}
