import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { createStylesHook } from '../../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADII } from '../../../theme/tokens';
import { CODE_LENGTH, extractCode } from './signInInput';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

// Android reads 'transparent', which is 0, as no color, and would draw the text in black.
const INVISIBLE_COLOR = '#FFFFFF00';

/** A cell for each digit, under one transparent input that keeps the system's paste and code autofill. */
export function CodeInput({ label, code, isInvalid, onChange }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={[styles.cell, index === activeIndex && styles.activeCell, isInvalid && styles.invalidCell]}
          >
            <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.digit}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      {/* `maxLength` would truncate pasted text, and `caretHidden` disables Android's paste menu. */}
      <AppTextInput
        aria-label={label}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        cursorColor={INVISIBLE_COLOR}
        selectionColor={INVISIBLE_COLOR}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  activeCell: { padding: 0, borderWidth: 2, borderColor: colors.text },
  invalidCell: { borderColor: colors.danger },
  digit: { fontSize: 26, lineHeight: 32, fontWeight: '600' },
  input: { color: INVISIBLE_COLOR },
}));
