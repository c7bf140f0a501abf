import { fireEvent, screen } from '@testing-library/react-native';
import { createHtmlResponse } from '../../testing/fakeFetch';
import { createBookmarkRow, createFolderRow, openStore } from '../../testing/openStore';
import {
  advanceTime,
  openAddress,
  pressButton,
  pressByRole,
  renderApp,
  triggerEvent,
  typeText,
} from '../../testing/renderApp';

const TREE = [
  createFolderRow('Science'),
  createFolderRow('Oceans', { parentId: 'Science' }),
  createBookmarkRow('Tides', { parentId: 'Oceans' }),
  createBookmarkRow('Moss', { parentId: 'Science', position: 100 }),
  createBookmarkRow('Bread', { position: 100 }),
];
const routes = { 'https://bread.example/': createHtmlResponse('<title>A loaf</title><p>Flour</p>') };

const createMaxBookmarks = () => Array.from({ length: 20_000 }, (_, index) => createBookmarkRow(`B${index}`));

async function renderWithBookmarks(bookmarks) {
  const { keyValueStore } = await openStore({ bookmarks });
  return renderApp({ keyValueStore, routes });
}

async function openBookmarks(bookmarks = TREE) {
  const services = await renderWithBookmarks(bookmarks);
  await pressButton('Bookmarks');
  return services;
}

async function chooseAction(title, actionLabel) {
  await pressButton(`More actions for ${title}`);
  await pressButton(actionLabel);
}

function getRowTitles() {
  const menuButtons = screen.queryAllByRole('button', { name: /^More actions for/ });
  return menuButtons.map((button) => button.props.accessibilityLabel.replace('More actions for ', ''));
}

async function submitNewBookmark(title, url) {
  await pressButton('Add bookmark');
  await typeText('Title', title);
  await typeText('Address', url);
  await pressButton('Save');
}

beforeEach(() => jest.useFakeTimers());

describe('the list', () => {
  test('says when there are no bookmarks', async () => {
    await openBookmarks([]);

    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  });

  test('renders only the first rows of 20,000', async () => {
    await openBookmarks(createMaxBookmarks());

    expect(getRowTitles()).toHaveLength(14);
  });

  test('opens a bookmark', async () => {
    const { pageFetch } = await openBookmarks();

    await pressByRole('link', /Bread/);

    expect(pageFetch.getRequestedUrls()).toEqual(['https://bread.example/']);
  });

  test('returns to an ancestor through the breadcrumb', async () => {
    await openBookmarks();
    await pressButton('Science, folder, 2 items');
    await pressButton('Oceans, folder, 1 item');
    expect(getRowTitles()).toEqual(['Tides']);

    await pressByRole('link', 'Bookmarks');

    expect(getRowTitles()).toEqual(['Science', 'Bread']);
  });

  test('searches every folder', async () => {
    await openBookmarks();

    await typeText('Search bookmarks', ' TIDE ');

    expect(getRowTitles()).toEqual(['Tides']);
  });

  test('says when a search has no match', async () => {
    await openBookmarks();

    await typeText('Search bookmarks', 'volcano');

    expect(screen.getByText('No matching bookmarks')).toBeOnTheScreen();
  });

  test('reorders through the menu', async () => {
    await openBookmarks();

    await chooseAction('Science', 'Move down');

    expect(getRowTitles()).toEqual(['Bread', 'Science']);
  });

  test('reorders through a screen-reader action', async () => {
    await openBookmarks();
    const row = screen.getByRole('link', { name: /Bread/ });

    await triggerEvent(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Move up' } }),
    );

    expect(getRowTitles()).toEqual(['Bread', 'Science']);
  });

  test('moves a bookmark to another folder', async () => {
    await openBookmarks();

    await chooseAction('Bread', 'Move to folder');
    await pressByRole('radio', 'Science');

    expect(screen.getByRole('button', { name: 'Science, folder, 3 items' })).toBeOnTheScreen();
  });

  test('offers neither a folder nor its descendants as its destination', async () => {
    await openBookmarks();

    await chooseAction('Science', 'Move to folder');

    expect(screen.getByRole('radio')).toHaveTextContent('Bookmarks');
  });

  test('restores a deleted bookmark with Undo', async () => {
    await openBookmarks();
    await chooseAction('Bread', 'Delete');
    expect(getRowTitles()).toEqual(['Science']);

    await pressButton('Undo');
    await advanceTime(10_000);

    expect(getRowTitles()).toEqual(['Science', 'Bread']);
  });

  test.each([
    ['Delete folder', ['Bread']],
    ['Cancel', ['Science', 'Bread']],
  ])('asks before deleting a folder, and follows %s', async (answer, expectedTitles) => {
    await openBookmarks();
    await chooseAction('Science', 'Delete');
    expect(screen.getByText(/The 2 bookmarks in this folder/)).toBeOnTheScreen();

    await pressButton(answer);

    expect(getRowTitles()).toEqual(expectedTitles);
  });
});

describe('the form', () => {
  test('accepts an address without a scheme', async () => {
    const { pageFetch } = await openBookmarks([]);

    await submitNewBookmark('Loaf', ' Bread.example ');
    await pressByRole('link', /Loaf/);

    expect(pageFetch.getRequestedUrls()).toEqual(['https://bread.example/']);
  });

  test('accepts a title of 200 characters outside the basic plane', async () => {
    await openBookmarks([]);

    await submitNewBookmark('🌊'.repeat(200), 'a.example');

    expect(getRowTitles()).toEqual(['🌊'.repeat(200)]);
  });

  test.each([
    ['a blank title', '  ', 'a.example', 'Enter a title.'],
    ['a long title', 'a'.repeat(201), 'a.example', 'Use 200 characters or fewer.'],
    ['another scheme', 'Files', 'ftp://a.example', 'Enter a web address, like example.com.'],
  ])('shows an error for %s', async (_name, title, url, expectedMessage) => {
    await openBookmarks([]);

    await submitNewBookmark(title, url);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('adds a folder inside the open folder', async () => {
    await openBookmarks();
    await pressButton(/^Science/);

    await pressButton('New folder');
    await typeText('Name', 'Stars');
    await pressButton('Save');

    expect(getRowTitles()).toEqual(['Oceans', 'Moss', 'Stars']);
  });

  test('renames a folder', async () => {
    await openBookmarks();

    await chooseAction('Science', 'Rename');
    await typeText('Name', 'Nature');
    await pressButton('Save');

    expect(getRowTitles()).toEqual(['Nature', 'Bread']);
  });

  test('keeps typed text while a folder is chosen', async () => {
    await openBookmarks();
    await chooseAction('Bread', 'Edit');
    await typeText('Title', 'Yeast');

    await pressButton('Folder: Bookmarks');
    await pressByRole('radio', 'Science');
    await pressButton('Save');

    await pressButton(/^Science/);
    expect(getRowTitles()).toEqual(['Oceans', 'Moss', 'Yeast']);
  });

  test('asks before discarding typed text', async () => {
    await openBookmarks();
    await chooseAction('Bread', 'Edit');
    await typeText('Title', 'Yeast');

    await pressButton('Close');
    await pressButton('Discard');

    expect(getRowTitles()).toEqual(['Science', 'Bread']);
  });
});

describe('the toolbar button', () => {
  test('bookmarks the page and offers Edit', async () => {
    await renderWithBookmarks([]);
    await openAddress('bread.example');

    await pressButton('Bookmark this page');
    await pressButton('Edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('A loaf');
  });

  test('hides the toast when the sheet opens', async () => {
    await renderWithBookmarks([]);
    await openAddress('bread.example');
    await pressButton('Bookmark this page');

    await pressButton('Edit or remove bookmark');

    expect(screen.queryByText('Added to Bookmarks')).toBeNull();
  });

  test('removes the bookmark of a bookmarked page', async () => {
    await renderWithBookmarks(TREE);
    await openAddress('bread.example');

    await pressButton('Edit or remove bookmark');
    await pressButton('Remove bookmark');

    expect(screen.getByRole('button', { name: 'Bookmark this page' })).toBeOnTheScreen();
  });

  test('explains the limit', async () => {
    await renderWithBookmarks(createMaxBookmarks());
    await openAddress('bread.example');

    await pressButton('Bookmark this page');

    expect(screen.getByText(/limit of 20,000 bookmarks/)).toBeOnTheScreen();
  });
});
