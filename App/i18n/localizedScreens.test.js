import { pressButton, pressByRole, renderApp, typeText } from '../testing/renderApp';
import { createLocales } from './testing/createLocales';

test('a German user chooses Wikipedia and searches its German edition', async () => {
  const { pageFetch } = await renderApp({ getLocales: () => createLocales('de-AT') });
  await pressButton('Einstellungen');
  await pressButton(/Suchmaschine/);
  await pressByRole('radio', /Wikipedia/);
  await pressButton('Zurück');
  await pressButton('Zurück');

  await pressButton('Suche oder Adresse');
  await typeText('Suche oder Adresse', 'Gezeiten');
  await pressButton('Mit Wikipedia nach „Gezeiten“ suchen');

  expect(pageFetch.getRequestedUrls()).toEqual(['https://de.wikipedia.org/w/index.php?search=Gezeiten']);
});

test('a Japanese user chooses Wikipedia and searches its Japanese edition', async () => {
  const { pageFetch } = await renderApp({ getLocales: () => createLocales('ja-JP') });
  await pressButton('設定');
  await pressButton(/検索エンジン/);
  await pressByRole('radio', /Wikipedia/);
  await pressButton('戻る');
  await pressButton('戻る');

  await pressButton('検索またはURL');
  await typeText('検索またはURL', '潮汐');
  await pressButton('Wikipediaで「潮汐」を検索');

  expect(pageFetch.getRequestedUrls()).toEqual([
    `https://ja.wikipedia.org/w/index.php?search=${encodeURIComponent('潮汐')}`,
  ]);
});
