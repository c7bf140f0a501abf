import { randomUUID } from 'node:crypto';
import { completeSignIn, getMessage, pressButton, signInAs } from '../accountSteps';
import { test } from '../support/fixtures';
import { expireSubscriptions, pressExactButton, signInAndSync, signOutFromSettings } from '../sync/syncSteps';

const email = 'reader@example.com';
const otherEmail = 'second.reader@example.com';
const SYNC_URL = /\/api\/sync/;

function centerMessage(device, key, values) {
  return getMessage(device, key, values)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

function waitForToastToHide(device, key, values) {
  return getMessage(device, key, values).waitFor({ state: 'hidden' });
}

/** Lets `requestCount` of the sync requests with `method` through, and holds the others until the result is called. */
async function holdRequests(page, method, requestCount) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  let remainingCount = requestCount;
  await page.route(SYNC_URL, async (route) => {
    if (route.request().method() === method && remainingCount-- <= 0) await released;
    await route.fallback();
  });
  return releaseRequests;
}

async function seedServerHistory(session, batchCount) {
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    const historyEntries = Array.from({ length: 440 }, (_, index) => ({
      id: randomUUID(),
      url: 'https://almanac.example/article',
      title: 'Why the tide comes in twice a day',
      visitedAt: Date.now() - index * 3_600_000,
      deleted: false,
    }));
    await session.callApi('POST', '/sync', { historyEntries });
  }
}

test('sync after a purchase', async ({ device, page, t, api, capture }) => {
  const session = await signInAs(device, api, { email });
  await waitForToastToHide(device, 'account.signedIn', { email });
  await centerMessage(device, 'sync.collections.bookmarks');
  await capture('sync-locked');
  await pressButton(device, 'sync.collections.bookmarks');
  await page.getByRole('button', { name: /6[.,]99/ }).click();
  await getMessage(device, 'sync.setup.message').waitFor();
  await capture('sync-confirmation');
  await pressButton(device, 'sync.setup.postpone');
  await pressExactButton(device, 'common.done');
  await centerMessage(device, 'sync.status.off');
  await capture('sync-not-set-up');

  await pressButton(device, 'sync.actions.turnOn');
  await pressButton(device, 'sync.setup.start');
  await centerMessage(device, 'sync.status.upToDate');
  await capture('sync-up-to-date');
  await device.setOffline(true);
  await centerMessage(device, 'sync.status.offline');
  await capture('sync-offline');
  await api.stop();
  await device.setOffline(false);
  await centerMessage(device, 'sync.status.failed');
  await capture('sync-failed');
  await api.start();

  const switches = ['bookmarks', 'history'].map((name) =>
    page.getByRole('switch', { name: t(`sync.collections.${name}`) }),
  );
  for (const collectionSwitch of switches) await collectionSwitch.click();
  await centerMessage(device, 'sync.status.off');
  await capture('sync-off');
  await session.callApi('DELETE', '/account');
  for (const collectionSwitch of switches) await collectionSwitch.click();
  await centerMessage(device, 'sync.status.signedOutNote');
  await waitForToastToHide(device, 'account.sessionEnded.expired');
  await capture('sync-signed-out');
});

test('long runs and another account', async ({ device, page, t, api, capture }) => {
  await seedServerHistory(await api.seedAccount({ email, plan: 'monthly' }), 3);
  const releasePulls = await holdRequests(page, 'GET', 2);
  await signInAs(device, api, { email, plan: 'monthly' });
  await centerMessage(device, 'sync.status.received', { count: 1000 });
  await capture('sync-receiving');
  releasePulls();
  await getMessage(device, 'sync.status.upToDate').waitFor();

  await page.route(SYNC_URL, (route) => route.abort());
  await pressExactButton(device, 'common.back');
  await pressExactButton(device, 'history.title');
  await pressButton(device, 'history.clear.action');
  await capture('sync-clear-history');
  await pressButton(device, 'history.clear.ranges.lastHour');
  await pressExactButton(device, 'common.back');
  await pressExactButton(device, 'settings.title');
  await signOutFromSettings(device, email);
  await page.unrouteAll();

  await api.seedAccount({ email: otherEmail, plan: 'monthly' });
  await pressButton(device, 'account.signInRow');
  await completeSignIn(device, api, otherEmail);
  await getMessage(device, 'sync.otherAccount.message').waitFor();
  await capture('sync-other-account');
  await page.getByRole('radio', { name: t('sync.otherAccount.remove.title') }).click();
  await capture('sync-other-account-remove');

  await page.getByRole('radio', { name: t('sync.otherAccount.merge.title') }).click();
  await device.setOffline(true);
  await pressButton(device, 'sync.setup.start');
  await centerMessage(device, 'sync.status.offlineNote');
  await capture('sync-offline-waiting');
  await holdRequests(page, 'POST', 1);
  await device.setOffline(false);
  await centerMessage(device, 'sync.status.sent', { sentCount: 500, count: 1317 });
  await capture('sync-sending');
});

test('a busy server and a lapse', async ({ device, page, api, databaseUrl, capture }) => {
  await signInAndSync(device, api, { email });
  await page.route(SYNC_URL, (route) =>
    route.fulfill({ status: 503, headers: { 'Retry-After': '5' }, json: { code: 'service_unavailable' } }),
  );
  await pressButton(device, 'sync.actions.syncNow');
  await centerMessage(device, 'sync.problems.busy');
  await capture('sync-busy');

  await expireSubscriptions(databaseUrl);
  await page.unrouteAll();
  await centerMessage(device, 'sync.status.lapsedNote');
  await capture('sync-lapsed');
});
