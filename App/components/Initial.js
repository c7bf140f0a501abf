import { StyleSheet, Text, View } from 'react-native';
import { getFontStyle } from '../theme/fonts';
import { getInitialColors } from '../theme/initialColors';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';

/** The colored initial of a host or an email address. A favicon would be a second request. */
export function Initial({ name }) {
  const { isDark } = useTheme();
  const colors = getInitialColors(name, isDark);
  const [firstCharacter = ''] = name;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.background }]}>
      <Text allowFontScaling={false} style={[styles.letter, { color: colors.text }]}>
        {firstCharacter.toUpperCase()}
      </Text>
    </View>
  );
}

/** An icon on a tile of the same size as `Initial`, for rows that stand beside sites. */
export function IconTile({ icon, color = 'textSecondary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.fill }]}>
      <Icon icon={icon} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  letter: { ...getFontStyle('serif', { isBold: true }), fontSize: 18, lineHeight: 24 },
});
