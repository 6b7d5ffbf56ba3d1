-- +goose Up
CREATE TABLE push_tokens (
    id         uuid PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    token      text NOT NULL UNIQUE,
    platform   text NOT NULL,
    -- Notifications are off on the phone. A gateway accepts its pushes, but they reach nobody.
    is_blocked boolean NOT NULL DEFAULT false
);

-- A user without a row has every category enabled.
CREATE TABLE notification_preferences (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    air_quality   boolean NOT NULL,
    device_health boolean NOT NULL,
    reports       boolean NOT NULL
);

-- The outbox. Addresses and content are erased when a delivery leaves the pending status.
CREATE TABLE deliveries (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    channel            text NOT NULL,
    status             text NOT NULL DEFAULT 'pending',
    urgency            text NOT NULL DEFAULT 'normal',
    event_id           uuid REFERENCES events ON DELETE CASCADE,
    -- Set for a message about a home that has no Event, such as an invitation.
    home_id            uuid REFERENCES homes ON DELETE CASCADE,
    sequence           integer NOT NULL DEFAULT 0,
    reason             text,
    user_id            uuid REFERENCES users ON DELETE CASCADE,
    -- No foreign key: the timeline still names a contact that was deleted later.
    contact_id         uuid,
    contact_name       text,
    phone              text,
    -- Null for a user, whose address is read when the message is sent.
    email              text,
    title              text NOT NULL DEFAULT '',
    body               text NOT NULL DEFAULT '',
    push_data          jsonb,
    has_email_fallback boolean NOT NULL DEFAULT false,
    -- The failed push or text that this e-mail replaces.
    fallback_for       uuid,
    -- The tokens that accepted the push, which a retry skips.
    reached_token_ids  uuid[],
    attempt_count      integer NOT NULL DEFAULT 0,
    -- The time of the next attempt or, during an attempt, the expiry of its lease.
    due_at             timestamptz NOT NULL,
    created_at         timestamptz NOT NULL
);

-- The urgencies sort by priority: critical, high, normal.
CREATE INDEX deliveries_pending ON deliveries (channel, urgency, due_at) WHERE status = 'pending';
CREATE UNIQUE INDEX deliveries_one_per_member ON deliveries (event_id, user_id, sequence, channel);
CREATE UNIQUE INDEX deliveries_one_per_contact ON deliveries (contact_id, event_id, (fallback_for IS NULL))
    WHERE contact_id IS NOT NULL;
CREATE INDEX deliveries_by_user ON deliveries (user_id);
CREATE INDEX deliveries_by_home ON deliveries (home_id) WHERE home_id IS NOT NULL;

-- +goose Down
DROP TABLE deliveries, notification_preferences, push_tokens;
