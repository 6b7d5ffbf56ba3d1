-- name: InsertDelivery :exec
INSERT INTO deliveries (
    id, channel, urgency, event_id, home_id, sequence, reason, user_id, contact_id, contact_name, phone, email,
    title, body, push_data, has_email_fallback, fallback_for, created_at, due_at
) VALUES (
    @id, @channel, @urgency, @event_id, @home_id, @sequence, @reason, @user_id, @contact_id, @contact_name, @phone, @email,
    @title, @body, @push_data, @has_email_fallback, @fallback_for, @created_at, @created_at
) ON CONFLICT DO NOTHING;

-- name: LeaseDeliveries :many
UPDATE deliveries SET attempt_count = attempt_count + 1, due_at = @lease_expires_at
WHERE id = ANY (ARRAY(
    SELECT due.id FROM deliveries AS due
    WHERE due.status = 'pending' AND due.channel = @channel AND due.due_at <= @now
    ORDER BY due.urgency, due.due_at
    LIMIT @max_count::integer
    FOR UPDATE SKIP LOCKED
))
RETURNING *;

-- name: RescheduleDelivery :exec
UPDATE deliveries SET due_at = @due_at, reached_token_ids = @reached_token_ids
WHERE id = @id AND attempt_count = @attempt_count;

-- name: FinishDelivery :exec
UPDATE deliveries SET status = @status, phone = NULL, email = NULL, title = '', body = '', push_data = NULL
WHERE id = @id AND status = 'pending';

-- name: DeleteOldDeliveries :exec
-- A delivery with an Event is part of its timeline and lives as long as the Event.
DELETE FROM deliveries WHERE event_id IS NULL AND created_at < @before;

-- name: ListUserAddresses :many
-- Returns no row if the user has left the home of the Event since the delivery was queued.
SELECT users.email, push_tokens.id AS token_id, coalesce(push_tokens.token, '') AS token,
    coalesce(push_tokens.platform, '')::text AS platform, coalesce(push_tokens.is_blocked, false) AS is_blocked
FROM users
LEFT JOIN sessions ON sessions.user_id = users.id
LEFT JOIN push_tokens ON push_tokens.session_id = sessions.id
WHERE users.id = @user_id AND (sqlc.narg(event_id)::uuid IS NULL OR EXISTS (
    SELECT FROM events JOIN memberships USING (home_id)
    WHERE events.id = sqlc.narg(event_id) AND memberships.user_id = @user_id
));

-- name: LockSession :exec
SELECT FROM sessions WHERE id = @id FOR NO KEY UPDATE;

-- name: DeleteConflictingPushTokens :exec
DELETE FROM push_tokens WHERE (session_id = @session_id OR token = @token)
    AND NOT (session_id = @session_id AND token = @token);

-- name: UpsertPushToken :exec
INSERT INTO push_tokens (id, session_id, token, platform, is_blocked)
VALUES (gen_random_uuid(), @session_id, @token, @platform, @is_blocked)
ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id, platform = excluded.platform, is_blocked = excluded.is_blocked;

-- name: DeletePushToken :exec
DELETE FROM push_tokens WHERE id = @id;

-- name: HasPushToken :one
SELECT EXISTS (SELECT FROM push_tokens WHERE session_id = @session_id);

-- name: GetPreferences :one
SELECT air_quality, device_health, reports FROM notification_preferences WHERE user_id = @user_id;

-- name: UpsertPreferences :exec
INSERT INTO notification_preferences (user_id, air_quality, device_health, reports)
VALUES (@user_id, @air_quality, @device_health, @reports)
ON CONFLICT (user_id) DO UPDATE
SET air_quality = excluded.air_quality, device_health = excluded.device_health, reports = excluded.reports;

-- name: ListReportRecipients :many
SELECT memberships.user_id, homes.name AS home_name
FROM homes
JOIN memberships ON memberships.home_id = homes.id
LEFT JOIN notification_preferences AS preferences ON preferences.user_id = memberships.user_id
WHERE homes.id = @home_id AND memberships.user_id = ANY (@user_ids::uuid[]) AND preferences.reports IS NOT false;

-- name: GetTestAlert :one
SELECT channel, status FROM deliveries
WHERE user_id = @user_id AND (id = @id OR fallback_for = @id)
ORDER BY fallback_for NULLS LAST
LIMIT 1;

-- name: ListOldestPendingDeliveries :many
SELECT channel, min(created_at)::timestamptz AS created_at FROM deliveries WHERE status = 'pending' GROUP BY channel;
