import { memo, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { RowWithMenu } from '../../components/RowWithMenu';
import { SiteRow } from '../../components/SiteRow';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { getDisplayHost, getPageName } from '../../network/displayUrl';
import { createStylesHook } from '../../theme/ThemeContext';
import { useTabActions } from '../tabs/useTabActions';
import { useHistoryActions } from './useHistoryActions';

/** One visit. A swipe reveals Delete, and a long press opens the menu. */
export const HistoryRow = memo(function HistoryRow({ entry, isFirst, isLast, onOpenMenu, onSwipeStart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { openPage } = useTabActions();
  const { deleteEntry, getMenuActions } = useHistoryActions();
  const swipeableRef = useRef(null);
  const isSwipedRef = useRef(false);
  const { id, title, url, visitedAt } = entry;
  const host = getDisplayHost(url);

  // The list recycles this row for other entries.
  useLayoutEffect(() => {
    if (isSwipedRef.current) swipeableRef.current.reset();
    isSwipedRef.current = false;
  }, [id]);

  function handleSwipeStart() {
    isSwipedRef.current = true;
    onSwipeStart(swipeableRef);
  }

  function handleSwipeClose() {
    isSwipedRef.current = false;
  }

  function openEntry() {
    if (!isSwipedRef.current) openPage(url);
  }

  // Screen readers delete through the row's own actions.
  const renderDeleteButton = () => (
    <Touchable aria-hidden focusable={false} onPress={() => deleteEntry(id)} style={styles.deleteButton}>
      <AppText variant="bodyStrong" color="background">
        {t('common.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={handleSwipeStart}
        onSwipeableClose={handleSwipeClose}
      >
        <RowWithMenu
          as={SiteRow}
          role="link"
          name={getPageName({ title, url })}
          title={title}
          url={url}
          subtitle={`${formatTime(visitedAt)} · ${host}`}
          actions={getMenuActions(entry)}
          onOpenMenu={() => onOpenMenu(entry)}
          onPress={openEntry}
          onLongPress={() => onOpenMenu(entry)}
        />
      </Swipeable>
    </CardSegment>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  deleteButton: { justifyContent: 'center', paddingHorizontal: 22, backgroundColor: colors.danger },
}));
