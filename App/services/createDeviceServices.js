import { AccessibilityInfo, Appearance, Platform, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createBaseServices } from './createBaseServices';
import { createFileStore } from './createFileStore';
import { createTokenStore } from './createTokenStore';
import { createBackButton } from './deviceEvents';

function shareLink({ title, url }) {
  // Android's share sheet reads only `message`.
  return Share.share(Platform.select({ ios: { title, url }, android: { title, message: url } }));
}

function connectWebSocket(url, sessionToken) {
  return new WebSocket(url, null, { headers: { Authorization: `Bearer ${sessionToken}` } });
}

/** Creates every service that `App` needs on a phone or tablet. */
export function createDeviceServices({ apiBaseUrl }) {
  return {
    ...createBaseServices({ apiBaseUrl }),
    tokenStore: createTokenStore(),
    fileStore: createFileStore(),
    backButton: createBackButton(),
    screenReader: {
      announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
      focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    },
    connectWebSocket,
    shareLink,
    triggerHaptic: () => trigger('impactLight'),
    /** @param {'light' | 'dark' | 'unspecified'} colorScheme */
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
  };
}
