import { screen } from '@testing-library/react-native';
import { createHtmlResponse } from '../../testing/fakeFetch';
import { openAddress, renderApp, pressButton } from '../../testing/renderApp';

test('smoke', async () => {
  const s = await renderApp({ routes: { 'https://a.example/': createHtmlResponse('<p>Hi') } });
  await openAddress('a.example');
  expect(s.pageFetch.requests).toHaveLength(1);
  await pressButton('Menu');
  await pressButton(/Page Stats/);
  expect(screen.getByLabelText('Request: 1')).toBeOnTheScreen();
});
