import { screen } from '@testing-library/react-native';
import { returnToForeground, startSyncing } from '../../testing/accountSteps';
import { chooseMenuItem, openIncognitoTab } from '../../testing/browserActions';
import { createErrorResponse } from '../../testing/createFakeApi';
import { createFault } from '../../testing/createMemoryKeyValueStore';
import { createHistoryEntry } from '../../testing/openStore';
import {
  advanceTime,
  openAddress,
  pressButton,
  pressByRole,
  restartApp,
  triggerEvent,
} from '../../testing/renderApp';
import { renderAfterSignIn, renderSyncingApp } from '../../testing/renderSyncingApp';

const createEntries = (count) =>
  Array.from({ length: count }, (_, index) => createHistoryEntry(`E${index}`, { visitedAt: index }));

function delayReplies(api, route) {
  api.overrideRoute(
    route,
    (respondNormally) => new Promise((resolve) => setTimeout(resolve, 1000, respondNormally())),
  );
}

describe('Settings', () => {
  test('shows when the device last synced', async () => {
    await renderSyncingApp();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced today at \d/)).toBeOnTheScreen();
  });

  test('shows the progress of a long upload', async () => {
    const { api } = await renderAfterSignIn({ library: { historyEntries: createEntries(1200) } });
    delayReplies(api, 'POST /sync');

    await startSyncing();
    await advanceTime(1000);

    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
    expect(screen.getByText('500 of 1,200 items sent')).toBeOnTheScreen();
  });

  test('shows the progress of a long download', async () => {
    const { api } = await renderSyncingApp();
    api.syncServer.addRows('historyEntries', createEntries(1200));
    delayReplies(api, 'GET /sync');

    await pressButton('Sync now');
    await advanceTime(2000);

    expect(screen.getByText('1,000 items received')).toBeOnTheScreen();
  });

  test('counts the changes that wait while offline', async () => {
    const { connectivity } = await renderAfterSignIn();

    await triggerEvent(() => connectivity.emit(false));
    await startSyncing();

    expect(screen.getByText('2 changes waiting')).toBeOnTheScreen();
    expect(screen.getByText('Sync continues when you’re back online.')).toBeOnTheScreen();
  });

  test('shows a problem until Retry succeeds', async () => {
    const { api } = await renderSyncingApp();
    api.setReachable(false);
    await pressButton('Sync now');
    expect(screen.getByText('Couldn’t sync')).toBeOnTheScreen();

    api.setReachable(true);
    await pressButton('Retry');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('announces the result of Sync now', async () => {
    const { screenReader } = await renderSyncingApp();

    await pressButton('Sync now');

    expect(screenReader.announceMessage).toHaveBeenLastCalledWith('Up to date');
  });

  test('disables Retry while the server asks for a pause', async () => {
    const { api } = await renderSyncingApp();
    api.overrideRoute('GET /sync', () =>
      createErrorResponse(503, 'service_unavailable', { 'Retry-After': '30' }),
    );

    await pressButton('Sync now');

    expect(screen.getByText(/^Pilcrow’s server is busy/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  });

  test('names a storage problem', async () => {
    const { api, keyValueStore } = await renderSyncingApp();
    api.syncServer.addRows('historyEntries', createEntries(1));
    keyValueStore.onWrite = createFault();

    await pressButton('Sync now');

    expect(screen.getByText(/^Couldn’t use this device’s storage/)).toBeOnTheScreen();
  });

  test('offers a renewal after a lapse', async () => {
    const services = await renderSyncingApp();
    services.api.account.expiresAt = 1;

    await returnToForeground(services);

    expect(screen.getByText('Sync is paused')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Renew Plus' })).toBeOnTheScreen();
  });

  test('offers sign-in after a 401', async () => {
    const { api } = await renderSyncingApp();
    api.overrideRoute('GET /sync', () => createErrorResponse(401, 'unauthorized'));

    await pressButton('Sync now');

    expect(screen.getByText('Sync is paused')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });

  test('keeps both switches off across a restart', async () => {
    const services = await renderSyncingApp();
    await pressByRole('switch', 'Sync bookmarks');
    await pressByRole('switch', 'Sync history');

    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByText('Sync is off')).toBeOnTheScreen();
  });
});

describe('the warning that clearing reaches other devices', () => {
  test('is in Clear data’s confirmation', async () => {
    await renderSyncingApp();

    await pressButton('Clear data');
    await pressButton(/^Clear/);

    expect(screen.getByText('History will also be cleared on your other devices.')).toBeOnTheScreen();
  });

  test.each([
    { isEnabled: true, expectedCount: 1 },
    { isEnabled: false, expectedCount: 0 },
  ])('is in History’s sheet only if the switch is on: $isEnabled', async ({ isEnabled, expectedCount }) => {
    await renderSyncingApp();
    if (!isEnabled) await pressByRole('switch', 'Sync history');
    await pressButton('Back');

    await pressButton('History');
    await pressButton(/^Clear/);

    expect(screen.queryAllByText('History will be cleared on your other devices too.')).toHaveLength(
      expectedCount,
    );
  });
});

test('page text, saved pages and incognito visits are never sent', async () => {
  const { api } = await renderSyncingApp();
  await pressButton('Back');

  await openAddress('harbour.example');
  await chooseMenuItem('Save for offline');
  await openIncognitoTab();
  await openAddress('harbour.example/ferries');
  await advanceTime(5000);

  const visit = { url: 'https://harbour.example/', title: 'Harbour', deleted: false };
  expect(api.requests.map(({ body }) => body).filter(Boolean)).toEqual([
    { historyEntries: [{ ...visit, id: expect.any(String), visitedAt: expect.any(Number) }] },
  ]);
});
