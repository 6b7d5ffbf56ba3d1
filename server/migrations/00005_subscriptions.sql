-- +goose Up
-- A subscription is active until expires_at.
CREATE TABLE subscriptions (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    receipt bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    discount_code text NOT NULL
);
-- A receipt belongs to one account. It can exceed the size of an index entry, so its hash is indexed.
CREATE UNIQUE INDEX ON subscriptions (sha256(receipt));
CREATE INDEX ON subscriptions (expires_at);

CREATE TABLE weekly_reports (
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    -- A Monday in the time zone of the home.
    week_start date NOT NULL,
    band text NOT NULL,
    metrics jsonb NOT NULL,
    days jsonb NOT NULL,
    observations jsonb NOT NULL,
    generated_at timestamptz NOT NULL,
    PRIMARY KEY (home_id, week_start)
);

-- +goose Down
DROP TABLE weekly_reports, subscriptions;
