import { addBookmark } from './library/addBookmark';
import { dragRow } from './library/dragRow';
import { seedLibrary } from './library/seedLibrary';
import { expect, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance 6: pages visited in an incognito tab are not in History', async ({
  device,
  page,
  network,
  t,
}) => {
  async function readPage(title) {
    const url = `https://${title.toLowerCase()}.example/`;
    network.setResponse(url, {
      body: `<title>${title}</title><p>Text of ${title}</p>`,
      contentType: 'text/html',
    });
    await device.openAddress(url);
    await expect(page.getByText(`Text of ${title}`)).toBeVisible();
  }
  await readPage('Public');
  await getButton(page, t('browser.tabsButton', { count: 1 })).click();
  await page.getByRole('button', { name: /incognito/i }).click();
  for (const title of ['First', 'Second', 'Third']) await readPage(title);

  await getButton(page, 'Menu').click();
  await getButton(page, 'History').click();

  await expect(page.getByRole('link', { name: /\.example/ })).toHaveText([/Public/]);
});

test('acceptance 7: deleting a folder deletes both of its bookmarks', async ({ device, page }) => {
  await getButton(page, 'Bookmarks').click();
  await getButton(page, 'New folder').click();
  await page.getByLabel('Name').fill('Oceans');
  await getButton(page, 'Save').click();
  await getButton(page, 'Oceans, folder, 0 items').click();
  await addBookmark(page, 'Tides', 'tides.example');
  await addBookmark(page, 'Waves', 'waves.example');
  await page.getByRole('link', { name: 'Bookmarks' }).click();

  await getButton(page, 'More actions for Oceans').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('The 2 bookmarks in this folder will be deleted too.')).toBeVisible();
  await getButton(page, 'Delete folder').click();

  await expect(page.getByRole('heading', { name: 'No bookmarks yet' })).toBeVisible();
  await device.launchApp();
  await getButton(page, 'Bookmarks').click();
  await expect(page.getByRole('heading', { name: 'No bookmarks yet' })).toBeVisible();
});

test('dragging a bookmark changes its order', async ({ device, page }) => {
  const outline = ['Alpha', 'Beta', 'Gamma'].map((title) => [title, 'https://almanac.example/']);
  await seedLibrary(device, { outline });
  await getButton(page, 'Bookmarks').click();

  await dragRow(page, page.getByRole('link', { name: 'Alpha' }), { y: 120, holdMs: 800 });
  await page.mouse.up();

  await expect(page.getByRole('link')).toHaveText([/Beta/, /Gamma/, /Alpha/]);
});

test('swiping a history entry reveals Delete', async ({ device, page }) => {
  const visits = ['Alpha', 'Beta'].map((title, index) => [title, 'https://almanac.example/', index]);
  await seedLibrary(device, { visits });
  await getButton(page, 'History').click();

  await dragRow(page, page.getByRole('link', { name: 'Alpha' }), { x: -120 });
  await page.mouse.up();
  await page.getByText('Delete').first().click();

  await expect(page.getByRole('link')).toHaveText([/Beta/]);
});

test('scrolling History reaches entries beyond the first page', async ({ device, page }) => {
  const visits = Array.from({ length: 250 }, (_, index) => [
    `Page ${index}`,
    'https://almanac.example/',
    index,
  ]);
  await seedLibrary(device, { visits });
  await getButton(page, 'History').click();
  await page.getByRole('link', { name: 'Page 0' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 8000);
    await expect(page.getByRole('link', { name: 'Page 249' })).toBeVisible({ timeout: 500 });
  }).toPass();
});
