const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { PassThrough } = require('node:stream');
const { promisify } = require('node:util');
const { startHttpServer } = require('./startHttpServer');
const { waitUntilReady } = require('./waitUntilReady');

const API_DIRECTORY = path.join(__dirname, '../../api');
const RAISED_RATE_LIMIT = '1000';

/** Compiles the Go server into `outputDirectory` and returns the executable's path. */
async function buildApi(outputDirectory) {
  const executablePath = path.resolve(outputDirectory, 'pilcrow-api');
  await promisify(execFile)('go', ['build', '-o', executablePath, './cmd/pilcrow-api'], {
    cwd: API_DIRECTORY,
  });
  return executablePath;
}

async function findUnusedUrl() {
  const server = await startHttpServer();
  await server.stop();
  return server.url;
}

/** Starts the Go server on a loopback port, and resolves when it is healthy. `output` streams its log. */
async function startApi({ executablePath, databaseUrl, smtpUrl, secrets }) {
  const url = await findUnusedUrl();
  const child = spawn(executablePath, {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HTTP_ADDRESS: new URL(url).host,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Pilcrow <no-reply@pilcrow.example>',
      SESSION_SECRET: secrets.sessionSecret,
      RECEIPT_PUBLIC_KEY: secrets.receiptPublicKey,
      RATE_LIMIT_SENDS_PER_ADDRESS_PER_MINUTE: RAISED_RATE_LIMIT,
      RATE_LIMIT_SENDS_PER_ADDRESS_PER_HOUR: RAISED_RATE_LIMIT,
      RATE_LIMIT_SENDS_PER_IP_PER_HOUR: RAISED_RATE_LIMIT,
      RATE_LIMIT_FAILURES_PER_ADDRESS_PER_DAY: RAISED_RATE_LIMIT,
    },
  });
  const output = new PassThrough({ encoding: 'utf8' });
  const logChunks = [];
  const getLog = () => logChunks.join('');
  output.on('data', (text) => logChunks.push(text));
  child.stdout.pipe(output, { end: false });
  child.stderr.pipe(output, { end: false });

  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exitController = new AbortController();
  const exited = once(child, 'close').then(([exitCode]) => {
    process.off('exit', killChild);
    exitController.abort(new Error(`pilcrow-api exited with code=${exitCode}: ${getLog()}`));
  });

  await waitUntilReady(`${url}/healthz`, exitController.signal);
  return {
    url,
    output,
    getLog,
    async stop() {
      killChild();
      await exited;
    },
  };
}

module.exports = { buildApi, startApi };
