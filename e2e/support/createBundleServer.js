import express from 'express';
import { WebSocketServer } from 'ws';

/** Serves the bundle of `buildPreview` at the addresses that Metro uses. */
export function createBundleServer(buildDirectory) {
  const router = express.Router();
  router.get('/dev/preview.bundle', (_request, response) => {
    response.sendFile('preview.js', { root: buildDirectory });
  });
  router.use(express.static(buildDirectory));

  // A development bundle warns unless its reload sockets connect.
  const reloadServer = new WebSocketServer({ noServer: true });
  return {
    router,
    handleUpgrade: (request, socket, head) => reloadServer.handleUpgrade(request, socket, head, () => {}),
  };
}
