const express = require('express');
const { createProxyMiddleware } = require('http-proxy-middleware');

/** Moves the `sessionToken` parameter of the preview's WebSocket into the header that a device sends. */
function authorizeUpgrade(request) {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  if (!searchParams.has('sessionToken')) return;
  request.headers.authorization = `Bearer ${searchParams.get('sessionToken')}`;
  request.url = pathname;
}

/** Creates the routes that the app calls in development: `/api`, `/store` and `/ad-requests`. */
function createGateway({ store, adNetwork }) {
  let apiUrl = null;
  // The connection is dropped while the API is down, so that the app sees an unreachable server and not a 502.
  const apiProxy = createProxyMiddleware({
    router: () => apiUrl,
    pathRewrite: { '^/api': '' },
    on: { error: (_error, request) => request.socket.destroy() },
  });

  const router = express.Router();
  router.use('/api', (request, response, next) =>
    apiUrl ? apiProxy(request, response, next) : request.socket.destroy(),
  );
  router.use('/store', store.router);
  router.post('/ad-requests', adNetwork.handleRequest);

  return {
    router,
    setApiUrl(url) {
      apiUrl = url;
    },
    handleUpgrade(request, socket, head) {
      if (!apiUrl) return socket.destroy();
      authorizeUpgrade(request);
      return apiProxy.upgrade(request, socket, head);
    },
  };
}

module.exports = { createGateway };
