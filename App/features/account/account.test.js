import { screen } from '@testing-library/react-native';
import {
  openAccount,
  renderAppWithApi,
  renderSignedInApp,
  returnToForeground,
  signInFromSettings,
  signOutFromSettings,
} from '../../testing/accountSteps';
import { createErrorResponse } from '../../testing/createFakeApi';
import { advanceTime, pressButton, pressByRole, restartApp } from '../../testing/renderApp';

const getSignInRow = () => screen.getByRole('button', { name: /^Sign in or create an account/ });

describe('session', () => {
  test('keeps the token in the keychain only', async () => {
    const { tokenStore, keyValueStore } = await renderSignedInApp();

    const storedText = [...keyValueStore.values.values()].join();

    expect(await tokenStore.readToken()).toBe('token-reader@example.com');
    expect(storedText).toContain('reader@example.com');
    expect(storedText).not.toContain('token-');
  });

  test('survives a restart without the server', async () => {
    const services = await renderSignedInApp({ account: { usedViewCount: 12 } });
    services.api.setReachable(false);

    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByText('Free · 18 of 30 views left')).toBeVisible();
  });

  test('deletes a token that an earlier install left behind', async () => {
    const services = await renderAppWithApi();
    await services.tokenStore.writeToken('token-of-earlier-install');

    await restartApp(services);

    expect(await services.tokenStore.readToken()).toBeNull();
  });

  test('ends when the keychain has no token', async () => {
    const services = await renderSignedInApp();
    await services.tokenStore.deleteToken();

    await returnToForeground(services);

    expect(getSignInRow()).toBeVisible();
  });

  test('continues when the keychain cannot be read', async () => {
    const services = await renderSignedInApp();
    jest.spyOn(services.tokenStore, 'readToken').mockRejectedValue(new Error('keychain is locked'));

    await returnToForeground(services);

    expect(screen.getByText('reader@example.com')).toBeVisible();
  });

  test('ends on a 401 and keeps local data', async () => {
    const services = await renderSignedInApp();
    await pressByRole('switch', 'Search suggestions');
    services.api.overrideRoute('GET /quota', () => createErrorResponse(401, 'unauthorized'));

    await returnToForeground(services);

    expect(getSignInRow()).toBeVisible();
    expect(await services.tokenStore.readToken()).toBeNull();
    expect(screen.getByRole('switch', { name: /^Search suggestions/ })).toBeChecked();
  });

  test('discards a reply that was meant for the previous session', async () => {
    const services = await renderSignedInApp({ account: { usedViewCount: 25 } });
    services.api.delayNextReply('GET /quota', 5000);
    await returnToForeground(services);
    await signOutFromSettings();
    services.api.account.usedViewCount = 0;

    await signInFromSettings('other@example.com');
    await advanceTime(5000);

    expect(screen.getByText('Free · 30 of 30 views left')).toBeVisible();
  });

  test('ignores a 401 that was meant for the previous session', async () => {
    const services = await renderSignedInApp();
    const lateRefusal = new Promise((resolve) =>
      setTimeout(resolve, 5000, createErrorResponse(401, 'unauthorized')),
    );
    services.api.overrideRoute('GET /quota', () => lateRefusal);
    await returnToForeground(services);
    services.api.restoreRoute('GET /quota');
    await signOutFromSettings();

    await signInFromSettings();
    await advanceTime(5000);

    expect(screen.getByText('reader@example.com')).toBeVisible();
  });
});

describe('Account screen', () => {
  test('shows the plan, the views left and the reset date', async () => {
    await renderSignedInApp({ account: { usedViewCount: 12 } });

    await openAccount();

    expect(screen.getByRole('button', { name: 'Current plan' })).toHaveTextContent(/Free/);
    expect(screen.getByText('18 of 30 left')).toBeVisible();
    expect(screen.getByText(/^Resets on February [23], 2027$/)).toBeVisible();
  });

  test('marks its figures as out of date when the server is unreachable', async () => {
    const { api } = await renderSignedInApp();
    api.setReachable(false);

    await openAccount();

    expect(screen.getByText('Couldn’t reach Pilcrow, so this may be out of date.')).toBeVisible();
  });

  test('ends the session on the server at sign-out', async () => {
    const { api } = await renderSignedInApp();

    await signOutFromSettings();

    const [request] = api.getRequests('POST /auth/signout');
    expect(request.headers.get('Authorization')).toBe('Bearer token-reader@example.com');
  });

  test('signs out while the server is unreachable', async () => {
    const { api, tokenStore } = await renderSignedInApp();
    api.setReachable(false);

    await signOutFromSettings();

    expect(getSignInRow()).toBeVisible();
    expect(await tokenStore.readToken()).toBeNull();
  });

  test('warns that deleting the account does not cancel a subscription', async () => {
    await renderSignedInApp();
    await openAccount();

    await pressButton('Delete account');

    expect(screen.getByText(/Cancel it separately in the store/)).toBeVisible();
  });

  test('signs out once the account is deleted', async () => {
    const { api } = await renderSignedInApp();
    await openAccount();

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(api.getRequests('DELETE /account')).toHaveLength(1);
    expect(getSignInRow()).toBeVisible();
    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });

  test('stays signed in when deletion fails', async () => {
    const { api, tokenStore } = await renderSignedInApp();
    await openAccount();
    api.setReachable(false);

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t reach Pilcrow/);
    expect(await tokenStore.readToken()).not.toBeNull();
  });
});
