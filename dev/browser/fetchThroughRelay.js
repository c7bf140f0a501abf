const OFFLINE_MESSAGE = 'fetch failed: java.net.UnknownHostException: No address associated with hostname';
const RELAY_CLOSED_MESSAGE = 'fetch failed: java.net.SocketException: Socket closed';

/** Sends `request` to the relay, and returns a function that reads its next message or throws its error. */
function connectRelay(request, signal) {
  const socket = new WebSocket(`ws://${window.location.host}/relay`);
  socket.binaryType = 'arraybuffer';
  socket.onopen = () => socket.send(JSON.stringify(request));
  signal?.addEventListener('abort', () => socket.close());

  const messageReader = new ReadableStream({
    start(controller) {
      socket.onmessage = ({ data }) =>
        controller.enqueue(typeof data === 'string' ? JSON.parse(data) : { chunk: new Uint8Array(data) });
      socket.onclose = () => controller.enqueue({ errorMessage: RELAY_CLOSED_MESSAGE });
    },
  }).getReader();

  return async function readMessage() {
    const { value: message } = await messageReader.read();
    signal?.throwIfAborted();
    if (message.errorMessage) throw new Error(message.errorMessage);
    return message;
  };
}

/** Stands in for a GET through `expo/fetch`. `server/createRelay.js` describes the protocol. */
export async function fetchThroughRelay(url, { headers, signal } = {}) {
  signal?.throwIfAborted();
  if (!navigator.onLine) throw new Error(OFFLINE_MESSAGE);

  const readMessage = connectRelay({ url, headers: [...new Headers(headers)] }, signal);
  const head = await readMessage();
  const body = new ReadableStream({
    async pull(controller) {
      const { chunk, isEnd } = await readMessage();
      if (isEnd) controller.close();
      else controller.enqueue(chunk);
    },
  });

  // A real `Response` would drop the Set-Cookie header.
  return {
    url,
    status: head.status,
    ok: head.status >= 200 && head.status < 300,
    headers: new Headers(head.headers),
    body,
    text: () => new Response(body).text(),
    json: () => new Response(body).json(),
    arrayBuffer: () => new Response(body).arrayBuffer(),
  };
}
