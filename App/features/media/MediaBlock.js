import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { normalizeWebUrl } from '../../network/webUrl';
import { InlineImage } from './InlineImage';
import { MediaPlaceholder } from './MediaPlaceholder';
import { selectMediaItem } from './mediaSlice';
import { useOpenMedia } from './useOpenMedia';

function getAction({ status, errorKind, isGranted }) {
  if (status !== 'idle') return 'loading';
  if (errorKind !== null) return 'retry';
  return isGranted ? 'play' : 'load';
}

/** A page's image, video or audio item: a placeholder that requests nothing until it is tapped. */
export function MediaBlock({ media, pageViewId, baseUrl }) {
  const { t } = useTranslation();
  const openMedia = useOpenMedia();
  const { kind, src } = media;
  const itemKey = useMemo(
    () => ({ pageViewId, url: normalizeWebUrl(src, baseUrl) }),
    [baseUrl, pageViewId, src],
  );
  const item = useSelector((state) => selectMediaItem(state, itemKey));
  const title = media.label || t(`media.untitled.${kind}`);
  const isLoaded = item.status === 'loaded';

  return (
    <View>
      {!isLoaded && (
        <MediaPlaceholder
          kind={kind}
          title={title}
          action={itemKey.url === null ? 'unsupported' : getAction(item)}
          errorKind={item.errorKind}
          onPress={() => openMedia({ itemKey, kind, title })}
        />
      )}
      {/* The key keeps a recycled row from showing the previous image or receiving its events. */}
      {(isLoaded || item.status === 'loading') && (
        <InlineImage key={itemKey.url} itemKey={itemKey} title={title} size={isLoaded ? item.size : null} />
      )}
    </View>
  );
}
