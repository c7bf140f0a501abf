/** Creates an ad network that has one ad, which links to `adUrl`, and fills on command. */
function createFakeAdNetwork(adUrl) {
  const ad = {
    title: 'Harbour Tide Tables',
    text: 'A sample ad for development',
    actionLabel: 'Open',
    url: adUrl,
  };
  let hasFill = true;
  return {
    getAd: () => (hasFill ? ad : null),
    setHasFill(value) {
      hasFill = value;
    },
  };
}

module.exports = { createFakeAdNetwork };
