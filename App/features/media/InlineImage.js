import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADII } from '../../theme/tokens';
import { updateMediaItem } from './mediaSlice';
import { failMediaItem } from './mediaThunks';

// An SVG file can have no size of its own.
const FALLBACK_SIZE = { width: 600, height: 400 };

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
        source={itemKey.url}
        cachePolicy="memory"
        // With any other fit, Android decodes for the view's size and downloads again when that size changes.
        contentFit="fill"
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
