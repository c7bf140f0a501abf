const path = require('node:path');
const express = require('express');
const { createRelay } = require('./createRelay');
const { isLoopbackOrigin } = require('./isLoopbackOrigin');
const { startHttpServer } = require('./startHttpServer');

function requireLoopbackHost(request, response, next) {
  if (isLoopbackOrigin(`http://${request.headers.host}`, request.socket.localPort)) next();
  else response.sendStatus(403);
}

/**
 * Serves the preview, the relay and the gateway from one loopback origin. `dev/preview.js` reads `previewConfig`.
 * `fallback` is a `{ router, handleUpgrade }` for every other request, such as the bundle and its assets.
 */
function startPreviewServer({ gateway, fallback, previewConfig, fetchUpstream = fetch, port }) {
  const app = express();
  app.use(requireLoopbackHost, express.static(path.join(__dirname, '../public')));
  app.get('/preview-config.js', (_request, response) => {
    response.type('js').send(`window.previewConfig = ${JSON.stringify(previewConfig)};`);
  });
  app.use(gateway.router, fallback.router);

  const handleRelayUpgrade = createRelay(fetchUpstream);
  function handleUpgrade(request, socket, head) {
    if (request.url === '/relay') handleRelayUpgrade(request, socket, head);
    else if (request.url.startsWith('/api/')) gateway.handleUpgrade(request, socket, head);
    else fallback.handleUpgrade(request, socket, head);
  }

  return startHttpServer(app, { handleUpgrade, port });
}

module.exports = { startPreviewServer };
