import { act, screen } from '@testing-library/react-native';
import { chooseMenuItem, openIncognitoTab } from '../testing/browserActions';
import { createFault } from '../testing/createMemoryKeyValueStore';
import { createHtmlResponse, createRedirect } from '../testing/fakeFetch';
import { createBookmarkRow, getStoredText, openStore } from '../testing/openStore';
import { advanceTime, openAddress, pressButton, renderApp, restartApp } from '../testing/renderApp';

const routes = {
  'https://public.example/': createHtmlResponse('<title>Public title</title><p>Public text</p>'),
  'https://secret-start.example/': createRedirect('https://secret-end.example/'),
  'https://secret-end.example/': createHtmlResponse('<title>Secret title</title><p>Secret text</p>'),
};

beforeEach(() => jest.useFakeTimers());

test('offers Retry after a failed read, which then shows the stored data', async () => {
  const { keyValueStore } = await openStore({ bookmarks: [createBookmarkRow('Tides')] });
  keyValueStore.onRead = createFault();
  await renderApp({ keyValueStore });
  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();

  keyValueStore.onRead = null;
  await pressButton('Retry');

  expect(screen.getByText('Tides')).toBeOnTheScreen();
});

test('reports a corrupt value', async () => {
  const { keyValueStore } = await openStore();
  keyValueStore.values.set('settings', '{');

  await renderApp({ keyValueStore });

  expect(screen.getByText(/Some saved data was damaged/)).toBeOnTheScreen();
});

test('reports a failed write', async () => {
  const { keyValueStore } = await renderApp({ routes });
  keyValueStore.onWrite = createFault();

  await openAddress('public.example');

  expect(screen.getByText(/Couldn’t save your latest changes/)).toBeOnTheScreen();
});

test('writes pending changes at once when the app leaves the foreground', async () => {
  const services = await renderApp({ routes });
  services.keyValueStore.onWrite = createFault();
  await openAddress('public.example');
  services.keyValueStore.onWrite = null;

  await act(async () => services.appState.emit(false));

  expect(getStoredText(services)).toContain('Public title');
});

test('writes nothing for a load that ends after the app is unmounted', async () => {
  const respondLate = (init) =>
    new Promise((resolve) => setTimeout(() => resolve(routes['https://public.example/'](init)), 2000));
  const services = await renderApp({ routes: { 'https://public.example/': respondLate } });
  await openAddress('public.example');

  screen.unmount();
  await advanceTime(5000);

  expect(getStoredText(services)).not.toContain('Public title');
});

test('writes no URL, title or text of an incognito tab to the key-value store or to files', async () => {
  const services = await renderApp({ routes });
  const writeText = jest.spyOn(services.fileStore, 'writeText');
  await openAddress('public.example');
  await chooseMenuItem('Save for offline');

  await openIncognitoTab();
  await openAddress('secret-unreachable.example');
  await openAddress('secret search words');
  await openAddress('secret-start.example');
  expect(screen.getByText('Secret text')).toBeOnTheScreen();
  await restartApp(services);

  const writtenValues = JSON.stringify(services.keyValueStore.writes);
  const writtenFiles = JSON.stringify(writeText.mock.calls);
  expect(writtenValues).toMatch(/historyEntries.*Public title/);
  expect(writtenFiles).toContain('Public text');
  expect(writtenValues + writtenFiles).not.toMatch(/secret/i);
});
