/** Answers `dev/fakeAds.js` with 200 for a fill and 204 for none, on command. */
function createFakeAdNetwork() {
  let hasFill = true;
  return {
    handleRequest: (_request, response) => response.sendStatus(hasFill ? 200 : 204),
    getStatus: () => ({ hasFill }),
    setHasFill(value) {
      hasFill = value;
    },
  };
}

module.exports = { createFakeAdNetwork };
