import { useRef } from 'react';

const LONG_PRESS_DELAY_MS = 500;

/** Returns the DOM event props that implement `onLongPress` for a `Text`. A long press suppresses `onPress`. */
export function useLongPress({ onPress, onLongPress }) {
  const timerRef = useRef(null);
  const hasFiredRef = useRef(false);
  if (!onLongPress) return null;

  const cancelTimer = () => clearTimeout(timerRef.current);
  return {
    onPointerDown(event) {
      // Only the innermost Text with a handler responds.
      if (event.isDefaultPrevented()) return;
      event.preventDefault();
      hasFiredRef.current = false;
      timerRef.current = setTimeout(() => {
        hasFiredRef.current = true;
        onLongPress(event);
      }, LONG_PRESS_DELAY_MS);
    },
    onPointerUp: cancelTimer,
    onPointerLeave: cancelTimer,
    onPointerCancel: cancelTimer,
    onPress: onPress && ((event) => hasFiredRef.current || onPress(event)),
  };
}
