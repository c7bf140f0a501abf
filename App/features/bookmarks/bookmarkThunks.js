export const deleteAllBookmarks = () => () => {};
