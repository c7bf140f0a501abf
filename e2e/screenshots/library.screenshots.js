import { dragRow } from '../library/dragRow';
import { SAMPLE_OUTLINE, SAMPLE_VISITS, seedLibrary } from '../library/seedLibrary';
import { test } from '../support/fixtures';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

/** Makes the storage method `methodName` throw for keys that start with `keyPrefix`, from the next launch on. */
function injectStorageFault(page, methodName, keyPrefix) {
  return page.addInitScript(
    ([name, prefix]) => {
      const originalMethod = Storage.prototype[name];
      Storage.prototype[name] = function callOrFail(key, value) {
        if (key.startsWith(prefix)) throw new Error(`injected I/O error for key=${key}`);
        return originalMethod.call(this, key, value);
      };
    },
    [methodName, keyPrefix],
  );
}

test('empty library and bookmark form', async ({ page, capture, t }) => {
  await pressButton(page, t('menu.history'));
  await capture('history-empty');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('menu.bookmarks'));
  await capture('bookmarks-empty');
  await pressButton(page, t('bookmarks.newFolder'));
  await capture('bookmarks-new-folder');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('bookmarks.addBookmark'));
  await page.getByLabel(t('bookmarks.form.url'), { exact: true }).fill('tide tables');
  await pressButton(page, t('common.save'));
  await capture('bookmarks-form-errors');
  await pressButton(page, t('common.close'));
  await capture('bookmarks-form-discard');
});

test('bookmarks', async ({ device, page, capture, t }) => {
  await seedLibrary(device, { outline: SAMPLE_OUTLINE });
  await device.openAddress('almanac.example/moon');
  await pressButton(page, t('bookmarks.bookmarkPage'));
  await capture('bookmarks-added');
  await pressButton(page, t('bookmarks.edit'));
  await capture('bookmarks-form-edit');
  await pressButton(page, t('bookmarks.form.folderButton', { title: t('bookmarks.title') }));
  await capture('bookmarks-folder-picker');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.save'));
  await pressButton(page, t('menu.title'));
  await pressButton(page, t('menu.bookmarks'));
  await capture('bookmarks-root');

  await pressButton(page, t('common.moreActions', { title: 'Reading' }));
  await pressButton(page, t('common.delete'));
  await capture('bookmarks-delete-folder');
  await pressButton(page, t('common.cancel'));
  await page.getByRole('searchbox').fill('tide');
  await capture('bookmarks-search');
  await page.getByRole('searchbox').fill('volcano');
  await capture('bookmarks-no-match');
  await page.getByRole('searchbox').fill('');

  await pressButton(page, t('bookmarks.folderLabel', { title: 'Reading', count: 1 }));
  await pressButton(page, t('bookmarks.folderLabel', { title: 'Science', count: 6 }));
  await capture('bookmarks-folder');
  await dragRow(page, page.getByRole('link', { name: 'Life in a tide pool' }), { y: -36, holdMs: 800 });
  await capture('bookmarks-dragging');
  await page.mouse.up();
  await pressButton(page, t('common.moreActions', { title: 'How moss survives a drought' }));
  await capture('bookmarks-menu');
  await pressButton(page, t('common.delete'));
  await pressButton(page, t('bookmarks.folderLabel', { title: 'Night sky', count: 0 }));
  await capture('bookmarks-empty-folder-undo');
});

test('history and completions', async ({ device, page, capture, t }) => {
  await seedLibrary(device, { outline: SAMPLE_OUTLINE.slice(1), visits: SAMPLE_VISITS });
  await pressButton(page, t('address.placeholder'));
  await page.getByRole('searchbox').fill('tide');
  await capture('history-completions');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('menu.history'));
  await capture('history');
  await dragRow(page, page.getByRole('link', { name: 'Morning headlines' }), { x: -130 });
  await page.mouse.up();
  await capture('history-swiped');
  await page.getByRole('searchbox').fill('volcano');
  await capture('history-no-match');
  await page.getByRole('searchbox').fill('tide');
  await pressButton(page, t('common.moreActions', { title: 'Tide tables for January' }));
  await capture('history-search-menu');
  await device.pressBackButton();
  await pressButton(page, t('history.clear.action'));
  await capture('history-clear');
});

test('start with recent bookmarks and the promotion', async ({ device, page, ads, capture, t }) => {
  ads.setHasFill(false);
  await seedLibrary(device, { outline: SAMPLE_OUTLINE.slice(0, 1) });
  await device.openAddress('almanac.example/article');
  await pressButton(page, t('bookmarks.pageIsBookmarked'));
  await capture('bookmarks-toolbar-sheet');
  await device.pressBackButton();
  await pressButton(page, t('menu.title'));
  await pressButton(page, t('menu.home'));
  await page.getByText(t('banner.plus.text')).waitFor();
  await capture('start-recent-bookmarks');
});

test('history while loading', async ({ device, page, capture, t }) => {
  // AsyncStorage resolves with the result of `getItem`, so a promise that never settles keeps the read pending.
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function getItemOrHang(key) {
      return key.startsWith('historyEntries/') ? new Promise(() => {}) : getItem.call(this, key);
    };
  });
  await seedLibrary(device, { visits: SAMPLE_VISITS });
  await pressButton(page, t('menu.history'));
  await page.getByLabel(t('history.loading')).waitFor();
  await capture('history-loading');
});

test('storage failures', async ({ device, page, capture, t }) => {
  await injectStorageFault(page, 'getItem', 'historyEntries/');
  await injectStorageFault(page, 'setItem', 'historyEntries/');
  await seedLibrary(device, { visits: SAMPLE_VISITS });
  await pressButton(page, t('menu.history'));
  await capture('history-read-failed');
  await pressButton(page, t('common.back'));
  await device.openAddress('almanac.example/moon');
  await page.getByText(t('storage.writeFailed')).waitFor();
  await capture('storage-write-failed');

  await injectStorageFault(page, 'getItem', 'settings');
  await device.launchApp();
  await capture('storage-read-failed');
});
