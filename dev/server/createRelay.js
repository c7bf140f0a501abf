const { WebSocketServer } = require('ws');
const { isLoopbackOrigin } = require('./isLoopbackOrigin');

// On Android, the class name in an error's message is the only sign of its cause.
const JAVA_EXCEPTIONS = [
  { codePattern: /^(ENOTFOUND|EAI_)/, className: 'java.net.UnknownHostException' },
  { codePattern: /SSL|TLS|CERT|SIGNATURE/, className: 'javax.net.ssl.SSLHandshakeException' },
  { codePattern: /TIMEOUT|TIMEDOUT/, className: 'java.net.SocketTimeoutException' },
  { codePattern: /^(ECONNRESET|UND_ERR_SOCKET)$/, className: 'java.net.SocketException' },
];

function formatAndroidError(error) {
  const { code = '', message } = error.cause ?? error;
  const exception = JAVA_EXCEPTIONS.find(({ codePattern }) => codePattern.test(code));
  return `fetch failed: ${exception?.className ?? 'java.net.ConnectException'}: ${message}`;
}

/** Returns the headers that describe the decompressed body, as OkHttp does. */
function getDecodedHeaders(response) {
  const headers = new Headers(response.headers);
  if (headers.has('Content-Encoding')) {
    headers.delete('Content-Encoding');
    headers.delete('Content-Length');
  }
  return [...headers];
}

async function relayRequest(socket, requestJson, fetchUpstream) {
  const sendJson = (message) => socket.send(JSON.stringify(message));
  const controller = new AbortController();
  socket.on('close', () => controller.abort());
  try {
    const { url, headers } = JSON.parse(requestJson);
    const response = await fetchUpstream(url, { headers, redirect: 'manual', signal: controller.signal });
    sendJson({ status: response.status, headers: getDecodedHeaders(response) });
    for await (const chunk of response.body ?? []) {
      await new Promise((resolve) => socket.send(chunk, resolve));
    }
    sendJson({ isEnd: true });
  } catch (error) {
    sendJson({ errorMessage: formatAndroidError(error) });
  }
  socket.close();
}

/**
 * Returns the upgrade handler that fetches pages for the preview, where CORS forbids it. It never follows a redirect.
 *
 * Each WebSocket carries one GET. The client sends `{ url, headers }`, and receives `{ status, headers }`, binary
 * chunks and `{ isEnd }`, or `{ errorMessage }` at any point. An HTTP response could not report a failure after
 * part of a body without the browser discarding that part.
 */
function createRelay(fetchUpstream) {
  const server = new WebSocketServer({
    noServer: true,
    verifyClient: ({ origin, req }) => isLoopbackOrigin(origin, req.socket.localPort),
  });
  return function handleUpgrade(request, tcpSocket, head) {
    server.handleUpgrade(request, tcpSocket, head, (socket) => {
      socket.on('error', () => socket.terminate());
      socket.once('message', (requestJson) => relayRequest(socket, requestJson, fetchUpstream));
    });
  };
}

module.exports = { createRelay };
