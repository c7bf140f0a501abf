// Bundles index.js for both platforms as Hermes bytecode, prints the sizes, and fails if development code is inside.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release');
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|e2e|bench|App\/(.+\/)?testing)\//;

const readJson = (fileName) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));

function formatTotalSize(fileNames) {
  const sizes = fileNames.map((fileName) => fs.statSync(path.join(OUTPUT_DIRECTORY, fileName)).size);
  return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(2)} MB`;
}

function exportBundles() {
  const expoArguments = [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkModules(bundleFileName) {
  const { sources } = readJson(`${bundleFileName}.map`);
  // The pattern would match nothing if Expo changed the form of these paths.
  if (!sources.includes('/App/App.js')) throw new Error(`${bundleFileName}.map does not list /App/App.js`);
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`${bundleFileName} contains development modules: ${developmentModules.join(', ')}`);
  }
}

exportBundles();
for (const [platform, { bundle, assets }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  checkModules(bundle);
  const fontFileNames = assets.filter(({ ext }) => ext === 'ttf').map((asset) => asset.path);
  const fontSummary = `${fontFileNames.length} fonts ${formatTotalSize(fontFileNames)}`;
  console.log(`${platform}: bytecode ${formatTotalSize([bundle])}, ${fontSummary}`);
}
