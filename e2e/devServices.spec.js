import { once } from 'node:events';
import fs from 'node:fs';
import { gzipSync } from 'node:zlib';
import { WebSocket } from 'ws';
import { startSavedPageServer } from '../dev/server/startSavedPageServer';
import { seedTestLogins } from '../dev/testLogins';
import { expect, test } from './support/fixtures';

test('the relay refuses a page of another origin', async ({ previewUrl, site }) => {
  const socket = new WebSocket(`${previewUrl}/relay`, { origin: site.url });

  await expect(once(socket, 'open')).rejects.toThrow('Unexpected server response: 401');
});

test('the relay reports a redirect without following it', async ({ previewUrl, site }) => {
  const socket = new WebSocket(`${previewUrl}/relay`, { origin: previewUrl });
  await once(socket, 'open');

  socket.send(JSON.stringify({ url: `${site.url}/redirect/2` }));

  const [headJson] = await once(socket, 'message');
  expect(JSON.parse(headJson).status).toBe(302);
  expect(site.getRequestedPaths()).toEqual(['/redirect/2']);
});

test('a compressed saved page is served as HTML', async ({}, testInfo) => {
  fs.writeFileSync(testInfo.outputPath('tide table.html.gz'), gzipSync('<p>Marée</p>'));
  const server = await startSavedPageServer(testInfo.outputDir);

  const response = await fetch(server.pageUrls[0]);

  expect(response.headers.get('Content-Type')).toBe('text/html; charset=utf-8');
  expect(await response.text()).toBe('<p>Marée</p>');
  await server.stop();
});

test('seeding gives a test login its last view back', async ({ api }) => {
  await api.seedAccount({ email: 'last-view@pilcrow.test', usedViewCount: 30 });

  await seedTestLogins(api.seedAccount);

  const session = await api.seedAccount({ email: 'last-view@pilcrow.test' });
  expect(await session.callApi('GET', '/quota')).toMatchObject({ used: 29, unlimited: false });
});
