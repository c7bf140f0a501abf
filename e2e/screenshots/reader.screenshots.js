import { BOT_CHECK_PAGE, NO_RESULTS_PAGE, RESULT_PAGE } from '../../App/testing/duckDuckGoPages';
import { test } from '../support/fixtures';

const MAX_SCREEN_COUNT = 3;
const SAMPLE_PATHS = {
  article: '/article',
  docs: '/docs',
  discussion: '/discussion',
  table: '/table',
  japanese: '/japanese',
  arabic: '/arabic',
  form: '/form',
  'plain-text': '/files/notes.txt',
};
const SEARCH_PAGES = { results: RESULT_PAGE, 'no-results': NO_RESULTS_PAGE, 'bot-check': BOT_CHECK_PAGE };

/** Returns false when the Reader is already at its end. */
function scrollOneScreen(page) {
  return page.getByTestId('reader').evaluate((list) => {
    const { scrollTop } = list;
    list.scrollTop += list.clientHeight * 0.85;
    return list.scrollTop > scrollTop;
  });
}

for (const [name, path] of Object.entries(SAMPLE_PATHS)) {
  test(`reader: ${name}`, async ({ device, page, capture }) => {
    await device.openAddress(`almanac.example${path}`);
    await page.getByTestId('reader').waitFor();
    await capture(`reader-${name}`);
    for (let screen = 2; screen <= MAX_SCREEN_COUNT && (await scrollOneScreen(page)); screen++) {
      await capture(`reader-${name}-${screen}`);
    }
  });
}

test('reader: sheets and regions', async ({ device, page, capture, t }) => {
  await device.openAddress('almanac.example/article');
  await page.getByRole('button', { name: t('reader.regions.menu') }).click();
  await capture('reader-region-expanded');
  await page.getByRole('button', { name: t('reader.regions.menu') }).click();

  await device.longPress(page.getByRole('heading', { name: 'Why the tide' }));
  await capture('reader-copy-sheet');
  await device.pressBackButton();

  await device.longPress(page.getByRole('link', { name: 'Moon', exact: true }));
  await capture('reader-link-sheet');
  await device.pressBackButton();

  await page.getByText('¹', { exact: true }).click();
  await capture('reader-footnote');
  await device.pressBackButton();
});

test('reader: contents', async ({ device, page, capture, t }) => {
  await device.openAddress('almanac.example/article');
  await page.getByTestId('reader').waitFor();
  await page.getByRole('button', { name: t('menu.title'), exact: true }).click();
  await page.getByRole('button', { name: t('menu.contents'), exact: true }).click();
  await capture('reader-contents');
});

test('reader: script-only page', async ({ device, page, capture, t }) => {
  await device.openAddress('almanac.example/script-only');
  await page.getByText(t('reader.needsScripts.title')).waitFor();
  await capture('reader-script-only');
});

test('find', async ({ device, page, capture, t }) => {
  await device.openAddress('docs.example/docs');
  await page.getByTestId('reader').waitFor();
  await page.getByRole('button', { name: t('menu.find'), exact: true }).click();
  await capture('find-empty');
  await page.getByPlaceholder(t('find.placeholder')).fill('timeout');
  await page.getByRole('button', { name: t('find.next') }).click();
  await capture('find-matches');
  await page.getByPlaceholder(t('find.placeholder')).fill('walrus');
  await capture('find-no-matches');
});

for (const [name, body] of Object.entries(SEARCH_PAGES)) {
  test(`search: ${name}`, async ({ device, page, network, capture }) => {
    network.setResponse('https://html.duckduckgo.com/', { body });
    await device.openAddress('tides');
    await page.getByTestId('reader').waitFor();
    await capture(`search-${name}`);
  });
}
