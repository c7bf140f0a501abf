// Writes the list of licenses that the app shows, from the packages that are in the release bundles.
const fs = require('node:fs');
const { exportRelease } = require('./exportRelease');
const { LICENSES_PATH, formatLicenses } = require('./formatLicenses');

fs.writeFileSync(LICENSES_PATH, formatLicenses(exportRelease()));
