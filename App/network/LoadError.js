/**
 * @typedef {'siteNotFound' | 'connection' | 'timeout' | 'tls' | 'tooManyRedirects' | 'invalidAddress'
 *   | 'invalidRedirect' | 'unsupportedType' | 'httpStatus' | 'emptyPage' | 'stopped'
 *   | 'savedCopyUnreadable'} LoadErrorKind
 */

export class LoadError extends Error {
  /**
   * @param {LoadErrorKind} kind
   * @param {{ url: string, status?: number, mediaType?: string, byteCount?: number, isByteCountPartial?: boolean }} details
   */
  constructor(kind, details) {
    super(`page load failed with kind=${kind}`);
    this.name = 'LoadError';
    this.kind = kind;
    this.details = details;
  }
}

/** Classifies a rejection of expo/fetch. Android names the Java exception; iOS gives only a localized sentence. */
export function getNetworkErrorKind({ message }) {
  if (message.includes('javax.net.ssl.')) return 'tls';
  if (message.includes('UnknownHostException')) return 'siteNotFound';
  if (message.includes('SocketTimeoutException')) return 'timeout';
  return 'connection';
}
