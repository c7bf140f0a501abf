import { expect } from '@playwright/test';

/** Presses the button whose name contains the message `key`. */
export function pressButton({ page, t }, key, values) {
  return page.getByRole('button', { name: t(key, values) }).click();
}

export function getMessage({ page, t }, key, values) {
  return page.getByText(t(key, values)).filter({ visible: true });
}

export async function submitEmail(device, email) {
  await device.page.getByRole('textbox', { name: device.t('account.signIn.email') }).fill(email);
  await pressButton(device, 'account.signIn.sendCode');
}

export function getCodeInput({ page, t }) {
  return page.getByRole('textbox', { name: t('account.code.label') });
}

/** Completes the open sign-in screen with the code that the server mails. */
export async function completeSignIn(device, api, email) {
  await submitEmail(device, email);
  await getCodeInput(device).fill(await api.readSignInCode(email));
  await expect(getCodeInput(device)).toBeHidden();
}

/** Seeds `account` on the server, and signs in to it from Start. A subscriber agrees to sync. Ends on Settings. */
export async function signInAs(device, api, account) {
  const session = await api.seedAccount(account);
  await pressButton(device, 'settings.title');
  await pressButton(device, 'account.signInRow');
  await completeSignIn(device, api, account.email);
  if (account.plan) await pressButton(device, 'sync.setup.start');
  return session;
}

/** Opens a sample page whose media the Reader folds into one gallery, and expands it. */
export async function openGallery(device, url) {
  await device.openAddress(url);
  await device.page.locator('[aria-expanded="false"]').click();
}
