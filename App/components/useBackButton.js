import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';

/** Calls `onPress` for Android's back button while `isEnabled`. The most recently enabled handler wins. */
export function useBackButton(onPress, isEnabled = true) {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? backButton.subscribe(() => handlePress()) : undefined),
    [backButton, isEnabled],
  );
}
