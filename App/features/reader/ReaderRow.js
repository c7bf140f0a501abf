import { memo } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeContext';
import { BlockView } from './blocks/BlockView';
import { useTypography } from './ReaderContext';
import { RegionRow } from './RegionRow';

/** One row inside the reading column. The list itself spans the window, so that the margins scroll it too. */
export const ReaderRow = memo(function ReaderRow({ row }) {
  const styles = useStyles();
  const { margin } = useTypography();
  return (
    <View style={{ paddingHorizontal: margin }}>
      {row.type === 'region' ? <RegionRow row={row} /> : <BlockView row={row} />}
      {row.endsRegion && <View style={styles.regionEnd} />}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  regionEnd: { height: 1, marginTop: 16, backgroundColor: colors.border },
}));
