import { screen } from '@testing-library/react-native';
import { BillingError, createUnavailableBilling } from '../../services/billing';
import {
  completeSignIn,
  openAccount,
  renderAppWithApi,
  renderSignedInApp,
  returnToForeground,
  signInFromSettings,
  signOutFromSettings,
  startSyncing,
} from '../../testing/accountSteps';
import { createErrorResponse } from '../../testing/createFakeApi';
import { advanceTime, pressButton, pressByRole, restartApp } from '../../testing/renderApp';

const MINUTE_MS = 60_000;
const SHORT_PLAN = { plan: 'monthly', periodMs: MINUTE_MS };

const getSubscriptionRow = () => screen.getByRole('button', { name: /^Subscription/ });
const openPaywall = () => pressButton(/^Subscription/);
const pressSubscribe = () => pressButton('Subscribe for $4.99');

async function renderPaywall(options) {
  const services = await renderSignedInApp(options);
  await openPaywall();
  return services;
}

/** Afterwards the store reports no subscription, so only the stored receipt can grant Plus. */
async function subscribeWhileUnreachable() {
  const services = await renderPaywall();
  services.api.setReachable(false);
  services.billing.getCurrentEntitlement.mockResolvedValue(null);
  await pressSubscribe();
  return services;
}

describe('paywall', () => {
  test('shows the prices of the store', async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { name: '3 months' })).toHaveTextContent(
      /Save 16%.*\$1\.66 a month.*\$4\.99/,
    );
    expect(screen.getByRole('radio', { name: 'Monthly' })).toHaveTextContent(/\$1\.99/);
  });

  test('asks for sign-in before it sells', async () => {
    await renderAppWithApi();
    await pressButton('Settings');
    await openPaywall();

    await pressButton('Sign in to subscribe');
    await completeSignIn();

    expect(screen.getByRole('button', { name: 'Subscribe for $4.99' })).toBeEnabled();
  });

  test('shows no toast over Subscribe after signing in', async () => {
    await renderAppWithApi();
    await pressButton('Settings');
    await openPaywall();

    await pressButton('Sign in to subscribe');
    await completeSignIn();

    expect(screen.queryByText(/^Signed in as/)).toBeNull();
  });

  test('buys the chosen plan for the signed-in account', async () => {
    const { billing } = await renderPaywall();

    await pressByRole('radio', /^Monthly/);
    await pressButton('Subscribe for $1.99');
    await startSyncing();

    expect(billing.purchase.mock.calls).toEqual([['monthly', { userId: 'user-reader@example.com' }]]);
    expect(screen.getByText('Plus, monthly')).toBeVisible();
  });

  test('sells nothing to an account that subscribed elsewhere while it was open', async () => {
    const { api, billing } = await renderPaywall();
    Object.assign(api.account, { plan: 'monthly', expiresAt: Date.now() + MINUTE_MS });

    await pressSubscribe();
    await startSyncing();

    expect(billing.purchase).not.toHaveBeenCalled();
    expect(screen.getByText('Plus, monthly')).toBeVisible();
  });

  test('sells no second plan when only the store knows of the first', async () => {
    const { api, billing } = await renderPaywall();
    billing.addPurchase('monthly');
    api.setReachable(false);

    await pressSubscribe();

    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('sells nothing until the server has confirmed the current plan', async () => {
    const { api } = await renderSignedInApp();
    api.setReachable(false);

    await openPaywall();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t reach Pilcrow/);
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test('sells nothing when the subscription of the store belongs to another account', async () => {
    const { api, billing } = await renderSignedInApp();
    billing.addPurchase('monthly');
    api.overrideRoute('POST /entitlement/restore', () =>
      createErrorResponse(409, 'receipt_account_mismatch'),
    );

    await openPaywall();

    expect(screen.getByRole('alert')).toHaveTextContent(/belongs to another Pilcrow account/);
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test.each([
    ['cancelled', 'Cancelled. You haven’t been charged.'],
    ['failed', 'The store couldn’t complete that, and nothing has changed. Try again.'],
    ['unavailable', 'The store isn’t available on this device right now.'],
  ])('explains a purchase that ends as %s, and changes nothing', async (code, expectedMessage) => {
    const { api, billing } = await renderPaywall();
    billing.purchase.mockRejectedValue(new BillingError(code));

    await pressSubscribe();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(api.getRequests('POST /entitlement/restore')).toEqual([]);
  });

  test('grants nothing for a receipt that the server rejects', async () => {
    const { api } = await renderPaywall();
    api.overrideRoute('POST /entitlement/restore', () => createErrorResponse(400, 'receipt_invalid'));

    await pressSubscribe();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t confirm this purchase/);
    await pressButton('Close');

    expect(getSubscriptionRow()).toHaveTextContent(/Free/);
  });

  test('explains a build that has no store', async () => {
    await renderPaywall({ billing: createUnavailableBilling() });

    expect(screen.getByText('Purchases aren’t available')).toBeVisible();
  });

  test.each(['Terms', 'Privacy'])('links to %s', async (name) => {
    await renderPaywall();

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeVisible();
  });
});

describe('a receipt that the server has not acknowledged', () => {
  test('grants no Plus and prevents a second purchase', async () => {
    await subscribeWhileUnreachable();

    expect(screen.getByText(/^Your purchase is saved/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test('is sent again while the app stays open', async () => {
    const { api } = await subscribeWhileUnreachable();
    await advanceTime(6000);

    api.setReachable(true);
    await advanceTime(10_000);
    await startSyncing();

    expect(screen.getByText('Plus, 3 months')).toBeVisible();
  });

  test('is sent again at launch', async () => {
    const services = await subscribeWhileUnreachable();

    services.api.setReachable(true);
    await restartApp(services);

    expect(services.api.account.plan).toBe('quarterly');
  });

  test('waits for the account that bought it', async () => {
    const { api } = await subscribeWhileUnreachable();
    await pressButton('Close');
    await signOutFromSettings();
    api.setReachable(true);

    await signInFromSettings('other@example.com');
    expect(api.account.plan).toBeNull();
    await signOutFromSettings();
    await signInFromSettings();

    expect(api.account.plan).toBe('quarterly');
  });
});

describe('cached entitlement', () => {
  test('works after a restart without the server', async () => {
    const services = await renderSignedInApp({ account: SHORT_PLAN });
    services.api.setReachable(false);

    await restartApp(services);
    await pressButton('Settings');

    expect(getSubscriptionRow()).toHaveTextContent(/Plus, monthly/);
  });

  test('ends at its expiry without the server', async () => {
    const { api } = await renderSignedInApp({ account: SHORT_PLAN });
    api.setReachable(false);

    await advanceTime(MINUTE_MS);

    expect(getSubscriptionRow()).toHaveTextContent(/Free/);
  });

  test('has ended at a launch after its expiry', async () => {
    const services = await renderSignedInApp({ account: SHORT_PLAN });
    services.api.setReachable(false);

    await restartApp({ ...services, getTime: () => Date.now() + MINUTE_MS });
    await pressButton('Settings');

    expect(getSubscriptionRow()).toHaveTextContent(/Free/);
  });

  test('stays active on a device whose clock is past the expiry', async () => {
    await renderSignedInApp({ account: SHORT_PLAN, getTime: () => Date.now() + 60 * MINUTE_MS });

    expect(getSubscriptionRow()).toHaveTextContent(/Plus, monthly/);
  });

  test('ends with the session', async () => {
    await renderSignedInApp({ account: SHORT_PLAN });

    await signOutFromSettings();

    expect(getSubscriptionRow()).toHaveTextContent(/Free/);
  });

  test('picks up a renewal on returning to the foreground', async () => {
    const services = await renderSignedInApp({ account: SHORT_PLAN });
    services.billing.addPurchase('monthly');

    await returnToForeground(services);
    services.api.setReachable(false);
    await advanceTime(MINUTE_MS);

    expect(getSubscriptionRow()).toHaveTextContent(/Plus, monthly/);
  });

  test('is not replaced by a slow reply from before a purchase', async () => {
    const services = await renderPaywall();
    services.billing.getCurrentEntitlement.mockResolvedValue(null);
    services.api.delayNextReply('GET /entitlement', 5000);
    await returnToForeground(services);

    await pressSubscribe();
    await startSyncing();
    await advanceTime(5000);

    expect(screen.getByText('Plus, 3 months')).toBeVisible();
  });
});

describe('Restore Purchases', () => {
  test('brings the subscription of the store to the account', async () => {
    const { billing } = await renderSignedInApp();
    await openAccount();
    billing.addPurchase('monthly');

    await pressButton('Restore Purchases');
    await startSyncing();

    expect(screen.getByRole('button', { name: 'Current plan' })).toHaveTextContent(/Plus, monthly/);
  });

  test('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore Purchases');

    expect(screen.getByText('No active purchases to restore')).toBeOnTheScreen();
  });
});
