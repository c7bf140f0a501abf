const NO_BOOKMARKS = [];
export const selectRecentBookmarks = () => NO_BOOKMARKS;
export const selectBookmarkCount = () => 0;
