import { ScrollView, View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { SCREEN_MARGIN } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsShortWindow } from './useIsShortWindow';

/** The pattern for empty and error states. It fills its parent; `children` are the buttons for the next step. */
export function MessageView({ icon, title, message, children }) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {!isShortWindow && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={30} color="textSecondary" />
        </View>
      )}
      <AppText role="heading" variant="sheetTitle" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: SCREEN_MARGIN },
  iconCircle: {
    width: 72,
    height: 72,
    marginBottom: 12,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  text: { width: '100%', maxWidth: 320, textAlign: 'center' },
  actions: { minWidth: 180, maxWidth: '100%', gap: 8, marginTop: 16 },
}));
