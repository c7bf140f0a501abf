// Starts everything that `npm run dev` needs beside Metro.
const path = require('node:path');
const express = require('express');
const { createProxyMiddleware } = require('http-proxy-middleware');
const ports = require('./ports.json');
const { startSampleSite } = require('./sampleSite/startSampleSite');
const starterPages = require('./sampleSite/starterPages.json');
const { buildApi, startApi } = require('./server/apiProcess');
const { createAccountSeeder } = require('./server/createAccountSeeder');
const { createControlPage } = require('./server/createControlPage');
const { createFakeAdNetwork } = require('./server/createFakeAdNetwork');
const { createFakeStore } = require('./server/createFakeStore');
const { createGateway } = require('./server/createGateway');
const { DATABASE_URL, createDatabaseIfMissing } = require('./server/database');
const { loadSecrets } = require('./server/secrets');
const { startHttpServer } = require('./server/startHttpServer');
const { startMailReceiver } = require('./server/startMailReceiver');
const { startPreviewServer } = require('./server/startPreviewServer');
const { startSavedPageServer } = require('./server/startSavedPageServer');
const { waitUntilReady } = require('./server/waitUntilReady');
const { TEST_LOGINS, seedTestLogins } = require('./testLogins');

const METRO_URL = `http://localhost:${ports.metro}`;
// Like Metro, the servers that a device needs listen on every interface.
const DEVICE_FACING_HOST = '0.0.0.0';

async function startSites() {
  const sampleSite = await startSampleSite({
    port: ports.sampleSite,
    host: DEVICE_FACING_HOST,
    onRequest: (request) => console.log(`Sample site: ${request.method} ${request.path}`),
  });
  const starterLinks = starterPages.map((page) => ({
    title: page.title,
    url: `${sampleSite.url}${page.path}`,
  }));
  if (process.env.SAVED_PAGES_DIRECTORY) {
    const { url } = await startSavedPageServer(process.env.SAVED_PAGES_DIRECTORY, { port: ports.savedPages });
    starterLinks.unshift({ title: 'Saved pages', url: `${url}/` });
    console.log(`Saved pages: ${url}`);
  }
  return { sampleSiteUrl: sampleSite.url, starterLinks };
}

async function startSeededApi({ gateway, mailReceiver, secrets }) {
  await createDatabaseIfMissing(DATABASE_URL).catch((error) => {
    throw new Error(`PostgreSQL is not usable at DATABASE_URL (${error.message || error.code})`);
  });
  const api = await startApi({
    executablePath: await buildApi(path.join(__dirname, '../build/dev')),
    databaseUrl: DATABASE_URL,
    smtpUrl: mailReceiver.url,
    secrets,
  });
  const { receiptPrivateKey } = secrets;
  await seedTestLogins(createAccountSeeder({ apiUrl: api.url, mailReceiver, receiptPrivateKey }));

  // Subscribing only now keeps the seeding's requests and codes out of the terminal.
  api.output.pipe(process.stdout);
  mailReceiver.events.on('mail', ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`));
  gateway.setApiUrl(api.url);
  console.log(`The API is ready. Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`);
}

async function startDevServices() {
  const secrets = loadSecrets();
  const mailReceiver = await startMailReceiver();
  const store = createFakeStore(secrets.receiptPrivateKey);
  const adNetwork = createFakeAdNetwork();
  const gateway = createGateway({ store, adNetwork });
  await startHttpServer(express().use(gateway.router), {
    handleUpgrade: gateway.handleUpgrade,
    port: ports.gateway,
    host: DEVICE_FACING_HOST,
  });

  const metroProxy = createProxyMiddleware({ target: METRO_URL });
  const controlPage = createControlPage({ mailReceiver, store, adNetwork });
  const fallback = {
    router: express.Router().use('/controls', controlPage).use(metroProxy),
    handleUpgrade: metroProxy.upgrade,
  };
  const previewConfig = await startSites();
  const preview = await startPreviewServer({ gateway, fallback, previewConfig, port: ports.preview });

  startSeededApi({ gateway, mailReceiver, secrets }).catch((error) => {
    console.error(`The app runs without the API: ${error.message}`);
  });

  await waitUntilReady(`${METRO_URL}/status`);
  console.log(`Open the preview at ${preview.url}`);
  console.log(`Sign-in codes and billing commands: ${preview.url}/controls`);
  console.log(`Sample site: ${previewConfig.sampleSiteUrl}`);
}

// A signal's default action would skip the exit handler that stops the API.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

startDevServices();
