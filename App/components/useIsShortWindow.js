import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 480;

/** Returns whether the window is as short as a phone in landscape, which has no room for decoration. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
