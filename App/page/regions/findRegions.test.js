import { getPageText } from '../getPageText';
import { RunStyle } from '../pageModel';
import { getLines, parse, repeatMarkup } from '../testHelpers';

const SENTENCE =
  'The sea comes in twice a day because the Moon pulls on the near ocean more than on the far one.';
const BODY = `<div class="text">${repeatMarkup(20, () => `<p>${SENTENCE}</p>`)}</div>`;
const LINKS = `<ul>${repeatMarkup(5, (number) => `<li><a href="/${number}">Section ${number}</a>`)}</ul>`;

function getKinds(html) {
  return parse(html).regions.map(({ kind }) => kind);
}

/** The visible lines, with the article's body as one line. */
function getDistinctLines(html) {
  return [...new Set(getLines(html))];
}

describe('around an article', () => {
  test('merges all that precedes the headline into one row', () => {
    const { regions } = parse(
      `<div id="cookie-bar">We use cookies</div><nav>${LINKS}</nav><p>Welcome</p>${LINKS}<h1>Tides</h1>${BODY}`,
    );

    expect(regions).toEqual([{ kind: 'menu', start: 0, end: 12, linkCount: 10, mediaCount: 0 }]);
  });

  test.each([
    ['sidebar', `<aside>${LINKS}</aside>`],
    ['footer', `<div role="contentinfo">${LINKS}</div>`],
    ['share', `<div class="shareBar">${LINKS}</div>`],
    ['related', `<div><h2>You may also like</h2>${LINKS}</div>`],
    ['cookieNotice', `<div class="consent-banner"><p>${SENTENCE}</div>`],
    ['other', `<div class="legal-text"><p>${SENTENCE}<p>${SENTENCE}</div>${BODY}`],
    ['comments', `<section id="comments"><b>user1</b><p>${SENTENCE}</section>`],
  ])('collapses a %s region', (kind, markup) => {
    expect(getKinds(`<h1>Tides</h1>${BODY}${markup}`)).toEqual([kind]);
  });

  test('collapses an unnamed column of links', () => {
    expect(getDistinctLines(`<div><h1>Tides</h1>${BODY}</div><div>${LINKS}</div>`)).toEqual([
      'Tides',
      SENTENCE,
    ]);
  });

  test('keeps the headline, byline and caption visible', () => {
    const html = `<nav>${LINKS}</nav><article><header><h1>Tides</h1><div class="share"><p class="byline">By the editor</p>${LINKS}</div></header>
      <figure><img src="/a.jpg"><figcaption>Low water</figcaption></figure>${BODY}</article>`;

    expect(getDistinctLines(html)).toEqual(['Tides', 'By the editor', 'Low water', SENTENCE]);
  });

  test("takes the heading that matches the title over the site's h1", () => {
    const html = `<title>Why the tide turns | Almanac</title><h1><a href="/">Almanac</a></h1>${LINKS}<h2>Why the tide turns</h2>${BODY}`;

    expect(getLines(html)[0]).toBe('Why the tide turns');
  });

  test('makes a heading of a headline that is marked up as plain text', () => {
    const { blocks } = parse(`<title>Why the tide turns</title><div>Why the tide turns</div>${BODY}`);

    expect(blocks[0]).toMatchObject({ type: 'heading', level: 1 });
  });

  test.each([
    ['/tides', RunStyle.PLAIN_LINK],
    ['https://b.example/tides', 0],
  ])('gives a headline that links to %s the style %d', (href, style) => {
    expect(parse(`<h1><a href="${href}">Tides</a></h1>${BODY}`).blocks[0].runs).toMatchObject([{ style }]);
  });

  test('collapses teasers between the paragraphs', () => {
    const teasers = repeatMarkup(
      3,
      (number) => `<div><h3><a href="/${number}">Storm ${number}</a></h3><p>Ports close.</div>`,
    );

    expect(getKinds(`<article><h1>Tides</h1>${BODY}<div>${teasers}</div>${BODY}</article>`)).toEqual([
      'related',
    ]);
  });

  test('collapses teasers in a declared article that has little prose', () => {
    const teasers = repeatMarkup(
      3,
      (number) => `<div><h3><a href="/${number}">Storm ${number}</a></h3><p>Ports close.</div>`,
    );
    const shortLines = repeatMarkup(80, (number) => `<p>High water on day ${number}</p>`);

    expect(
      getKinds(`<meta property="og:type" content="article"><h1>Tides</h1><div>${teasers}</div>${shortLines}`),
    ).toEqual(['related']);
  });

  test('collapses a small box that has the same markup as a long body', () => {
    const createBox = (count) => `<div class="box">${repeatMarkup(count, () => `<p>${SENTENCE}</p>`)}</div>`;

    expect(parse(`<h1>Tides</h1>${createBox(60)}${createBox(5)}`).regions).toMatchObject([
      { start: 61, end: 66 },
    ]);
  });

  test('keeps the name of an author that opens a menu visible', () => {
    const html = `<h1>Tides</h1><div>By<div class="author-menu">The editor${LINKS}</div></div>${BODY}`;

    expect(getDistinctLines(html)).toEqual(['Tides', 'By', 'The editor', SENTENCE]);
  });

  test('starts at a paragraph that repeats a long title, after a sidebar with much prose', () => {
    const title = 'Why the tide turns twice a day on most of the coasts';
    const html = `<title>${title}</title><div class="side">${BODY}</div><div><p><a href="/t">${title}</a></p>${BODY}</div>`;

    expect(parse(html).blocks[20]).toMatchObject({ type: 'heading', text: title });
    expect(getLines(html)[0]).toBe(title);
  });

  test('keeps all collapsed text for "Show whole page"', () => {
    const page = parse('<nav><a href="/">Home</a></nav><h1>Tides</h1><footer>Contact</footer>');

    expect(getPageText(page, { includeCollapsed: false })).toBe('Tides');
    expect(getPageText(page, { includeCollapsed: true })).toBe('Home\nTides\nContact');
  });
});

describe('at the edges of an article', () => {
  const STANDFIRST = 'The Moon moves the sea, and the shape of the coast does the rest.';
  const PROMPT = '<p>Get the tide tables every morning. <a href="/n">Sign up for our newsletter</a>.</p>';

  test('shows a repeated standfirst once', () => {
    const lines = getLines(`<h1>Tides</h1><p>${STANDFIRST}</p><p>May 4</p><p>${STANDFIRST}</p>${BODY}`);

    expect(lines.slice(0, 4)).toEqual(['Tides', STANDFIRST, 'May 4', SENTENCE]);
  });

  test('collapses a request to subscribe before the first paragraph', () => {
    expect(getDistinctLines(`<h1>Tides</h1>${PROMPT}${BODY}`)).toEqual(['Tides', SENTENCE]);
  });

  test('collapses a request to follow after the last paragraph', () => {
    const prompt = '<p>For more news from the coast, follow the Almanac on <a href="/f">Facebook</a>.</p>';

    expect(getDistinctLines(`<h1>Tides</h1>${BODY}${BODY}${prompt}<footer>${LINKS}</footer>`)).toEqual([
      'Tides',
      SENTENCE,
    ]);
  });

  test('leaves a sentence about newsletters without a link expanded', () => {
    const paragraph = '<p>More sailors now subscribe to a newsletter than buy the printed tables.</p>';

    expect(getKinds(`<h1>Tides</h1>${paragraph}${BODY}`)).toEqual([]);
  });
});

describe('content that stays expanded', () => {
  test.each([
    [
      'short and link-only paragraphs',
      '<article><div><p>Fares rise in May.</p></div><p><a href="/f">See every fare</a></p><p>Passes stay the same.</p></article>',
    ],
    [
      'a discussion',
      '<main><h1>Kettle leaks</h1><p>Why?</p><div class="comment"><b>user1</b><p>Seal.</p></div></main>',
    ],
    [
      'replies to a long forum post',
      `<div itemtype="https://schema.org/DiscussionForumPosting"><h1>Tides</h1>${BODY}<div class="comment"><b>user1</b>${BODY}</div></div>`,
    ],
    [
      'an index of headlines',
      repeatMarkup(
        40,
        (number) => `<div><h2><a href="/${number}">Storm ${number} closes the northern ports</a></h2></div>`,
      ),
    ],
    ['prose in a misleading wrapper', `<h1>Tides</h1><div class="sidebar-layout">${BODY}</div>`],
    ['a page that is hidden until a script runs', `<div style="display:none"><h1>Tides</h1>${BODY}</div>`],
    ['a page that is only navigation', `<nav>${LINKS}</nav>`],
    ["a quote's attribution", `<h1>Tides</h1><blockquote>Wait.<footer>Proverb</footer></blockquote>${BODY}`],
    ['a list of sources', `<h1>Tides</h1>${BODY}<p>Sources:</p>${LINKS}${BODY}`],
    [
      "a post's author",
      `<h1>Tides</h1>${BODY}<div class="post-signature"><p>May 4<p class="author">user1</div>${BODY}`,
    ],
    [
      'long prose in a wrapper that is named after the sidebar beside it',
      `<h1>Tides</h1>${BODY}<div class="sidebar-enabled">${BODY}</div>${BODY}${BODY}`,
    ],
    [
      "a manual's section about cookies",
      `<h1>Guide</h1>${BODY}<section id="cookies"><h2>Cookies</h2><pre>read_cookie()</pre></section>${BODY}`,
    ],
    [
      'a product on promotion',
      '<h1>Shop</h1><div class="product-card promo"><h2>Tide clock</h2><p>£20</p></div><p>Free delivery</p>',
    ],
    ['open details', '<details open><summary>Hours</summary>9 to 5</details>'],
  ])('%s', (_, html) => {
    expect(getKinds(html)).toEqual([]);
  });
});

describe('hidden text', () => {
  test('shows only the visible text and an expandable summary', () => {
    const page = parse(
      '<p>Open</p><p hidden>Error A</p><p style="display: none">Error B</p><template>Row</template><details><summary>Hours</summary>9 to 5</details>',
    );

    expect(page).toMatchObject({
      blocks: [{ text: 'Open' }, { type: 'summary', text: 'Hours' }, { text: '9 to 5' }],
      regions: [{ kind: 'details', start: 2, end: 3 }],
    });
  });

  test('keeps a tab panel reachable in a collapsed region', () => {
    expect(parse('<p>Open</p><div role="tabpanel" hidden>Sundays</div>')).toMatchObject({
      blocks: [{ text: 'Open' }, { text: 'Sundays' }],
      regions: [{ kind: 'hidden', start: 1, end: 2 }],
    });
  });

  test("makes each title of an accordion its panel's row", () => {
    const { blocks } = parse(
      repeatMarkup(3, (number) => `<p>► Day ${number}</p><div class="panel" hidden>Open</div>`),
    );

    expect(blocks[0]).toMatchObject({ type: 'summary', text: 'Day 1' });
  });

  test('collapses a copy of a section that is there for another screen size', () => {
    const section = `<h2>Neaps</h2><p>${SENTENCE}</p>`;

    const lines = getLines(
      `<h1>Shop</h1>${section}${section}${repeatMarkup(80, (number) => `<div>Chart number ${number}</div>`)}`,
    );

    expect(lines.slice(0, 4)).toEqual(['Shop', 'Neaps', SENTENCE, 'Chart number 1']);
  });

  test('expands nested details together with the outer one', () => {
    const { regions } = parse(
      '<details><summary>A</summary><details><summary>B</summary>C</details></details>',
    );

    expect(regions).toMatchObject([{ kind: 'details', start: 1, end: 3 }]);
  });
});
