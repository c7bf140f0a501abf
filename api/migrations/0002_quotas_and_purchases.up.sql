CREATE TABLE media_quotas (
    user_id      uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    period_start timestamptz NOT NULL,
    used_count   integer NOT NULL,
    -- Hashes of the latest idempotency keys, newest first. They share the counter's row so that one statement checks
    -- and changes both.
    charged_keys uuid[] NOT NULL
);

-- The entitlement and the MCP balance are derived from this ledger. A row outlives its owner, so that a pack is never
-- credited twice.
CREATE TABLE purchases (
    transaction_id text PRIMARY KEY,
    user_id        uuid REFERENCES users ON DELETE SET NULL,
    product_id     text NOT NULL,
    purchased_at   timestamptz NOT NULL,
    -- NULL for a pack.
    expires_at     timestamptz CHECK (expires_at > purchased_at)
);
CREATE INDEX ON purchases (user_id, expires_at);
