import { PROMOTIONS } from '../features/banner/promotions';
import { createNoFillAds } from '../services/ads';
import { createUnavailableBilling } from '../services/billing';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { createFakeFetch } from './fakeFetch';

/** A service with `subscribe`, whose events a test sends with `emit`. */
function createFakeEventSource() {
  const listeners = new Set();
  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function createFakeBackButton() {
  const { subscribe, listeners } = createFakeEventSource();
  return { subscribe, listeners, press: () => [...listeners].pop()?.() };
}

export function createFakeLinking({ initialUrl = null } = {}) {
  const { subscribe, emit } = createFakeEventSource();
  return {
    getInitialURL: async () => initialUrl,
    addEventListener: (eventName, listener) => ({ remove: subscribe(listener) }),
    emitUrl: (url) => emit({ url }),
    openURL: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
  };
}

function createMemoryFileStore() {
  const files = new Map();
  return {
    files,
    readText: async (fileName) =>
      files.get(fileName) ?? Promise.reject(new Error(`no file with fileName=${fileName}`)),
    writeText: async (fileName, text) => void files.set(fileName, text),
    deleteFile: async (fileName) => void files.delete(fileName),
    listFileNames: async () => [...files.keys()],
  };
}

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** In-memory versions of every service of `createDeviceServices`. `routes` are the pages that the fake web serves. */
export function createFakeServices({ routes, ...overrides } = {}) {
  return {
    apiBaseUrl: 'https://api.example',
    apiFetch: createFakeFetch(),
    pageFetch: createFakeFetch(routes),
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: createMemoryFileStore(),
    tokenStore: createMemoryTokenStore(),
    connectivity: createFakeEventSource(),
    appState: createFakeEventSource(),
    backButton: createFakeBackButton(),
    linking: createFakeLinking(),
    billing: createUnavailableBilling(),
    ads: createNoFillAds(),
    promotions: PROMOTIONS,
    starterLinks: [{ title: 'Almanac', url: 'https://almanac.example/' }],
    screenReader: { announceMessage: jest.fn(), focusView: jest.fn() },
    connectWebSocket: jest.fn(() => ({ close() {} })),
    shareLink: jest.fn(async () => {}),
    copyText: jest.fn(),
    triggerHaptic: jest.fn(),
    setColorScheme: jest.fn(),
    getLocales: () => [{ languageCode: 'en', countryCode: 'US', languageTag: 'en-US' }],
    getTime: () => Date.now(),
    ...overrides,
  };
}
