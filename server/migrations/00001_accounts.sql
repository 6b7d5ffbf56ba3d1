-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Normalized to lower case by the server.
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    password_hash bytea NOT NULL,
    created_at timestamptz NOT NULL
);

-- Revoking a session deletes its row. Expiry is a claim of the token and keeps the row, so that the
-- push token of an expired session still receives alarms.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE password_resets, sessions, users;
