import { screen } from '@testing-library/react-native';
import { HARBOUR_ROUTES, openIncognitoTab } from '../../testing/browserActions';
import { createResponse } from '../../testing/fakeFetch';
import {
  advanceTime,
  openAddress,
  pressButton,
  pressByRole,
  renderApp,
  typeAddress,
  typeText,
} from '../../testing/renderApp';

const FIELD_LABEL = 'Search or enter address';
const SUGGESTIONS_URL = 'https://duckduckgo.com/ac/?type=list&q=';
const TIDE_ROUTES = { [`${SUGGESTIONS_URL}tide`]: createResponse('["tide", ["tide tables"]]') };

async function enableSuggestions() {
  await pressButton('Settings');
  await pressByRole('switch', /Search suggestions/);
  await pressButton('Back');
}

async function chooseEngine(name) {
  await pressButton('Settings');
  await pressButton(/Search engine/);
  await pressByRole('radio', new RegExp(name));
  await pressButton('Back');
  await pressButton('Back');
}

describe('the Address sheet', () => {
  test('opens with the current URL selected', async () => {
    await renderApp({ routes: HARBOUR_ROUTES });
    await openAddress('harbour.example');

    await pressButton('Address: harbour.example');

    expect(screen.getByDisplayValue('https://harbour.example/')).toHaveProp('selectTextOnFocus', true);
  });

  test('offers a search for host-like text', async () => {
    const { pageFetch } = await renderApp();
    await typeAddress('node.js');

    await pressButton('Search DuckDuckGo for “node.js”');

    expect(pageFetch.getRequestedUrls()).toEqual(['https://html.duckduckgo.com/html/?q=node.js']);
  });

  test('keeps search words as text in the query', async () => {
    const { pageFetch } = await renderApp();

    await openAddress(' c++ &\r\nq=#1 ');

    expect(pageFetch.getRequestedUrls()).toEqual([
      'https://html.duckduckgo.com/html/?q=c%2B%2B+%26+q%3D%231',
    ]);
  });

  test('keeps an invalid address in the field with an error', async () => {
    await renderApp();

    await openAddress('https://a b');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t a valid address/);
    expect(screen.getByDisplayValue('https://a b')).toBeOnTheScreen();
  });

  test('refuses a search that is too long for a URL', async () => {
    await renderApp();

    await openAddress('tide '.repeat(2000));

    expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
  });

  test.each([
    ['Wikipedia', 'https://en.wikipedia.org/w/index.php?search=old+pier'],
    ['Marginalia', 'https://marginalia-search.com/search?query=old+pier'],
  ])('searches with %s once it is chosen', async (engineName, expectedUrl) => {
    const { pageFetch } = await renderApp();
    await chooseEngine(engineName);

    await openAddress('old pier');

    expect(pageFetch.getRequestedUrls()).toEqual([expectedUrl]);
  });
});

describe('suggestions', () => {
  test('are not requested by default', async () => {
    const { pageFetch } = await renderApp({ routes: TIDE_ROUTES });

    await typeAddress('tide');
    await advanceTime(1000);

    expect(pageFetch.requests).toEqual([]);
  });

  test('start a search when chosen', async () => {
    const { pageFetch } = await renderApp({ routes: TIDE_ROUTES });
    await enableSuggestions();
    await typeAddress('tide');
    await advanceTime(250);

    await pressButton('tide tables');

    expect(pageFetch.getRequestedUrls()).toContain('https://html.duckduckgo.com/html/?q=tide+tables');
  });

  test('wait for a pause of 250 ms', async () => {
    const { pageFetch } = await renderApp({ routes: TIDE_ROUTES });
    await enableSuggestions();

    await typeAddress('tid');
    await advanceTime(150);
    await typeText(FIELD_LABEL, 'tide');
    await advanceTime(250);

    expect(pageFetch.getRequestedUrls()).toEqual([`${SUGGESTIONS_URL}tide`]);
  });

  test('ignore a late reply for earlier text', async () => {
    async function respondLate(request) {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return createResponse('["ti", ["time zones"]]')(request);
    }
    await renderApp({ routes: { ...TIDE_ROUTES, [`${SUGGESTIONS_URL}ti`]: respondLate } });
    await enableSuggestions();
    await typeAddress('ti');
    await advanceTime(250);

    await typeText(FIELD_LABEL, 'tide');
    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'tide tables' })).toBeOnTheScreen();
  });

  test('are not requested for text that looks like a URL', async () => {
    const { pageFetch } = await renderApp();
    await enableSuggestions();

    await typeAddress('clinic.example/results');
    await advanceTime(1000);

    expect(pageFetch.requests).toEqual([]);
  });

  test('are not requested in an incognito tab', async () => {
    const { pageFetch } = await renderApp({ routes: TIDE_ROUTES });
    await enableSuggestions();
    await openIncognitoTab();

    await typeAddress('tide');
    await advanceTime(1000);

    expect(pageFetch.requests).toEqual([]);
  });

  test.each([
    ['Wikipedia', ['https://en.wikipedia.org/w/api.php?action=opensearch&search=tide']],
    ['Marginalia', []],
  ])('go to no other engine when %s is chosen', async (engineName, expectedUrls) => {
    const { pageFetch } = await renderApp();
    await enableSuggestions();
    await chooseEngine(engineName);

    await typeAddress('tide');
    await advanceTime(250);

    expect(pageFetch.getRequestedUrls()).toEqual(expectedUrls);
  });
});
