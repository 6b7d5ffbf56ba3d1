-- name: ListHomesAfter :many
-- latest_week_start is the zero time of Go for a home without a report.
SELECT id, timezone,
       coalesce((SELECT max(week_start) FROM weekly_reports WHERE home_id = homes.id), '0001-01-01')::date
           AS latest_week_start
FROM homes
WHERE homes.id > @after_id
  AND EXISTS (SELECT FROM devices WHERE home_id = homes.id AND model = ANY(@models::text[]) AND removed_at IS NULL)
ORDER BY id
LIMIT @page_size::integer;

-- name: ListMonitors :many
SELECT id, room,
       (SELECT min(hour) FROM hourly_rollups WHERE device_id = devices.id)::timestamptz AS first_hour,
       (SELECT max(hour) FROM hourly_rollups WHERE device_id = devices.id AND hour < @to_time::timestamptz)::timestamptz
           AS last_hour
FROM devices
WHERE home_id = @home_id AND model = ANY(@models::text[]) AND removed_at IS NULL
  AND EXISTS (SELECT FROM hourly_rollups WHERE device_id = devices.id AND hour < @to_time::timestamptz)
ORDER BY created_at, id;

-- name: StoreReport :exec
INSERT INTO weekly_reports (home_id, week_start, band, metrics, days, observations, generated_at)
VALUES (@home_id, @week_start, @band, @metrics, @days, @observations, @generated_at)
ON CONFLICT (home_id, week_start) DO UPDATE
SET band = excluded.band, metrics = excluded.metrics, days = excluded.days,
    observations = excluded.observations, generated_at = excluded.generated_at;

-- name: ListReports :many
SELECT * FROM weekly_reports
WHERE home_id = @home_id AND week_start <= coalesce(sqlc.narg(max_week_start)::date, 'infinity')
ORDER BY week_start DESC
LIMIT @row_count::integer;
