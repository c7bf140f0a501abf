import { StyleSheet, Text } from 'react-native';
import { getFontStyle } from '../theme/fonts';
import { useTheme } from '../theme/ThemeContext';

/** Text of the app's own screens. `variant` is a key of `variants`, and `color` a palette token. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return <Text style={[variants[variant], { color: colors[color] }, style]} {...textProps} />;
}

const serifSemibold = getFontStyle('serif', { isBold: true });

const variants = StyleSheet.create({
  screenTitle: { ...serifSemibold, fontSize: 32, lineHeight: 38, letterSpacing: -0.3 },
  sheetTitle: { ...serifSemibold, fontSize: 22, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
});
