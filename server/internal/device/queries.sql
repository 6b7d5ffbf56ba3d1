-- name: LockDevices :many
-- The fixed order prevents deadlocks between transactions that lock several devices.
SELECT * FROM devices WHERE serial = ANY (@serials::text[]) AND removed_at IS NULL
ORDER BY serial FOR NO KEY UPDATE;

-- name: ListRecentEvents :many
SELECT events.* FROM devices JOIN events ON events.device_id = devices.id
WHERE devices.serial = ANY (@serials::text[]) AND devices.removed_at IS NULL
    AND coalesce(events.closed_at, 'infinity') >= @closed_since::timestamptz;

-- name: ListUnclosedEvents :many
SELECT * FROM events WHERE device_id = ANY (@device_ids::uuid[]) AND closed_at IS NULL;

-- name: ListHomeDevices :many
SELECT * FROM devices WHERE home_id = @home_id AND removed_at IS NULL ORDER BY created_at, id;

-- name: GetMemberDevice :one
SELECT devices.* FROM devices JOIN memberships ON memberships.home_id = devices.home_id
WHERE devices.id = @id AND devices.removed_at IS NULL AND memberships.user_id = @user_id::uuid;

-- name: IsSerialTaken :one
-- An unfinished pairing reserves its serial against other homes until it expires.
SELECT EXISTS (
    SELECT FROM devices WHERE serial = @serial AND removed_at IS NULL
        AND (pairing_expires_at IS NULL OR (home_id <> @home_id AND pairing_expires_at > @now::timestamptz))
);

-- name: CountOtherDevices :one
SELECT count(*) FROM devices WHERE home_id = @home_id AND removed_at IS NULL AND serial <> @serial;

-- name: LockHome :one
SELECT timezone FROM homes WHERE id = @id FOR NO KEY UPDATE;

-- name: UpsertPairingDevice :one
-- Returns no row if the serial is taken.
INSERT INTO devices (
    id, home_id, serial, model, name, room, created_at, installed_at, pairing_token_hash, pairing_expires_at, replace_by
) VALUES (
    @id, @home_id, @serial, @model, @name, @room, @created_at, @installed_at, @pairing_token_hash, @pairing_expires_at,
    coalesce((SELECT replace_by FROM device_lifetimes WHERE serial_hash = @serial_hash), @replace_by::date)
) ON CONFLICT (serial) WHERE removed_at IS NULL DO UPDATE
SET home_id = excluded.home_id, model = excluded.model, name = excluded.name, room = excluded.room,
    created_at = excluded.created_at, installed_at = excluded.installed_at, replace_by = excluded.replace_by,
    pairing_token_hash = excluded.pairing_token_hash, pairing_expires_at = excluded.pairing_expires_at
WHERE devices.pairing_expires_at <= excluded.created_at
    OR (devices.pairing_expires_at IS NOT NULL AND devices.home_id = excluded.home_id)
RETURNING *;

-- name: InsertDeviceLifetime :exec
INSERT INTO device_lifetimes (serial_hash, replace_by) VALUES (@serial_hash, @replace_by) ON CONFLICT DO NOTHING;

-- name: UpdateDeviceDetails :exec
UPDATE devices
SET name = @name, room = @room, replacement_notice_stage = @replacement_notice_stage,
    pairing_token_hash = @pairing_token_hash, pairing_expires_at = @pairing_expires_at, removed_at = @removed_at,
    firmware = @firmware, battery_pct = @battery_pct, on_mains_power = @on_mains_power, rssi = @rssi, faults = @faults,
    last_test_result = @last_test_result, last_test_at = @last_test_at, replay_from = @replay_from
WHERE id = @id;

-- name: DeleteExpiredPairings :many
-- Skipping locked rows prevents a deadlock with LockDevices. The next run deletes them.
DELETE FROM devices WHERE id IN (
    SELECT expired.id FROM devices AS expired WHERE expired.pairing_expires_at <= @now::timestamptz FOR UPDATE SKIP LOCKED
) RETURNING home_id;

-- name: DeleteRemovedDeviceReadings :exec
WITH removed AS (
    UPDATE devices
    SET reading_at = NULL, temp_c = NULL, humidity_pct = NULL, tvoc_ppb = NULL, co2eq_ppm = NULL, co_ppm = NULL,
        tvoc_streak = NULL, co_streak = NULL, last_seen_at = NULL
    WHERE removed_at <= @removed_before::timestamptz AND last_seen_at IS NOT NULL
    RETURNING id
), deleted_rollups AS (
    DELETE FROM hourly_rollups WHERE hourly_rollups.device_id IN (SELECT id FROM removed)
)
DELETE FROM readings WHERE readings.device_id IN (SELECT id FROM removed);

-- name: GetLastCheckupTime :one
SELECT last_checkup_at FROM homes WHERE id = @id;
