import { BillingError } from '../App/services/billing';

/**
 * Creates the client of `server/createFakeStore.js`. The store runs on the development machine, so every device
 * shares one store account and none holds the signing key.
 *
 * @returns {import('../App/services/billing').BillingService}
 */
export function createFakeBilling(gatewayUrl) {
  async function callStore(path, body) {
    const response = await fetch(`${gatewayUrl}/store/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }).catch(() => Promise.reject(new BillingError('unavailable')));
    const result = await response.json();
    if (!response.ok) throw new BillingError(result.code);
    return result;
  }

  return {
    getProducts: () => callStore('products'),
    purchase: (productId, { userId }) => callStore('purchases', { productId, userId }),
    restore: () => callStore('purchases'),
    getCurrentEntitlement: () => callStore('entitlement'),
  };
}
