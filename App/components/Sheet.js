import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesContext';
import { createStylesHook } from '../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADII, SCREEN_MARGIN } from '../theme/tokens';
import { AppText } from './AppText';
import { useSheetHost } from './SheetContext';
import { hideToast } from './showToast';
import { useBackButton } from './useBackButton';
import { useIsShortWindow } from './useIsShortWindow';

const DOCKED_WIDTH = 340;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

/**
 * A bottom sheet that is open while it is mounted. It fits its content, and scrolls when that is too tall.
 * `header` replaces the `title` and `subtitle` texts. `children` render under `SheetHost`, so they see the app's
 * root contexts and none of the screen's.
 */
export function Sheet(sheetProps) {
  const { registerSheet } = useSheetHost();
  // The portal host gives its nodes no keys. A sheet that replaces another needs its own to take focus.
  const overlayKey = useId();
  useEffect(() => {
    // The keyboard and a toast would both cover the sheet.
    Keyboard.dismiss();
    hideToast();
    return registerSheet();
  }, [registerSheet]);
  useBackButton(sheetProps.onClose);

  return (
    <Portal>
      <SheetOverlay key={overlayKey} {...sheetProps} />
    </Portal>
  );
}

/** Centers the sheet. In a short window, one without a scrim docks at the side, so that the page stays visible. */
function useSheetMargins(hasScrim) {
  const { width } = useWindowDimensions();
  const { right } = useSafeAreaInsets();
  const isDocked = useIsShortWindow() && !hasScrim;
  if (isDocked) return { marginLeft: Math.max(0, width - DOCKED_WIDTH - right), marginRight: right };
  return { marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) };
}

function SheetOverlay({ title, subtitle, header, hasScrim = true, onClose, children }) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = useSheetMargins(hasScrim);
  const headerRef = useRef(null);

  function focusHeader(snapIndex) {
    if (snapIndex === 0 && headerRef.current) screenReader.focusView(headerRef.current);
  }

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, hasScrim && styles.scrim]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        activeOffsetY={[-12, 12]}
        failOffsetX={[-8, 8]}
        keyboardBlurBehavior="restore"
        topInset={insets.top + 12}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={margins}
        onChange={focusHeader}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }]}>
            <View ref={headerRef} accessible role="heading">
              {header ?? <SheetTitle title={title} subtitle={subtitle} />}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

function SheetTitle({ title, subtitle }) {
  return (
    <>
      <AppText variant="sheetTitle" numberOfLines={3}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={4}>
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
}

// The library's own background and handle carry English screen-reader labels.
function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  scrim: { backgroundColor: isDark ? 'rgba(0, 0, 0, 0.6)' : 'rgba(20, 18, 14, 0.38)' },
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.background,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: isDark ? `0 0 0 1px ${colors.border}` : '0 -4px 24px rgba(0, 0, 0, 0.14)',
  },
  handle: {
    width: 36,
    height: 5,
    marginTop: 8,
    marginBottom: 12,
    alignSelf: 'center',
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
}));
