import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PilcrowMark } from '../../components/PilcrowMark';
import { SectionLabel } from '../../components/SectionLabel';
import { SiteRow } from '../../components/SiteRow';
import { StarField } from '../../components/StarField';
import { Touchable } from '../../components/Touchable';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useServices } from '../../services/ServicesContext';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/tokens';
import { Banner } from '../banner/Banner';
import { selectRecentBookmarks } from '../bookmarks/bookmarkSelectors';
import { useTabActions } from '../tabs/useTabActions';
import { selectReadingTotals } from './readingTotalsSlice';

export function StartPage() {
  return (
    <View style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <StartHeader />
        <StartLinks />
      </ScrollView>
      <Banner />
    </View>
  );
}

function StartHeader() {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { pageCount, skippedCount } = useSelector(selectReadingTotals);
  const totals = `${t('start.pagesRead', { count: pageCount })} · ${t('pageStats.requestsSkipped', { count: skippedCount })}`;
  return (
    <View style={styles.header}>
      {!isShortWindow && (
        <View style={styles.mark}>
          <StarField starCount={70} />
          <PilcrowMark size={64} />
        </View>
      )}
      <AppText role="heading" variant="screenTitle" style={styles.centered}>
        Pilcrow
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.centered}>
        {pageCount > 0 ? totals : t('start.tagline')}
      </AppText>
    </View>
  );
}

function StartLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { starterLinks } = useServices();
  const { openPage } = useTabActions();
  const recentBookmarks = useSelector(selectRecentBookmarks);
  const hasBookmarks = recentBookmarks.length > 0;
  return (
    <>
      <View style={styles.sectionHeader}>
        <SectionLabel style={styles.sectionLabel}>
          {t(hasBookmarks ? 'start.recentBookmarks' : 'start.starterLinks')}
        </SectionLabel>
        {hasBookmarks && (
          <Touchable onPress={() => navigation.navigate('Bookmarks')} style={styles.seeAll}>
            <AppText variant="captionStrong" color="link">
              {t('start.seeAll')}
            </AppText>
          </Touchable>
        )}
      </View>
      <Card>
        {(hasBookmarks ? recentBookmarks : starterLinks).map(({ id, title, url }) => (
          <SiteRow key={id ?? url} role="link" title={title} url={url} onPress={() => openPage(url)} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { gap: 4, paddingVertical: 8 },
  mark: { alignItems: 'center', paddingTop: 36 },
  centered: { textAlign: 'center' },
  sectionHeader: { flexDirection: 'row', justifyContent: 'space-between' },
  sectionLabel: { flexShrink: 1 },
  seeAll: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'flex-end', paddingBottom: 8, paddingHorizontal: 4 },
});
