// Builds the release bundles and prints their sizes. Fails on development code or an unlisted license.
const fs = require('node:fs');
const { exportRelease } = require('./exportRelease');
const { LICENSES_PATH, formatLicenses } = require('./formatLicenses');

const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|e2e|bench|App\/(.+\/)?testing)\//;

const formatSize = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

function printSizes({ platform, bytecodeSize, fontSizes }) {
  const totalFontSize = fontSizes.reduce((sum, size) => sum + size, 0);
  console.log(
    `${platform}: bytecode ${formatSize(bytecodeSize)}, ${fontSizes.length} fonts ${formatSize(totalFontSize)}`,
  );
}

function checkModules({ platform, modulePaths }) {
  // The pattern would match nothing if Expo changed the form of these paths.
  if (!modulePaths.includes('/App/App.js')) throw new Error(`the ${platform} source map lacks /App/App.js`);
  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  if (developmentPaths.length > 0) {
    throw new Error(`the ${platform} bundle contains development modules: ${developmentPaths.join(', ')}`);
  }
}

const bundles = exportRelease();
bundles.forEach(printSizes);
bundles.forEach(checkModules);
if (fs.readFileSync(LICENSES_PATH, 'utf8') !== formatLicenses(bundles)) {
  throw new Error(`${LICENSES_PATH} is stale: run npm run generate:licenses`);
}
