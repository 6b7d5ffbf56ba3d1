-- +goose Up
CREATE TABLE homes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    radius_m integer NOT NULL,
    timezone text NOT NULL,
    address text,
    escalation_enabled boolean NOT NULL DEFAULT true,
    last_checkup_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON homes (owner_id);

-- A membership is active if it has a user_id, and a pending invitation otherwise. The owner has one too.
CREATE TABLE memberships (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'member')),
    invited_email text NOT NULL,
    invitation_code_hash bytea UNIQUE,
    invitation_expires_at timestamptz,
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    UNIQUE (home_id, user_id),
    CHECK ((user_id IS NULL) = (invitation_code_hash IS NOT NULL))
);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (invited_email) WHERE user_id IS NULL;

-- Presence is unknown without a row and from expires_at on. A report ends with the session that sent it.
CREATE TABLE presences (
    home_id uuid NOT NULL,
    user_id uuid NOT NULL,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    at_home boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (home_id, user_id),
    FOREIGN KEY (home_id, user_id) REFERENCES memberships (home_id, user_id) ON DELETE CASCADE
);
CREATE INDEX ON presences (session_id);

CREATE TABLE contacts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    name text NOT NULL,
    phone text,
    email text,
    hazards text[] NOT NULL,
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    CHECK (phone IS NOT NULL OR email IS NOT NULL)
);
CREATE INDEX ON contacts (home_id);

-- +goose Down
DROP TABLE contacts, presences, memberships, homes;
