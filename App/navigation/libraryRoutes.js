import { BookmarkFormScreen } from '../features/bookmarks/BookmarkFormScreen';
import { BookmarksScreen } from '../features/bookmarks/BookmarksScreen';
import { ChooseFolderScreen, MoveBookmarkScreen } from '../features/bookmarks/FolderPickerScreens';
import { HistoryScreen } from '../features/history/HistoryScreen';

export const LIBRARY_ROUTES = [
  { name: 'Bookmarks', component: BookmarksScreen },
  { name: 'BookmarkForm', component: BookmarkFormScreen, animation: 'fade_from_bottom' },
  { name: 'ChooseFolder', component: ChooseFolderScreen },
  { name: 'MoveBookmark', component: MoveBookmarkScreen },
  { name: 'History', component: HistoryScreen },
];
