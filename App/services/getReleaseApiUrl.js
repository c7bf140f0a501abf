import { isSecureUrl } from '../network/displayUrl';
import { normalizeWebUrl } from '../network/webUrl';

/** Returns the configured API address without a trailing slash, or null unless it is https. Reading needs no API. */
export function getReleaseApiUrl(configuredUrl = '') {
  const url = normalizeWebUrl(configuredUrl);
  return url !== null && isSecureUrl(url) ? url.replace(/\/$/, '') : null;
}
