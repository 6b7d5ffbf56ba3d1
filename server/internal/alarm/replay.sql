-- name: ListDevicesToReplay :many
SELECT id, serial, replay_from, last_seen_at FROM devices WHERE replay_from IS NOT NULL AND removed_at IS NULL;

-- name: GetReplayStart :one
-- An episode that was in progress at the given time is replayed from its start.
SELECT least(min(started_at), @since::timestamptz)::timestamptz FROM events
WHERE device_id = @device_id AND type IN ('iaqPoor', 'coElevated') AND coalesce(ended_at, 'infinity') >= @since::timestamptz;

-- name: ListEventsSince :many
SELECT * FROM events WHERE device_id = @device_id AND coalesce(ended_at, 'infinity') >= @since::timestamptz ORDER BY started_at;

-- name: ListReadingsSince :many
SELECT at, tvoc_ppb, co_ppm FROM readings WHERE device_id = @device_id AND at >= @since ORDER BY at;
