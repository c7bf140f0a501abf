import { screen } from '@testing-library/react-native';
import { renderAppWithApi, signInFromSettings } from '../../testing/accountSteps';
import { createHtmlResponse } from '../../testing/fakeFetch';
import { advanceTime, openAddress, pressButton } from '../../testing/renderApp';

const routes = { 'https://a.example/': createHtmlResponse('<p>An article</p>') };
const AD = {
  title: 'Tide Tables',
  text: 'For every harbour',
  actionLabel: 'Open',
  url: 'https://ad.example/',
};

const getBanners = () => screen.queryAllByRole('button', { name: /^(Ad|Promotion): / });

async function readPage(options) {
  const services = await renderAppWithApi({ routes, ...options });
  await openAddress('a.example');
  return services;
}

async function openFromMenu(name) {
  await pressButton('Menu');
  await pressButton(name);
}

test('shows no banner before a page has been read', async () => {
  await renderAppWithApi();

  expect(getBanners()).toHaveLength(0);
});

test('shows no banner in the Reader', async () => {
  await readPage();

  expect(screen.getByText('An article')).toBeOnTheScreen();
  expect(getBanners()).toHaveLength(0);
});

test.each(['Home', 'Bookmarks', 'History', 'Settings'])(
  'shows one banner on %s after a page has been read',
  async (name) => {
    await readPage();

    await openFromMenu(name);

    expect(getBanners()).toHaveLength(1);
  },
);

test('shows no banner with Plus', async () => {
  await readPage({ account: { plan: 'monthly' } });
  await openFromMenu('Settings');

  await signInFromSettings();

  expect(screen.queryByTestId('banner-slot', { includeHiddenElements: true })).toBeNull();
});

test('gives the ad service no data', async () => {
  const { ads } = await readPage({ ads: { requestAd: jest.fn(async () => AD) } });

  await openFromMenu('Settings');

  expect(ads.requestAd.mock.calls).toEqual([[]]);
});

test('hands the link of an ad to the system', async () => {
  const { linking } = await readPage({ ads: { requestAd: async () => AD } });
  await openFromMenu('Settings');

  await pressButton(/^Ad: Tide Tables/);

  expect(linking.openURL).toHaveBeenCalledWith('https://ad.example/');
});

test.each([
  ['has no fill', async () => null],
  ['fails', () => Promise.reject(new Error('ad network is down'))],
  ['never answers', () => new Promise(() => {})],
  ['returns a link that is not a web address', async () => ({ ...AD, url: 'tel:5550100' })],
])('shows the house promotion when the ad service %s', async (_description, requestAd) => {
  await readPage({ ads: { requestAd } });

  await openFromMenu('Settings');
  await advanceTime(2000);

  expect(screen.getByRole('button', { name: /^Promotion: Pilcrow Plus/ })).toBeVisible();
});

test('opens the paywall from the Plus promotion', async () => {
  await readPage();
  await openFromMenu('Settings');

  await pressButton(/^Promotion: Pilcrow Plus/);

  expect(screen.getByText('Reading stays free. Plus adds the rest.')).toBeVisible();
});

test('hands the link of a promotion to the system', async () => {
  const { linking } = await readPage({
    promotions: [{ messageKey: 'banner.plus', url: 'https://offer.example/' }],
  });
  await openFromMenu('Settings');

  await pressButton(/^Promotion: /);

  expect(linking.openURL).toHaveBeenCalledWith('https://offer.example/');
});
