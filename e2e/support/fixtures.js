import { expect } from '@playwright/test';
import { captureScreenshot } from './captureScreenshot';
import { isLoopbackUrl } from './createNetwork';
import { createTranslator } from './createTranslator';
import { Device } from './Device';
import { test as base } from './serverFixtures';

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium itself logs each failed request and 4xx or 5xx status. A device does not, and the app handles them.
  /^(Failed to load resource|WebSocket connection to)/,
  // The tests turn this setting on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Sends the browser's own requests, which are for media, through the test's network. */
function routeMediaRequests(context, network) {
  return context.route(
    (url) => !isLoopbackUrl(url),
    async (route) => {
      const response = await network
        .fetchUrl(route.request().url(), { redirect: 'manual' })
        .catch(() => null);
      if (!response) return route.abort('namenotresolved');
      const body = Buffer.from(await response.arrayBuffer());
      return route.fulfill({ status: response.status, headers: Object.fromEntries(response.headers), body });
    },
  );
}

function collectConsoleProblems(page, consoleProblems) {
  page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isExpected = EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isExpected) consoleProblems.push(message.text());
  });
}

export const test = base.extend({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  fontScale: [1, { option: true }],

  t: async ({ locale }, use) => use(await createTranslator(locale)),

  openDevice: async ({ browser, previewUrl, network, safeAreaInsets, fontScale, t }, use) => {
    const contexts = [];
    const consoleProblems = [];

    await use(async function openDevice(contextOptions) {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await routeMediaRequests(context, network);
      const page = await context.newPage();
      collectConsoleProblems(page, consoleProblems);
      const devToolsSession = await context.newCDPSession(page);
      await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

      const device = new Device({ page, appUrl: `${previewUrl}/?fontScale=${fontScale}`, t });
      await device.launchApp();
      return device;
    });

    expect.soft(consoleProblems, 'console errors and warnings').toEqual([]);
    await Promise.all(contexts.map((context) => context.close()));
  },

  device: async ({ openDevice }, use) => use(await openDevice()),
  page: ({ device }, use) => use(device.page),
  context: ({ device }, use) => use(device.page.context()),

  capture: ({ page }, use, testInfo) => use((name) => captureScreenshot(page, testInfo.project.name, name)),
});

export { expect };
