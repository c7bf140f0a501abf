import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import Video from 'react-native-video';
import { completeSignIn, renderAppWithApi, renderSignedInApp } from '../../testing/accountSteps';
import { createHtmlResponse } from '../../testing/fakeFetch';
import { advanceTime, openAddress, pressButton, triggerEvent } from '../../testing/renderApp';

const routes = {
  'https://a.example/': createHtmlResponse(`
    <p>Souvenirs from the pier.</p>
    <img src="/dawn.png" alt="Dawn"><img src="/fog.png" alt="Fog">
    <p>Two of them make a sound.</p>
    <video src="/waves.mp4"></video><audio src="/bell.mp3"></audio>
    <p>The last one is not on the web.</p>
    <img src="http://filesystem.local/private.png" alt="Local file">`),
  'https://b.example/': createHtmlResponse('<p>Another page.</p>'),
};

const getImages = () => screen.UNSAFE_queryAllByType(Image);
const getImageUrls = () => getImages().map((image) => image.props.source);
const getPlayer = () => screen.UNSAFE_queryByType(Video);
const finishDownload = () =>
  triggerEvent(() => getImages()[0].props.onLoad({ source: { width: 900, height: 600 } }));

async function openPageAnonymously() {
  const services = await renderAppWithApi({ routes });
  await openAddress('a.example');
  return services;
}

async function openPageAs(account) {
  const services = await renderSignedInApp({ routes, account });
  await pressButton('Back');
  await openAddress('a.example');
  return services;
}

describe('without an account', () => {
  test('labels a placeholder with its kind, its name and the action', async () => {
    await openPageAnonymously();

    expect(screen.getByRole('button', { name: 'Image: Dawn. Tap to load' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Video: waves.mp4. Tap to load' })).toBeOnTheScreen();
  });

  test('a tap prompts for sign-in and requests nothing', async () => {
    const { api } = await openPageAnonymously();

    await pressButton(/Dawn/);

    expect(screen.getByRole('heading', { name: 'Sign in to load this' })).toBeVisible();
    expect(api.requests).toEqual([]);
    expect(getImageUrls()).toEqual([]);
  });

  test('signing in returns to the placeholder without spending a view', async () => {
    const { api } = await openPageAnonymously();
    await pressButton(/Dawn/);

    await completeSignIn();

    expect(screen.getByRole('button', { name: 'Image: Dawn. Tap to load' })).toBeOnTheScreen();
    expect(api.account.usedViewCount).toBe(0);
  });
});

describe('with a free account', () => {
  test('a tap consumes one view and loads that one image', async () => {
    const { api } = await openPageAs();

    await pressButton(/Dawn/);

    expect(api.account.usedViewCount).toBe(1);
    expect(getImageUrls()).toEqual(['https://a.example/dawn.png']);
  });

  test('an image is not cached on disk', async () => {
    await openPageAs();

    await pressButton(/Dawn/);

    expect(getImages()[0].props.cachePolicy).toBe('memory');
  });

  test('a tap after the last view opens the paywall', async () => {
    await openPageAs({ usedViewCount: 29 });

    await pressButton(/Dawn/);
    await pressButton(/Fog/);

    expect(screen.getByText(/^You’ve used all your free views/)).toBeVisible();
    expect(getImageUrls()).toEqual(['https://a.example/dawn.png']);
  });

  test('a failed consume loads nothing', async () => {
    const { api } = await openPageAs();
    api.setReachable(false);

    await pressButton(/Dawn/);

    expect(screen.getByText('Couldn’t check your views, so nothing was loaded.')).toBeOnTheScreen();
    expect(getImageUrls()).toEqual([]);
  });

  test('a double tap sends one request', async () => {
    const { api } = await openPageAs();
    const placeholder = screen.getByRole('button', { name: /Dawn/ });

    await triggerEvent(() => {
      fireEvent.press(placeholder);
      fireEvent.press(placeholder);
    });

    expect(api.getRequests('POST /quota/consume')).toHaveLength(1);
  });

  test('a retry after a lost reply costs no second view', async () => {
    const { api } = await openPageAs();
    api.delayNextReply('POST /quota/consume', 20_000);
    await pressButton(/Dawn/);
    await advanceTime(15_000);

    await pressButton('Image: Dawn. Tap to try again');

    expect(api.account.usedViewCount).toBe(1);
    expect(getImageUrls()).toEqual(['https://a.example/dawn.png']);
  });

  test('a retry after a failed download does not ask the server again', async () => {
    const { api } = await openPageAs();
    await pressButton(/Dawn/);
    await triggerEvent(() => getImages()[0].props.onError({ error: 'status 404' }));

    await pressButton('Image: Dawn. Tap to try again');

    expect(api.getRequests('POST /quota/consume')).toHaveLength(1);
    expect(getImageUrls()).toEqual(['https://a.example/dawn.png']);
  });

  test('a loaded image is still there when its row mounts again', async () => {
    const { api } = await openPageAs();
    await pressButton(/Dawn/);
    await finishDownload();

    await openAddress('b.example');
    await pressButton('Back');

    expect(screen.queryByRole('button', { name: /Dawn/ })).toBeNull();
    expect(getImageUrls()).toEqual(['https://a.example/dawn.png']);
    expect(api.account.usedViewCount).toBe(1);
  });

  test('a reload starts a new page view with placeholders', async () => {
    await openPageAs();
    await pressButton(/Dawn/);
    await finishDownload();

    await pressButton('Reload');

    expect(screen.getByRole('button', { name: 'Image: Dawn. Tap to load' })).toBeOnTheScreen();
  });

  test('an item whose address must not be requested cannot be tapped', async () => {
    await openPageAs();

    expect(screen.getByLabelText('Image: Local file. Can’t be loaded')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Local file/ })).toBeNull();
  });
});

test('a subscriber loads an image with no call to the server', async () => {
  const { api } = await openPageAs({ plan: 'monthly' });

  await pressButton(/Dawn/);

  expect(api.getRequests('POST /quota/consume')).toEqual([]);
  expect(getImageUrls()).toEqual(['https://a.example/dawn.png']);
});

describe('player', () => {
  test.each(['waves.mp4', 'bell.mp3'])('opens %s without a cache', async (fileName) => {
    await openPageAs();

    await pressButton(new RegExp(fileName));

    expect(getPlayer().props.source).toEqual({ uri: `https://a.example/${fileName}`, shouldCache: false });
  });

  test('plays an item again at no cost', async () => {
    const { api } = await openPageAs();
    await pressButton(/waves/);
    await pressButton('Close');

    await pressButton('Video: waves.mp4. Tap to play');

    expect(getPlayer()).not.toBeNull();
    expect(api.getRequests('POST /quota/consume')).toHaveLength(1);
  });

  test('offers Retry when playback fails', async () => {
    await openPageAs();
    await pressButton(/waves/);
    await triggerEvent(() => getPlayer().props.onError({ error: {} }));
    expect(screen.getByRole('heading', { name: 'Couldn’t play this video' })).toBeVisible();

    await pressButton('Retry');

    expect(getPlayer()).not.toBeNull();
  });

  test('stays closed when the user left the page before the server answered', async () => {
    const { api } = await openPageAs();
    api.delayNextReply('POST /quota/consume', 5000);
    await pressButton(/waves/);

    await openAddress('b.example');
    await advanceTime(5000);

    expect(getPlayer()).toBeNull();
  });
});
