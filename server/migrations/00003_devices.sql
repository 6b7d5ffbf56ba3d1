-- +goose Up

-- Every message updates its device row. No column that an ordinary message changes is indexed, and
-- half of each page is free, so these updates are heap-only.
CREATE TABLE devices (
    id                       uuid PRIMARY KEY,
    home_id                  uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    serial                   text COLLATE "C" NOT NULL,
    model                    text NOT NULL,
    name                     text NOT NULL,
    room                     text NOT NULL,
    created_at               timestamptz NOT NULL,
    installed_at             date NOT NULL,
    replace_by               date,
    -- The latest replacement notice: 0 none, 1 the advance notice, 2 the end-of-life notice.
    replacement_notice_stage integer NOT NULL DEFAULT 0,
    -- Null once pairing is complete.
    pairing_token_hash       bytea,
    pairing_expires_at       timestamptz,
    removed_at               timestamptz,
    firmware                 text,
    battery_pct              integer,
    on_mains_power           boolean,
    rssi                     integer,
    faults                   text[],
    last_test_result         text,
    last_test_at             timestamptz,
    last_seen_at             timestamptz,
    -- The newest reading.
    reading_at               timestamptz,
    temp_c                   double precision,
    humidity_pct             double precision,
    tvoc_ppb                 integer,
    co2eq_ppm                integer,
    co_ppm                   integer,
    -- The current run of readings on one side of each warning threshold; null while the air is good.
    tvoc_streak              jsonb,
    co_streak                jsonb,
    -- The oldest reading that arrived out of order and has not been evaluated for an episode.
    replay_from              timestamptz
) WITH (fillfactor = 50);

CREATE UNIQUE INDEX devices_by_serial ON devices (serial) WHERE removed_at IS NULL;
CREATE INDEX devices_to_replay ON devices (replay_from) WHERE replay_from IS NOT NULL;
CREATE INDEX devices_by_home ON devices (home_id);

-- Outlives the device row and its home, so pairing a used device does not extend its life.
CREATE TABLE device_lifetimes (
    serial_hash bytea PRIMARY KEY,
    replace_by  date NOT NULL
);

-- No foreign key: its trigger would run a query per inserted row. Writers hold the lock of the
-- device row, and delete_device_readings replaces the cascade.
CREATE TABLE readings (
    device_id    uuid NOT NULL,
    at           timestamptz NOT NULL,
    temp_c       double precision,
    humidity_pct double precision,
    tvoc_ppb     integer,
    co2eq_ppm    integer,
    co_ppm       integer,
    PRIMARY KEY (device_id, at)
);

-- One row per device and UTC hour. For a measure without values, min and max are null.
CREATE TABLE hourly_rollups (
    device_id      uuid NOT NULL,
    hour           timestamptz NOT NULL,
    temp_min       double precision,
    temp_max       double precision,
    temp_sum       double precision NOT NULL DEFAULT 0,
    temp_count     integer NOT NULL DEFAULT 0,
    humidity_min   double precision,
    humidity_max   double precision,
    humidity_sum   double precision NOT NULL DEFAULT 0,
    humidity_count integer NOT NULL DEFAULT 0,
    tvoc_min       double precision,
    tvoc_max       double precision,
    tvoc_sum       double precision NOT NULL DEFAULT 0,
    tvoc_count     integer NOT NULL DEFAULT 0,
    co2eq_min      double precision,
    co2eq_max      double precision,
    co2eq_sum      double precision NOT NULL DEFAULT 0,
    co2eq_count    integer NOT NULL DEFAULT 0,
    co_min         double precision,
    co_max         double precision,
    co_sum         double precision NOT NULL DEFAULT 0,
    co_count       integer NOT NULL DEFAULT 0,
    PRIMARY KEY (device_id, hour)
) WITH (fillfactor = 70);

-- +goose StatementBegin
CREATE FUNCTION delete_device_readings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM readings WHERE device_id = OLD.id;
    DELETE FROM hourly_rollups WHERE device_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER delete_device_readings AFTER DELETE ON devices
    FOR EACH ROW EXECUTE FUNCTION delete_device_readings();

-- Columns named *_ts hold the time of the device, which orders its messages.
CREATE TABLE events (
    id                    uuid PRIMARY KEY,
    device_id             uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    -- A copy from the device. Without a foreign key, an alarm never waits for a lock on its home.
    home_id               uuid NOT NULL,
    type                  text NOT NULL,
    started_at            timestamptz NOT NULL,
    ended_at              timestamptz,
    -- When the Event became final. A hazard marked resolved has ended, but closes on its clear.
    closed_at             timestamptz,
    revision              integer NOT NULL DEFAULT 1,
    notification_sequence integer NOT NULL DEFAULT 0,
    last_alarm_ts         timestamptz,
    last_alarm_at         timestamptz,
    clear_ts              timestamptz,
    ended_by_removal      boolean NOT NULL DEFAULT false,
    co_ppm                integer,
    co_over_range         boolean NOT NULL DEFAULT false,
    co_ts                 timestamptz,
    peak_value            integer,
    silenced_at           timestamptz,
    silenced_until        timestamptz,
    silenced_by           uuid REFERENCES users ON DELETE SET NULL,
    silenced_locally      boolean NOT NULL DEFAULT false,
    -- The silencedLocally value of the newest alarm message.
    reports_local_silence boolean NOT NULL DEFAULT false,
    escalate_at           timestamptz,
    resolved_by           uuid REFERENCES users ON DELETE SET NULL,
    -- The unanswered command, if any.
    command_id            uuid,
    command_expires_at    timestamptz,
    -- The member who sent the latest command; for a test Event, the tester.
    commanded_by          uuid REFERENCES users ON DELETE SET NULL,
    test_result           text,
    clip_key              text,
    clip_duration_seconds integer
);

CREATE UNIQUE INDEX events_one_open_per_type ON events (device_id, type) WHERE closed_at IS NULL;
CREATE INDEX events_by_closure ON events (device_id, coalesce(closed_at, 'infinity'));
CREATE INDEX events_by_deadline ON events (least(command_expires_at, silenced_until, escalate_at))
    WHERE closed_at IS NULL;
CREATE INDEX events_by_home ON events (home_id, started_at, id);
CREATE INDEX events_by_silencer ON events (silenced_by) WHERE silenced_by IS NOT NULL;
CREATE INDEX events_by_resolver ON events (resolved_by) WHERE resolved_by IS NOT NULL;
CREATE INDEX events_by_commander ON events (commanded_by) WHERE commanded_by IS NOT NULL;

-- What an Event shows of its device.
CREATE VIEW event_sources AS
SELECT id AS device_id, serial, name, room, model, EXISTS (
    SELECT FROM events WHERE events.device_id = devices.id AND type = 'offline' AND closed_at IS NULL
) AS is_offline
FROM devices;

-- The `detected` entry of a timeline comes from its Event, and `notified` entries from deliveries.
CREATE TABLE timeline_entries (
    id               bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    event_id         uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    kind             text NOT NULL,
    at               timestamptz NOT NULL,
    user_id          uuid REFERENCES users ON DELETE SET NULL,
    at_home          boolean,
    silenced_locally boolean
);

CREATE INDEX timeline_entries_by_event ON timeline_entries (event_id);
CREATE INDEX timeline_entries_by_user ON timeline_entries (user_id) WHERE user_id IS NOT NULL;
CREATE UNIQUE INDEX timeline_entries_one_opened ON timeline_entries (event_id, user_id, at_home)
    WHERE kind = 'opened';

CREATE TABLE commands (
    id         uuid PRIMARY KEY,
    event_id   uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    type       text NOT NULL,
    expires_at timestamptz NOT NULL,
    -- Null until the device answers or the command expires.
    ok         boolean,
    reason     text
);

CREATE INDEX commands_by_event ON commands (event_id);

-- +goose Down
DROP VIEW event_sources;
DROP TABLE commands, timeline_entries, events, hourly_rollups, readings, device_lifetimes, devices;
DROP FUNCTION delete_device_readings;
