import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/ThemeContext';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';

/** Keeps its children clear of the system bars and the keyboard, in a centered column of at most `maxWidth`. */
export function ScreenFrame({ maxWidth = MAX_CONTENT_WIDTH, children }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {/* Android draws edge to edge and does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.column, { maxWidth }]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
}));
