export const selectSyncedCollections = () => NONE;
const NONE = { bookmarks: false, history: false };
