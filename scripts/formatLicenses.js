const fs = require('node:fs');
const path = require('node:path');

const LICENSES_PATH = 'App/assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;

const MONOSPACED_FONT_LICENSE = {
  name: 'JetBrains Mono',
  license: 'OFL-1.1',
  text: fs.readFileSync('App/assets/fonts/OFL.txt', 'utf8').trim(),
};

function readLicense(packageDirectory) {
  const readText = (fileName) => fs.readFileSync(path.join(packageDirectory, fileName), 'utf8').trim();
  const { name, license } = JSON.parse(readText('package.json'));
  // The descending order puts a font's LICENSE_FONT before its package's LICENSE.
  const fileNames = fs
    .readdirSync(packageDirectory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .sort()
    .reverse();
  // Some packages name their license and ship no copy of it.
  const text = fileNames.map(readText).join('\n\n') || `https://spdx.org/licenses/${license}.html`;
  return { name, license, text: text.replaceAll('\r\n', '\n') };
}

/** Returns the content of `LICENSES_PATH`: one entry for each package that has a module in `bundles`. */
function formatLicenses(bundles) {
  const modulePaths = bundles.flatMap((bundle) => bundle.modulePaths);
  const directories = modulePaths.flatMap(
    (modulePath) => modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[1] ?? [],
  );
  const licenses = [...new Set(directories)].sort().map(readLicense).concat(MONOSPACED_FONT_LICENSE);
  const licensesByName = new Map(licenses.map((license) => [license.name, license]));
  const sortedLicenses = [...licensesByName.keys()].sort().map((name) => licensesByName.get(name));
  return `${JSON.stringify(sortedLicenses, null, 2)}\n`;
}

module.exports = { LICENSES_PATH, formatLicenses };
