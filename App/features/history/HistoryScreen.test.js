import { fireEvent, screen } from '@testing-library/react-native';
import { createFault } from '../../testing/createMemoryKeyValueStore';
import { createHtmlResponse, createRedirect } from '../../testing/fakeFetch';
import { createHistoryEntry, openStore } from '../../testing/openStore';
import {
  openAddress,
  pressButton,
  pressByRole,
  renderApp,
  triggerEvent,
  typeText,
} from '../../testing/renderApp';

const ENTRIES = [
  createHistoryEntry('Tides', { visitedAt: new Date(2027, 0, 15, 11, 30).getTime() }),
  createHistoryEntry('Bread', { visitedAt: new Date(2027, 0, 14, 23, 59).getTime() }),
  createHistoryEntry('Moss', { visitedAt: new Date(2027, 0, 11).getTime() }),
  createHistoryEntry('Stars', { visitedAt: new Date(2026, 11, 31).getTime() }),
];
const routes = {
  'https://tides.example/': createHtmlResponse('<title>Tides</title><p>Twice a day</p>'),
  'https://short.example/': createRedirect('https://tides.example/'),
};

async function openHistory({ historyEntries = ENTRIES, onRead = null } = {}) {
  const { keyValueStore } = await openStore({ historyEntries });
  keyValueStore.onRead = onRead;
  const services = await renderApp({ keyValueStore, routes });
  await pressButton('History');
  return services;
}

function getListedHosts() {
  return screen.queryAllByText(/ · \w+\.example$/).map((text) => text.props.children.split(' · ')[1]);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 15, 12) }));

test('says when history is empty', async () => {
  await openHistory({ historyEntries: [] });

  expect(screen.getByText('Pages you read appear here')).toBeOnTheScreen();
});

test('shows progress while history loads', async () => {
  const stallHistory = (key) => key.startsWith('history') && new Promise(() => {});

  await openHistory({ onRead: stallHistory });

  expect(screen.getByLabelText('Loading history')).toBeOnTheScreen();
});

test('offers Retry after a failed read', async () => {
  const { keyValueStore } = await openHistory({ onRead: createFault('history') });
  keyValueStore.onRead = null;

  await pressButton('Retry');

  expect(getListedHosts()).toHaveLength(4);
});

test('lists one entry for a redirected load, and none for a failed one', async () => {
  await renderApp({ routes });
  await openAddress('unreachable.example');
  await openAddress('short.example');

  await pressButton('Menu');
  await pressButton('History');

  expect(getListedHosts()).toEqual(['tides.example']);
});

test('groups entries by local day', async () => {
  await openHistory();

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'History',
    'Today',
    'Yesterday',
    'Monday, January 11',
    'December 31, 2026',
  ]);
});

test('opens an entry', async () => {
  const { pageFetch } = await openHistory();

  await pressByRole('link', /Tides/);

  expect(pageFetch.getRequestedUrls()).toEqual(['https://tides.example/']);
});

test('filters by the search text', async () => {
  await openHistory();

  await typeText('Search history', 'moss');

  expect(getListedHosts()).toEqual(['moss.example']);
});

test('says when a search has no match', async () => {
  await openHistory();

  await typeText('Search history', 'volcano');

  expect(screen.getByText('No matching pages')).toBeOnTheScreen();
});

test('deletes an entry through a screen-reader action', async () => {
  await openHistory();
  const row = screen.getByRole('link', { name: /Tides/ });

  await triggerEvent(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } }));

  expect(getListedHosts()).toEqual(['bread.example', 'moss.example', 'stars.example']);
});

test('restores an entry that was deleted through its menu with Undo', async () => {
  await openHistory();
  await pressButton('More actions for Bread');
  await pressButton('Delete');
  expect(getListedHosts()).not.toContain('bread.example');

  await pressButton('Undo');

  expect(getListedHosts()).toContain('bread.example');
});

test('clears the chosen range, after naming its count', async () => {
  await openHistory();

  await pressButton('Clear');
  expect(screen.getByRole('button', { name: 'Last hour' })).toHaveTextContent(/1 page$/);
  await pressButton('Last hour');

  expect(getListedHosts()).toEqual(['bread.example', 'moss.example', 'stars.example']);
});
