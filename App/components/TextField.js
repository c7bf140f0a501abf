import { useState } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { ErrorText } from './ErrorText';

/** A labelled input with its `error` message under it. */
export function TextField({ label, error, onFocus, onBlur, style, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="captionStrong" color="textSecondary" style={styles.inset}>
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid]}
        {...inputProps}
      />
      <ErrorText message={error} style={styles.inset} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 8 },
  inset: { paddingHorizontal: 4 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
