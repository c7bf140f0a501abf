import { recordSystemCall } from './recordSystemCall';

/** Stands in for React Native's `Linking`. An `incominglink` event on `window` is a link from another app. */
export function createLinking(launchUrl) {
  return {
    getInitialURL: async () => launchUrl,
    openURL: async (url) => recordSystemCall('openURL', url),
    openSettings: async () => recordSystemCall('openSettings', null),
    addEventListener(_eventType, listener) {
      const handleLink = (event) => listener({ url: event.detail });
      window.addEventListener('incominglink', handleLink);
      return { remove: () => window.removeEventListener('incominglink', handleLink) };
    },
  };
}
