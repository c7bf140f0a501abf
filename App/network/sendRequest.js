import { getNetworkErrorKind, LoadError } from './LoadError';
import { USER_AGENT } from './userAgent';
import { getRequestUrl } from './webUrl';

const MAX_DOCUMENT_BYTES = 5_000_000;
const IDLE_TIMEOUT_MS = 30_000;

/** Aborts one request when `stopSignal` fires or no data arrives for `IDLE_TIMEOUT_MS`, and records which. */
function createRequestGuard(stopSignal) {
  const controller = new AbortController();
  const stopRequest = () => guard.abort('stopped');
  let timeoutId;
  const guard = {
    signal: controller.signal,
    abortKind: null,
    restartTimeout() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => guard.abort('timeout'), IDLE_TIMEOUT_MS);
    },
    abort(abortKind = null) {
      guard.abortKind ??= abortKind;
      clearTimeout(timeoutId);
      stopSignal?.removeEventListener('abort', stopRequest);
      controller.abort();
    },
  };
  guard.restartTimeout();
  stopSignal?.addEventListener('abort', stopRequest);
  if (stopSignal?.aborted) stopRequest();
  return guard;
}

function joinChunks(chunks, byteCount) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk.subarray(0, byteCount - offset), offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Sends one GET, which follows no redirect and uses no cookie store. The caller must call `close()` on the result:
 * on iOS only an abort ends a download.
 *
 * @throws {LoadError}
 */
export async function sendRequest(url, { fetch, headers, stopSignal }) {
  const guard = createRequestGuard(stopSignal);
  const createLoadError = (error) => new LoadError(guard.abortKind ?? getNetworkErrorKind(error), { url });

  let response;
  try {
    response = await fetch(getRequestUrl(url), {
      method: 'GET',
      headers: { Accept: 'text/html', 'User-Agent': USER_AGENT, ...headers },
      redirect: 'manual',
      credentials: 'omit',
      signal: guard.signal,
    });
  } catch (error) {
    guard.abort();
    throw createLoadError(error);
  }

  /** Returns `{ bytes, truncation }`, where `truncation` is null, 'sizeLimit', 'stopped' or 'interrupted'. */
  async function readBody(onByteCount) {
    const reader = response.body?.getReader();
    const chunks = [];
    let byteCount = 0;
    try {
      while (reader && byteCount <= MAX_DOCUMENT_BYTES) {
        guard.restartTimeout();
        const { done, value: chunk } = await reader.read();
        if (done) break;
        chunks.push(chunk);
        byteCount += chunk.length;
        onByteCount(byteCount);
      }
    } catch (error) {
      if (byteCount === 0) throw createLoadError(error);
      return {
        bytes: joinChunks(chunks, byteCount),
        truncation: guard.abortKind === 'stopped' ? 'stopped' : 'interrupted',
      };
    }
    if (byteCount <= MAX_DOCUMENT_BYTES) return { bytes: joinChunks(chunks, byteCount), truncation: null };
    return { bytes: joinChunks(chunks, MAX_DOCUMENT_BYTES), truncation: 'sizeLimit' };
  }

  return { status: response.status, headers: response.headers, readBody, close: () => guard.abort() };
}
