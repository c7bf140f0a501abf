import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** A quiet strip with a message. `action` holds the props of an optional `Button`. */
export function Notice({ icon, message, action, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.notice, style]}>
      <Icon icon={icon} size={18} color="textSecondary" />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="link" labelVariant="captionStrong" {...action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: 12,
    paddingHorizontal: 12,
    borderRadius: RADII.block,
    backgroundColor: colors.fill,
  },
  message: { flex: 1, paddingVertical: 8 },
}));
