import { useState } from 'react';
import { Text } from 'react-native';
import { RunStyle } from '../../../page/pageModel';
import { useTheme } from '../../../theme/ThemeContext';
import { useReader } from '../ReaderContext';
import { FOOTNOTE_PREFIX_STYLE } from './splitText';
import { getSegmentStyles } from './textStyles';

/** A link or a footnote mark inside a text. TalkBack activates only a Text that holds its string directly. */
export function InlineLink({ span: { href, segments }, appearance }) {
  const { colors } = useTheme();
  const { openLink, openSheet } = useReader();
  const [isPressed, setIsPressed] = useState(false);
  const isFootnote = segments.some(({ style }) => style & RunStyle.FOOTNOTE);
  return segments.map((segment) => (
    <Text
      key={segment.start}
      accessibilityRole={segment.style === FOOTNOTE_PREFIX_STYLE ? 'text' : 'link'}
      // Only iOS has a highlight of its own.
      suppressHighlighting
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => (isFootnote ? openSheet({ kind: 'footnote', href }) : openLink(href))}
      onLongPress={() => openSheet({ kind: 'link', href, text: segments.map(({ text }) => text).join('') })}
      style={[getSegmentStyles(segment, appearance), isPressed && { backgroundColor: colors.border }]}
    >
      {segment.text}
    </Text>
  ));
}
