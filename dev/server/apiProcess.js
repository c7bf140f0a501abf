const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { setTimeout } = require('node:timers/promises');
const { promisify } = require('node:util');
const { startHttpServer } = require('./startHttpServer');

const API_DIRECTORY = path.join(__dirname, '../../api');
const HEALTH_POLL_INTERVAL_MS = 50;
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

async function waitUntilHealthy(url, child) {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(`${url}/healthz`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`pilcrow-api exited during start-up with status=${child.exitCode ?? child.signalCode}`);
}

/** Starts the Go server on a loopback port, and resolves when it is healthy. `onOutput` receives its log text. */
async function startApi({ executablePath, databaseUrl, smtpUrl, secrets, onOutput }) {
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
  child.stdout.setEncoding('utf8').on('data', onOutput);
  child.stderr.setEncoding('utf8').on('data', onOutput);

  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'exit').finally(() => process.off('exit', killChild));

  await waitUntilHealthy(url, child);
  return {
    url,
    async stop() {
      killChild();
      await exited;
    },
  };
}

module.exports = { buildApi, startApi };
