import { createFakeApi, SIGN_IN_CODE } from './createFakeApi';
import { createMemoryBilling } from './createMemoryBilling';
import { pressButton, renderApp, triggerEvent, typeText } from './renderApp';

const EMAIL = 'reader@example.com';

/** Starts the app signed out. `account` holds the options of `createFakeApi`, which the result has as `api`. */
export async function renderAppWithApi({ account, ...options } = {}) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 3, 12) });
  const api = createFakeApi(account);
  return renderApp({ api, apiFetch: api.fetch, billing: createMemoryBilling(), ...options });
}

export async function submitEmail(email = EMAIL) {
  await typeText('Email address', email);
  await pressButton('Email me a code');
}

/** Completes the open sign-in screen. */
export async function completeSignIn(email) {
  await submitEmail(email);
  await typeText('Six-digit code', SIGN_IN_CODE);
}

export async function signInFromSettings(email) {
  await pressButton(/^Sign in or create an account/);
  await completeSignIn(email);
}

/** Answers the confirmation that a new subscriber gets. */
export function startSyncing() {
  return pressButton('Start syncing');
}

/** Starts the app and signs in as reader@example.com. A subscriber agrees to sync. Ends on Settings. */
export async function renderSignedInApp(options) {
  const services = await renderAppWithApi(options);
  await pressButton('Settings');
  await signInFromSettings();
  if (options?.account?.plan) await startSyncing();
  return services;
}

export function openAccount() {
  return pressButton(/@example\.com/);
}

export async function signOutFromSettings() {
  await openAccount();
  await pressButton('Sign out');
  await pressButton('Sign out');
}

export async function returnToForeground({ appState }) {
  await triggerEvent(() => appState.emit(false));
  await triggerEvent(() => appState.emit(true));
}
