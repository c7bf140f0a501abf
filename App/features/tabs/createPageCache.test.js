import { createPageCache } from './createPageCache';

function addPage(pageCache, id, byteCount = 1) {
  return pageCache.addPageView({ id, pageLoad: { byteCount } });
}

test('evicts the oldest page at the 41st', () => {
  const pageCache = createPageCache();
  for (let index = 0; index < 40; index += 1) addPage(pageCache, `page${index}`);

  expect(addPage(pageCache, 'page40')).toEqual(['page0']);
});

test('evicts the least recently used page above 16 MB', () => {
  const pageCache = createPageCache();
  for (const id of ['a', 'b', 'c']) addPage(pageCache, id, 5_000_000);
  pageCache.markUsed('a');

  expect(addPage(pageCache, 'd', 5_000_000)).toEqual(['b']);
});
