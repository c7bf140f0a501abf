import { Image } from 'expo-image';
import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getRequestUrl } from '../../network/webUrl';
import { RADII } from '../../theme/tokens';
import { updateMediaItem } from './mediaSlice';
import { failMediaItem } from './mediaThunks';

// An SVG file can have no size of its own.
const FALLBACK_SIZE = { width: 600, height: 400 };

// With any fit but 'fill', Android decodes for the view's size and downloads again when that size changes. Below
// Android 10, however, 'fill' puts no cap on the bitmap, and a huge image would end the app.
const CONTENT_FIT = Platform.OS === 'android' && Platform.Version < 29 ? 'cover' : 'fill';

/** Downloads an image while invisible, and shows it at its own proportions once its `size` is known. */
export function InlineImage({ itemKey, title, size }) {
  const dispatch = useDispatch();
  const frameStyle = size
    ? [styles.frame, { maxWidth: size.width, aspectRatio: size.width / size.height }]
    : [StyleSheet.absoluteFill, styles.invisible];

  function handleLoad({ source: { width, height } }) {
    if (size) return;
    const loadedSize = width > 0 && height > 0 ? { width, height } : FALLBACK_SIZE;
    dispatch(updateMediaItem(itemKey, { status: 'loaded', size: loadedSize }));
  }

  return (
    <View aria-hidden={!size} style={frameStyle}>
      <Image
        accessible
        accessibilityLabel={title}
        source={getRequestUrl(itemKey.url)}
        cachePolicy="memory"
        contentFit={CONTENT_FIT}
        style={StyleSheet.absoluteFill}
        onLoad={handleLoad}
        onError={() => dispatch(failMediaItem(itemKey, 'download'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Transparent diagrams are drawn for a white page, and would vanish on a dark palette.
  frame: {
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.block,
    backgroundColor: 'white',
  },
  invisible: { opacity: 0, pointerEvents: 'none' },
});
