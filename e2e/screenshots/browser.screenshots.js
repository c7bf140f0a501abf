import { expect, test } from '../support/fixtures';

const ERROR_TITLE_KEYS = {
  '/errors/dns': 'loadError.siteNotFound.title',
  '/errors/connection': 'loadError.connection.title',
  '/errors/tls': 'loadError.tls.title',
  '/errors/empty': 'loadError.emptyPage.title',
  '/errors/404': 'browser.status.notFound',
  '/errors/dropped': 'browser.truncation.interrupted',
  '/errors/oversized': 'browser.truncation.sizeLimit',
  '/redirect/loop': 'loadError.tooManyRedirects.title',
  '/redirect/mail': 'loadError.invalidRedirect.title',
  '/files/chart.pdf': 'loadError.unsupportedType.title',
};

const IDLE_TIMEOUT_MS = 30_000;
const LONG_HOST = 'proceedings.royal-society-of-coastal-and-estuarine-studies.example';
const LONG_TITLE =
  'On the semidiurnal inequality of tides in shallow estuaries, with observations from forty harbours over nineteen years';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

// The name must be exact, because a page's collapsed "Site menu" contains it.
function openMenu(page, t) {
  return page.getByRole('button', { name: t('menu.title'), exact: true }).click();
}

async function openPage(device, page, t, address) {
  await device.openAddress(address);
  await page.getByRole('button', { name: t('browser.address', { address }) }).waitFor();
  await page.getByRole('button', { name: t('browser.reload'), exact: true }).waitFor();
}

test('start and address', async ({ device, network, page, t, capture }) => {
  network.setResponse('https://duckduckgo.com/ac/', {
    body: '["tide", ["tide tables", "tide pools near me", "tidewater glacier"]]',
  });
  await capture('start-first-launch');
  await openPage(device, page, t, 'almanac.example/article');
  await openMenu(page, t);
  await pressButton(page, t('menu.home'));
  await capture('start-after-reading');
  await pressButton(page, t('address.placeholder'));
  await capture('address-empty');
  await page.getByRole('searchbox').fill('tide');
  await capture('address-completions');
  await page.getByRole('searchbox').fill('https://tide tables');
  await page.getByRole('searchbox').press('Enter');
  await capture('address-invalid');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('settings.title'));
  await page.getByRole('switch', { name: t('settings.suggestions') }).click();
  await pressButton(page, t('common.back'));
  await pressButton(page, t('address.placeholder'));
  await page.getByRole('searchbox').fill('tide');
  await page.getByRole('button', { name: 'tidewater' }).waitFor();
  await capture('address-suggestions');
});

test('sheets and saved pages', async ({ device, page, t, capture }) => {
  await openPage(device, page, t, 'almanac.example/article');
  await openMenu(page, t);
  await capture('menu');
  await pressButton(page, t('settings.textSettings'));
  await capture('menu-text-settings');
  await device.pressBackButton();
  await openMenu(page, t);
  await pressButton(page, t('pageStats.title'));
  await capture('menu-page-stats');
  await device.pressBackButton();
  await openMenu(page, t);
  await pressButton(page, t('menu.saveForOffline'));
  await openMenu(page, t);
  await pressButton(page, t('menu.bookmarks'));
  await pressButton(page, t('savedPages.title'));
  await capture('saved-pages');
  await page.getByRole('link', { name: 'Why the tide' }).click();
  await page
    .getByRole('button', { name: t('savedPages.refresh') })
    .first()
    .waitFor();
  await capture('saved-pages-reader');
});

test('loading and errors', async ({ device, page, t, capture }) => {
  for (const [path, titleKey] of Object.entries(ERROR_TITLE_KEYS)) {
    await device.openAddress(`harbour.example${path}`);
    await page.getByText(t(titleKey)).first().waitFor();
    await capture(`load-${path.split('/').pop().replace('.', '-')}`);
  }
  await device.receiveLink('https://harbour.example/errors/timeout');
  await capture('load-in-progress');
  await device.setOffline(true);
  await device.openAddress('harbour.example/article');
  await page.getByText(t('loadError.offline.title')).waitFor();
  await capture('load-offline');
});

test('timeout', async ({ device, page, site, t, capture }) => {
  await page.clock.install();
  await device.openAddress('harbour.example/errors/timeout');
  await expect.poll(() => site.getRequestedPaths()).toContain('/errors/timeout');
  await page.clock.fastForward(IDLE_TIMEOUT_MS);
  await page.getByText(t('loadError.timeout.title')).waitFor();
  await capture('load-timeout');
});

test('a long title on a long, insecure host', async ({ device, network, page, t, capture }) => {
  const paragraphs = '<p>The harbour keeps its own clock, and it runs fifty minutes slow.</p>'.repeat(60);
  network.setResponse(`http://${LONG_HOST}/`, {
    body: `<title>${LONG_TITLE}</title><h1>${LONG_TITLE}</h1>${paragraphs}`,
  });
  await device.openAddress(`http://${LONG_HOST}/volume-12/tides`);
  await page.getByTestId('reader').waitFor();
  await capture('long-title-reader');
  await page.getByTestId('reader').hover();
  await page.mouse.wheel(0, 600);
  await capture('long-title-scrolled');
  await page.mouse.wheel(0, -600);
  await openMenu(page, t);
  await capture('long-title-menu');
  await device.pressBackButton();
  await pressButton(page, t('browser.tabsButton', { count: 1 }));
  await capture('long-title-tabs');
  await pressButton(page, t('common.done'));
  await pressButton(page, t('bookmarks.bookmarkPage'));
  await pressButton(page, t('bookmarks.pageIsBookmarked'));
  await capture('long-title-bookmarked');
});

test('tabs', async ({ device, page, t, capture }) => {
  const addresses = ['almanac.example/article', 'docs.example/docs', 'kitchen.example/discussion'];
  for (const [index, address] of addresses.entries()) {
    await openPage(device, page, t, address);
    await pressButton(page, t('browser.tabsButton', { count: index + 1 }));
    const newTabKey = index < addresses.length - 1 ? 'tabs.newTab' : 'tabs.newIncognitoTab';
    await page.getByRole('button', { name: t(newTabKey), exact: true }).click();
  }
  await capture('incognito-start');
  await openPage(device, page, t, 'harbour.example/moon');
  await capture('incognito-reader');
  await pressButton(page, t('browser.tabsButton', { count: 4 }));
  await capture('tabs');
  await pressButton(page, t('tabs.closeAll'));
  await capture('tabs-close-all');
});

test('settings', async ({ page, t, capture }) => {
  await pressButton(page, t('settings.title'));
  await capture('settings');
  for (const [titleKey, name] of [
    ['settings.text', 'settings-text'],
    ['settings.searchEngine', 'settings-search-engine'],
  ]) {
    await pressButton(page, t(titleKey));
    await capture(name);
    await pressButton(page, t('common.back'));
  }
  await pressButton(page, t('settings.clearData.title'));
  await capture('settings-clear-data');
  await pressButton(page, t('settings.clearData.action'));
  await capture('settings-clear-data-confirm');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('settings.about.title'));
  await capture('settings-about');
  await pressButton(page, t('settings.about.licenses'));
  await capture('settings-licenses');
});
