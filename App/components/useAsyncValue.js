import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `loadValue` on mount, when `requestKey` changes and on `reloadValue`. Only the latest call's result counts. */
export function useAsyncValue(loadValue, requestKey = '') {
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState(null);
  const startLoad = useEffectEvent(loadValue);
  const loadId = `${requestKey}:${reloadCount}`;

  useEffect(() => {
    let isCurrent = true;
    startLoad().then(
      (value) => isCurrent && setResult({ loadId, value, error: null }),
      (error) => isCurrent && setResult({ loadId, value: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadId]);

  const isLoading = result?.loadId !== loadId;
  return {
    isLoading,
    value: isLoading ? null : result.value,
    error: isLoading ? null : result.error,
    reloadValue: () => setReloadCount((count) => count + 1),
  };
}
