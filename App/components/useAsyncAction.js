import { useRef, useState } from 'react';

/** Tracks an action that the user starts. `runAction` ignores a second press until the first has settled. */
export function useAsyncAction(action) {
  const [status, setStatus] = useState({ isBusy: false, error: null });
  // Two presses can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus({ isBusy: true, error: null });
    try {
      await action(...args);
      setStatus({ isBusy: false, error: null });
    } catch (error) {
      setStatus({ isBusy: false, error });
    }
    isRunningRef.current = false;
  }

  return { ...status, runAction };
}
