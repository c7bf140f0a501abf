DROP TABLE history_clears, history_entries, bookmarks;
ALTER TABLE users DROP COLUMN sync_version;
