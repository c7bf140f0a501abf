/**
 * @typedef {import('./schema').components['schemas']['Error']['code']} ServerErrorCode
 *
 * @typedef {'not_configured' | 'offline' | 'unreachable' | 'timeout' | 'invalid_response'
 *   | 'keychain_failed' | 'session_changed'} ClientErrorCode
 */

const TRANSIENT_CLIENT_CODES = ['offline', 'unreachable', 'timeout', 'invalid_response', 'keychain_failed'];

/** Every failure of an API call, whether the server reported it or the request never got an answer. */
export class ApiError extends Error {
  /**
   * @param {ServerErrorCode | ClientErrorCode} code
   * @param {{ status?: number, retryAfterMs?: number | null, cause?: unknown }} [details]
   */
  constructor(code, { status = null, retryAfterMs = null, cause } = {}) {
    super(`API call failed with code=${code} status=${status}`, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    /** Whether the same request can succeed later. */
    this.isTransient = TRANSIENT_CLIENT_CODES.includes(code) || status === 429 || status >= 500;
  }
}

/** A rejection handler for background calls, which run again later. Programming errors still surface. */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) throw error;
}

/** A rejection handler for calls that the caller can do without while the server is unreachable. */
export function ignoreTransientError(error) {
  if (!error.isTransient) throw error;
}
