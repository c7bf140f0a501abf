import { getLines, PAGE_URL, parse, repeatMarkup } from './testHelpers';

test('drops scripts, styles and frames, and shows noscript content', () => {
  expect(
    getLines(
      '<script>a()</script><style>p{}</style><iframe>No</iframe><noscript><p onclick="a()">Hi</p></noscript>',
    ),
  ).toEqual(['Hi']);
});

describe('metadata', () => {
  test.each([
    ['the title element', '<title> High\n tide </title><h1>Other</h1>'],
    ['the headline, and not an icon', '<svg><title>Icon</title></svg><h1>High tide</h1>'],
  ])('takes the title from %s', (_, html) => {
    expect(parse(html).title).toBe('High tide');
  });

  test.each([
    ['https://cdn.example/docs/', 'https://cdn.example/docs/'],
    ['../v2/', 'https://a.example/v2/'],
    ['file:///data/', PAGE_URL],
    ['http://', PAGE_URL],
  ])('resolves the base %s to %s', (href, expected) => {
    expect(parse(`<base href="${href}"><a href="intro">Intro</a>`).baseUrl).toBe(expected);
  });

  test.each([
    ['0; url=/plain', '/plain'],
    ["5;URL='/plain'", '/plain'],
    ['30', null],
    ['1800; url=/logout', null],
    ['30; url=page', null],
  ])('reads the refresh "%s" as %s', (content, refreshUrl) => {
    expect(parse(`<noscript><meta http-equiv="Refresh" content="${content}"></noscript>`)).toMatchObject({
      refreshUrl,
      blocks: [],
    });
  });
});

describe('skipped requests', () => {
  test('are counted by kind', () => {
    const { skippedCounts } = parse(`
      ${repeatMarkup(5, (number) => `<img src="/${number}.jpg">`)}
      ${repeatMarkup(3, (number) => `<script src="/${number}.js"></script>`)}<script>inline()</script>
      <link rel="stylesheet" href="/a.css"><link rel="preload" as="font" href="/a.woff2"><link rel="canonical" href="/">
      <video src="/a.mp4"></video><iframe src="/ad"></iframe><embed src="/a.pdf">`);

    expect(skippedCounts).toEqual({ images: 5, scripts: 3, stylesheets: 1, fonts: 1, media: 1, other: 2 });
  });

  test.each([
    '<picture><source srcset="/a.webp"><source srcset="/b.jpg 1x, /c.jpg 2x"><img src="/a.jpg"></picture>',
    '<img src="blank.gif" data-src="/a.jpg"><noscript><img src="/a.jpg"></noscript>',
    '<img src="/t" width="1" height="1"><img src="data:image/gif;base64,R0lG">',
  ])('count one image in %s', (html) => {
    expect(parse(html).skippedCounts.images).toBe(1);
  });
});

describe('pages built by scripts', () => {
  test('shows the streamed content in place of its fallback', () => {
    expect(
      getLines(
        '<main><template id="B:1"></template>Loading</main><div hidden id="S:1"><p>High tide at six.</p></div>',
      ),
    ).toEqual(['High tide at six.']);
  });

  test('keeps what follows a fallback', () => {
    expect(
      getLines(
        '<!--$?--><template id="B:0"></template>Wait<!--/$--><p>Two</p><div hidden id="S:0"><p>One</p></div>',
      ),
    ).toEqual(['One', 'Two']);
  });

  test('gives a script-only page its title and description', () => {
    const page = parse(
      '<title>Tides</title><meta name="description" content="This week"><div id="root"></div><script src="/a.js"></script>',
    );

    expect(page).toMatchObject({ title: 'Tides', description: 'This week', needsScripts: true });
  });

  test.each([
    ['<noscript>Enable JavaScript to run this app.</noscript><script src="/a.js"></script>', true],
    ['<nav><a href="/">Home</a></nav><div id="root"></div><script src="/a.js"></script>', true],
    ['<p>High tide at six.</p><script src="/a.js"></script>', false],
    ['<div></div>', false],
  ])('%s needs scripts: %s', (html, expected) => {
    expect(parse(html).needsScripts).toBe(expected);
  });
});
