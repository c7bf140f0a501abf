/** Reports each press of Escape to the newest listener only, as Android does for its back button. */
export function createBackButton() {
  let listeners = [];
  const handleKeyDown = (event) => {
    if (event.key === 'Escape') listeners.at(-1)?.();
  };
  // react-native-web's TextInput stops key events from bubbling.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return {
    subscribe(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter((otherListener) => otherListener !== listener);
      };
    },
  };
}

/** Reports `isOnline` on subscription and on each change, including the browser's emulated offline mode. */
export function createConnectivity() {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const reportStatus = () => listener(navigator.onLine);
      window.addEventListener('online', reportStatus, { signal: controller.signal });
      window.addEventListener('offline', reportStatus, { signal: controller.signal });
      reportStatus();
      return () => controller.abort();
    },
  };
}
