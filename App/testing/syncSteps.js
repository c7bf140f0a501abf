import { signIn } from '../features/account/accountThunks';
import { refreshEntitlement } from '../features/subscription/entitlementThunks';
import { runSync } from '../features/sync/engine/runSync';
import { confirmSync } from '../features/sync/setupThunks';
import { createFakeApi, SIGN_IN_CODE } from './createFakeApi';
import { openStore } from './openStore';

export async function signInStore(store, email = 'reader@example.com') {
  await store.dispatch(signIn({ email, code: SIGN_IN_CODE }));
  await store.dispatch(refreshEntitlement());
}

/** Opens the store of a subscriber who has agreed to sync, before the first run. It has the fake API as `api`. */
export async function openSubscriberStore(options) {
  const api = createFakeApi({ plan: 'monthly' });
  const store = await openStore({ apiFetch: api.fetch, ...options });
  await signInStore(store);
  await store.dispatch(confirmSync());
  return { ...store, api };
}

/** Like `openSubscriberStore`, after one run whose requests are left out of `api.requests`. */
export async function openSyncedStore(options) {
  const store = await openSubscriberStore(options);
  await store.dispatch(runSync());
  store.api.requests.length = 0;
  return store;
}

export function getPushedRows(api) {
  return api.getRequests('POST /sync').flatMap(({ body }) => Object.values(body).flat());
}

export function getPushedTitles(api) {
  return getPushedRows(api).map((row) => row.title);
}

/** Calls `onRequest` after the server has handled the next request for `route`, and before the app gets the reply. */
export function interceptNextReply(api, route, onRequest) {
  api.overrideRoute(route, async (respondNormally) => {
    api.restoreRoute(route);
    const response = respondNormally();
    await onRequest();
    return response;
  });
}
