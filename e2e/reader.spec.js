import { expect, test } from './support/fixtures';

const LOG_URL = 'https://log.example/';
const SENTENCE = 'The wind backed to the west and the glass fell steadily through the night. ';
const SECTIONS = Array.from(
  { length: 400 },
  (_, day) => `<h2 id="day-${day}">Day ${day}</h2><p>${SENTENCE.repeat(1 + (day % 7))}
    <a href="https://almanac.example/moon">Moon ${day}</a>, <a href="#day-20">earlier than ${day}</a>.</p>`,
);

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getTop = async (locator) => (await locator.boundingBox()).y;
const getLeft = async (locator) => (await locator.boundingBox()).x;

async function expectTopNear(locator, expectedTop, tolerance = 2) {
  await expect.poll(async () => Math.abs((await getTop(locator)) - expectedTop)).toBeLessThan(tolerance);
}

/** Opens the log at day 300, scrolls on until day 301 is near the top, and returns that heading's y coordinate. */
async function readToDay301({ device, page, network }) {
  network.setResponse(LOG_URL, { body: `<title>Ship’s log</title><main>${SECTIONS.join('')}</main>` });
  await device.openAddress(`${LOG_URL}#day-300`);
  await expect(getHeading(page, 'Day 300')).toBeInViewport();
  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, (await getTop(getHeading(page, 'Day 301'))) - 100);
    await expect(getButton(page, 'Show toolbar')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await getButton(page, 'Show toolbar').click();
  return getTop(getHeading(page, 'Day 301'));
}

async function findText(page, query) {
  await page.getByTestId('reader').waitFor();
  await getButton(page, 'Find').click();
  await page.getByPlaceholder('Find in page').pressSequentially(query);
}

test('acceptance 3: noscript content is visible', async ({ device, page, site }) => {
  await device.openAddress(`${site.url}/noscript`);

  await expect(page.getByText('Hi', { exact: true })).toBeVisible();
});

test('Back returns to the same position from another page', async ({ device, page, network }) => {
  const top = await readToDay301({ device, page, network });
  await page.getByRole('link', { name: 'Moon 301' }).click();
  await expect(getHeading(page, 'Day 301')).toBeHidden();

  await getButton(page, 'Back').click();

  await expectTopNear(getHeading(page, 'Day 301'), top);
  expect(network.requestedUrls).toHaveLength(2);
});

test('Back returns to the same position from a same-page link', async ({ device, page, network }) => {
  const top = await readToDay301({ device, page, network });
  await page.getByRole('link', { name: 'earlier than 301' }).click();
  await expect(getHeading(page, 'Day 20')).toBeInViewport();

  await getButton(page, 'Back').click();

  await expectTopNear(getHeading(page, 'Day 301'), top);
  expect(network.requestedUrls).toHaveLength(1);
});

test('a tab switch keeps the position', async ({ device, page, network }) => {
  const top = await readToDay301({ device, page, network });
  await device.receiveLink('https://almanac.example/moon');

  await getButton(page, 'Tabs, 2 open').click();
  await page.getByText('Ship’s log').click();

  await expectTopNear(getHeading(page, 'Day 301'), top);
});

test('a visit to the tab grid keeps the position', async ({ device, page, network }) => {
  const top = await readToDay301({ device, page, network });

  await getButton(page, 'Tabs, 1 open').click();
  await page.getByText('Ship’s log').click();

  await expectTopNear(getHeading(page, 'Day 301'), top);
});

test('a change of font keeps the position', async ({ device, page, network }) => {
  const top = await readToDay301({ device, page, network });

  await getButton(page, 'Menu').click();
  await getButton(page, 'Text settings').click();
  await page.getByRole('radio', { name: 'Monospaced' }).click();
  await device.pressBackButton();

  await expect(getHeading(page, 'Day 301')).toHaveCSS('font-family', 'mono-bold');
  await expectTopNear(getHeading(page, 'Day 301'), top, 26);
});

test('rotation keeps the position', async ({ device, page, network }) => {
  await readToDay301({ device, page, network });

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(() => getLeft(getHeading(page, 'Day 301'))).toBeGreaterThan(100);
  await expectTopNear(getHeading(page, 'Day 301'), (await getTop(page.getByTestId('reader'))) + 40, 26);
});

test('a jump deep into a very long page mounts about a screenful', async ({ device, page, network }) => {
  const entries = Array.from({ length: 30_000 }, (_, index) => `<p id="entry-${index}">Entry ${index}.</p>`);
  network.setResponse(LOG_URL, { body: entries.join('') });

  await device.openAddress(`${LOG_URL}#entry-10000`);

  await expect(page.getByText('Entry 10000.')).toBeInViewport();
  expect(await page.getByText(/^Entry/).count()).toBeLessThan(100);
});

test('the rows of a wide table scroll sideways together', async ({ device, page, network }) => {
  const createRow = (tagName, rowName) =>
    `<tr>${Array.from({ length: 12 }, (_, column) => `<${tagName}>${rowName}:${column}`).join('')}`;
  const rows = Array.from({ length: 200 }, (_, row) => createRow('td', row));
  network.setResponse(LOG_URL, { body: `<table>${createRow('th', 'Head')}${rows.join('')}</table>` });
  const getCell = (text) => page.getByText(text, { exact: true });
  await device.openAddress(LOG_URL);
  const expectedLeft = (await getLeft(getCell('Head:6'))) - 300;

  await getCell('2:1').hover();
  await page.mouse.wheel(300, 0);
  await expect.poll(() => getLeft(getCell('Head:6'))).toBe(expectedLeft);
  await page.mouse.wheel(0, 100_000);

  await expect.poll(() => getLeft(getCell('199:6'))).toBe(expectedLeft);
});

test('a form submits its field with a GET', async ({ device, page, site }) => {
  await device.openAddress(`${site.url}/form`);

  await page.getByRole('searchbox').fill('old pier');
  await page.getByRole('searchbox').press('Enter');

  await expect.poll(() => site.getRequestedPaths()[1]).toMatch(/^\/search\?.*q=old\+pier/);
});

test('Find scrolls to the matching line of a long paragraph', async ({ device, page, network }) => {
  const body = `<main>${SECTIONS.join('')}<p>${SENTENCE.repeat(45)} A walrus. ${SENTENCE}</p></main>`;
  network.setResponse(LOG_URL, { body });
  await device.openAddress(LOG_URL);

  await findText(page, 'walrus');

  await expect(page.getByText('walrus', { exact: true })).toBeInViewport();
});

test('Find scrolls code sideways to the match', async ({ device, page, network }) => {
  network.setResponse(LOG_URL, { body: `<pre>${'row()\n'.repeat(200)}${SENTENCE} walrus()</pre>` });
  await device.openAddress(LOG_URL);

  await findText(page, 'walrus');

  await expect(page.getByText('walrus', { exact: true })).toBeInViewport();
});
