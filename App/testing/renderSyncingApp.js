import { closeStorage } from '../store/storageThunks';
import { renderAppWithApi, signInFromSettings, startSyncing } from './accountSteps';
import { HARBOUR_ROUTES } from './browserActions';
import { createBookmarkRow, createHistoryEntry, openStore } from './openStore';
import { pressButton } from './renderApp';

const LIBRARY = {
  bookmarks: [createBookmarkRow('Tides')],
  historyEntries: [createHistoryEntry('Moon', { visitedAt: 1000 })],
};

/** Signs in on a device that holds `library`. Ends on Settings, which a subscriber sees under the confirmation. */
export async function renderAfterSignIn({ plan = 'monthly', library = LIBRARY } = {}) {
  jest.useFakeTimers();
  const { dispatch, keyValueStore } = await openStore(library);
  dispatch(closeStorage());
  const services = await renderAppWithApi({ account: { plan }, keyValueStore, routes: HARBOUR_ROUTES });
  await pressButton('Settings');
  await signInFromSettings();
  return services;
}

export async function renderSyncingApp() {
  const services = await renderAfterSignIn();
  await startSyncing();
  services.api.requests.length = 0;
  return services;
}
