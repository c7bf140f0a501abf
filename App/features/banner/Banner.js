import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PilcrowMark } from '../../components/PilcrowMark';
import { showToast } from '../../components/showToast';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, SCREEN_MARGIN } from '../../theme/tokens';
import { selectHasReadPage } from '../start/readingTotalsSlice';
import { selectIsPlusActive } from '../subscription/subscriptionSlice';
import { useBannerContent } from './useBannerContent';

const SLOT_HEIGHT = 64;

/** The one banner of an app screen, with its margins. It shows without Plus, once a page has been read. */
export function Banner() {
  const hasReadPage = useSelector(selectHasReadPage);
  const isPlusActive = useSelector(selectIsPlusActive);
  return hasReadPage && !isPlusActive ? <BannerSlot /> : null;
}

/** The slot's height does not depend on its content, so nothing moves when the ad network answers. */
function BannerSlot() {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const content = useBannerContent();
  const height = SLOT_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_BAR_FONT_SCALE);
  return (
    <Card testID="banner-slot" style={[styles.slot, { height }]}>
      {content && <BannerButton {...content} />}
    </Card>
  );
}

function BannerButton({ isAd, title, text, actionLabel, url, routeName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { linking } = useServices();

  function openTarget() {
    if (routeName) navigation.navigate(routeName);
    else linking.openURL(url).catch(() => showToast(t('banner.openFailed')));
  }

  return (
    <Touchable
      aria-label={t(isAd ? 'banner.adLabel' : 'banner.promotionLabel', { title, text, actionLabel })}
      style={styles.button}
      pressedStyle={styles.pressed}
      onPress={openTarget}
    >
      {isAd ? (
        <BannerText color="textSecondary" style={styles.adBadge}>
          {t('banner.adBadge')}
        </BannerText>
      ) : (
        <PilcrowMark size={28} />
      )}
      <View style={styles.texts}>
        <BannerText style={styles.title}>{title}</BannerText>
        <BannerText variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
          {text}
        </BannerText>
      </View>
      <BannerText style={styles.action}>{actionLabel}</BannerText>
    </Touchable>
  );
}

function BannerText(textProps) {
  return (
    <AppText
      variant="captionStrong"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      {...textProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  slot: { marginHorizontal: SCREEN_MARGIN, marginTop: 8, marginBottom: 12 },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12 },
  pressed: { backgroundColor: colors.fill },
  adBadge: {
    paddingHorizontal: 5,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    borderRadius: 6,
    fontSize: 11,
  },
  texts: { flex: 1 },
  title: { fontSize: 14 },
  text: { lineHeight: 16 },
  action: {
    maxWidth: '40%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.fill,
  },
}));
