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
      <View style={styles.content}>
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
        {action && <Button variant="link" labelVariant="captionStrong" style={styles.action} {...action} />}
      </View>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingVertical: 10,
  },
  // An action that would leave the message less than its basis moves under it.
  message: { flexGrow: 1, flexBasis: '60%' },
  action: { maxWidth: '100%', marginVertical: -10 },
}));
