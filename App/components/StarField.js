import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';

/** Returns a repeatable pseudo-random number in [0, 1), so that stars keep their positions between renders. */
function getPseudoRandom(seed) {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** Fills its parent with still stars under the Space theme. The parent must hold no text. */
export function StarField({ starCount }) {
  const { colors, hasStarField } = useTheme();
  if (!hasStarField) return null;
  return (
    <View aria-hidden style={styles.field}>
      <Svg width="100%" height="100%">
        {Array.from({ length: starCount }, (_, index) => (
          <Circle
            key={index}
            cx={`${2 + getPseudoRandom(index + 0.1) * 96}%`}
            cy={`${4 + getPseudoRandom(index + 0.4) * 92}%`}
            r={0.5 + getPseudoRandom(index + 0.7) ** 3}
            fill={colors.text}
            opacity={0.25 + getPseudoRandom(index + 0.9) * 0.65}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
