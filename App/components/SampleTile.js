import { Text, View } from 'react-native';
import { getFontStyle } from '../theme/fonts';
import { createStylesHook, useTheme } from '../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADII } from '../theme/tokens';
import { useLoadedFamily } from '../theme/useLoadedFamily';
import { Touchable } from './Touchable';

/** A selectable tile that previews a font family, in the theme's colors unless it is given its own. */
export function SampleTile({ label, familyId, isSelected, backgroundColor, textColor, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const fontStyle = getFontStyle(useLoadedFamily(familyId));
  const colorStyle = { color: textColor ?? colors.text };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: backgroundColor ?? colors.surface }]}
    >
      <Text allowFontScaling={false} style={[styles.sample, fontStyle, colorStyle]}>
        Aa
      </Text>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, colorStyle]}
      >
        {label}
      </Text>
      {isSelected && <View style={styles.selectionRing} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
  selectionRing: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADII.card,
  },
  sample: { fontSize: 26, lineHeight: 34 },
  label: { fontSize: 13, lineHeight: 18 },
}));
