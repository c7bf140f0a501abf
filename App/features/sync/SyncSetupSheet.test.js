import { screen } from '@testing-library/react-native';
import {
  openAccount,
  signInFromSettings,
  signOutFromSettings,
  startSyncing,
} from '../../testing/accountSteps';
import { createErrorResponse } from '../../testing/createFakeApi';
import { createFault } from '../../testing/createMemoryKeyValueStore';
import { advanceTime, pressButton, pressByRole, restartApp } from '../../testing/renderApp';
import { renderAfterSignIn, renderSyncingApp } from '../../testing/renderSyncingApp';
import { getPushedRows, getPushedTitles } from '../../testing/syncSteps';

const SETUP_MESSAGE = /^Your bookmarks and history will sync/;

describe('the confirmation', () => {
  test('follows a subscriber’s sign-in, before any upload', async () => {
    const { api } = await renderAfterSignIn();

    await advanceTime(60_000);

    expect(screen.getByText(SETUP_MESSAGE)).toBeOnTheScreen();
    expect(getPushedRows(api)).toEqual([]);
  });

  test('follows a purchase, before any upload', async () => {
    const { api } = await renderAfterSignIn({ plan: null });
    await pressButton(/^Sync bookmarks/);
    expect(screen.queryByText(SETUP_MESSAGE)).toBeNull();

    await pressButton(/^Subscribe for/);

    expect(screen.getByText(SETUP_MESSAGE)).toBeOnTheScreen();
    expect(getPushedRows(api)).toEqual([]);
  });

  test('starts syncing the collections whose switch is on', async () => {
    const { api } = await renderAfterSignIn();

    await pressByRole('switch', 'Sync history');
    await startSyncing();

    expect(getPushedTitles(api)).toEqual(['Tides']);
  });

  test('does not return at the next launch after Not now', async () => {
    const services = await renderAfterSignIn();

    await pressButton('Not now');
    await restartApp(services);

    expect(screen.queryByText(SETUP_MESSAGE)).toBeNull();
    expect(getPushedRows(services.api)).toEqual([]);
  });

  test('opens again from Settings', async () => {
    await renderAfterSignIn();
    await pressButton('Not now');

    await pressButton('Turn on sync');

    expect(screen.getByText(SETUP_MESSAGE)).toBeOnTheScreen();
  });

  test('reports a storage failure', async () => {
    const { keyValueStore } = await renderAfterSignIn();
    keyValueStore.onWrite = createFault();

    await startSyncing();

    expect(screen.getByText(/^Couldn’t save your choice/)).toBeOnTheScreen();
  });
});

describe('signing in as another account', () => {
  async function renderAfterAccountSwitch() {
    const services = await renderSyncingApp();
    await signOutFromSettings();
    await signInFromSettings('other@example.com');
    return services;
  }

  test('needs a choice before sync can start', async () => {
    await renderAfterAccountSwitch();

    expect(screen.getByRole('button', { name: 'Start syncing' })).toBeDisabled();
  });

  test('Merge uploads the previous account’s rows', async () => {
    const { api } = await renderAfterAccountSwitch();

    await pressByRole('radio', /^Merge/);
    await startSyncing();

    expect(getPushedTitles(api)).toEqual(['Tides', 'Moon']);
  });

  test('Remove takes them off the device and uploads nothing', async () => {
    const { api } = await renderAfterAccountSwitch();

    await pressByRole('radio', /^Remove/);
    await pressButton('Remove and start syncing');
    await pressButton('Back');
    await pressButton('Bookmarks');

    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
    expect(getPushedRows(api)).toEqual([]);
  });

  test('Remove promises no copy in an account that was deleted', async () => {
    await renderSyncingApp();
    await openAccount();
    await pressButton(/^Delete/);
    await pressButton(/^Delete/);

    await signInFromSettings('other@example.com');

    expect(screen.getByRole('radio', { name: /^Remove/ })).toHaveTextContent(/can’t be undone/);
  });

  test('Remove warns of changes that were never sent', async () => {
    const { api } = await renderAfterSignIn();
    api.overrideRoute('POST /sync', () => createErrorResponse(500, 'internal_error'));
    await startSyncing();
    await signOutFromSettings();
    await signInFromSettings('other@example.com');

    await pressByRole('radio', /^Remove/);

    expect(screen.getByText('2 changes never reached the other account and will be lost.')).toBeOnTheScreen();
  });
});
