-- name: ListReadingsAfter :many
SELECT * FROM readings WHERE device_id = @device_id AND at > @after_time ORDER BY at LIMIT @page_size::integer;

-- name: ListEventsAfter :many
SELECT events.id, events.type, events.started_at, events.ended_at, events.silenced_at, events.peak_value,
       events.test_result, devices.name AS device_name, devices.room, devices.serial
FROM events
JOIN devices ON devices.id = events.device_id
WHERE events.home_id = @home_id AND (events.started_at, events.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY events.started_at, events.id
LIMIT @page_size::integer;
