import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../../../theme/ThemeContext';
import { useTypography } from '../ReaderContext';
import { getTextStyle } from '../text/textStyles';
import { getIndentWidth, getRowDirectionStyle, QUOTE_INDENT } from './blockLayout';

/** Two-digit numbers hang this far out of the indent, so that their items stay aligned with the others. */
const MARKER_OVERHANG = 8;
const BULLET_SIZE_EM = 0.32;

/** What stands beside a block: its indent, a bar for each enclosing quote, and its list marker. */
export function BlockGutter({ row: { block, previousBlock, quoteIndentDepth }, format, spaceAbove }) {
  const { colors } = useTheme();
  const typography = useTypography();
  const outerWidth = getIndentWidth(quoteIndentDepth, typography);
  const innerWidth = getIndentWidth(block.indentDepth, typography) - outerWidth;
  const directionStyle = getRowDirectionStyle(block);
  const markerBoxStyle = {
    minWidth: innerWidth + MARKER_OVERHANG,
    height: format.lineHeight * typography.fontScale,
    marginTop: spaceAbove,
    [block.direction === 'rtl' ? 'marginRight' : 'marginLeft']: -MARKER_OVERHANG,
  };

  function renderQuoteBar(_, depth) {
    // A bar that continues from the previous block also spans the space between the two.
    const marginTop = previousBlock?.quoteDepth > depth ? 0 : spaceAbove;
    return (
      <View key={depth} style={[styles.quoteIndent, directionStyle, { marginTop }]}>
        <View style={[styles.quoteBar, { backgroundColor: depth === 0 ? colors.accent : colors.border }]} />
      </View>
    );
  }

  return (
    <>
      {outerWidth > 0 && <View style={{ width: outerWidth }} />}
      {Array.from({ length: block.quoteDepth }, renderQuoteBar)}
      <View style={[styles.markerBox, directionStyle, markerBoxStyle]}>
        {block.marker !== null && <ListMarker block={block} format={format} />}
      </View>
    </>
  );
}

function ListMarker({ block: { marker, direction }, format }) {
  const { colors } = useTheme();
  const { em } = useTypography();
  if (marker.endsWith('.')) {
    const textStyle = getTextStyle({ ...format, color: 'textSecondary' }, colors, direction);
    return (
      <Text style={[textStyle, { [direction === 'rtl' ? 'marginLeft' : 'marginRight']: em * 0.45 }]}>
        {marker}
      </Text>
    );
  }
  // Bullets are drawn, because the fonts lack some of the glyphs and size the others unevenly.
  const size = Math.round(em * BULLET_SIZE_EM);
  const bulletStyle = {
    width: size,
    height: size,
    marginHorizontal: Math.min(em * 0.75, 14),
    borderRadius: marker === '▪' ? 0 : size,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: marker === '◦' ? 'transparent' : colors.textSecondary,
  };
  return <View style={bulletStyle} />;
}

const styles = StyleSheet.create({
  quoteIndent: { width: QUOTE_INDENT },
  quoteBar: { width: 3 },
  markerBox: { alignItems: 'center', justifyContent: 'flex-end' },
});
