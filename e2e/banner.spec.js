import { pressButton } from './accountSteps';
import { expect, test } from './support/fixtures';

const getBanners = (page) => page.getByRole('button', { name: /^(Ad|Promotion): / });

async function readArticle(device, site) {
  await device.openAddress(`${site.url}/article`);
  await expect(device.page.getByText('Stand on the same beach')).toBeVisible();
}

async function openBookmarksFromReader(device) {
  await device.page.getByRole('button', { name: 'Menu', exact: true }).click();
  await pressButton(device, 'menu.bookmarks');
}

test('acceptance 9: one banner shows after a page has been read, and never in the Reader', async ({
  device,
  page,
  site,
  api,
}) => {
  await pressButton(device, 'menu.bookmarks');
  await expect(page.getByText('No bookmarks yet').filter({ visible: true })).toBeVisible();
  await expect(page.getByTestId('banner-slot')).toHaveCount(0);
  await pressButton(device, 'common.back');

  await readArticle(device, site);
  await expect(page.getByTestId('banner-slot')).toHaveCount(0);

  await openBookmarksFromReader(device);
  await expect(getBanners(page)).toHaveText([/Harbour Tide Tables/]);
});

test('keeps the size of the slot when the house promotion fills it', async ({ device, page, site }) => {
  const adRequest = new Promise((resolve) => page.route('**/ad-requests', resolve));
  await readArticle(device, site);
  await openBookmarksFromReader(device);
  const emptyBox = await page.getByTestId('banner-slot').boundingBox();

  await (await adRequest).fulfill({ status: 204 });

  await expect(getBanners(page)).toHaveText([/Pilcrow Plus/]);
  expect(await page.getByTestId('banner-slot').boundingBox()).toEqual(emptyBox);
});
