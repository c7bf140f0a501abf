import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { createHtmlResponse } from './fakeFetch';
import { pressButton, triggerEvent } from './renderApp';

/** Two linked pages, for tests that need something to browse. */
export const HARBOUR_ROUTES = {
  'https://harbour.example/': createHtmlResponse(
    '<title>Harbour</title><p>High tide at six.</p><p><a href="/ferries">Ferry times</a></p><script src="/a.js"></script>',
  ),
  'https://harbour.example/ferries': createHtmlResponse('<title>Ferries</title><p>Boats leave hourly.</p>'),
};

export function openTabGrid() {
  return pressButton(/^Tabs, /);
}

export async function openNewTab() {
  await openTabGrid();
  await pressButton('New tab');
}

export async function openIncognitoTab() {
  await openTabGrid();
  await pressButton('New incognito tab');
}

export async function chooseMenuItem(name) {
  await pressButton('Menu');
  await pressButton(name);
}

/** Drags the slider called `label` to `value`. */
export function setSliderValue(label, value) {
  const slider = screen.getByRole('adjustable', { name: label }).findByType(Slider);
  return triggerEvent(() => fireEvent(slider, 'valueChange', value));
}
