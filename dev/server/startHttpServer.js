const { once } = require('node:events');
const http = require('node:http');

const LOOPBACK_HOST = '127.0.0.1';

/** Starts an HTTP server, by default on an ephemeral loopback port. `stop` also ends open connections. */
async function startHttpServer(handleRequest, { handleUpgrade, port = 0, host = LOOPBACK_HOST } = {}) {
  const server = http.createServer(handleRequest);
  // `server.closeAllConnections` would leave upgraded sockets open.
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
  });
  if (handleUpgrade) server.on('upgrade', handleUpgrade);
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    async stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
      await once(server, 'close');
    },
  };
}

module.exports = { LOOPBACK_HOST, startHttpServer };
