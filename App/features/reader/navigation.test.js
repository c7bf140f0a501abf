import { fireEvent, screen, within } from '@testing-library/react-native';
import { chooseMenuItem, openIncognitoTab } from '../../testing/browserActions';
import { createHtmlResponse } from '../../testing/fakeFetch';
import { openAddress, pressButton, pressByRole, triggerEvent } from '../../testing/renderApp';
import {
  createParagraphs,
  longPress,
  PAGE_URL,
  renderReader,
  ROW_HEIGHT,
  scrollReader,
  waitForScrolling,
} from '../../testing/renderReader';

const FARES_URL = 'https://a.example/fares';
const routes = { [FARES_URL]: createHtmlResponse('<p>Adults pay eight.</p>') };
const LONG_PAGE = `<h1>Ferries</h1><p>Go to <a href="#winter">the winter times</a> or <a href="/fares">fares</a>.</p>
  ${createParagraphs(100)}<h2 id="winter">Winter</h2><p>No boats.</p>`;

const renderLink = (href) => renderReader(`<p>See <a href="${href}">fares</a> first.</p>`, { routes });
const longPressLink = () => longPress(screen.getByRole('link', { name: 'fares' }));

describe('links', () => {
  test('resolves a link against the base URL', async () => {
    const { pageFetch } = await renderReader(
      '<base href="https://cdn.example/docs/"><a href="intro">Intro</a>',
    );

    await pressByRole('link', 'Intro');

    expect(pageFetch.getRequestedUrls()).toEqual([PAGE_URL, 'https://cdn.example/docs/intro']);
  });

  test('hands a mailto link to the system', async () => {
    const { linking } = await renderLink('mailto:port@a.example');

    await pressByRole('link', 'fares');

    expect(linking.openURL).toHaveBeenCalledWith('mailto:port@a.example');
  });

  test('says so when no app opens a link', async () => {
    const { linking } = await renderLink('ferry://tickets');
    linking.openURL.mockRejectedValue(new Error('No Activity found'));

    await pressByRole('link', 'fares');

    expect(screen.getByText('No app on this device can open this link.')).toBeOnTheScreen();
  });

  test.each(['javascript:run()', 'data:text/html,Hi', 'file:///notes.txt', 'content://a/b', 'intent://a'])(
    'opens nothing for %s',
    async (href) => {
      const { linking, pageFetch } = await renderLink(href);

      await triggerEvent(() => fireEvent.press(screen.getByText(/fares/)));

      expect(linking.openURL).not.toHaveBeenCalled();
      expect(pageFetch.getRequestedUrls()).toEqual([PAGE_URL]);
    },
  );

  test('offers the target of a meta refresh as a link', async () => {
    await renderReader('<meta http-equiv="refresh" content="5; url=/fares"><p>We moved.</p>', { routes });

    await pressByRole('link', 'Continue');

    expect(screen.getByText('Adults pay eight.')).toBeOnTheScreen();
  });

  test('keeps the link around an image', async () => {
    await renderReader('<p>Prices.</p><a href="/fares"><img src="/board.jpg" alt="Fare board"></a>', {
      routes,
    });

    await pressByRole('link', 'Open link: Fare board');

    expect(screen.getByText('Adults pay eight.')).toBeOnTheScreen();
  });

  test('shows a link that an image shares with its headline once', async () => {
    await renderReader('<a href="/fares"><img src="/board.jpg" alt="Fare board"><h2>Fares rise</h2></a>');

    expect(screen.getByRole('link')).toHaveTextContent('Fares rise');
  });
});

describe('long press on a link', () => {
  test('shows its URL', async () => {
    await renderLink('/fares');

    await longPressLink();

    expect(screen.getByText(FARES_URL)).toBeOnTheScreen();
  });

  test('copies its URL', async () => {
    const { copyText } = await renderLink('/fares');

    await longPressLink();
    await pressButton('Copy link');

    expect(copyText).toHaveBeenCalledWith(FARES_URL);
  });

  test('shares its URL', async () => {
    const { shareLink } = await renderLink('/fares');

    await longPressLink();
    await pressButton('Share');

    expect(shareLink).toHaveBeenCalledWith({ title: 'fares', url: FARES_URL });
  });

  test('opens a new tab in the background', async () => {
    await renderLink('/fares');

    await longPressLink();
    await pressButton('Open in new tab');

    expect(screen.getByRole('button', { name: 'Tabs, 2 open' })).toBeOnTheScreen();
    expect(screen.getByText('See fares first.')).toBeOnTheScreen();
  });

  test('opens an incognito tab', async () => {
    await renderLink('/fares');

    await longPressLink();
    await pressButton('Open in incognito tab');

    expect(screen.getByText('Incognito')).toBeOnTheScreen();
    expect(screen.getByText('Adults pay eight.')).toBeOnTheScreen();
  });

  test('stays incognito in a new tab from an incognito tab', async () => {
    await renderLink('/fares');
    await openIncognitoTab();
    await openAddress(PAGE_URL);

    await longPressLink();
    await pressButton('Open in new tab');
    await pressButton('Show');

    expect(screen.getByText('Incognito')).toBeOnTheScreen();
    expect(screen.getByText('Adults pay eight.')).toBeOnTheScreen();
  });
});

describe('reading position', () => {
  test('scrolls to a same-page link with no request', async () => {
    const { pageFetch } = await renderReader(LONG_PAGE);

    await pressByRole('link', 'the winter times');

    expect(screen.getByText('No boats.')).toBeOnTheScreen();
    expect(pageFetch.requests).toHaveLength(1);
  });

  test('returns from a same-page link with Back', async () => {
    await renderReader(LONG_PAGE);
    await pressByRole('link', 'the winter times');
    expect(screen.queryByText('Paragraph 1')).toBeNull();

    await pressButton('Back');

    expect(screen.getByText('Paragraph 1')).toBeOnTheScreen();
  });

  test('scrolls to the fragment of a loaded URL', async () => {
    await renderReader(LONG_PAGE, { url: `${PAGE_URL}#winter` });

    expect(screen.getByText('No boats.')).toBeVisible();
  });

  test('expands the region that holds an anchor', async () => {
    await renderReader(
      '<p>See <a href="#hours">hours</a>.</p><details><summary>More</summary><p id="hours">9 to 5</details>',
    );

    await pressByRole('link', 'hours');

    expect(screen.getByText('9 to 5')).toBeOnTheScreen();
  });

  test('restores the position after Back from another page', async () => {
    await renderReader(LONG_PAGE, { routes });
    await scrollReader(60 * ROW_HEIGHT);
    await pressButton('Show toolbar');
    await openAddress(FARES_URL);

    await pressButton('Back');
    await waitForScrolling();

    expect(screen.getByText('Paragraph 60')).toBeVisible();
  });

  test('restores expanded regions after Back from another page', async () => {
    await renderReader('<p>Open daily.</p><details><summary>Hours</summary>9 to 5</details>', { routes });
    await pressButton('Hours');
    await openAddress(FARES_URL);

    await pressButton('Back');

    expect(screen.getByText('9 to 5')).toBeOnTheScreen();
  });

  test('shows a footnote in a sheet whose links work', async () => {
    await renderReader(
      `<p>Built in 1902.<sup><a href="#n1">1</a></sup></p>${createParagraphs(50)}
      <ol><li id="n1">See the <a href="/fares">log</a>.</ol>`,
      { routes },
    );

    await pressByRole('link', '¹');
    expect(within(screen.getByLabelText('Footnote')).getByText('See the log.')).toBeOnTheScreen();
    await pressByRole('link', 'log');

    expect(screen.getByText('Adults pay eight.')).toBeOnTheScreen();
  });

  test('scrolls to a heading from Contents', async () => {
    await renderReader(LONG_PAGE);

    await chooseMenuItem('Contents');
    await pressButton('Winter');

    expect(screen.getByText('No boats.')).toBeOnTheScreen();
  });

  test('says so when Contents has no headings', async () => {
    await renderReader('<p>At dawn.</p>');

    await chooseMenuItem('Contents');

    expect(screen.getByText(/This page has no headings/)).toBeOnTheScreen();
  });
});

describe('toolbar', () => {
  const contentHeight = 3000;

  test.each([
    ['collapses while scrolling down', [200], true],
    ['returns on scrolling up', [400, 300], false],
    ['ignores a small move back', [400, 390], true],
    ['ignores the bounce at the top', [-120, 0], false],
    ['ignores the bounce at the end', [2100, 2220, 2100], true],
  ])('%s', async (_, offsets, isCollapsed) => {
    await renderReader(LONG_PAGE);

    for (const offset of offsets) await scrollReader(offset, { contentHeight });

    expect(screen.queryByRole('button', { name: 'Show toolbar' }) !== null).toBe(isCollapsed);
  });

  test('stays during a jump to a same-page link', async () => {
    await renderReader(LONG_PAGE);

    await pressByRole('link', 'the winter times');
    await scrollReader(95 * ROW_HEIGHT);
    await scrollReader(100 * ROW_HEIGHT);

    expect(screen.queryByRole('button', { name: 'Show toolbar' })).toBeNull();
  });

  test('collapses without rendering a block again', async () => {
    await renderReader(LONG_PAGE);
    const { props } = screen.getByText('Paragraph 3');

    await scrollReader(60);

    expect(screen.getByRole('button', { name: 'Show toolbar' })).toBeOnTheScreen();
    // Every render gives the host element a new props object.
    expect(screen.getByText('Paragraph 3').props).toBe(props);
  });
});
