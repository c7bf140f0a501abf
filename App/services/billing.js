/**
 * @typedef {'monthly' | 'quarterly' | 'mcp_pack_1000'} ProductId
 *
 * @typedef {object} Product
 * @property {ProductId} id
 * @property {number} price In major units of `currencyCode`.
 * @property {string} currencyCode ISO 4217.
 *
 * @typedef {object} Purchase
 * @property {ProductId} productId
 * @property {string} receipt Opaque to the app. Only the server verifies it.
 *
 * @typedef {object} BillingService Every method rejects with a `BillingError`.
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: ProductId, options: { userId: string }) => Promise<Purchase>} purchase
 *   The store writes `userId` into the receipt, which ties the purchase to the Pilcrow account.
 * @property {() => Promise<Purchase[]>} restore Every purchase of the device's store account.
 * @property {() => Promise<(Purchase & { expiresAt: number }) | null>} getCurrentEntitlement
 *   The store account's active subscription, with its expiry in Unix milliseconds. Never prompts.
 */

export class BillingError extends Error {
  /** @param {'cancelled' | 'failed' | 'unavailable'} code */
  constructor(code) {
    super(`billing operation ended with code=${code}`);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** @returns {BillingService} The service of a build that has no store adapter. */
export function createUnavailableBilling() {
  const rejectAsUnavailable = () => Promise.reject(new BillingError('unavailable'));
  return {
    getProducts: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getCurrentEntitlement: rejectAsUnavailable,
  };
}
