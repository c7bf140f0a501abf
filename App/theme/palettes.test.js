import { INITIAL_TONES } from './initialColors';
import { CURRENT_MATCH_COLORS, INCOGNITO_PALETTE, PALETTES } from './palettes';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TOKENS = ['text', 'textSecondary', 'link', 'accent', 'danger'];
const BACKGROUND_TOKENS = ['background', 'surface', 'fill'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((textToken) =>
    BACKGROUND_TOKENS.map((backgroundToken) => [textToken, backgroundToken]),
  ),
  ['text', 'highlight'],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries({ ...PALETTES, incognito: INCOGNITO_PALETTE }))(
  'every text color of the %s palette meets WCAG AA',
  (paletteId, { colors }) => {
    const failingPairs = TOKEN_PAIRS.filter(
      ([textToken, backgroundToken]) =>
        getContrastRatio(colors[textToken], colors[backgroundToken]) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  },
);

test('the current Find match meets WCAG AA', () => {
  expect(getContrastRatio(CURRENT_MATCH_COLORS.text, CURRENT_MATCH_COLORS.background)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});

test.each(INITIAL_TONES)('a site initial in $deep and $pale meets WCAG AA', ({ pale, deep }) => {
  expect(getContrastRatio(pale, deep)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
