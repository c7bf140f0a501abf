import { expect, test } from './support/fixtures';

const ARTICLE_TITLE = 'Why the tide comes in twice a day';

async function openPageStats(page) {
  await page.getByRole('button', { name: 'Menu', exact: true }).click();
  await page.getByRole('button', { name: 'Page Stats' }).click();
}

test('acceptance 1: a page with 5 images and 3 scripts makes 1 request and skips 8', async ({
  device,
  page,
  site,
}) => {
  await device.openAddress(`${site.url}/gallery`);

  await openPageStats(page);

  await expect(page.getByText('8 requests skipped')).toBeVisible();
  expect(site.getRequestedPaths()).toEqual(['/gallery']);
});

test('acceptance 2: two redirects count as 3 requests and show the final URL', async ({
  device,
  page,
  site,
}) => {
  await device.openAddress(`${site.url}/redirect/2`);
  await expect(page.getByRole('button', { name: /^Address: .*\/article/ })).toBeVisible();

  await openPageStats(page);

  await expect(page.getByLabel('Requests: 3')).toBeVisible();
  expect(site.requests).toHaveLength(3);
});

test('acceptance 8: suggestions are requested only after they are turned on', async ({ network, page }) => {
  network.setResponse('https://duckduckgo.com/ac/', {
    body: '["tide", ["tide tables"]]',
    contentType: 'application/json',
  });
  async function typeQuery(query) {
    await page.getByRole('button', { name: 'Search or enter address' }).click();
    // The delay is longer than the debounce, so each key could send a request.
    await page.getByRole('searchbox').pressSequentially(query, { delay: 300 });
  }
  await typeQuery('moon');
  expect(network.requestedUrls).toEqual([]);

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Search suggestions' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await typeQuery('tide');

  await expect(page.getByRole('button', { name: 'tide tables' })).toBeVisible();
});

test('acceptance 12: with no network, a URL shows "You’re offline" with Retry', async ({
  device,
  page,
  site,
}) => {
  await device.setOffline(true);
  await device.openAddress(`${site.url}/article`);
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();

  await device.setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: ARTICLE_TITLE })).toBeVisible();
  expect(site.getRequestedPaths()).toEqual(['/article']);
});

test('a cookie set by a redirect opens the page in 2 requests', async ({ device, page, site }) => {
  await device.openAddress(`${site.url}/redirect/cookie`);

  await expect(page.getByRole('heading', { name: 'Welcome aboard' })).toBeVisible();
  expect(site.requests).toHaveLength(2);
});

for (const [path, expectedNotice] of [
  ['/errors/oversized', 'This page is larger than 5 MB'],
  ['/errors/dropped', 'The connection dropped. Only part'],
]) {
  test(`${path} shows what arrived, with a notice`, async ({ device, page, site }) => {
    await device.openAddress(site.url + path);

    await expect(page.getByText(expectedNotice)).toBeVisible();
  });
}

test('the toolbar shrinks while scrolling down and returns on scrolling up', async ({
  device,
  page,
  site,
}) => {
  await device.openAddress(`${site.url}/article`);
  await page.getByRole('heading', { name: ARTICLE_TITLE }).hover();

  await page.mouse.wheel(0, 400);
  await expect(page.getByRole('button', { name: 'Show toolbar' })).toBeVisible();
  await page.mouse.wheel(0, -150);

  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
});

test('a sheet that the menu opens takes screen-reader focus', async ({ device, page, site }) => {
  await device.openAddress(`${site.url}/article`);

  await openPageStats(page);

  await expect(page.getByRole('heading', { name: 'Page Stats' })).toBeFocused();
});
