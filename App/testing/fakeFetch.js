/** Returns a body that yields `chunks`, then ends as `ending` says: 'complete', 'drop' or 'stall'. */
function createBody(chunks, ending, signal) {
  const pendingChunks = [...chunks];
  async function read() {
    if (signal?.aborted) throw new Error('The operation was aborted.');
    if (pendingChunks.length > 0)
      return { done: false, value: new Uint8Array(Buffer.from(pendingChunks.shift())) };
    if (ending === 'drop') throw new Error('java.io.IOException: unexpected end of stream');
    return ending === 'stall' ? rejectOnAbort(signal) : { done: true };
  }
  return { getReader: () => ({ read }) };
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
  });
}

/** Returns a route handler. `body` is a string, bytes, or an array of such chunks. */
export function createResponse(body, { status = 200, headers = {}, ending = 'complete' } = {}) {
  return async ({ signal }) => ({
    status,
    headers: new Headers(headers),
    body: createBody(Array.isArray(body) ? body : [body], ending, signal),
    json: async () => JSON.parse(body),
  });
}

export function createHtmlResponse(html, { headers, ...options } = {}) {
  return createResponse(html, { ...options, headers: { 'Content-Type': 'text/html', ...headers } });
}

export function createRedirect(location, { status = 302, headers } = {}) {
  return createResponse('', { status, headers: { Location: location, ...headers } });
}

export function createFailure(message) {
  return () => Promise.reject(new Error(message));
}

/** Returns a route handler that never answers. */
export function createStall() {
  return ({ signal }) => rejectOnAbort(signal);
}

/** Returns a fetch that answers from `routes`, a handler by URL, and records each call in `fetch.requests`. */
export function createFakeFetch(routes = {}) {
  function fetch(url, init = {}) {
    fetch.requests.push({ url, ...init });
    const handleRequest =
      routes[url] ?? createFailure('java.net.UnknownHostException: Unable to resolve host');
    return handleRequest(init);
  }
  fetch.requests = [];
  fetch.getRequestedUrls = () => fetch.requests.map((request) => request.url);
  return fetch;
}
