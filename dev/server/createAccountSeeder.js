const { createPurchase } = require('./createPurchase');

/** Prepares accounts through the API's public endpoints, because the server has no dev mode. */
function createAccountSeeder({ apiUrl, mailReceiver, receiptPrivateKey }) {
  async function callApi(method, path, { sessionToken, body } = {}) {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  /** Returns a new session, whose `callApi(method, path, body)` makes authorized requests. */
  async function signIn(email) {
    await callApi('POST', '/auth/code', { body: { email } });
    const session = await callApi('POST', '/auth/verify', {
      body: { email, code: mailReceiver.takeCode(email) },
    });
    const { sessionToken } = session;
    return { ...session, callApi: (method, path, body) => callApi(method, path, { sessionToken, body }) };
  }

  /** Creates the account if it is new, raises it to `usedViewCount`, subscribes it to `plan` and returns a session. */
  return async function seedAccount({ email, usedViewCount = 0, plan = null, periodMs = null }) {
    const session = await signIn(email);
    const quota = await session.callApi('GET', '/quota');
    for (let viewCount = quota.used; viewCount < usedViewCount; viewCount++) {
      await session.callApi('POST', '/quota/consume');
    }
    if (plan && !quota.unlimited) {
      const { receipt } = createPurchase(
        { productId: plan, userId: session.userId, periodMs },
        receiptPrivateKey,
      );
      await session.callApi('POST', '/entitlement/restore', { receipt });
    }
    return session;
  };
}

module.exports = { createAccountSeeder };
