-- The greatest version in the three tables below. A push locks this row until it commits, so versions become visible
-- in order.
ALTER TABLE users ADD COLUMN sync_version bigint NOT NULL DEFAULT 0;

-- Times in these tables are the devices' Unix milliseconds, which are compared exactly. The primary keys begin with id,
-- so that a lookup by id and a pull each have only one usable index, however stale the planner's statistics are.
CREATE TABLE bookmarks (
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                uuid NOT NULL,
    version           bigint NOT NULL,
    parent_id         uuid,
    is_folder         boolean NOT NULL,
    title             text NOT NULL,
    url               text,
    position          bigint NOT NULL,
    updated_at        bigint NOT NULL,
    deleted           boolean NOT NULL,
    -- The pushed parent, until that row arrives. Meanwhile parent_id is NULL.
    pending_parent_id uuid,
    -- The latest pushed updated_at values that were clamped, which identify a repeat of their push.
    clamped_times     bigint[],
    PRIMARY KEY (id, user_id),
    CHECK (NOT deleted OR (title = '' AND url IS NULL))
);
CREATE INDEX ON bookmarks (user_id, version);
CREATE INDEX ON bookmarks (parent_id) WHERE NOT deleted;
CREATE INDEX ON bookmarks (pending_parent_id) WHERE pending_parent_id IS NOT NULL;

CREATE TABLE history_entries (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    version    bigint NOT NULL,
    url        text NOT NULL,
    title      text NOT NULL,
    visited_at bigint NOT NULL,
    deleted    boolean NOT NULL,
    -- Whether visited_at is the server's time in place of a pushed future time.
    is_clamped boolean NOT NULL,
    PRIMARY KEY (id, user_id),
    CHECK (NOT deleted OR (title = '' AND url = '' AND visited_at = 0))
);
CREATE INDEX ON history_entries (user_id, version);
CREATE INDEX ON history_entries (user_id, visited_at) WHERE NOT deleted;

CREATE TABLE history_clears (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id       uuid NOT NULL,
    version  bigint NOT NULL,
    start_at bigint NOT NULL,
    end_at   bigint NOT NULL CHECK (end_at >= start_at),
    PRIMARY KEY (id, user_id)
);
CREATE INDEX ON history_clears (user_id, version);
