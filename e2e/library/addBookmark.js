import { expect } from '@playwright/test';

/** Adds a bookmark to the open folder of the Bookmarks screen. */
export async function addBookmark(page, title, url) {
  await page.getByRole('button', { name: 'Add bookmark', exact: true }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Address', { exact: true }).fill(url);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('link', { name: title })).toBeVisible();
}
