const crypto = require('node:crypto');

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS_BY_PLAN = { monthly: 30 * DAY_MS, quarterly: 90 * DAY_MS };

/** Signs `claims` in the receipt format of api/README.md. */
function signReceipt(claims, privateKey) {
  const encodePart = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const signingInput = `${encodePart({ alg: 'EdDSA', typ: 'JWT' })}.${encodePart(claims)}`;
  return `${signingInput}.${crypto.sign(null, Buffer.from(signingInput), privateKey).toString('base64url')}`;
}

/** Creates a purchase made now, with its signed receipt. `periodMs` overrides the length of a plan's period. */
function createPurchase({ productId, userId, periodMs }, receiptPrivateKey) {
  const purchasedAt = Date.now();
  const planPeriodMs = PERIOD_MS_BY_PLAN[productId];
  const expiresAt = planPeriodMs ? purchasedAt + (periodMs ?? planPeriodMs) : null;
  const claims = { transactionId: crypto.randomUUID(), productId, accountId: userId, purchasedAt, expiresAt };
  return { productId, userId, expiresAt, receipt: signReceipt(claims, receiptPrivateKey) };
}

module.exports = { createPurchase };
