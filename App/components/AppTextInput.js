import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

/** A text input whose text, caret and keyboard follow the theme. In a sheet, pass `as={BottomSheetTextInput}`. */
export function AppTextInput({ as: Input = TextInput, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, fontSize: 16 },
});
