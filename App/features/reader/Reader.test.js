import { fireEvent, screen } from '@testing-library/react-native';
import { chooseMenuItem, setSliderValue } from '../../testing/browserActions';
import { pressButton, pressByRole, triggerEvent, typeText } from '../../testing/renderApp';
import {
  createParagraphs,
  longPress,
  PAGE_URL,
  renderReader,
  ROW_HEIGHT,
  scrollReader,
} from '../../testing/renderReader';

const SENTENCE = 'The ferry leaves at dawn, and the crossing takes two hours in calm weather. ';
const MENU_PAGE = `<nav><a href="/news">News</a> <a href="/sport">Sport</a> <a href="/arts">Arts</a></nav>
  <main><h1>Ferries</h1><p>${SENTENCE.repeat(6)}</p></main>`;

describe('blocks', () => {
  test('announces a heading as a heading', async () => {
    await renderReader('<h1>Ferries</h1><p>At dawn.</p>');

    expect(screen.getByRole('heading', { name: 'Ferries' })).toBeOnTheScreen();
  });

  test('announces a link as a link, and not its paragraph', async () => {
    await renderReader('<p>See the <a href="/fares">fares</a> first.</p>');

    expect(screen.getByRole('link')).toHaveTextContent('fares');
  });

  test.each([
    ['b', { fontFamily: 'serif-bold' }],
    ['i', { fontFamily: 'serif-italic' }],
    ['code', { fontFamily: 'mono-regular' }],
    ['s', { textDecorationLine: 'line-through' }],
    ['mark', { backgroundColor: '#FBE7A1' }],
  ])('styles text in <%s>', async (tagName, expectedStyle) => {
    await renderReader(`<p>A <${tagName}>styled</${tagName}> word.</p>`);

    expect(screen.getByText('styled')).toHaveStyle(expectedStyle);
  });

  test('numbers list items', async () => {
    await renderReader('<ol start="4"><li>Board<li>Sit</ol>');

    expect(screen.getByTestId('reader')).toHaveTextContent('4.Board5.Sit');
  });

  test('sets a right-to-left paragraph from right to left', async () => {
    await renderReader('<html dir="rtl"><meta charset="utf-8"><p>שלום עולם</p>');

    expect(screen.getByText('שלום עולם')).toHaveStyle({ direction: 'rtl', writingDirection: 'rtl' });
  });

  test('copies every chunk of a long listing', async () => {
    const code = Array.from({ length: 100 }, (_, index) => `\tline(${index})`).join('\n');
    const { copyText } = await renderReader(`<pre>${code}</pre>`);

    await pressButton('Copy code');

    expect(copyText).toHaveBeenCalledWith(code);
  });

  test('copies a paragraph after a long press', async () => {
    const { copyText } = await renderReader('<p>Leaves at <b>dawn</b>.</p>');

    await longPress(screen.getByText('Leaves at dawn.'));
    await pressButton('Copy text');

    expect(copyText).toHaveBeenCalledWith('Leaves at dawn.');
  });

  test('mounts about a screenful of a long page', async () => {
    await renderReader(createParagraphs(5000));

    expect(screen.getAllByText(/^Paragraph/).length).toBeLessThan(20);
  });

  test('shows the description of a page that needs scripts, and shares it', async () => {
    const { shareLink } = await renderReader(
      '<title>Tides</title><meta name="description" content="This week"><script src="/a.js"></script>',
    );

    await triggerEvent(() => fireEvent.press(screen.getByText('Share')));

    expect(screen.getByRole('heading', { name: 'This page needs scripts' })).toBeOnTheScreen();
    expect(screen.getByText('This week')).toBeOnTheScreen();
    expect(shareLink).toHaveBeenCalledWith({ title: 'Tides', url: PAGE_URL });
  });
});

describe('text settings', () => {
  test('applies a new text size to the blocks at the reading position', async () => {
    await renderReader(createParagraphs(100));
    await scrollReader(60 * ROW_HEIGHT);
    await pressButton('Show toolbar');
    await chooseMenuItem('Text settings');

    await setSliderValue('Size', 24);

    expect(screen.getByText('Paragraph 60', { hidden: true })).toHaveStyle({ fontSize: 24 });
  });
});

describe('regions', () => {
  test('collapses the site menu into one row', async () => {
    await renderReader(MENU_PAGE);

    expect(screen.getByRole('button', { name: 'Site menu · 3 links' })).toBeCollapsed();
    expect(screen.queryByText('Sport')).toBeNull();
  });

  test('expands a region on a tap', async () => {
    await renderReader(MENU_PAGE);

    await pressButton(/Site menu/);

    expect(screen.getByRole('button', { name: /Site menu/ })).toBeExpanded();
    expect(screen.getByRole('link', { name: 'Sport' })).toBeOnTheScreen();
  });

  test('expands regions with "Show whole page"', async () => {
    await renderReader(MENU_PAGE);

    await pressButton('Menu');
    await pressByRole('switch', 'Show whole page');
    await pressButton('Close');

    expect(screen.getByRole('link', { name: 'Sport' })).toBeOnTheScreen();
  });

  test('expands details from their summary', async () => {
    await renderReader('<p>Open daily.</p><details><summary>Hours</summary>9 to 5</details>');
    expect(screen.queryByText('9 to 5')).toBeNull();

    await pressButton('Hours');

    expect(screen.getByText('9 to 5')).toBeOnTheScreen();
  });
});

describe('forms', () => {
  const renderForm = (fields, after = '') =>
    renderReader(
      `<main><h1>Stops</h1><form action="/find?old=1">${fields}<button>Go</button></form>${after}</main>`,
    );

  test('submits text and hidden fields in place of the query', async () => {
    const { pageFetch } = await renderForm(
      '<input type="hidden" name="lang" value="en"><label>Stop <input name="q"></label>',
    );

    await typeText('Stop', 'old pier & #2');
    await pressButton('Go');

    expect(pageFetch.requests[1].url).toBe('https://a.example/find?lang=en&q=old+pier+%26+%232');
  });

  test('submits only the checked boxes', async () => {
    const { pageFetch } = await renderForm(
      '<label><input type="checkbox" name="car" checked>Car</label><label><input type="checkbox" name="dog">Dog</label>',
    );

    await pressByRole('checkbox', 'Car');
    await pressByRole('checkbox', 'Dog');
    await pressButton('Go');

    expect(pageFetch.requests[1].url).toBe('https://a.example/find?dog=on');
  });

  test('submits one radio button of a group', async () => {
    const { pageFetch } =
      await renderForm(`<label><input type="radio" name="trip" value="1" checked>Single</label>
      <label><input type="radio" name="trip" value="2">Return</label>`);

    await pressByRole('radio', 'Return');
    await pressButton('Go');

    expect(pageFetch.requests[1].url).toBe('https://a.example/find?trip=2');
  });

  test('submits the option chosen in a select', async () => {
    const { pageFetch } = await renderForm(
      '<label>Day <select name="day"><option value="sat">Saturday<option value="sun">Sunday</select></label>',
    );

    await pressButton(/Day/);
    await pressByRole('radio', 'Sunday');
    await pressButton('Go');

    expect(pageFetch.requests[1].url).toBe('https://a.example/find?day=sun');
  });

  test('keeps typed text while the form is scrolled out of view', async () => {
    await renderForm('<label>Stop <input name="q"></label>', createParagraphs(100));
    await typeText('Stop', 'pier');

    await scrollReader(80 * ROW_HEIGHT);
    await scrollReader(0);

    expect(screen.getByLabelText('Stop')).toHaveDisplayValue('pier');
  });
});
