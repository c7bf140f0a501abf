import { splitCookiesString } from 'set-cookie-parser';
import { CookieJar } from 'tough-cookie';

/** Holds the cookies of one redirect chain in memory. */
export function createCookieJar() {
  // Most loads set no cookie, and never need the public suffix list behind the jar.
  let jar = null;
  return {
    storeCookies(url, responseHeaders) {
      // expo/fetch joins repeated Set-Cookie headers with commas.
      for (const cookie of splitCookiesString(responseHeaders.get('set-cookie'))) {
        jar ??= new CookieJar();
        jar.setCookieSync(cookie, url, { ignoreError: true });
      }
    },
    getRequestHeaders(url) {
      const cookieHeader = jar?.getCookieStringSync(url);
      return cookieHeader ? { Cookie: cookieHeader } : {};
    },
  };
}
