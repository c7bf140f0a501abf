import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../testing/renderApp';
import { createParagraphs, renderReader, ROW_HEIGHT, scrollReader } from '../../testing/renderReader';

const CURRENT_MATCH_STYLE = { backgroundColor: '#F5B82E' };
const MATCH_STYLE = { backgroundColor: '#FBE7A1' };
const TIDE_PAGE = '<p>High TIDE at six.</p><p>Calm sea.</p><p>Low Tide at noon.</p><p>A spring tide.</p>';
const DETAILS_PAGE =
  '<p>Open daily.</p><details><summary>Hours</summary>Closed on Sunday.</details><p>Call us.</p>';

const typeQuery = (query) => typeText('Find in page', query);

async function renderFind(html, query) {
  const services = await renderReader(html);
  await pressButton('Find');
  await typeQuery(query);
  return services;
}

test('shows the position and the count of matches', async () => {
  await renderFind(TIDE_PAGE, 'tide');

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('announces the count', async () => {
  const { screenReader } = await renderFind(TIDE_PAGE, 'tide');

  expect(screenReader.announceMessage).toHaveBeenLastCalledWith('1 of 3');
});

test('says so when nothing matches', async () => {
  await renderFind(TIDE_PAGE, 'walrus');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next match' })).toBeDisabled();
});

test('moves the current highlight to the next match', async () => {
  await renderFind(TIDE_PAGE, 'tide');

  await pressButton('Next match');

  expect(screen.getByText('TIDE')).toHaveStyle(MATCH_STYLE);
  expect(screen.getByText('Tide')).toHaveStyle(CURRENT_MATCH_STYLE);
});

test('wraps around in both directions', async () => {
  await renderFind(TIDE_PAGE, 'tide');

  await pressButton('Previous match');
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  await pressButton('Next match');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('highlights across inline styles and links', async () => {
  await renderFind('<p>The <b>spring</b><a href="/t">-tide table</a> is out.</p>', 'ring-tide');

  expect(screen.getByText('ring')).toHaveStyle({ ...CURRENT_MATCH_STYLE, fontFamily: 'serif-bold' });
  expect(screen.getByText('-tide')).toHaveStyle(CURRENT_MATCH_STYLE);
});

test.each([
  ['a table cell', '<table><tr><th>Day<th>Note<tr><td>Monday<td>Spring tide today</table>'],
  ['code', '<pre>const level = tide();</pre>'],
  ['text after İ', '<meta charset="utf-8"><p>İİİ İzmir has no tide at all.</p>'],
])('highlights exactly the match in %s', async (_, html) => {
  await renderFind(html, 'TIDE');

  expect(screen.getByText('tide')).toHaveStyle(CURRENT_MATCH_STYLE);
});

test('scrolls to a distant match', async () => {
  await renderFind(`${createParagraphs(200)}<p>A lone walrus.</p>`, 'walrus');

  expect(screen.getByText('walrus')).toHaveStyle(CURRENT_MATCH_STYLE);
});

test('starts at the reading position', async () => {
  await renderReader(createParagraphs(100));
  await scrollReader(40.5 * ROW_HEIGHT);
  await pressButton('Show toolbar');
  await pressButton('Find');

  await typeQuery('paragraph');

  expect(screen.getByText('41 of 100')).toBeOnTheScreen();
});

test('expands the region of the current match, and leaves it expanded after Done', async () => {
  await renderFind(DETAILS_PAGE, 'sunday');

  await pressButton('Done');

  expect(screen.getByText('Closed on Sunday.')).toBeOnTheScreen();
});

test('collapses a region again when the query moves on', async () => {
  await renderFind(DETAILS_PAGE, 'c');
  expect(screen.getByRole('button', { name: 'Hours' })).toBeExpanded();

  await typeQuery('ca');

  expect(screen.getByRole('button', { name: 'Hours' })).toBeCollapsed();
});

test('removes the highlights on Done', async () => {
  await renderFind(TIDE_PAGE, 'tide');

  await pressButton('Done');

  expect(screen.queryByText('TIDE')).toBeNull();
});

// Every render gives the host element a new props object.
test('renders no block without a match while typing', async () => {
  await renderFind(TIDE_PAGE, '');
  const { props } = screen.getByText('Calm sea.');

  await typeQuery('t');
  await typeQuery('ti');

  expect(screen.getByText('Calm sea.').props).toBe(props);
});

test('renders no block with other matches on Next', async () => {
  await renderFind(TIDE_PAGE, 'tide');
  const { props } = screen.getByText('A spring tide.');

  await pressButton('Next match');

  expect(screen.getByText('A spring tide.').props).toBe(props);
});
