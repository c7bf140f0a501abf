import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { getDisplayPath, getHost, isSecureUrl } from '../../../network/displayUrl';
import { createStylesHook } from '../../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../../theme/tokens';
import { stopLoad } from '../../tabs/loadThunks';
import { reloadPage } from '../../tabs/navigationThunks';
import { selectPendingUrl } from '../../tabs/tabLoadsSlice';
import { LoadProgressLine } from './LoadProgressLine';
import { SecurityIndicator } from './SecurityIndicator';

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

/** Shows the tab's address and load progress, and opens the Address sheet. */
export function AddressField({ tab, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const styles = useStyles();
  const pendingUrl = useSelector((state) => selectPendingUrl(state, tab.id));
  const isLoading = pendingUrl !== null;
  // A page on screen keeps its own address during a load. Otherwise it could pose as the site that it links to.
  const url = tab.entry.url ?? pendingUrl;
  const isConnectionVerified = tab.entry.pageViewId !== null;

  function getLabel() {
    if (url === null) return t('address.placeholder');
    return t(isSecureUrl(url) ? 'browser.address' : 'browser.insecureAddress', {
      address: getHost(url) + getDisplayPath(url),
    });
  }

  return (
    <View style={[styles.field, style]}>
      <Touchable
        aria-label={getLabel()}
        onPress={() => navigation.navigate('Address')}
        style={styles.addressButton}
      >
        {url === null ? (
          <>
            <Icon icon={Search} size={20} color="textSecondary" />
            <AppText color="textSecondary" style={styles.shrinkable} {...SINGLE_LINE}>
              {t('address.placeholder')}
            </AppText>
          </>
        ) : (
          <>
            {(isConnectionVerified || !isSecureUrl(url)) && <SecurityIndicator url={url} />}
            <View style={styles.address}>
              {/* The end of a host names its owner, so a long host is cut at the start. */}
              <AppText ellipsizeMode="head" style={styles.shrinkable} {...SINGLE_LINE}>
                {getHost(url)}
              </AppText>
              <AppText color="textSecondary" style={styles.path} {...SINGLE_LINE}>
                {getDisplayPath(url)}
              </AppText>
            </View>
          </>
        )}
      </Touchable>
      {isLoading && (
        <IconButton icon={X} size={20} label={t('browser.stop')} onPress={() => dispatch(stopLoad(tab.id))} />
      )}
      {!isLoading && url !== null && (
        <IconButton
          icon={RotateCw}
          size={18}
          label={t('browser.reload')}
          onPress={() => dispatch(reloadPage())}
        />
      )}
      {isLoading && (
        <LoadProgressLine
          key={pendingUrl}
          tabId={tab.id}
          label={t('browser.loading', { host: getHost(pendingUrl) })}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    borderRadius: RADII.control,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  addressButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 14 },
  address: { flex: 1, flexDirection: 'row' },
  shrinkable: { flexShrink: 1 },
  path: { flex: 1 },
}));
