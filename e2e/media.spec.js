import { completeSignIn, openGallery, pressButton, signInAs } from './accountSteps';
import { expect, test } from './support/fixtures';

const email = 'reader@example.com';

const getPlaceholder = (page, title) => page.getByRole('button', { name: title });
const getImage = (page, title) => page.getByRole('img', { name: title }).last();

async function openPageAs(device, api, account, url) {
  const session = await signInAs(device, api, { email, ...account });
  await pressButton(device, 'common.back');
  await openGallery(device, url);
  return session;
}

test('acceptance 4: an anonymous tap prompts for sign-in and requests no media', async ({
  device,
  page,
  site,
  api,
}) => {
  await openGallery(device, `${site.url}/gallery`);

  await getPlaceholder(page, 'The harbour at dawn').click();

  await expect(page.getByRole('heading', { name: 'Sign in to load this' })).toBeVisible();
  expect(site.getRequestedPaths()).toEqual(['/gallery']);
});

test('acceptance 5: the last free view loads, and the next tap opens the paywall', async ({
  device,
  page,
  site,
  api,
}) => {
  await openPageAs(device, api, { usedViewCount: 29 }, `${site.url}/gallery`);

  await getPlaceholder(page, 'The harbour at dawn').click();
  await expect(getImage(page, 'The harbour at dawn')).toBeVisible();
  await getPlaceholder(page, 'The harbour in fog').click();

  await expect(page.getByRole('heading', { name: 'Pilcrow Plus' })).toBeVisible();
  expect(site.getRequestedPaths()).toEqual(['/gallery', '/files/dawn.png']);
});

test('returns to the tapped placeholder after creating an account', async ({
  device,
  page,
  network,
  api,
}) => {
  const paragraphs = '<p>The tide came in, and in time it went out again, as it does twice a day.</p>'.repeat(
    12,
  );
  network.setResponse('https://long.example/', {
    body: `${paragraphs}<img src="/far.png" alt="A distant shore">${paragraphs}`,
  });
  await device.openAddress('long.example');
  await page.getByText('The tide came in').first().hover();
  await page.mouse.wheel(0, 600);
  // The shrunken toolbar shows that the app has received the scroll.
  await expect(page.getByRole('button', { name: 'Show toolbar' })).toBeVisible();
  await getPlaceholder(page, 'A distant shore').click();

  await completeSignIn(device, api, email);

  await expect(getPlaceholder(page, 'A distant shore')).toBeInViewport();
});

test('shows an image at its own proportions', async ({ device, page, site, api }) => {
  await openPageAs(device, api, {}, `${site.url}/media`);

  await getPlaceholder(page, 'The harbour at dusk').click();

  const { width, height } = await getImage(page, 'The harbour at dusk').boundingBox();
  expect(width / height).toBeCloseTo(1.5, 1);
});

test('charges one view for a failed download and its retry', async ({ device, page, site, api }) => {
  const session = await openPageAs(device, api, {}, `${site.url}/media`);

  await getPlaceholder(page, 'A picture that is missing').click();
  await getPlaceholder(page, 'Tap to try again').click();

  await expect.poll(site.getRequestedPaths).toEqual(['/media', '/files/missing.png', '/files/missing.png']);
  expect(await session.callApi('GET', '/quota')).toMatchObject({ used: 1 });
});

test('opens a video in the player', async ({ device, page, site, api }) => {
  await openPageAs(device, api, {}, `${site.url}/media`);

  await getPlaceholder(page, 'A boat riding the swell').click();

  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});
