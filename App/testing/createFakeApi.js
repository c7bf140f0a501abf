import { createFakeSyncServer } from './createFakeSyncServer';

export const SIGN_IN_CODE = '407215';

const DAY_MS = 24 * 60 * 60 * 1000;
const VIEW_LIMIT = 30;
const PUBLIC_ROUTES = ['POST /auth/code', 'POST /auth/verify'];

export function createJsonResponse(body, { status = 200, headers } = {}) {
  return new Response(JSON.stringify(body), { status, headers });
}

export function createErrorResponse(status, code, headers) {
  return createJsonResponse({ code, message: `fake error with code=${code}` }, { status, headers });
}

function createRoutes(account, syncServer) {
  const resetsAt = Date.now() + 30 * DAY_MS;
  const chargedKeys = new Set();
  const packReceipts = new Set();
  const isPlusActive = () => account.expiresAt > Date.now();
  const respondEmpty = () => new Response(null, { status: 204 });

  function respondWithQuota() {
    const used = account.usedViewCount;
    const periodStart = resetsAt - 30 * DAY_MS;
    const remaining = VIEW_LIMIT - used;
    return createJsonResponse({
      unlimited: isPlusActive(),
      used,
      limit: VIEW_LIMIT,
      remaining,
      periodStart,
      resetsAt,
    });
  }

  function respondWithEntitlement() {
    return createJsonResponse({
      plusActive: isPlusActive(),
      plan: isPlusActive() ? account.plan : null,
      expiresAt: account.expiresAt,
      mcpBalance: packReceipts.size * 1000,
      serverTime: Date.now(),
    });
  }

  return {
    'POST /auth/code': () => createJsonResponse({ expiresInSeconds: 600, resendAfterSeconds: 60 }),
    'POST /auth/verify': ({ body: { email, code } }) =>
      code === SIGN_IN_CODE
        ? createJsonResponse({ userId: `user-${email}`, email, sessionToken: `token-${email}` })
        : createErrorResponse(400, 'code_incorrect'),
    'POST /auth/signout': respondEmpty,
    'DELETE /account': respondEmpty,
    'GET /quota': respondWithQuota,
    'POST /quota/consume': ({ headers }) => {
      const key = headers.get('Idempotency-Key');
      if (chargedKeys.has(key)) return respondWithQuota();
      if (account.usedViewCount === VIEW_LIMIT) return createErrorResponse(402, 'quota_exceeded');
      if (key !== null) chargedKeys.add(key);
      account.usedViewCount += 1;
      return respondWithQuota();
    },
    'GET /entitlement': respondWithEntitlement,
    'POST /entitlement/restore': ({ body }) => {
      const { productId, expiresAt } = JSON.parse(body.receipt);
      if (expiresAt > account.expiresAt) Object.assign(account, { plan: productId, expiresAt });
      return respondWithEntitlement();
    },
    'POST /mcp/packs/verify': ({ body }) => {
      packReceipts.add(body.receipt);
      return respondWithEntitlement();
    },
    'GET /sync': (request) =>
      isPlusActive()
        ? createJsonResponse(syncServer.pullChanges(request))
        : createErrorResponse(403, 'subscription_required'),
    'POST /sync': (request) => createJsonResponse(syncServer.pushChanges(request, isPlusActive())),
  };
}

/** The API in memory, for one `account` that a test can change. A route is written 'GET /quota'. */
export function createFakeApi({ usedViewCount = 0, plan = null, periodMs = 30 * DAY_MS } = {}) {
  const account = { usedViewCount, plan, expiresAt: plan && Date.now() + periodMs };
  const syncServer = createFakeSyncServer();
  const routes = createRoutes(account, syncServer);
  const overrides = new Map();
  const requests = [];
  let isReachable = true;

  async function fetch(request) {
    const { method, url, headers } = request;
    const route = `${method} ${new URL(url).pathname}`;
    const bodyText = await request.text();
    const call = { route, url, headers, body: bodyText ? JSON.parse(bodyText) : null };
    requests.push(call);
    if (!isReachable) throw new Error('java.net.ConnectException: Failed to connect');
    if (!PUBLIC_ROUTES.includes(route) && !headers.has('Authorization'))
      return createErrorResponse(401, 'unauthorized');
    const respondNormally = () => routes[route]?.(call) ?? createErrorResponse(404, 'not_found');
    return overrides.has(route) ? overrides.get(route)(respondNormally, call) : respondNormally();
  }

  return {
    account,
    syncServer,
    fetch,
    requests,
    getRequests: (route) => requests.filter((request) => request.route === route),
    /** Answers `route` with `handleRequest(respondNormally, request)` until `restoreRoute`. */
    overrideRoute: (route, handleRequest) => overrides.set(route, handleRequest),
    restoreRoute: (route) => overrides.delete(route),
    /** Handles the next request for `route` at once, and delivers its reply after `delayMs`. */
    delayNextReply(route, delayMs) {
      overrides.set(route, (respondNormally) => {
        overrides.delete(route);
        return new Promise((resolve) => setTimeout(resolve, delayMs, respondNormally()));
      });
    },
    setReachable(value) {
      isReachable = value;
    },
  };
}
