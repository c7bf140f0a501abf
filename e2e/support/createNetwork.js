import starterPages from '../../dev/sampleSite/starterPages.json';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];
const SAMPLE_SITE_HOSTS = starterPages.map(({ host }) => host);

export const isLoopbackUrl = (url) => LOOPBACK_HOSTS.includes(url.hostname);

/** Creates the internet of one test: canned responses, the sample site's host names and loopback. */
export function createNetwork(sampleSiteUrl) {
  const cannedResponses = [];
  const requestedUrls = [];

  return {
    requestedUrls,

    /** Answers every URL that starts with `urlPrefix`. The newest matching response wins. */
    setResponse(urlPrefix, { status = 200, contentType = 'text/html; charset=utf-8', headers, body }) {
      cannedResponses.unshift({
        urlPrefix,
        body,
        status,
        headers: { 'Content-Type': contentType, ...headers },
      });
    },

    async fetchUrl(href, options) {
      requestedUrls.push(href);
      const cannedResponse = cannedResponses.find(({ urlPrefix }) => href.startsWith(urlPrefix));
      if (cannedResponse) return new Response(cannedResponse.body, cannedResponse);

      const url = new URL(href);
      if (isLoopbackUrl(url)) return fetch(url, options);
      if (SAMPLE_SITE_HOSTS.includes(url.hostname)) {
        return fetch(`${sampleSiteUrl}${url.pathname}${url.search}`, options);
      }
      throw Object.assign(new Error(`host=${url.hostname} does not resolve in tests`), { code: 'ENOTFOUND' });
    },
  };
}
