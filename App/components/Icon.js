import { View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';

/** Draws a decorative Lucide icon. `color` is a palette token. */
export function Icon({ icon: LucideIcon, size = 22, color = 'text', isFilled = false }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <LucideIcon
        size={size}
        strokeWidth={1.8}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
