-- name: InsertEvent :exec
INSERT INTO events (
    id, device_id, home_id, type, started_at, ended_at, closed_at, revision, notification_sequence, last_alarm_ts,
    last_alarm_at, clear_ts, ended_by_removal, co_ppm, co_over_range, co_ts, peak_value, silenced_at, silenced_until,
    silenced_by, silenced_locally, reports_local_silence, escalate_at, resolved_by, command_id, command_expires_at,
    commanded_by, test_result, clip_key, clip_duration_seconds
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15,
    $16, $17, $18, $19, $20, $21, $22, $23, $24, $25, $26, $27, $28, $29, $30
);

-- name: UpdateEvent :exec
UPDATE events
SET device_id = $2, home_id = $3, type = $4, started_at = $5, ended_at = $6, closed_at = $7, revision = $8,
    notification_sequence = $9, last_alarm_ts = $10, last_alarm_at = $11, clear_ts = $12, ended_by_removal = $13,
    co_ppm = $14, co_over_range = $15, co_ts = $16, peak_value = $17, silenced_at = $18, silenced_until = $19,
    silenced_by = $20, silenced_locally = $21, reports_local_silence = $22, escalate_at = $23, resolved_by = $24,
    command_id = $25, command_expires_at = $26, commanded_by = $27, test_result = $28, clip_key = $29,
    clip_duration_seconds = $30
WHERE id = $1;

-- name: InsertTimelineEntry :exec
INSERT INTO timeline_entries (event_id, kind, at, user_id, at_home, silenced_locally)
VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING;

-- name: UpsertCommand :exec
INSERT INTO commands (id, event_id, type, expires_at, ok, reason) VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (id) DO UPDATE SET ok = excluded.ok, reason = excluded.reason;

-- name: GetMemberCommand :one
SELECT commands.* FROM commands
JOIN events ON events.id = commands.event_id
JOIN memberships ON memberships.home_id = events.home_id
WHERE commands.id = @id AND memberships.user_id = @user_id::uuid;

-- name: ListPendingCommands :many
SELECT events.command_id, events.command_expires_at, events.type
FROM devices JOIN events ON events.device_id = devices.id
WHERE devices.serial = @serial AND devices.removed_at IS NULL
    AND events.closed_at IS NULL AND events.command_expires_at > @now::timestamptz
ORDER BY events.command_expires_at;

-- name: DeleteOldCommands :exec
DELETE FROM commands WHERE expires_at < @before;

-- name: CompleteCheckup :execrows
UPDATE homes SET last_checkup_at = @now::timestamptz
WHERE homes.id = @home_id AND EXISTS (
    SELECT FROM events WHERE events.home_id = @home_id AND type = 'test' AND ended_at >= @ended_since::timestamptz
);

-- The sweep queries return the serials of one home per row.

-- name: ListSerialsWithDeadline :many
SELECT array_agg(devices.serial)::text[] FROM events JOIN devices ON devices.id = events.device_id
WHERE events.closed_at IS NULL AND least(command_expires_at, silenced_until, escalate_at) <= @now::timestamptz
GROUP BY devices.home_id;

-- name: ListSilentSerials :many
SELECT array_agg(serial)::text[] FROM devices
WHERE removed_at IS NULL AND last_seen_at <= @seen_before::timestamptz AND model <> 'camera' AND NOT EXISTS (
    SELECT FROM events WHERE events.device_id = devices.id AND type = 'offline' AND closed_at IS NULL
)
GROUP BY home_id;

-- name: ListSerialsToReplace :many
SELECT array_agg(serial)::text[] FROM devices
WHERE removed_at IS NULL AND pairing_expires_at IS NULL AND replace_by <= @horizon::date AND replacement_notice_stage < 2
GROUP BY home_id;
