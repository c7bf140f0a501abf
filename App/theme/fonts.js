import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_400Regular_Italic } from '@expo-google-fonts/atkinson-hyperlegible/400Regular_Italic';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { AtkinsonHyperlegible_700Bold_Italic } from '@expo-google-fonts/atkinson-hyperlegible/700Bold_Italic';
import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular';
import { EBGaramond_400Regular_Italic } from '@expo-google-fonts/eb-garamond/400Regular_Italic';
import { EBGaramond_600SemiBold } from '@expo-google-fonts/eb-garamond/600SemiBold';
import { EBGaramond_600SemiBold_Italic } from '@expo-google-fonts/eb-garamond/600SemiBold_Italic';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Literata_600SemiBold_Italic } from '@expo-google-fonts/literata/600SemiBold_Italic';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { SourceSerif4_600SemiBold_Italic } from '@expo-google-fonts/source-serif-4/600SemiBold_Italic';

/** Font files by family id and face. The `system` family has none. */
const FONT_FILES = {
  system: {},
  serif: {
    regular: SourceSerif4_400Regular,
    italic: SourceSerif4_400Regular_Italic,
    bold: SourceSerif4_600SemiBold,
    boldItalic: SourceSerif4_600SemiBold_Italic,
  },
  // React Native cannot turn ligatures off, so these files have none. See assets/fonts/README.md.
  mono: {
    regular: require('../assets/fonts/JetBrainsMono-Regular.ttf'),
    italic: require('../assets/fonts/JetBrainsMono-Italic.ttf'),
    bold: require('../assets/fonts/JetBrainsMono-Bold.ttf'),
    boldItalic: require('../assets/fonts/JetBrainsMono-BoldItalic.ttf'),
  },
  literata: {
    regular: Literata_400Regular,
    italic: Literata_400Regular_Italic,
    bold: Literata_600SemiBold,
    boldItalic: Literata_600SemiBold_Italic,
  },
  garamond: {
    regular: EBGaramond_400Regular,
    italic: EBGaramond_400Regular_Italic,
    bold: EBGaramond_600SemiBold,
    boldItalic: EBGaramond_600SemiBold_Italic,
  },
  atkinson: {
    regular: AtkinsonHyperlegible_400Regular,
    italic: AtkinsonHyperlegible_400Regular_Italic,
    bold: AtkinsonHyperlegible_700Bold,
    boldItalic: AtkinsonHyperlegible_700Bold_Italic,
  },
  // Lexend has no italic faces.
  lexend: {
    regular: Lexend_400Regular,
    italic: Lexend_400Regular,
    bold: Lexend_600SemiBold,
    boldItalic: Lexend_600SemiBold,
  },
};

function getFaceName(isBold, isItalic) {
  if (isBold) return isItalic ? 'boldItalic' : 'bold';
  return isItalic ? 'italic' : 'regular';
}

/** Returns the expo-font map of a family. Android picks no weights from a family, so each face has its own name. */
export function getFontSources(familyId) {
  const faces = Object.entries(FONT_FILES[familyId]);
  return Object.fromEntries(faces.map(([faceName, file]) => [`${familyId}-${faceName}`, file]));
}

/** Returns the text style that selects one face of a family. */
export function getFontStyle(familyId, { isBold = false, isItalic = false } = {}) {
  if (familyId === 'system') {
    return { fontWeight: isBold ? '600' : '400', fontStyle: isItalic ? 'italic' : 'normal' };
  }
  return { fontFamily: `${familyId}-${getFaceName(isBold, isItalic)}` };
}
