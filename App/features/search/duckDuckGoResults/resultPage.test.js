import { screen } from '@testing-library/react-native';
import { BOT_CHECK_PAGE, NO_RESULTS_PAGE, RESULT_PAGE } from '../../../testing/duckDuckGoPages';
import { createHtmlResponse } from '../../../testing/fakeFetch';
import { openAddress, pressButton, pressByRole, renderApp, typeText } from '../../../testing/renderApp';

async function renderSearch(html, responseOptions) {
  const routes = {
    'https://html.duckduckgo.com/html/?q=spring+tides': createHtmlResponse(html, responseOptions),
  };
  const services = await renderApp({ routes });
  await openAddress('spring tides');
  return services;
}

test('opens a result with no request to DuckDuckGo', async () => {
  const { pageFetch } = await renderSearch(RESULT_PAGE);

  await pressByRole('link', /^Why the tide comes in/);

  expect(pageFetch.getRequestedUrls().slice(1)).toEqual(['https://almanac.example/article']);
});

test('requests more results with the fields of the Next form', async () => {
  const { pageFetch } = await renderSearch(RESULT_PAGE);

  await pressByRole('link', 'More results');

  expect(pageFetch.requests[1].url).toBe('https://html.duckduckgo.com/html/?q=tides&s=20&vqd=4-1%262');
});

test('finds text in a snippet', async () => {
  await renderSearch(RESULT_PAGE);

  await pressButton('Find');
  await typeText('Find in page', 'SUNRISE');

  expect(screen.getByText('sunrise')).toHaveStyle({ backgroundColor: '#F5B82E' });
});

test('says so when there are no results', async () => {
  await renderSearch(NO_RESULTS_PAGE);

  expect(screen.getByRole('heading', { name: 'No results' })).toBeOnTheScreen();
});

test('offers the same query to another engine after a bot check', async () => {
  const { pageFetch } = await renderSearch(BOT_CHECK_PAGE, { status: 202 });
  expect(screen.getByRole('heading', { name: /check that you’re human/ })).toBeOnTheScreen();

  await pressButton('Search Marginalia');

  expect(pageFetch.requests[1].url).toBe('https://marginalia-search.com/search?query=spring+tides');
});
