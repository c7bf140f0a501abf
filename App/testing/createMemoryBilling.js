const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** A `BillingService` whose receipts `createFakeApi` accepts. Its methods are mocks, so a test can make one fail. */
export function createMemoryBilling() {
  const purchases = [];

  function addPurchase(productId) {
    const expiresAt = productId === 'mcp_pack_1000' ? null : Date.now() + PERIOD_MS;
    const receipt = JSON.stringify({ transactionId: purchases.length, productId, expiresAt });
    purchases.push({ productId, receipt, expiresAt });
    return { productId, receipt };
  }

  return {
    /** Records a purchase or renewal that did not go through the app. */
    addPurchase,
    getProducts: jest.fn(async () => [
      { id: 'monthly', price: 1.99, currencyCode: 'USD' },
      { id: 'quarterly', price: 4.99, currencyCode: 'USD' },
      { id: 'mcp_pack_1000', price: 2.99, currencyCode: 'USD' },
    ]),
    purchase: jest.fn(async (productId) => addPurchase(productId)),
    restore: jest.fn(async () => [...purchases]),
    getCurrentEntitlement: jest.fn(
      async () => purchases.findLast(({ expiresAt }) => expiresAt > Date.now()) ?? null,
    ),
  };
}
