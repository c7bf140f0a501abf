import { randomUUID } from 'node:crypto';
import path from 'node:path';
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
  ads: ({ site }, use) => use(createFakeAdNetwork(`${site.url}/table`)),
  gateway: ({ billing, ads }, use) => use(createGateway({ store: billing, adNetwork: ads })),

  previewUrl: async ({ gateway, network }, use) => {
    const server = await startPreviewServer({
      gateway,
      fallback: createBundleServer(process.env.E2E_BUILD_DIRECTORY),
      starterLinks: starterPages.map((page) => ({
        title: page.title,
        url: `https://${page.host}${page.path}`,
      })),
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
      await use(await buildApi(path.join(process.env.E2E_BUILD_DIRECTORY, `api-${parallelIndex}`)));
    },
    { scope: 'worker', timeout: API_BUILD_TIMEOUT_MS },
  ],

  api: async ({ apiExecutablePath, databaseUrl, mailReceiver, gateway, previewUrl }, use, testInfo) => {
    const logChunks = [];
    let apiProcess;

    async function start() {
      apiProcess = await startApi({
        executablePath: apiExecutablePath,
        databaseUrl,
        smtpUrl: mailReceiver.url,
        secrets,
        onOutput: (text) => logChunks.push(text),
      });
      gateway.setApiUrl(apiProcess.url);
    }

    async function stop() {
      gateway.setApiUrl(null);
      await apiProcess.stop();
    }

    async function readSignInCode(email) {
      await expect.poll(() => mailReceiver.mails.map((mail) => mail.email)).toContain(email);
      return mailReceiver.takeCode(email);
    }

    const { receiptPrivateKey } = secrets;
    const seedAccount = createAccountSeeder({ apiUrl: `${previewUrl}/api`, mailReceiver, receiptPrivateKey });
    try {
      await start();
      await use({ start, stop, readSignInCode, seedAccount, getLog: () => logChunks.join('') });
      await stop();
    } finally {
      await testInfo.attach('api.log', { body: logChunks.join('') });
    }
  },
});
