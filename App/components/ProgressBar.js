import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';

/** A bar filled to `fraction`, from 0 to 1. It is decorative, so the text beside it must give the figures. */
export function ProgressBar({ fraction, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.bar, { width: `${100 * fraction}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { borderRadius: 3, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
}));
