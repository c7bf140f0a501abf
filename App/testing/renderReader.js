import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createHtmlResponse } from './fakeFetch';
import { advanceTime, openAddress, renderApp, triggerEvent } from './renderApp';

export const PAGE_URL = 'https://a.example/page';

// jest.setup.js gives every list this viewport, and every row this height.
const VIEWPORT = { width: 400, height: 900 };
export const ROW_HEIGHT = 100;

/** Lets the Reader finish its first layout or a jump. */
export function waitForScrolling() {
  return advanceTime(500);
}

/** Starts the app on a phone and opens `html` at `url`. `routes` are further pages. */
export async function renderReader(html, { url = PAGE_URL, routes } = {}) {
  Dimensions.set({ window: { ...VIEWPORT, scale: 2, fontScale: 1 } });
  const services = await renderApp({ routes: { [url.split('#')[0]]: createHtmlResponse(html), ...routes } });
  await openAddress(url);
  await waitForScrolling();
  return services;
}

/** Returns the HTML of paragraphs that read "Paragraph 0", "Paragraph 1" and so on. */
export function createParagraphs(count) {
  return Array.from({ length: count }, (_, index) => `<p>Paragraph ${index}</p>`).join('');
}

/** Sends the Reader the scroll event of a user who has scrolled to `offset`. */
export function scrollReader(offset, { contentHeight = 100_000 } = {}) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: VIEWPORT.width, height: contentHeight },
    layoutMeasurement: VIEWPORT,
  };
  const list = screen.getByTestId('reader');
  return triggerEvent(() => fireEvent.scroll(list, { nativeEvent }));
}

export function longPress(element) {
  return triggerEvent(() => fireEvent(element, 'longPress'));
}
