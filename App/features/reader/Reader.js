import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReaderContext, TypographyContext } from './ReaderContext';
import { ReaderList } from './ReaderList';
import { MetaRefreshNotice } from './MetaRefreshNotice';
import { ScriptOnlyView } from './ScriptOnlyView';
import { createScrollController } from './scrolling/createScrollController';
import { MatchRevealer } from './scrolling/MatchRevealer';
import { ReaderSheet } from './sheets/ReaderSheet';
import { useOpenLink } from './useOpenLink';
import { useTypographySettings } from './useTypographySettings';

/**
 * Shows one page view at the position of the tab entry `entry`. Give each page view its own instance. Bars cover the
 * lowest `bottomInset` points, and `onScrollDirectionChange` takes 'up' or 'down' while the user scrolls.
 */
export function Reader({ pageView, entry, isIncognito, notices, bottomInset, onScrollDirectionChange }) {
  const { id: pageViewId, pageLoad, scrollPositions } = pageView;
  const { page } = pageLoad;
  const typography = useTypographySettings();
  const openLink = useOpenLink(page.baseUrl);
  const [sheet, setSheet] = useState(null);
  // A list that is laid out with no room loses its row sizes and its offset, so it mounts anew when room returns.
  const [hasHeight, setHasHeight] = useState(true);
  const [scrollController] = useState(() => createScrollController(scrollPositions));
  const { revealLine } = scrollController;
  const reader = useMemo(
    () => ({
      pageViewId,
      pageLoad,
      page,
      horizontalOffsets: new Map(),
      openLink,
      openSheet: setSheet,
      revealLine,
    }),
    [pageViewId, pageLoad, page, openLink, revealLine],
  );

  const hasBlocks = page.blocks.length > 0;
  const header = (
    <>
      <View style={{ paddingHorizontal: typography.margin }}>
        {notices}
        {page.refreshUrl !== null && <MetaRefreshNotice />}
      </View>
      {page.needsScripts && <ScriptOnlyView />}
    </>
  );

  return (
    <ReaderContext value={reader}>
      <TypographyContext value={typography}>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}>
          {!hasBlocks && <View style={[styles.fill, { marginBottom: bottomInset }]}>{header}</View>}
          {hasBlocks && hasHeight && (
            <ReaderList
              pageView={pageView}
              entry={entry}
              header={header}
              bottomInset={bottomInset}
              scrollController={scrollController}
              onScrollDirectionChange={onScrollDirectionChange}
            />
          )}
        </View>
        <MatchRevealer scrollController={scrollController} />
        {sheet && <ReaderSheet sheet={sheet} isIncognito={isIncognito} onClose={() => setSheet(null)} />}
      </TypographyContext>
    </ReaderContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
