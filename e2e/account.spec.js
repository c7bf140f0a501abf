import { completeSignIn, getMessage, pressButton, signInAs } from './accountSteps';
import { expect, test } from './support/fixtures';

const email = 'reader@example.com';

const getSubscribeButton = (page) => page.getByRole('button', { name: 'Subscribe for $6.99' });
const getBuyPackButton = (page) => page.getByRole('button', { name: 'Buy pack (1,000)' });
const openAccount = (page) => page.getByRole('button', { name: email }).click();

async function subscribeWhileServerIsDown(device, api) {
  await pressButton(device, 'premium.subscription');
  await expect(getSubscribeButton(device.page)).toBeEnabled();
  await api.stop();
  await getSubscribeButton(device.page).click();
  await expect(getMessage(device, 'subscription.pending')).toBeVisible();
}

test('acceptance 10: a free account cannot buy an MCP pack', async ({ device, page, api }) => {
  await signInAs(device, api, { email });

  await pressButton(device, 'subscription.packs.title');

  await expect(page.getByText('$4.99')).toBeVisible();
  await expect(getBuyPackButton(page)).toBeDisabled();
  await expect(page.getByText('Packs need an active Plus subscription.')).toBeVisible();
});

test('a subscription bought on one device works on a second after sign-in', async ({
  device,
  page,
  openDevice,
  api,
}) => {
  await signInAs(device, api, { email });
  await pressButton(device, 'premium.subscription');
  await getSubscribeButton(page).click();
  await expect(getMessage(device, 'subscription.activeTagline')).toBeVisible();

  const secondDevice = await openDevice();
  await signInAs(secondDevice, api, { email });

  await expect(secondDevice.page.getByText('Plus · Unlimited views')).toBeVisible();
});

test('Restore Purchases carries a purchase that the server never saw to a second device', async ({
  device,
  openDevice,
  api,
}) => {
  const secondDevice = await openDevice();
  await signInAs(secondDevice, api, { email });
  await openAccount(secondDevice.page);
  await signInAs(device, api, { email });
  await subscribeWhileServerIsDown(device, api);
  await device.setOffline(true);
  await api.start();

  await pressButton(secondDevice, 'subscription.restore.action');

  await expect(secondDevice.page.getByRole('dialog', { name: 'Plus is active' })).toBeVisible();
  await pressButton(secondDevice, 'sync.setup.start');
  await expect(secondDevice.page.getByRole('button', { name: 'Current plan' })).toContainText(
    'Plus, 3 months',
  );
});

test('a subscription bought while the server is down starts when it returns', async ({
  device,
  api,
  billing,
}) => {
  await signInAs(device, api, { email });
  await subscribeWhileServerIsDown(device, api);

  await api.start();

  await expect(getMessage(device, 'subscription.activeTagline')).toBeVisible({ timeout: 30_000 });
  expect(billing.getStatus().purchaseCount).toBe(1);
});

test('a pack bought while the server is down is credited once after it returns', async ({
  device,
  page,
  api,
}) => {
  const session = await signInAs(device, api, { email, plan: 'monthly' });
  await pressButton(device, 'subscription.packs.title');
  await expect(getBuyPackButton(page)).toBeEnabled();
  await api.stop();
  await getBuyPackButton(page).click();
  await expect(getMessage(device, 'subscription.pending')).toBeVisible();
  await page.goto('about:blank');

  await api.start();
  await device.launchApp();
  await pressButton(device, 'settings.title');
  await expect(page.getByRole('button', { name: 'MCP Packs' })).toContainText('1,000 calls');
  await openAccount(page);
  await pressButton(device, 'subscription.restore.action');
  await expect(page.getByText('Purchases restored')).toBeVisible();

  expect(await session.callApi('GET', '/entitlement')).toMatchObject({ mcpBalance: 1000 });
});

test('a deleted account is new at the next sign-in', async ({ device, page, api }) => {
  await signInAs(device, api, { email, plan: 'monthly' });
  await openAccount(page);

  await pressButton(device, 'account.deletion.action');
  await pressButton(device, 'account.deletion.confirm');
  await pressButton(device, 'account.signInRow');
  await completeSignIn(device, api, email);

  await expect(page.getByText('Free · 30 of 30 views left')).toBeVisible();
});

test('signs out when the server has ended the session', async ({ device, page, api }) => {
  const session = await signInAs(device, api, { email });
  await device.setForeground(false);
  await session.callApi('DELETE', '/account');

  await device.setForeground(true);

  await expect(page.getByRole('button', { name: 'Sign in or create an account' })).toBeVisible();
});
