import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_TOKENS = {
  primary: { background: 'text', label: 'background' },
  secondary: { background: 'fill', label: 'text' },
  danger: { background: 'danger', label: 'background' },
  plain: { label: 'text' },
  link: { label: 'link' },
};

/** A labelled button. The `plain` and `link` variants have no background. */
export function Button({
  label,
  variant = 'primary',
  labelVariant = 'bodyStrong',
  icon,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const tokens = VARIANT_TOKENS[variant];
  const filledStyle = tokens.background && [styles.filled, { backgroundColor: colors[tokens.background] }];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, filledStyle, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[tokens.label]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={tokens.label} />}
      <AppText variant={labelVariant} color={tokens.label} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  filled: { minHeight: 50, paddingHorizontal: 16, paddingVertical: 8, borderRadius: RADII.control },
  label: { flexShrink: 1, textAlign: 'center' },
});
