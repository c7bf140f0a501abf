CREATE TABLE users (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- email_hash and subject_hash are keyed hashes, so an address that never signs in is not stored.
CREATE TABLE sign_in_codes (
    email_hash    bytea PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limit_events (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    subject_hash bytea NOT NULL,
    action       text NOT NULL CHECK (action IN ('send', 'failure')),
    occurred_at  timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_events (subject_hash, action, occurred_at);
