import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseMenuItem,
  HARBOUR_ROUTES,
  openNewTab,
  openTabGrid,
  setSliderValue,
} from '../../testing/browserActions';
import {
  openAddress,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
  triggerEvent,
} from '../../testing/renderApp';

async function openHarbour() {
  const services = await renderApp({ routes: HARBOUR_ROUTES });
  await openAddress('harbour.example');
  return services;
}

describe('text settings', () => {
  const getParagraph = () => screen.getByText('High tide at six.', { includeHiddenElements: true });

  async function openTextSettings() {
    const services = await openHarbour();
    await chooseMenuItem('Text settings');
    return services;
  }

  test('the size changes the page while the sheet is open', async () => {
    await openTextSettings();

    await setSliderValue('Size', 24);

    expect(getParagraph()).toHaveStyle({ fontSize: 24 });
  });

  test('a screen reader can step the size', async () => {
    await openTextSettings();
    const sliderRow = screen.getByRole('adjustable', { name: 'Size' });

    await triggerEvent(() =>
      fireEvent(sliderRow, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(getParagraph()).toHaveStyle({ fontSize: 18 });
  });

  test('the family changes the page', async () => {
    await openTextSettings();

    await pressByRole('radio', 'Monospaced');

    expect(getParagraph()).toHaveStyle({ fontFamily: 'mono-regular' });
  });

  test('Dark changes the page', async () => {
    await openTextSettings();

    await pressByRole('radio', 'Dark');

    expect(getParagraph()).toHaveStyle({ color: '#ECE7DC' });
  });

  test('the system’s color scheme follows each choice of appearance', async () => {
    const { setColorScheme } = await openTextSettings();

    await pressByRole('radio', 'Dark');
    await pressByRole('radio', 'Automatic');

    expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark'], ['unspecified']]);
  });

  test('survive a restart', async () => {
    const services = await openTextSettings();
    await setSliderValue('Size', 24);

    await restartApp(services);

    expect(getParagraph()).toHaveStyle({ fontSize: 24 });
  });
});

describe('Settings', () => {
  test('Language opens the system settings', async () => {
    const { linking } = await renderApp();
    await pressButton('Settings');

    await pressButton(/Language/);

    expect(linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('About shows the version', async () => {
    await renderApp();
    await pressButton('Settings');

    await pressButton('About');

    expect(screen.getByText(/^\d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });
});

describe('Clear data', () => {
  /** Starts on Settings. History is selected at first, and `toggledKinds` are switched from there. */
  async function clearData(toggledKinds = []) {
    await pressButton('Clear data');
    for (const kind of toggledKinds) await pressByRole('switch', kind);
    await pressButton('Clear selected data');
    await pressButton('Clear');
    await pressButton('Back');
  }

  test('history takes the back lists with it', async () => {
    await openHarbour();
    await chooseMenuItem('Settings');

    await clearData();

    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  });

  test('history takes the totals on Start with it', async () => {
    await openHarbour();
    await openNewTab();
    await pressButton('Settings');

    await clearData();

    expect(screen.getByText('The web, as clean text')).toBeOnTheScreen();
  });

  test('history does not return when an open tab is shown again', async () => {
    await openHarbour();
    await openNewTab();
    await pressButton('Settings');
    await clearData();
    await openTabGrid();
    await pressButton('Harbour, harbour.example');

    await chooseMenuItem('History');

    expect(screen.getByText('Pages you read appear here')).toBeOnTheScreen();
  });

  test('tabs alone leaves history as it was', async () => {
    await openHarbour();
    await chooseMenuItem('Settings');

    await clearData([/History/, /Tabs/]);

    expect(screen.getByText('1 page read · 1 request skipped')).toBeOnTheScreen();
  });

  test('saved pages deletes their files', async () => {
    const { fileStore } = await openHarbour();
    await chooseMenuItem('Save for offline');
    await chooseMenuItem('Settings');

    await clearData([/Saved pages/]);

    expect(fileStore.files.size).toBe(0);
  });
});
