import { useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row of a card: `icon` or `leading`, then `title` over `subtitle`, then `value`, `trailingIcon` and `trailing`.
 * It is a button when it has `onPress`. `lineCount` truncates the title and the subtitle.
 */
export function Row({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  leading,
  trailingIcon,
  trailing,
  lineCount,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  // Large text fits few words on a line, so a truncated title gets more lines.
  const { fontScale } = useWindowDimensions();
  const titleLineCount = lineCount && Math.round(lineCount * Math.max(fontScale, 1));
  const content = (
    <>
      {icon ? <Icon icon={icon} color={titleColor ?? 'textSecondary'} /> : leading}
      <View style={styles.texts}>
        <View style={[styles.labels, lineCount && styles.truncatedLabels]}>
          <AppText color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={lineCount}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color="textSecondary" />}
      {trailing}
    </>
  );

  if (!touchableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} pressedStyle={styles.pressed} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.fill },
  // The value moves under the title when the two do not fit on one line.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  labels: { flexGrow: 1, flexShrink: 1 },
  truncatedLabels: { flexBasis: 0 },
  value: { flexShrink: 1 },
}));
