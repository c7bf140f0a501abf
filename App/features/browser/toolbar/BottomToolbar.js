import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { getHost } from '../../../network/displayUrl';
import { BarTheme } from '../../../theme/BarTheme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, MOTION_DURATION_MS, SCREEN_MARGIN } from '../../../theme/tokens';
import { selectPendingUrl } from '../../tabs/tabLoadsSlice';
import { AddressField } from './AddressField';
import { SecurityIndicator } from './SecurityIndicator';
import { PageButtons, StartButtons, TraversalButtons } from './ToolbarButtons';

const EXPANDED_HEIGHT = 104;
const COLLAPSED_HEIGHT = 30;

/** The layout reserves the collapsed height only, so that collapsing never resizes the page. The rest overlaps it. */
export const TOOLBAR_OVERLAP = EXPANDED_HEIGHT - COLLAPSED_HEIGHT;

export function BottomToolbar(props) {
  return (
    <BarTheme isIncognito={props.tab.isIncognito}>
      <SlidingBar {...props} />
    </BarTheme>
  );
}

function SlidingBar({ tab, pageView, isCollapsed, onExpand, onOpenMenu }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLoading = useSelector((state) => selectPendingUrl(state, tab.id) !== null);
  const showsHostOnly = isCollapsed && !isLoading;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(showsHostOnly ? TOOLBAR_OVERLAP : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  return (
    <Animated.View
      role="toolbar"
      style={[styles.bar, { height: EXPANDED_HEIGHT + insets.bottom }, slideStyle]}
    >
      {showsHostOnly ? (
        <CollapsedControls url={tab.entry.url} onExpand={onExpand} />
      ) : (
        <ExpandedControls tab={tab} pageView={pageView} onOpenMenu={onOpenMenu} />
      )}
    </Animated.View>
  );
}

function CollapsedControls({ url, onExpand }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={t('browser.showToolbar')}
      onPress={onExpand}
      style={{ paddingBottom: insets.bottom }}
    >
      <View style={styles.collapsed}>
        <SecurityIndicator url={url} />
        <AppText
          variant="caption"
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.host}
        >
          {getHost(url)}
        </AppText>
      </View>
    </Touchable>
  );
}

function ExpandedControls({ tab, pageView, onOpenMenu }) {
  const styles = useStyles();
  const isStart = tab.entry.url === null;
  const canTraverse = tab.backStack.length > 0 || tab.forwardStack.length > 0;
  return (
    <>
      <AddressField tab={tab} style={styles.addressField} />
      <View style={styles.buttons}>
        {(!isStart || canTraverse) && <TraversalButtons tab={tab} />}
        {isStart ? (
          <StartButtons />
        ) : (
          <PageButtons entry={tab.entry} hasPage={pageView !== null} onOpenMenu={onOpenMenu} />
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    marginTop: -TOOLBAR_OVERLAP,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  collapsed: {
    height: COLLAPSED_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
  },
  host: { flexShrink: 1 },
  addressField: { marginTop: 10, marginBottom: 4, marginHorizontal: 16 },
  buttons: { flexDirection: 'row', justifyContent: 'space-around', paddingHorizontal: 6 },
}));
