/**
 * Creates an ad network with one ad, which links to the sample site. The gateway decides whether a request fills.
 *
 * @returns {import('../App/services/ads').AdService}
 */
export function createFakeAds(gatewayUrl, sampleSiteUrl) {
  const ad = {
    title: 'Harbour Tide Tables',
    text: 'A sample ad for development',
    actionLabel: 'Open',
    url: `${sampleSiteUrl}/table`,
  };
  return {
    async requestAd() {
      const response = await fetch(`${gatewayUrl}/ad-requests`, { method: 'POST' }).catch(() => null);
      return response?.status === 200 ? ad : null;
    },
  };
}
