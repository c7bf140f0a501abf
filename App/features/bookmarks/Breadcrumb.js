import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/tokens';

/** Links to the ancestors of the last folder in `path`. A long path scrolls, starting at its end. */
export function Breadcrumb({ path }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollViewRef = useRef(null);
  const ancestors = [{ id: null, title: t('bookmarks.title') }, ...path.slice(0, -1)];

  // A folder that was opened from search results has no screens for its ancestors below it.
  function showAncestor(folderId) {
    const { routes } = navigation.getState();
    const routeIndex = routes.findIndex(
      ({ name, params }) => name === 'Bookmarks' && (params?.folderId ?? null) === folderId,
    );
    if (routeIndex === -1) navigation.replace('Bookmarks', { folderId });
    else navigation.pop(routes.length - 1 - routeIndex);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {ancestors.map(({ id, title }) => (
        <Fragment key={id ?? 'root'}>
          <Touchable role="link" onPress={() => showAncestor(id)} style={styles.link}>
            <AppText
              color="link"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {title}
            </AppText>
          </Touchable>
          <Icon icon={ChevronRight} size={14} color="textSecondary" />
        </Fragment>
      ))}
      <AppText
        aria-hidden
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {path[path.length - 1].title}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginTop: -16, marginHorizontal: -SCREEN_MARGIN },
  content: { alignItems: 'center', gap: 4, paddingHorizontal: SCREEN_MARGIN },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { maxWidth: 180, fontSize: 14, lineHeight: 20 },
});
