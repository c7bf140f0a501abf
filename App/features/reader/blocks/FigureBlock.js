import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { MediaBlock } from '../../media/MediaBlock';
import { useReader } from '../ReaderContext';

const NEIGHBOR_BLOCK_COUNT = 3;

/** A teaser's picture and its headline share one link, which the headline already shows. */
function isLinkedNearby(blocks, blockIndex, href) {
  return blocks
    .slice(Math.max(0, blockIndex - NEIGHBOR_BLOCK_COUNT), blockIndex + NEIGHBOR_BLOCK_COUNT + 1)
    .some(({ runs }) => runs.some((run) => run.href === href));
}

/** An image, video or recording. A tap on it loads it, so the link around it gets a line of its own. */
export const FigureBlock = memo(function FigureBlock({ block: { media }, blockIndex }) {
  const { pageViewId, page } = useReader();
  const hasLinkLine = media.href !== null && !isLinkedNearby(page.blocks, blockIndex, media.href);
  return (
    <>
      {/* The key keeps a recycled row from showing the state of another item. */}
      <MediaBlock key={blockIndex} media={media} pageViewId={pageViewId} baseUrl={page.baseUrl} />
      {hasLinkLine && <MediaLink media={media} />}
    </>
  );
});

function MediaLink({ media: { href, label } }) {
  const { t } = useTranslation();
  const { openLink, openSheet } = useReader();
  return (
    <Touchable
      role="link"
      aria-label={label ? t('reader.link.openNamed', { label }) : t('reader.link.open')}
      onPress={() => openLink(href)}
      onLongPress={() => openSheet({ kind: 'link', href, text: label })}
      style={styles.link}
    >
      <AppText variant="captionStrong" color="link">
        {t('reader.link.open')}
      </AppText>
      <Icon icon={ArrowUpRight} size={16} color="link" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: 2,
    marginTop: -4,
    marginBottom: -12,
    paddingLeft: 16,
  },
});
