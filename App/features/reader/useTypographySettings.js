import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useLoadedFamily } from '../../theme/useLoadedFamily';
import { selectSettings } from '../settings/settingsSlice';
import { createTypography } from './typography';

/** Returns the `Typography` for the user's settings and the current window. */
export function useTypographySettings() {
  const { family, textSize, readingWidth } = useSelector(selectSettings);
  const familyId = useLoadedFamily(family);
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const viewportWidth = width - insets.left - insets.right;
  return useMemo(
    () => createTypography({ familyId, textSize, readingWidth, fontScale, viewportWidth }),
    [familyId, textSize, readingWidth, fontScale, viewportWidth],
  );
}
