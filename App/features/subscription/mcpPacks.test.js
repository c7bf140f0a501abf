import { screen } from '@testing-library/react-native';
import { BillingError } from '../../services/billing';
import { openAccount, renderSignedInApp } from '../../testing/accountSteps';
import { pressButton } from '../../testing/renderApp';

async function renderPacksScreen(plan = 'monthly') {
  const services = await renderSignedInApp({ account: { plan } });
  await pressButton(/^MCP Packs/);
  return services;
}

test('disables Buy, with the reason, without a subscription', async () => {
  await renderPacksScreen(null);

  expect(screen.getByRole('button', { name: 'Buy pack (1,000)' })).toBeDisabled();
  expect(screen.getByText('Packs need an active Plus subscription.')).toBeVisible();
  expect(screen.getByText('Used only on desktop')).toBeVisible();
});

test('shows the balance that the server credits', async () => {
  await renderPacksScreen();

  await pressButton('Buy pack (1,000)');
  await pressButton('Buy pack (1,000)');

  expect(screen.getByText('2,000 calls')).toBeVisible();
});

test('keeps the balance when the purchase fails', async () => {
  const { billing } = await renderPacksScreen();
  billing.purchase.mockRejectedValue(new BillingError('failed'));

  await pressButton('Buy pack (1,000)');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The store couldn’t complete that/);
  expect(screen.getByText('0 calls')).toBeVisible();
});

test('adds no calls until the server has answered', async () => {
  const { api } = await renderPacksScreen();
  api.setReachable(false);

  await pressButton('Buy pack (1,000)');

  expect(screen.getByText(/^Your purchase is saved/)).toBeVisible();
  expect(screen.getByText('0 calls')).toBeVisible();
});

test('sells no pack when the server reports a lapse', async () => {
  const { api, billing } = await renderPacksScreen();
  api.account.expiresAt = Date.now();

  await pressButton('Buy pack (1,000)');

  expect(billing.purchase).not.toHaveBeenCalled();
});

test('restores a subscription before the packs that it covers', async () => {
  const { api, billing } = await renderSignedInApp();
  await openAccount();
  billing.addPurchase('mcp_pack_1000');
  billing.addPurchase('monthly');

  await pressButton('Restore Purchases');

  const receiptRoutes = api.requests.filter(({ body }) => body?.receipt).map(({ route }) => route);
  expect(receiptRoutes).toEqual(['POST /entitlement/restore', 'POST /mcp/packs/verify']);
});
