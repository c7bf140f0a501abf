import { screen } from '@testing-library/react-native';
import {
  chooseMenuItem,
  HARBOUR_ROUTES,
  openIncognitoTab,
  openNewTab,
  openTabGrid,
} from '../../testing/browserActions';
import { createFakeLinking } from '../../testing/createFakeServices';
import { openAddress, pressButton, renderApp, restartApp, triggerEvent } from '../../testing/renderApp';

async function openHarbour() {
  const services = await renderApp({ routes: HARBOUR_ROUTES });
  await openAddress('harbour.example');
  return services;
}

async function openHarbourThenFerries() {
  const services = await openHarbour();
  await openAddress('harbour.example/ferries');
  return services;
}

async function openTwoTabs() {
  const services = await openHarbour();
  await openNewTab();
  await openAddress('harbour.example/ferries');
  return services;
}

describe('back and forward', () => {
  test('Back shows the previous page with no request', async () => {
    const { pageFetch } = await openHarbourThenFerries();

    await pressButton('Back');

    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
    expect(pageFetch.requests).toHaveLength(2);
  });

  test('Forward returns to the later page', async () => {
    await openHarbourThenFerries();
    await pressButton('Back');

    await pressButton('Forward');

    expect(screen.getByText('Boats leave hourly.')).toBeOnTheScreen();
  });

  test('opening a page discards the forward list', async () => {
    await openHarbourThenFerries();
    await pressButton('Back');

    await openAddress('other.example');

    expect(screen.getByRole('button', { name: 'Forward' })).toBeDisabled();
  });
});

describe('Android’s back button', () => {
  test.each(['Menu', 'Find'])('closes %s before it goes back', async (buttonName) => {
    const { backButton } = await openHarbourThenFerries();
    await pressButton(buttonName);

    await triggerEvent(backButton.press);

    expect(screen.getByRole('button', { name: 'Address: harbour.example/ferries' })).toBeOnTheScreen();
  });

  test('goes back in the tab', async () => {
    const { backButton } = await openHarbourThenFerries();

    await triggerEvent(backButton.press);

    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
  });

  test('is left to the system at the start of a tab', async () => {
    const { backButton } = await renderApp();

    expect(backButton.listeners.size).toBe(0);
  });
});

describe('the grid', () => {
  test('switching tabs makes no request', async () => {
    const { pageFetch } = await openTwoTabs();
    await openTabGrid();

    await pressButton('Harbour, harbour.example');

    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
    expect(pageFetch.requests).toHaveLength(2);
  });

  test('closing the active tab shows its neighbour', async () => {
    await openTwoTabs();
    await openTabGrid();

    await pressButton('Close Ferries');
    await pressButton('Done');

    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
  });

  test('Undo reopens the last tab in place of the blank one', async () => {
    await openHarbour();
    await openTabGrid();
    await pressButton('Close Harbour');

    await pressButton('Undo');
    await pressButton('Done');

    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tabs, 1 open' })).toBeOnTheScreen();
  });

  test('Close all asks with the count, then leaves one Start page', async () => {
    await openTwoTabs();
    await openTabGrid();
    await pressButton('Close all tabs');
    expect(screen.getByText('Close 2 tabs?')).toBeOnTheScreen();

    await pressButton('Close all tabs');

    expect(screen.getByRole('heading', { name: 'Pilcrow' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tabs, 1 open' })).toBeOnTheScreen();
  });

  test('mounts about a screenful of 200 tabs', async () => {
    const { linking } = await renderApp();
    await triggerEvent(() =>
      Array.from({ length: 199 }, (_, index) => linking.emitUrl(`https://a.example/${index}`)),
    );

    await openTabGrid();

    expect(screen.getAllByLabelText('Close a.example').length).toBeLessThan(60);
  });
});

describe('after a restart', () => {
  test('only the tab on screen loads', async () => {
    const services = await openTwoTabs();

    await restartApp(services);

    expect(services.pageFetch.getRequestedUrls().slice(2)).toEqual(['https://harbour.example/ferries']);
    expect(screen.getByRole('button', { name: 'Tabs, 2 open' })).toBeOnTheScreen();
  });

  test('a tab still has its back list', async () => {
    await restartApp(await openHarbourThenFerries());

    await pressButton('Back');

    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
  });
});

describe('an incognito tab', () => {
  async function browseIncognito() {
    const services = await renderApp({ routes: HARBOUR_ROUTES });
    await openIncognitoTab();
    await openAddress('harbour.example');
    return services;
  }

  test('has a labelled header', async () => {
    await browseIncognito();

    expect(screen.getByText('Incognito')).toBeOnTheScreen();
  });

  test('adds nothing to the totals on Start', async () => {
    await browseIncognito();

    await openNewTab();

    expect(screen.getByText('The web, as clean text')).toBeOnTheScreen();
  });

  test('closes with no Undo', async () => {
    await browseIncognito();
    await openTabGrid();

    await pressButton('Close Harbour');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('hands over to another incognito tab when it closes', async () => {
    await browseIncognito();
    await openNewTab();
    await openIncognitoTab();
    await openAddress('harbour.example/ferries');
    await openTabGrid();

    await pressButton('Close Ferries');
    await pressButton('Done');

    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
  });

  test('opens a history entry’s new tab as incognito', async () => {
    await openHarbour();
    await openIncognitoTab();
    await pressButton('History');
    await pressButton('More actions for Harbour');

    await pressButton('Open in new tab');

    expect(screen.getByText('Incognito')).toBeOnTheScreen();
  });

  test('does not offer Save for offline', async () => {
    await browseIncognito();

    await pressButton('Menu');

    expect(screen.queryByRole('button', { name: 'Save for offline' })).toBeNull();
  });

  test('stays incognito on its Start page', async () => {
    await browseIncognito();

    await chooseMenuItem('Home');

    expect(screen.getByRole('heading', { name: 'You’re incognito' })).toBeOnTheScreen();
  });

  test('is gone after a restart', async () => {
    await restartApp(await browseIncognito());

    expect(screen.getByRole('button', { name: 'Tabs, 1 open' })).toBeOnTheScreen();
  });
});

describe('a link from another app', () => {
  test('opens in a new tab', async () => {
    const { linking } = await openHarbour();

    await triggerEvent(() => linking.emitUrl('https://harbour.example/ferries'));

    expect(screen.getByText('Boats leave hourly.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tabs, 2 open' })).toBeOnTheScreen();
  });

  test('opens on a cold start', async () => {
    await renderApp({
      routes: HARBOUR_ROUTES,
      linking: createFakeLinking({ initialUrl: 'https://harbour.example/' }),
    });

    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
  });

  test('is ignored unless it is http or https', async () => {
    await renderApp({ linking: createFakeLinking({ initialUrl: 'file:///notes.html' }) });

    expect(screen.getByRole('button', { name: 'Tabs, 1 open' })).toBeOnTheScreen();
  });

  test('is refused with a message at 500 tabs', async () => {
    const { linking } = await renderApp();

    await triggerEvent(() => Array.from({ length: 500 }, () => linking.emitUrl('https://a.example/')));

    expect(screen.getByText('You have 500 tabs open. Close one to open another.')).toBeOnTheScreen();
  });
});
