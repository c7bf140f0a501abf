import { useState } from 'react';
import { Text } from 'react-native';
import { RunStyle } from '../../../page/pageModel';
import { useTheme } from '../../../theme/ThemeContext';
import { useReader } from '../ReaderContext';

/** A link or a footnote mark inside a text. */
export function InlineLink({ span: { href, segments }, children }) {
  const { colors } = useTheme();
  const { openLink, openSheet } = useReader();
  const [isPressed, setIsPressed] = useState(false);
  const isFootnote = segments.some(({ style }) => style & RunStyle.FOOTNOTE);
  return (
    <Text
      role="link"
      // Only iOS has a highlight of its own.
      suppressHighlighting
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => (isFootnote ? openSheet({ kind: 'footnote', href }) : openLink(href))}
      onLongPress={() => openSheet({ kind: 'link', href, text: segments.map(({ text }) => text).join('') })}
      style={isPressed && { backgroundColor: colors.border }}
    >
      {children}
    </Text>
  );
}
