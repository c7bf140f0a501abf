import { View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme/tokens';

const LAST_LINE_WIDTHS = ['62%', '38%', '74%'];

/** The outline of an article, shown while a tab with no page on screen loads. */
export function PageSkeleton() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.page}>
      <View style={styles.paragraph}>
        <View style={[styles.line, styles.headingLine, { width: '88%' }]} />
        <View style={[styles.line, styles.headingLine, { width: '52%' }]} />
      </View>
      {LAST_LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.paragraph}>
          <View style={styles.line} />
          <View style={styles.line} />
          <View style={styles.line} />
          <View style={[styles.line, { width }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 28,
    padding: SCREEN_MARGIN,
    overflow: 'hidden',
  },
  paragraph: { gap: 13 },
  line: { height: 13, borderRadius: 6, backgroundColor: colors.fill },
  headingLine: { height: 24 },
}));
