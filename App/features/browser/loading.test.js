import { screen } from '@testing-library/react-native';
import { chooseMenuItem, HARBOUR_ROUTES } from '../../testing/browserActions';
import {
  createFailure,
  createHtmlResponse,
  createRedirect,
  createResponse,
  createStall,
} from '../../testing/fakeFetch';
import { advanceTime, openAddress, pressButton, renderApp, triggerEvent } from '../../testing/renderApp';

async function openResponse(handleRequest) {
  const services = await renderApp({ routes: { ...HARBOUR_ROUTES, 'https://a.example/': handleRequest } });
  await openAddress('a.example');
  return services;
}

describe('during a load', () => {
  test('shows progress', async () => {
    await openResponse(createStall());

    expect(screen.getByRole('progressbar', { name: 'Loading a.example' })).toBeOnTheScreen();
  });

  test('the old page stays, with its own address', async () => {
    await renderApp({ routes: { ...HARBOUR_ROUTES, 'https://a.example/': createStall() } });
    await openAddress('harbour.example');

    await openAddress('a.example');

    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Address: harbour.example' })).toBeOnTheScreen();
  });

  test('Stop shows what has arrived, with a notice', async () => {
    await openResponse(createHtmlResponse('<p>First half', { ending: 'stall' }));

    await pressButton('Stop');

    expect(screen.getByText('First half')).toBeOnTheScreen();
    expect(screen.getByText(/You stopped loading/)).toBeOnTheScreen();
  });

  test('Stop before any data leaves the tab as it was', async () => {
    await openResponse(createStall());

    await pressButton('Stop');

    expect(screen.getByRole('button', { name: 'Search or enter address' })).toBeOnTheScreen();
  });

  test('a newer load cancels the older one, whose result never appears', async () => {
    await openResponse(createHtmlResponse('<p>First half', { ending: 'stall' }));

    await openAddress('harbour.example');
    await advanceTime(60_000);
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Pilcrow' })).toBeOnTheScreen();
  });

  test('screen readers hear its start and its end', async () => {
    const { screenReader } = await openResponse(
      createHtmlResponse('<title>Tides</title><p>Six', { ending: 'stall' }),
    );

    await pressButton('Stop');

    expect(screenReader.announceMessage.mock.calls).toEqual([['Loading a.example'], ['Showing Tides']]);
  });
});

describe('errors', () => {
  test.each([
    ['Site not found', createFailure('fetch failed: java.net.UnknownHostException: a.example')],
    ['Can’t connect', createFailure('fetch failed: java.net.ConnectException: refused')],
    ['Can’t connect', createFailure('fetch failed: Ein SSL-Fehler ist aufgetreten.')],
    ['This connection isn’t secure', createFailure('fetch failed: javax.net.ssl.SSLHandshakeException')],
    ['Too many redirects', createRedirect('/')],
    ['Invalid address', createRedirect('tel:5550100')],
    ['This page is empty', createHtmlResponse('<body> </body>')],
    ['503 · Server error', createHtmlResponse('', { status: 503 })],
  ])('shows "%s"', async (expectedTitle, handleRequest) => {
    await openResponse(handleRequest);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('shows a timeout after 30 seconds', async () => {
    await openResponse(createStall());

    await advanceTime(30_000);

    expect(screen.getByRole('heading', { name: 'The page timed out' })).toBeOnTheScreen();
  });

  test('announces an error to screen readers', async () => {
    const { screenReader } = await openResponse(createRedirect('/'));

    expect(screenReader.announceMessage).toHaveBeenLastCalledWith('Too many redirects');
  });

  test('Retry loads the page once the device is back online', async () => {
    const routes = {};
    const { connectivity } = await renderApp({ routes });
    await triggerEvent(() => connectivity.emit(false));
    await openAddress('harbour.example');
    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();

    Object.assign(routes, HARBOUR_ROUTES);
    await pressButton('Retry');

    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
  });

  test('a failed reload keeps the page and reports the error', async () => {
    const routes = { ...HARBOUR_ROUTES };
    await renderApp({ routes });
    await openAddress('harbour.example');
    delete routes['https://harbour.example/'];

    await pressButton('Reload');

    expect(screen.getByText('Site not found')).toBeOnTheScreen();
    expect(screen.getByText('High tide at six.')).toBeOnTheScreen();
  });

  test('names the size of a file that cannot be displayed', async () => {
    await openResponse(
      createResponse('', { headers: { 'Content-Type': 'application/pdf', 'Content-Length': '2400000' } }),
    );

    expect(screen.getByRole('heading', { name: 'Can’t display this file type' })).toBeOnTheScreen();
    expect(screen.getByText(/2\.4 MB/)).toBeOnTheScreen();
  });

  test('shows the body of a 404 with a status chip', async () => {
    await openResponse(createHtmlResponse('<p>No such pier.</p>', { status: 404 }));

    expect(screen.getByText('No such pier.')).toBeOnTheScreen();
    expect(screen.getByText('404 · Page not found')).toBeOnTheScreen();
  });
});

describe('the toolbar and menu', () => {
  test.each([
    ['https://bank.example@a.example/x', 'Address: a.example/x'],
    ['bücher.example', 'Address: xn--bcher-kva.example'],
    ['http://a.example', 'Address: a.example, not secure'],
  ])('the address field shows %s as "%s"', async (input, expectedLabel) => {
    await renderApp();

    await openAddress(input);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('Share hands the page to the system sheet', async () => {
    const { shareLink } = await openResponse(createHtmlResponse('<title>Tides</title><p>Six'));

    await pressButton('Share');

    expect(shareLink).toHaveBeenCalledWith({ title: 'Tides', url: 'https://a.example/' });
  });

  test('Copy page text copies the text', async () => {
    const { copyText } = await openResponse(createHtmlResponse('<p>High <b>tide</b>'));

    await chooseMenuItem('Copy page text');

    expect(copyText).toHaveBeenCalledWith('High tide');
  });

  test('Page Stats counts skipped requests by kind', async () => {
    await openResponse(
      createHtmlResponse('<p>Six</p><script src="/a.js"></script><script src="/b.js"></script>'),
    );

    await chooseMenuItem(/Page Stats/);

    expect(screen.getByLabelText('Scripts: 2')).toBeOnTheScreen();
  });

  test('Home shows Start with the running totals', async () => {
    await openResponse(createHtmlResponse('<p>Six</p><script src="/a.js"></script>'));

    await chooseMenuItem('Home');

    expect(screen.getByText('1 page read · 1 request skipped')).toBeOnTheScreen();
  });

  test('an open sheet hides the page from screen readers', async () => {
    await openResponse(createHtmlResponse('<p>Six'));

    await pressButton('Menu');

    expect(screen.queryByText('Six')).toBeNull();
  });

  test('closing a sheet returns focus to the button that opened it', async () => {
    const { screenReader } = await openResponse(createHtmlResponse('<p>Six'));

    await chooseMenuItem('Close');

    expect(screenReader.focusView.mock.lastCall[0].props.accessibilityLabel).toBe('Menu');
  });
});
