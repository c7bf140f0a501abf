import { completeSignIn, getMessage, pressButton } from './accountSteps';
import { addBookmark } from './library/addBookmark';
import { SAMPLE_VISITS, seedLibrary } from './library/seedLibrary';
import { expect, test } from './support/fixtures';
import { expireSubscriptions, pressExactButton, signInAndSync, signOutFromSettings } from './sync/syncSteps';

const email = 'reader@example.com';
const TIDES = ['Tides', 'https://tides.example/'];

const getPageLinks = ({ page }) => page.getByRole('link', { name: /\.example/ });

async function leaveSettingsFor(device, screenTitleKey) {
  await pressExactButton(device, 'common.back');
  await pressExactButton(device, screenTitleKey);
}

/** Starts sync on each of `devices`, and opens the same screen on all of them. */
async function syncAndOpenScreen(devices, api, screenTitleKey) {
  for (const device of devices) {
    await signInAndSync(device, api, { email });
    await leaveSettingsFor(device, screenTitleKey);
  }
}

test('acceptance 11: a bookmark added on one device appears on the other', async ({ openDevice, api }) => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  await syncAndOpenScreen([phone, tablet], api, 'bookmarks.title');
  await expect(tablet.page.getByRole('heading', { name: 'No bookmarks yet' })).toBeVisible();

  await addBookmark(phone.page, 'Tides', 'tides.example');

  await expect(getPageLinks(tablet)).toHaveText([/Tides/]);
});

test('a bookmark added while the server is down arrives after a restart', async ({ openDevice, api }) => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  await syncAndOpenScreen([phone, tablet], api, 'bookmarks.title');
  await tablet.setForeground(false);
  await api.stop();
  await addBookmark(phone.page, 'Tides', 'tides.example');
  await phone.page.goto('about:blank');

  await api.start();
  await phone.launchApp();
  await tablet.setForeground(true);

  await expect(getPageLinks(tablet)).toHaveText([/Tides/]);
});

test('the first sync merges two devices’ folders without a second copy', async ({ openDevice, api }) => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  await seedLibrary(phone, { outline: [['Oceans', [TIDES, ['Waves', 'https://waves.example/']]]] });
  await seedLibrary(tablet, { outline: [['Oceans', [TIDES, ['Reefs', 'https://reefs.example/']]]] });

  await syncAndOpenScreen([phone, tablet], api, 'bookmarks.title');

  for (const { page } of [phone, tablet]) {
    await expect(page.getByRole('button', { name: /^Oceans, folder/ })).toHaveAccessibleName(
      'Oceans, folder, 3 items',
    );
  }
});

test('Clear history reaches the other device', async ({ openDevice, api }) => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  await seedLibrary(phone, { visits: SAMPLE_VISITS.slice(0, 2) });
  await syncAndOpenScreen([phone, tablet], api, 'history.title');
  await expect(getPageLinks(tablet)).toHaveCount(2);

  await pressButton(phone, 'history.clear.action');
  await pressButton(phone, 'history.clear.ranges.all');

  await expect(getMessage(tablet, 'history.emptyTitle')).toBeVisible();
});

test('history cleared after a lapse leaves the server', async ({ device, api, databaseUrl }) => {
  await seedLibrary(device, { visits: SAMPLE_VISITS.slice(0, 2) });
  const session = await signInAndSync(device, api, { email });
  expect((await session.callApi('GET', '/sync')).historyEntries).toHaveLength(2);
  await expireSubscriptions(databaseUrl);
  await pressButton(device, 'sync.actions.syncNow');
  await expect(getMessage(device, 'sync.status.lapsedNote')).toBeVisible();
  await leaveSettingsFor(device, 'history.title');

  await pressButton(device, 'history.clear.action');
  const pushReply = device.page.waitForResponse('**/api/sync');
  await pressButton(device, 'history.clear.ranges.all');
  await pushReply;

  await api.seedAccount({ email, plan: 'monthly' });
  expect((await session.callApi('GET', '/sync')).historyEntries).toEqual([]);
});

test('merging gives another account the previous account’s bookmarks', async ({ device, page, api }) => {
  await seedLibrary(device, { outline: [TIDES] });
  await signInAndSync(device, api, { email });
  await signOutFromSettings(device, email);
  const otherSession = await api.seedAccount({ email: 'other@example.com', plan: 'monthly' });
  await pressButton(device, 'account.signInRow');
  await completeSignIn(device, api, 'other@example.com');
  await page.getByRole('radio', { name: 'Merge them' }).click();
  expect((await otherSession.callApi('GET', '/sync')).bookmarks).toEqual([]);

  await pressButton(device, 'sync.setup.start');

  await expect(getMessage(device, 'sync.status.upToDate')).toBeVisible();
  expect((await otherSession.callApi('GET', '/sync')).bookmarks).toMatchObject([{ title: 'Tides' }]);
});
