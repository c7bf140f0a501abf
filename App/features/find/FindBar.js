import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createStylesHook } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { getReadingBlockIndex } from '../reader/scrolling/scrollPosition';
import { selectActiveTab } from '../tabs/tabsSlice';
import { findMatches, getMatch, getMatchFromBlock } from './findMatches';
import { closeFind, selectCurrentMatch, selectFindQuery, showMatch } from './findSlice';
import { getTextIndex } from './textIndex';

// Below this window width, at a text scale of 1, a count inside the field would leave no room for the query.
const MIN_INLINE_COUNT_WIDTH = 375;

export function FindBar({ pageView }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isCountInline = width / fontScale >= MIN_INLINE_COUNT_WIDTH;
  const query = useSelector(selectFindQuery);
  const currentMatch = useSelector((state) => selectCurrentMatch(state, pageView.id));
  const entryId = useSelector((state) => selectActiveTab(state).entry.id);
  const { page } = pageView.pageLoad;

  const countLabel = currentMatch
    ? t('find.position', { position: currentMatch.index + 1, total: findMatches(page, query).length })
    : query && t('find.noMatches');
  useAnnouncement(countLabel);

  // Indexes the page while the keyboard slides in, and not at the first key.
  useEffect(() => {
    const timer = setTimeout(() => getTextIndex(page));
    return () => clearTimeout(timer);
  }, [page]);

  function changeQuery(text) {
    const match = getMatchFromBlock(page, text, getReadingBlockIndex(pageView, entryId));
    dispatch(showMatch({ pageViewId: pageView.id, query: text, match }));
  }

  function stepMatch(step) {
    if (currentMatch)
      dispatch(
        showMatch({
          pageViewId: pageView.id,
          query,
          match: getMatch(page, query, currentMatch.index + step),
        }),
      );
  }

  const count = countLabel !== '' && (
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.count, !isCountInline && styles.floatingCount]}
    >
      {countLabel}
    </AppText>
  );
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <SearchField
        autoFocus
        label={t('find.placeholder')}
        value={query}
        onChangeText={changeQuery}
        onSubmitEditing={() => stepMatch(1)}
        submitBehavior="submit"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        trailing={isCountInline && count}
        style={styles.field}
      />
      {!isCountInline && count}
      <IconButton
        icon={ChevronUp}
        label={t('find.previous')}
        disabled={!currentMatch}
        onPress={() => stepMatch(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('find.next')}
        disabled={!currentMatch}
        onPress={() => stepMatch(1)}
      />
      <Touchable onPress={() => dispatch(closeFind())} style={styles.done}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('common.done')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  field: { flex: 1, marginVertical: 8, marginLeft: 16, marginRight: 4 },
  count: { paddingLeft: 4, paddingRight: 12, fontVariant: ['tabular-nums'] },
  floatingCount: {
    position: 'absolute',
    top: -8,
    left: 16,
    transform: [{ translateY: '-100%' }],
    paddingLeft: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.block,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  done: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: 4, paddingRight: 16 },
}));
