import { expect } from '@playwright/test';
import { runQuery } from '../../dev/server/database';
import { getMessage, pressButton, signInAs } from '../accountSteps';

export function pressExactButton({ page, t }, key) {
  return page
    .getByRole('button', { name: t(key), exact: true })
    .last()
    .click();
}

/** Signs in to a subscriber's account from Start, agrees to sync and waits for the first run. Ends on Settings. */
export async function signInAndSync(device, api, account) {
  const session = await signInAs(device, api, { plan: 'monthly', ...account });
  await expect(getMessage(device, 'sync.status.upToDate')).toBeVisible();
  return session;
}

/** Ends every subscription on the server, which has no endpoint for that. No device is told. */
export function expireSubscriptions(databaseUrl) {
  return runQuery(databaseUrl, 'UPDATE purchases SET expires_at = now()');
}

export async function signOutFromSettings(device, email) {
  await device.page.getByRole('button', { name: email }).click();
  await pressButton(device, 'account.signOut.action');
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: device.t('account.signOut.action') })
    .click();
}
