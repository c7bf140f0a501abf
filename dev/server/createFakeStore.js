const express = require('express');
const { createPurchase } = require('./createPurchase');

const PRODUCTS = [
  { id: 'monthly', price: 2.99, currencyCode: 'USD' },
  { id: 'quarterly', price: 6.99, currencyCode: 'USD' },
  { id: 'mcp_pack_1000', price: 4.99, currencyCode: 'USD' },
];

/** Creates an app store with one store account, which `dev/fakeBilling.js` calls through `router`. */
function createFakeStore(receiptPrivateKey) {
  let purchases = [];
  let outcome = 'succeeded';
  let periodMs = null;

  function addPurchase({ productId, userId }) {
    const purchase = createPurchase({ productId, userId, periodMs }, receiptPrivateKey);
    purchases.push(purchase);
    return purchase;
  }

  const findSubscription = () => purchases.findLast(({ expiresAt }) => expiresAt !== null);

  function rejectOutcomes(...outcomes) {
    return (_request, response, next) =>
      outcomes.includes(outcome) ? response.status(409).json({ code: outcome }) : next();
  }

  const router = express.Router();
  router.use(express.json(), rejectOutcomes('unavailable'));
  router.get('/products', (_request, response) => response.json(PRODUCTS));
  router.use('/purchases', rejectOutcomes('cancelled', 'failed'));
  router.get('/purchases', (_request, response) => response.json(purchases));
  router.post('/purchases', (request, response) => response.json(addPurchase(request.body)));
  router.get('/entitlement', (_request, response) => {
    const subscription = findSubscription();
    response.json(subscription?.expiresAt > Date.now() ? subscription : null);
  });

  return {
    router,
    getStatus: () => ({
      outcome,
      periodMs,
      purchaseCount: purchases.length,
      subscription: findSubscription(),
    }),
    /** @param {'succeeded' | 'cancelled' | 'failed' | 'unavailable'} value Applies until it is set again. */
    setOutcome(value) {
      outcome = value;
    },
    /** Sets the length of later subscription periods. Null selects each plan's real length. */
    setPeriodMs(value) {
      periodMs = value;
    },
    /** Starts a new period of the latest subscription, if there is one. */
    renewSubscription() {
      const subscription = findSubscription();
      if (subscription) addPurchase(subscription);
    },
    clearPurchases() {
      purchases = [];
    },
  };
}

module.exports = { createFakeStore };
