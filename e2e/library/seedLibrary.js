import { randomUUID } from 'node:crypto';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

const PAGES = [
  [
    'Why the tide comes in twice a day, and other questions from the shore',
    'https://almanac.example/article',
  ],
  ['Life in a tide pool', 'https://field.example/tide-pool'],
  ['How moss survives a drought', 'https://botany.example/moss'],
  ['Reading a weather chart', 'https://weather.example/charts'],
  ['Retrying a request', 'https://docs.example/docs'],
  ['Morning headlines', 'https://news.example/'],
  ['Tide tables for January', 'https://harbour.example/table'],
  ['A loaf with four ingredients', 'https://kitchen.example/bread'],
];

/** An outline is a list of `[title, url]` bookmarks and `[title, outline]` folders. */
export const SAMPLE_OUTLINE = [
  ['Reading', [['Science', [['Oceans', PAGES.slice(6)], ['Night sky', []], ...PAGES.slice(0, 4)]]]],
  ['Recipes to try when there is a whole weekend free', [PAGES[7]]],
  ...PAGES.slice(4, 7),
];

/** Each visit is `[title, url, minutesAgo]`. */
export const SAMPLE_VISITS = [
  0,
  1,
  2,
  DAY_MINUTES,
  DAY_MINUTES + 1,
  DAY_MINUTES + 2,
  3 * DAY_MINUTES,
  400 * DAY_MINUTES,
].map((minutesAgo, index) => [...PAGES[(index + 4) % PAGES.length], minutesAgo]);

function createBookmarkRows(outline, parentId = null) {
  return outline.flatMap(([title, content], index) => {
    const isFolder = Array.isArray(content);
    const id = randomUUID();
    const url = isFolder ? null : content;
    const row = {
      id,
      parentId,
      isFolder,
      title,
      url,
      position: index * 1024,
      updatedAt: Date.now(),
      deleted: false,
    };
    return isFolder ? [row, ...createBookmarkRows(content, id)] : [row];
  });
}

const encodeRows = (rows) => JSON.stringify({ version: 1, data: rows });

/** Writes bookmarks and visits to the device's storage, and launches the app again. */
export async function seedLibrary(device, { outline = [], visits = [] }) {
  const entries = visits.map(([title, url, minutesAgo]) => ({
    id: randomUUID(),
    url,
    title,
    visitedAt: Date.now() - minutesAgo * MINUTE_MS,
    deleted: false,
  }));
  const values = [
    ...createBookmarkRows(outline).map((row) => [`bookmarks/${row.id}`, encodeRows([row])]),
    ...entries.map((entry) => [`historyEntries/${entry.id}`, encodeRows([entry])]),
  ];
  await device.page.evaluate(
    (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
    values,
  );
  await device.launchApp();
}
