import { MAX_BLOCK_LENGTH, RunStyle } from '../pageModel';
import { getLines, getRuns, parse } from '../testHelpers';

describe('white space and word boundaries', () => {
  test.each([
    ['<p>  High \n\t tide <b> at </b> six </p>', ['High tide at six']],
    ['<p>un<b>believ</b>able', ['unbelievable']],
    ['<p><span>T</span><span>he tide</span>', ['The tide']],
    ['<p><span>$</span><span>4</span><span>.50</span>', ['$4.50']],
    ['<p><span>News</span><span>Sport</span>', ['News Sport']],
    ['<p><span>12</span><span>replies</span>', ['12 replies']],
    ['<p><code><span>get</span><span>Tide</span></code>', ['getTide']],
    ['<p>港へ\n  行く', ['港へ行く']],
    ['<p><b>港へ</b>\n行く', ['港へ行く']],
    ['<p>항구에\n가다', ['항구에 가다']],
    ['<p>One<br>Two', ['One', 'Two']],
    ['<h1>One<br>Two</h1>', ['One Two']],
    ['<p>One<p>&nbsp;<p> | <p>Advertisement<p>Two', ['One', 'Two']],
  ])('%j reads %j', (html, expected) => {
    expect(getLines(html)).toEqual(expected);
  });

  test('starts a paragraph after two line breaks', () => {
    expect(parse('One<br> <br>Two').blocks.map(({ text }) => text)).toEqual(['One', 'Two']);
  });
});

describe('inline styles', () => {
  test.each([
    ['strong', RunStyle.BOLD],
    ['em', RunStyle.ITALIC],
    ['code', RunStyle.CODE],
    ['del', RunStyle.STRIKETHROUGH],
    ['mark', RunStyle.MARK],
  ])('%s becomes a run', (name, style) => {
    expect(parse(`<p>At <${name}>six</${name}> now`).blocks[0].runs).toEqual([
      { start: 3, end: 6, style, href: null },
    ]);
  });

  test('styles overlapping tags as a browser does', () => {
    expect(getRuns(parse('<b>x<i>y</b>z</i>').blocks[0])).toMatchObject([
      { text: 'x', style: RunStyle.BOLD },
      { text: 'y', style: RunStyle.BOLD | RunStyle.ITALIC },
      { text: 'z', style: RunStyle.ITALIC },
    ]);
  });

  test('shows ruby readings small, in parentheses', () => {
    const [block] = parse(
      '<p><ruby>港<rt>みなと</rt></ruby>へ<ruby>行<rp>(</rp><rt>い</rt><rp>)</rp></ruby>く',
    ).blocks;

    expect(block.text).toBe('港(みなと)へ行(い)く');
    expect(getRuns(block)).toMatchObject([
      { text: '(みなと)', style: RunStyle.SMALL },
      { text: '(い)', style: RunStyle.SMALL },
    ]);
  });
});

describe('superscripts, subscripts and formulas', () => {
  test.each([
    ['H<sub>2</sub>O and 10<sup>-3</sup>', 'H₂O and 10⁻³'],
    ['x<sup>q/2</sup> y<sub>bc</sub>', 'x^(q/2) y_(bc)'],
    ['Pier<sup>®</sup>', 'Pier®'],
    ['<math><mfrac><mrow><mi>a</mi><mo>+</mo><mi>b</mi></mrow><mn>2</mn></mfrac></math>', '(a + b)/2'],
    ['<math><msqrt><mi>x</mi></msqrt><annotation>\\sqrt x</annotation></math>', '√x'],
    [
      '<p>Area <span style="display:none"><math alttext="r^2"><msup><mi>r</mi><mn>2</mn></msup></math></span><img aria-hidden="true" alt="r^2" src="/f.svg">, about 10<sup>3</sup> m.</p>',
      'Area r², about 10³ m.',
    ],
    ['<span><span><math><mi>π</mi></math></span><span aria-hidden="true">π</span></span>', 'π'],
  ])('%s', (html, expected) => {
    expect(parse(html).blocks).toMatchObject([{ text: expected }]);
  });
});

describe('blocks', () => {
  test('keeps heading levels', () => {
    expect(parse('<h1>Tides</h1><h3>Neaps</h3>').blocks).toMatchObject([
      { type: 'heading', level: 1 },
      { type: 'heading', level: 3 },
    ]);
  });

  test('shows a heading once when the page holds a copy for each screen size', () => {
    expect(getLines('<h1 class="wide">Tides</h1><h1 class="narrow">Tides</h1>')).toEqual(['Tides']);
  });

  test('counts nested quotes', () => {
    const { blocks } = parse('<blockquote>A<blockquote>B</blockquote>C</blockquote>D');

    expect(blocks.map(({ quoteDepth }) => quoteDepth)).toEqual([1, 2, 1, 0]);
  });

  test('shows one rule for several in a row', () => {
    expect(parse('A<hr><hr>B').blocks.map(({ type }) => type)).toEqual(['paragraph', 'rule', 'paragraph']);
  });

  test('runs text right to left and code left to right', () => {
    const { blocks } = parse('<html dir="rtl"><p>שלום Linux עולם!</p><pre>ls -l</pre>');

    expect(blocks.map(({ direction }) => direction)).toEqual(['rtl', 'ltr']);
  });

  test('takes an undeclared direction from the first letter', () => {
    expect(parse('<p>1. مرحبا<p>Hello').blocks.map(({ direction }) => direction)).toEqual(['rtl', 'ltr']);
  });

  test('inherits the language', () => {
    const { blocks } = parse('<html lang="en"><p lang="ja">港<p>Port');

    expect(blocks.map(({ language }) => language)).toEqual(['ja', 'en']);
  });

  test('splits a huge paragraph between sentences, with its style', () => {
    const text = 'The tide turns. '.repeat(400).trim();

    const { blocks } = parse(`<p><b>${text}</b>`);

    expect(blocks.map(({ isContinuation }) => isContinuation)).toEqual([undefined, true]);
    expect(blocks.map((block) => getRuns(block)[0].text).join(' ')).toBe(text);
  });

  test('never splits a surrogate pair', () => {
    const { blocks } = parse(`a${'🌊'.repeat(MAX_BLOCK_LENGTH / 2)}`);

    expect(blocks[1].text).toBe('🌊');
  });
});
