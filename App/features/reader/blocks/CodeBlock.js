import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { getListingText } from '../../../page/getListingText';
import { createStylesHook } from '../../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/tokens';
import { useReader, useTypography } from '../ReaderContext';
import { RichText } from '../text/RichText';
import { MONO_CHARACTER_WIDTH_EM } from '../typography';
import { useCopyText } from '../useCopyText';
import { HorizontalScroller } from './HorizontalScroller';
import { useHorizontalOffset } from './useHorizontalOffset';

const PADDING = 12;
/** Longer lines wrap, because a view of many thousand points exceeds the GPU's texture size. */
const MAX_COLUMN_COUNT = 300;

/** The width includes room to scroll the first line clear of the copy button. */
function getListingWidth({ columnCount }, format, { fontScale }) {
  const characterWidth = format.fontSize * fontScale * MONO_CHARACTER_WIDTH_EM;
  return Math.ceil(Math.min(columnCount, MAX_COLUMN_COUNT) * characterWidth) + PADDING + MIN_TOUCH_SIZE;
}

/** One chunk of a listing. Consecutive chunks join into one box. */
export const CodeBlock = memo(function CodeBlock({ block, blockIndex, format, width }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { page, openSheet } = useReader();
  const copyCode = useCopyText('code');
  const { listing, chunkIndex } = block;
  const isFirst = chunkIndex === 0;
  const isLast = chunkIndex === listing.chunkCount - 1;
  const typography = useTypography();
  const contentWidth = getListingWidth(listing, format, typography);
  const { sharedOffset, revealX } = useHorizontalOffset({
    groupId: listing.id,
    viewportWidth: width,
    contentWidth,
  });

  const lines = (
    <View
      style={[
        styles.lines,
        isFirst && styles.firstLines,
        isLast && styles.lastLines,
        contentWidth > width && { width: contentWidth },
      ]}
    >
      <RichText
        block={block}
        blockIndex={blockIndex}
        format={format}
        onMatchLayout={revealX}
        onLongPress={() => openSheet({ kind: 'code', text: getListingText(page, listing.id) })}
      />
    </View>
  );
  return (
    <View style={[styles.chunk, isFirst && styles.firstChunk, isLast && styles.lastChunk]}>
      {contentWidth > width ? (
        <HorizontalScroller
          key={listing.id}
          sharedOffset={sharedOffset}
          showsHorizontalScrollIndicator={isLast}
        >
          {lines}
        </HorizontalScroller>
      ) : (
        lines
      )}
      {isFirst && (
        <IconButton
          label={t('reader.code.copy')}
          onPress={() => copyCode(getListingText(page, listing.id))}
          style={styles.copyButton}
          pressedStyle={styles.copyButtonPressed}
        >
          <View style={[styles.copyIcon, { height: format.lineHeight * typography.fontScale }]}>
            <Icon icon={Copy} size={16} color="textSecondary" />
          </View>
        </IconButton>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  chunk: { overflow: 'hidden', backgroundColor: colors.fill },
  firstChunk: { borderTopLeftRadius: RADII.block, borderTopRightRadius: RADII.block },
  lastChunk: { borderBottomLeftRadius: RADII.block, borderBottomRightRadius: RADII.block },
  lines: { paddingHorizontal: PADDING },
  firstLines: { paddingTop: PADDING },
  lastLines: { paddingBottom: PADDING },
  copyButton: { position: 'absolute', top: 0, right: 0, justifyContent: 'flex-start', paddingTop: PADDING },
  copyButtonPressed: { transform: [{ scale: 0.8 }] },
  // Covers the first line only.
  copyIcon: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
}));
