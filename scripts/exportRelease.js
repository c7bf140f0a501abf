const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/release';

const readJson = (fileName) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
const getFileSize = (fileName) => fs.statSync(path.join(OUTPUT_DIRECTORY, fileName)).size;

/** Bundles index.js as Hermes bytecode, and describes each platform's bundle. Sizes are in bytes. */
function exportRelease() {
  const options = [
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  return Object.entries(readJson('metadata.json').fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    modulePaths: readJson(`${bundle}.map`).sources,
    bytecodeSize: getFileSize(bundle),
    fontSizes: assets.filter(({ ext }) => ext === 'ttf').map((asset) => getFileSize(asset.path)),
  }));
}

module.exports = { exportRelease };
