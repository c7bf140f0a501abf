import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Playwright's global setup: bundles the preview into a directory of this run, and returns the teardown. */
export default async function buildPreview({ metadata }) {
  const buildDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'pilcrow-e2e-'));
  process.env.E2E_BUILD_DIRECTORY = buildDirectory;

  // React reports its warnings only in a development bundle. Benchmarks set `metadata.isProduction`.
  const expoArguments = [
    ...[
      'export:embed',
      '--platform',
      'web',
      '--dev',
      String(!metadata.isProduction),
      '--entry-file',
      'dev/preview.js',
    ],
    ...['--bundle-output', path.join(buildDirectory, 'preview.js'), '--assets-dest', buildDirectory],
  ];
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(__dirname, '../..'),
  });

  return () => fs.rm(buildDirectory, { recursive: true });
}
