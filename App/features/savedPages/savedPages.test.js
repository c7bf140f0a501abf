import { screen } from '@testing-library/react-native';
import { chooseMenuItem, HARBOUR_ROUTES } from '../../testing/browserActions';
import { createFailure, createHtmlResponse, createRedirect } from '../../testing/fakeFetch';
import { openAddress, pressButton, pressByRole, renderApp, restartApp } from '../../testing/renderApp';

const PAGE_URL = 'https://harbour.example/';

async function saveHarbourPage(routes = HARBOUR_ROUTES) {
  const services = await renderApp({ routes });
  await openAddress(PAGE_URL);
  await chooseMenuItem('Save for offline');
  await chooseMenuItem('Home');
  return services;
}

async function openSavedPages() {
  await pressButton('Bookmarks');
  await pressButton(/Saved pages/);
}

async function openSavedCopy() {
  await openSavedPages();
  await pressByRole('link', /Harbour/);
}

async function removeSavedCopy() {
  await openSavedPages();
  await pressButton('More actions for Harbour');
  await pressButton('Remove');
}

test('a saved page opens with no request after a restart', async () => {
  const { pageFetch } = await restartApp(await saveHarbourPage());

  await openSavedCopy();

  expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
  expect(pageFetch.requests).toHaveLength(1);
});

test('a saved page shows when it was saved', async () => {
  jest.useFakeTimers({ now: new Date(2030, 1, 3, 9, 30) });
  await saveHarbourPage();

  await openSavedCopy();

  expect(screen.getByText(/^Saved Feb 3, 9:30/)).toBeOnTheScreen();
});

test('a file of format version 1 opens', async () => {
  const { fileStore } = await saveHarbourPage();
  const [fileName] = fileStore.files.keys();
  fileStore.files.set(
    fileName,
    '{"version":1,"content":{"format":"html","encoding":"UTF-8","source":"<p>Stored text","status":200,"byteCount":14,"truncation":null}}',
  );

  await openSavedCopy();

  expect(screen.getByText('Stored text')).toBeOnTheScreen();
});

test('saving a page again replaces its copy', async () => {
  const { fileStore } = await saveHarbourPage();
  await openAddress(PAGE_URL);

  await chooseMenuItem('Save for offline');

  expect(fileStore.files.size).toBe(1);
});

test('saving an error page keeps the earlier copy', async () => {
  const routes = { ...HARBOUR_ROUTES };
  const { fileStore } = await saveHarbourPage(routes);
  routes[PAGE_URL] = createHtmlResponse('<p>Gone</p>', { status: 404 });
  await openAddress(PAGE_URL);

  await chooseMenuItem('Save for offline');

  expect([...fileStore.files.values()]).toEqual([expect.stringContaining('High tide at six.')]);
});

test('a failed save is reported', async () => {
  const { fileStore } = await renderApp({ routes: HARBOUR_ROUTES });
  fileStore.writeText = () => Promise.reject(new Error('ENOSPC'));
  await openAddress(PAGE_URL);

  await chooseMenuItem('Save for offline');

  expect(screen.getByText(/Couldn’t save this page/)).toBeOnTheScreen();
});

test('Refresh shows the new text', async () => {
  const routes = { ...HARBOUR_ROUTES };
  await saveHarbourPage(routes);
  await openSavedCopy();
  routes[PAGE_URL] = createHtmlResponse('<p>High tide at seven.</p>');

  await pressButton('Refresh');

  expect(screen.getByText('High tide at seven.')).toBeOnTheScreen();
});

test.each([
  ['a connection failure', createFailure('java.net.ConnectException')],
  ['a 404', createHtmlResponse('<p>Gone</p>', { status: 404 })],
  ['a dropped download', createHtmlResponse('<p>High', { ending: 'drop' })],
  ['a redirect to another page of the site', createRedirect('/ferries')],
  ['a redirect to a Wi-Fi portal', createRedirect('https://portal.example/')],
])('Refresh keeps the copy after %s', async (description, handleRequest) => {
  const routes = {
    ...HARBOUR_ROUTES,
    'https://portal.example/': createHtmlResponse('<p>Accept the terms.</p>'),
  };
  const { fileStore } = await saveHarbourPage(routes);
  await openSavedCopy();
  routes[PAGE_URL] = handleRequest;

  await pressButton('Refresh');

  expect([...fileStore.files.values()]).toEqual([expect.stringContaining('High tide at six.')]);
});

test('Remove deletes the file', async () => {
  const { fileStore } = await saveHarbourPage();

  await removeSavedCopy();

  expect(screen.getByRole('heading', { name: 'No saved pages' })).toBeOnTheScreen();
  expect(fileStore.files.size).toBe(0);
});

test('Undo restores a removed page', async () => {
  await saveHarbourPage();
  await removeSavedCopy();

  await pressButton('Undo');
  await pressByRole('link', /Harbour/);

  expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
});

test('a missing file offers the page online', async () => {
  const { fileStore } = await saveHarbourPage();
  fileStore.files.clear();
  await openSavedCopy();

  await pressButton('Open online');

  expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
});
