import { createFileStore } from './createFileStore';
import { createLinking } from './createLinking';
import { createBackButton, createConnectivity } from './deviceEvents';
import { fetchThroughRelay } from './fetchThroughRelay';
import { recordSystemCall } from './recordSystemCall';

const TOKEN_KEY = 'keychain:pilcrow.session';

const tokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const screenReader = {
  announceMessage: (message) => recordSystemCall('announceMessage', message),
  focusView(element) {
    recordSystemCall('focusView', element.getAttribute('aria-label') ?? element.textContent);
    // On a device, screen-reader focus is separate from input focus and never dismisses the keyboard.
    if (document.activeElement.matches('input, textarea')) return;
    if (!element.hasAttribute('tabindex')) element.tabIndex = -1;
    element.focus({ preventScroll: true });
  },
};

function copyText(text) {
  recordSystemCall('copyText', text);
  navigator.clipboard.writeText(text);
}

// A browser cannot set WebSocket headers. The gateway moves this parameter into `Authorization`.
function connectWebSocket(url, sessionToken) {
  return new WebSocket(`${url}?${new URLSearchParams({ sessionToken })}`);
}

function setColorScheme(colorScheme) {
  document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
}

/** Creates stand-ins for the services that a browser lacks. `launchUrl` is the link that started the app, or null. */
export function createBrowserServices({ launchUrl }) {
  return {
    pageFetch: fetchThroughRelay,
    tokenStore,
    fileStore: createFileStore(),
    backButton: createBackButton(),
    connectivity: createConnectivity(),
    linking: createLinking(launchUrl),
    screenReader,
    connectWebSocket,
    copyText,
    shareLink: async (link) => recordSystemCall('shareLink', link),
    triggerHaptic: () => recordSystemCall('triggerHaptic', null),
    setColorScheme,
  };
}
