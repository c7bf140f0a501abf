/**
 * Creates the client of `server/createFakeAdNetwork.js`.
 *
 * @returns {import('../App/services/ads').AdService}
 */
export function createFakeAds(gatewayUrl) {
  return {
    requestAd: () =>
      fetch(`${gatewayUrl}/ad`).then(
        (response) => response.json(),
        () => null,
      ),
  };
}
