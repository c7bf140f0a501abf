import { parse, repeatMarkup } from '../testHelpers';

function getMedia(html) {
  return parse(html).blocks.map(({ media }) => media);
}

test('describes a linked image', () => {
  expect(getMedia('<a href="/big"><img src="/pier.jpg" alt="Pier" width="640" height="480"></a>')).toEqual([
    { kind: 'image', src: '/pier.jpg', label: 'Pier', href: '/big', width: 640, height: 480 },
  ]);
});

test('labels an image without alt text by its file name', () => {
  expect(getMedia('<img src="/a/old%20pier.jpg?w=1">')).toMatchObject([{ label: 'old pier.jpg' }]);
});

test.each([
  [
    'a lazy image',
    '<img src="blank.gif" data-src="/m.jpg" alt="Pier"><noscript><img src="/m.jpg" alt="Pier"></noscript><img src="/t" width=1 height=1>',
  ],
  ['a srcset', '<img src="/l.jpg" srcset="/s.jpg 320w, /l.jpg 2400w,/m.jpg 800w">'],
  ['a density srcset', '<img srcset="/s.jpg, /m.jpg 2x, /l.jpg 3x">'],
  [
    'a picture',
    '<picture><source media="(min-width: 900px)" srcset="/l.jpg"><source srcset="/m.jpg"><img src="/l.jpg"></picture>',
  ],
])('shows one phone-sized placeholder for %s', (_, html) => {
  expect(getMedia(html)).toMatchObject([{ kind: 'image', src: '/m.jpg' }]);
});

test.each([
  ['video', '<video><source src="/a.webm"><source src="/a.mp4">Not supported</video>', '/a.mp4'],
  ['audio', '<audio src="/a.mp3"></audio>', '/a.mp3'],
])('shows one placeholder for %s', (kind, html, src) => {
  expect(getMedia(html)).toMatchObject([{ kind, src }]);
});

test.each([
  '<img src="/t" width="1" height="1">',
  '<img src="/spacer.gif">',
  '<img src="/a.png" style="width: 24px">',
  '<img src="/a.png" class="user-avatar">',
  '<img src="data:image/gif;base64,R0lG">',
  '<noscript><img src="/track?id=1"></noscript>',
])('shows no placeholder for %s', (html) => {
  expect(getMedia(html)).toEqual([]);
});

test('shows an emoji image as text', () => {
  expect(parse('<p>Done <img class="emoji" alt="🎉" src="/e.png"> at last</p>').blocks).toMatchObject([
    { text: 'Done 🎉 at last' },
  ]);
});

test('keeps a sentence whole around an image', () => {
  expect(parse('<p>The old <img src="/a.jpg"> pier</p>').blocks).toMatchObject([
    { text: 'The old pier' },
    { type: 'media' },
  ]);
});

test('puts the caption after its figure', () => {
  expect(parse('<figure><img src="/a.jpg"><figcaption>Pier</figcaption></figure>').blocks).toMatchObject([
    { type: 'media' },
    { type: 'caption', text: 'Pier' },
  ]);
});

test('collapses a long run of placeholders into one row', () => {
  const { regions } = parse(`<p>Photos</p>${repeatMarkup(6, (number) => `<img src="/${number}.jpg">`)}`);

  expect(regions).toEqual([{ kind: 'media', start: 1, end: 7, linkCount: 0, mediaCount: 6 }]);
});
