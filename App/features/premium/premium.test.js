import { screen } from '@testing-library/react-native';
import { renderSignedInApp, returnToForeground } from '../../testing/accountSteps';
import { createHtmlResponse } from '../../testing/fakeFetch';
import { advanceTime, openAddress, pressButton, pressByRole, typeText } from '../../testing/renderApp';

const PERIOD_MS = 60_000;
const routes = {
  'https://a.example/': createHtmlResponse('<p>An article</p>'),
  'https://home.example/': createHtmlResponse('<p>Welcome home</p>'),
};

const renderSubscriberSettings = () =>
  renderSignedInApp({ routes, account: { plan: 'monthly', periodMs: PERIOD_MS } });
const getSettingsTitle = () => screen.getByRole('heading', { name: 'Settings' });

async function chooseOption(name) {
  await pressButton(/^Vibe/);
  await pressByRole('radio', name);
  await pressButton('Close');
}

test.each(['Extra fonts', 'Vibe', 'Space theme', 'Home and new-tab pages'])(
  'the row "%s" opens the paywall without Plus',
  async (title) => {
    await renderSignedInApp();

    await pressButton(`${title}, needs Pilcrow Plus`);

    expect(screen.getByText('Reading stays free. Plus adds the rest.')).toBeVisible();
  },
);

describe('fonts, vibes and the Space theme', () => {
  test('an extra font becomes the reading font', async () => {
    await renderSubscriberSettings();

    await chooseOption('Lexend');

    expect(screen.getByText('Lexend, 17')).toBeVisible();
  });

  test('a vibe sets the palette and its font', async () => {
    await renderSubscriberSettings();

    await chooseOption('Sepia');

    expect(getSettingsTitle()).toHaveStyle({ color: '#43331E' });
    expect(screen.getByText('Literata, 17')).toBeVisible();
  });

  test('removing a vibe keeps a font that was chosen after it', async () => {
    await renderSubscriberSettings();
    await chooseOption('Sepia');
    await chooseOption('Lexend');

    await chooseOption('None');

    expect(screen.getByText('Lexend, 17')).toBeVisible();
  });

  test('the Space theme turns a vibe off', async () => {
    await renderSubscriberSettings();
    await chooseOption('Terminal');

    await pressByRole('switch', 'Space theme');

    expect(getSettingsTitle()).toHaveStyle({ color: '#E4E8FA' });
    expect(screen.getByText('Serif, 17')).toBeVisible();
  });

  test('a vibe turns the Space theme off', async () => {
    await renderSubscriberSettings();
    await pressByRole('switch', 'Space theme');

    await chooseOption('Forest');

    expect(screen.getByRole('switch', { name: 'Space theme' })).not.toBeChecked();
  });
});

describe('a lapse', () => {
  test('shows the defaults', async () => {
    await renderSubscriberSettings();
    await chooseOption('Sepia');

    await advanceTime(PERIOD_MS);

    expect(getSettingsTitle()).toHaveStyle({ color: '#1E1C18' });
    expect(screen.getByText('Serif, 17')).toBeVisible();
  });

  test('keeps the stored values for a new subscription', async () => {
    const services = await renderSubscriberSettings();
    await chooseOption('Sepia');
    await advanceTime(PERIOD_MS);

    services.billing.addPurchase('monthly');
    await returnToForeground(services);

    expect(screen.getByRole('button', { name: 'Vibe' })).toHaveTextContent(/Sepia/);
  });

  test('locks an open screen of options', async () => {
    await renderSubscriberSettings();
    await pressButton(/^Vibe/);

    await advanceTime(PERIOD_MS);

    expect(screen.getByRole('heading', { name: 'Part of Pilcrow Plus' })).toBeVisible();
  });
});

describe('home and new-tab pages', () => {
  async function typePageAddress(label, text) {
    await renderSubscriberSettings();
    await pressButton('Home and new-tab pages');
    await typeText(label, text);
  }

  test('Home opens the custom home page', async () => {
    await typePageAddress('Home page', ' Home.example ');
    await pressButton('Save');
    await pressButton('Back');
    await openAddress('a.example');

    await pressButton('Menu');
    await pressButton('Home');

    expect(screen.getByText('Welcome home')).toBeOnTheScreen();
  });

  test('a new tab opens the custom new-tab page', async () => {
    await typePageAddress('New-tab page', 'home.example');
    await pressButton('Save');
    await pressButton('Back');

    await pressButton(/^Tabs/);
    await pressButton('New tab');

    expect(screen.getByText('Welcome home')).toBeOnTheScreen();
  });

  test('text that is not an address is refused', async () => {
    await typePageAddress('Home page', 'morning news');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a web address, such as example.com.');
  });

  test('leaving with unsaved text asks first', async () => {
    await typePageAddress('Home page', 'home.example');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getSettingsTitle()).toBeVisible();
  });
});
