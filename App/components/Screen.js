import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, SCREEN_MARGIN } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';
import { StarField } from './StarField';

// In a narrower window, many German and Japanese titles would wrap at the full size.
const MIN_FULL_TITLE_WIDTH = 360;

/**
 * A screen with a navigation bar and a pinned `footer`. The bar has Back, or Close when `isModal`, and `actions`.
 * `children` fill the rest and do their own scrolling.
 */
export function Screen({ isModal = false, actions, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <View style={styles.bar}>
        {!isModal && (
          <IconButton icon={ChevronLeft} size={26} label={t('common.back')} onPress={navigation.goBack} />
        )}
        <View style={styles.barSpacer}>
          <StarField starCount={18} />
        </View>
        {actions}
        {isModal && <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />}
      </View>
      <View style={styles.body}>{children}</View>
      {footer}
    </ScreenFrame>
  );
}

export function ScreenTitle({ style, ...textProps }) {
  const isNarrow = useWindowDimensions().width < MIN_FULL_TITLE_WIDTH;
  return (
    <AppText
      role="heading"
      variant="screenTitle"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.title, isNarrow && styles.narrowTitle, style]}
      {...textProps}
    />
  );
}

/** A `Screen` whose `title` and `children` scroll together inside the screen margins. */
export function ScrollScreen({ title, children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
        {title ? <ScreenTitle>{title}</ScreenTitle> : null}
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  barSpacer: { flex: 1, alignSelf: 'stretch' },
  body: { flex: 1 },
  title: { marginBottom: 12 },
  narrowTitle: { fontSize: 27, lineHeight: 34 },
  scrollContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
