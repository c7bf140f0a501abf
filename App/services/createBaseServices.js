import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { fetch } from 'expo/fetch';
import { Linking } from 'react-native';
import { getLocales } from 'react-native-localize';
import { PROMOTIONS } from '../features/banner/promotions';
import { STARTER_LINKS } from '../features/start/starterLinks';
import { createNoFillAds } from './ads';
import { createUnavailableBilling } from './billing';
import { createAppState, createConnectivity } from './deviceEvents';

/** Creates the real services that every entry point starts from. `createDeviceServices` adds the rest. */
export function createBaseServices({ apiBaseUrl }) {
  return {
    apiBaseUrl,
    apiFetch: fetch,
    pageFetch: fetch,
    keyValueStore: AsyncStorage,
    connectivity: createConnectivity(),
    appState: createAppState(),
    linking: Linking,
    billing: createUnavailableBilling(),
    ads: createNoFillAds(),
    promotions: PROMOTIONS,
    starterLinks: STARTER_LINKS,
    copyText: (text) => Clipboard.setString(text),
    getLocales,
    getTime: () => Date.now(),
  };
}
