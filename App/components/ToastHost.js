import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStylesHook } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useIsShortWindow } from './useIsShortWindow';
import { useKeyboardHeight } from './useKeyboardHeight';

const TOOLBAR_CLEARANCE = 116;
const BANNER_CLEARANCE = 80;
const KEYBOARD_GAP = 12;

// The library keeps a hidden toast mounted, where a screen reader could still reach its action.
const TOAST_CONFIG = {
  message: ({ isVisible, text1, props, hide }) =>
    isVisible && <MessageToast message={text1} action={props.action} onHide={hide} />,
};

/** Draws the toasts of `showToast`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // A phone in landscape has its toolbar at the top.
  const clearance = useIsShortWindow() ? BANNER_CLEARANCE : TOOLBAR_CLEARANCE;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + Math.max(clearance, keyboardHeight + KEYBOARD_GAP)}
      // The library avoids the keyboard on iOS only.
      avoidKeyboard={false}
    />
  );
}

function MessageToast({ message, action, onHide }) {
  const styles = useStyles();
  useAnnouncement(message);

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <AppText color="background" numberOfLines={6} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="bodyStrong" color="background">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    width: '90%',
    maxWidth: 440,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    rowGap: 4,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADII.control,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  // The action moves under the message when the two do not fit on one line.
  message: { flexGrow: 1, flexShrink: 1, fontSize: 15 },
  action: { minWidth: MIN_TOUCH_SIZE, margin: -12, padding: 12 },
}));
