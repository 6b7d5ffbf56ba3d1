-- name: GetMemberEvent :one
SELECT sqlc.embed(events), sqlc.embed(event_sources) FROM events
JOIN event_sources USING (device_id)
JOIN memberships ON memberships.home_id = events.home_id
WHERE events.id = @id AND memberships.user_id = @user_id::uuid;

-- name: ListOpenAlarms :many
SELECT sqlc.embed(events), sqlc.embed(event_sources) FROM memberships
JOIN devices ON devices.home_id = memberships.home_id
JOIN events ON events.device_id = devices.id
JOIN event_sources ON event_sources.device_id = events.device_id
WHERE memberships.user_id = @user_id::uuid
    AND events.closed_at IS NULL AND events.ended_at IS NULL AND events.type IN ('smoke', 'co', 'leak', 'freeze')
ORDER BY events.silenced_until IS NOT NULL, array_position(ARRAY['smoke', 'co', 'leak', 'freeze'], events.type), events.id;

-- name: ListEvents :many
-- The subquery selects the page first, so that only its rows are joined.
SELECT sqlc.embed(events), sqlc.embed(event_sources), (
    SELECT count(contact_id) FROM deliveries WHERE deliveries.event_id = events.id AND status = 'sent'
)::integer AS notified_contact_count
FROM events JOIN event_sources USING (device_id)
WHERE events.id = ANY (ARRAY(
    SELECT page.id FROM events AS page
    WHERE page.home_id = @home_id
        AND (page.started_at, page.id) < (@before_started_at::timestamptz, @before_id::uuid)
        AND (sqlc.narg(device_id)::uuid IS NULL OR page.device_id = sqlc.narg(device_id))
        AND (sqlc.narg(type)::text IS NULL OR page.type = sqlc.narg(type))
    ORDER BY page.started_at DESC, page.id DESC
    LIMIT @max_count::integer
))
ORDER BY events.started_at DESC, events.id DESC;

-- name: ListTimelineEntries :many
SELECT timeline_entries.*, users.display_name FROM timeline_entries
LEFT JOIN users ON users.id = timeline_entries.user_id
WHERE event_id = @event_id
ORDER BY timeline_entries.id;

-- name: ListEventDeliveries :many
SELECT deliveries.created_at, channel, status, reason, user_id, users.display_name, contact_name FROM deliveries
LEFT JOIN users ON users.id = deliveries.user_id
WHERE event_id = @event_id::uuid
ORDER BY sequence, fallback_for IS NOT NULL, deliveries.id;
