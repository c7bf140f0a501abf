import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { expect, test as base } from '@playwright/test';
import { startSampleSite } from '../../dev/sampleSite/startSampleSite';
import starterPages from '../../dev/sampleSite/starterPages.json';
import { buildApi, startApi } from '../../dev/server/apiProcess';
import { createAccountSeeder } from '../../dev/server/createAccountSeeder';
import { createFakeAdNetwork } from '../../dev/server/createFakeAdNetwork';
import { createFakeStore } from '../../dev/server/createFakeStore';
import { createGateway } from '../../dev/server/createGateway';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/server/database';
import { generateSecrets } from '../../dev/server/secrets';
import { startMailReceiver } from '../../dev/server/startMailReceiver';
import { startPreviewServer } from '../../dev/server/startPreviewServer';
import { startSavedPageServer } from '../../dev/server/startSavedPageServer';
import { createBundleServer } from './createBundleServer';
import { createNetwork } from './createNetwork';

const API_BUILD_TIMEOUT_MS = 300_000;
const secrets = generateSecrets();
const starterLinks = starterPages.map(({ title, host, path }) => ({ title, url: `https://${host}${path}` }));

/** Gives each test its own servers on ephemeral loopback ports. docs/development.md describes each fixture. */
export const test = base.extend({
  site: async ({}, use) => {
    const requests = [];
    const server = await startSampleSite({ onRequest: (request) => requests.push(request) });
    await use({
      url: server.url,
      requests,
      getRequestedPaths: () => requests.map((request) => request.path),
    });
    await server.stop();
  },

  savedPages: async ({}, use) => {
    const server = await startSavedPageServer(process.env.SAVED_PAGES_DIRECTORY);
    await use(server);
    await server.stop();
  },

  network: ({ site }, use) => use(createNetwork(site.url)),
  billing: ({}, use) => use(createFakeStore(secrets.receiptPrivateKey)),
  ads: ({}, use) => use(createFakeAdNetwork()),
  gateway: ({ billing, ads }, use) => use(createGateway({ store: billing, adNetwork: ads })),

  previewUrl: async ({ gateway, network, site }, use) => {
    const server = await startPreviewServer({
      gateway,
      fallback: createBundleServer(process.env.E2E_BUILD_DIRECTORY),
      previewConfig: { sampleSiteUrl: site.url, starterLinks },
      fetchUpstream: network.fetchUrl,
    });
    await use(server.url);
    await server.stop();
  },

  databaseUrl: async ({}, use) => {
    const databaseUrl = getDatabaseUrl(`pilcrow_e2e_${randomUUID().replaceAll('-', '')}`);
    await createDatabase(databaseUrl);
    await use(databaseUrl);
    await dropDatabase(databaseUrl);
  },

  mailReceiver: async ({}, use) => {
    const mailReceiver = await startMailReceiver();
    await use(mailReceiver);
    await mailReceiver.stop();
  },

  apiExecutablePath: [
    async ({}, use, { parallelIndex }) => {
      await use(await buildApi(join(process.env.E2E_BUILD_DIRECTORY, `api-${parallelIndex}`)));
    },
    { scope: 'worker', timeout: API_BUILD_TIMEOUT_MS },
  ],

  api: async ({ apiExecutablePath, databaseUrl, mailReceiver, gateway, previewUrl }, use, testInfo) => {
    const apiProcesses = [];
    const getLog = () => apiProcesses.map((apiProcess) => apiProcess.getLog()).join('');

    async function start() {
      const apiProcess = await startApi({
        executablePath: apiExecutablePath,
        databaseUrl,
        smtpUrl: mailReceiver.url,
        secrets,
      });
      apiProcesses.push(apiProcess);
      gateway.setApiUrl(apiProcess.url);
    }

    async function stop() {
      gateway.setApiUrl(null);
      await apiProcesses.at(-1).stop();
    }

    async function readSignInCode(email) {
      await expect.poll(() => mailReceiver.mails.map((mail) => mail.email)).toContain(email);
      return mailReceiver.takeCode(email);
    }

    const { receiptPrivateKey } = secrets;
    const seedAccount = createAccountSeeder({ apiUrl: `${previewUrl}/api`, mailReceiver, receiptPrivateKey });
    await start();
    await use({ start, stop, readSignInCode, seedAccount, getLog, getUrl: () => apiProcesses.at(-1).url });
    await stop();
    await testInfo.attach('api.log', { body: getLog() });
  },
});
