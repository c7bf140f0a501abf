import createClient from 'openapi-fetch';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * @typedef {import('./schema').paths} Paths
 *
 * @typedef {object} ApiRequest
 * @property {'GET' | 'POST' | 'DELETE'} method
 * @property {keyof Paths} path
 * @property {{ query?: object, header?: object }} [params]
 * @property {object} [body]
 * @property {string} [sessionToken]
 * @property {number} [timeoutMs] Covers the response body too.
 */

function getRetryAfterMs(response) {
  const seconds = Number(response.headers.get('Retry-After'));
  return seconds > 0 ? seconds * 1000 : null;
}

async function fetchData({ apiBaseUrl, apiFetch }, { method, path, params, body, sessionToken }, signal) {
  /** @type {import('openapi-fetch').Client<Paths>} */
  const client = createClient({ baseUrl: apiBaseUrl, fetch: apiFetch, credentials: 'omit' });
  const headers = sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
  const { data, error, response } = await client
    .request(method, path, { params, body, headers, signal })
    .catch((cause) => {
      throw new ApiError(cause.name === 'SyntaxError' ? 'invalid_response' : 'unreachable', { cause });
    });

  const { status } = response;
  if (data !== undefined || status === 204) return data;
  // A proxy or a captive portal answers without the API's error shape.
  throw new ApiError(error?.code ?? 'invalid_response', { status, retryAfterMs: getRetryAfterMs(response) });
}

/**
 * Sends one request, and resolves with the response body or rejects with an `ApiError`.
 *
 * @param {{ apiBaseUrl: string | null, apiFetch: typeof fetch }} services
 * @param {ApiRequest} request
 */
export function sendApiRequest(services, { timeoutMs = DEFAULT_TIMEOUT_MS, ...request }) {
  if (services.apiBaseUrl === null) return Promise.reject(new ApiError('not_configured'));
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    // The timer itself rejects, because on Android an abort can leave a pending `response.text()` unsettled.
    const timer = setTimeout(() => {
      reject(new ApiError('timeout'));
      controller.abort();
    }, timeoutMs);
    fetchData(services, request, controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
