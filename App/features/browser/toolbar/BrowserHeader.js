import { useIsFocused } from '@react-navigation/native';
import HatGlasses from 'lucide-react-native/icons/hat-glasses';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { BarTheme } from '../../../theme/BarTheme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../../theme/tokens';
import { AddressField } from './AddressField';
import { PageButtons, StartButtons, TraversalButtons } from './ToolbarButtons';

/** Everything above the page: the status bar's inset, the incognito label, and the toolbar when `hasToolbar`. */
export function BrowserHeader(props) {
  return (
    <BarTheme isIncognito={props.tab.isIncognito}>
      <HeaderBar {...props} />
    </BarTheme>
  );
}

function HeaderBar({ tab, pageView, hasToolbar, onOpenMenu }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        hasToolbar && styles.bordered,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {tab.isIncognito && <IncognitoLabel />}
      {hasToolbar && (
        <View role="toolbar" style={styles.toolbar}>
          <TraversalButtons tab={tab} />
          <AddressField tab={tab} style={styles.addressField} />
          {tab.entry.url === null ? (
            <StartButtons />
          ) : (
            <PageButtons entry={tab.entry} hasPage={pageView !== null} onOpenMenu={onOpenMenu} />
          )}
        </View>
      )}
    </View>
  );
}

function IncognitoLabel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={styles.incognitoLabel}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Icon icon={HatGlasses} size={18} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('tabs.incognito')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { backgroundColor: colors.background },
  bordered: { borderBottomWidth: 1, borderBottomColor: colors.border },
  incognitoLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 12, paddingVertical: 6 },
  addressField: { flex: 1, marginHorizontal: 8 },
}));
