-- name: ListHourlyRollups :many
SELECT * FROM hourly_rollups WHERE device_id = @device_id AND hour >= @from_time AND hour < @to_time ORDER BY hour;

-- name: ListReadingBuckets :many
SELECT date_bin(make_interval(secs => @bucket_seconds::float8), at, 'epoch')::timestamptz AS bucket_start,
       coalesce(min(temp_c), 0)::float8 AS temp_min,
       coalesce(max(temp_c), 0)::float8 AS temp_max,
       coalesce(sum(temp_c), 0)::float8 AS temp_sum,
       count(temp_c)::integer AS temp_count,
       coalesce(min(humidity_pct), 0)::float8 AS humidity_min,
       coalesce(max(humidity_pct), 0)::float8 AS humidity_max,
       coalesce(sum(humidity_pct), 0)::float8 AS humidity_sum,
       count(humidity_pct)::integer AS humidity_count,
       coalesce(max(tvoc_ppb), 0)::float8 AS tvoc_max,
       count(tvoc_ppb)::integer AS tvoc_count,
       coalesce(max(co2eq_ppm), 0)::float8 AS co2eq_max,
       count(co2eq_ppm)::integer AS co2eq_count,
       coalesce(max(co_ppm), 0)::float8 AS co_max,
       count(co_ppm)::integer AS co_count
FROM readings
WHERE device_id = @device_id AND at >= @from_time AND at < @to_time
GROUP BY bucket_start
ORDER BY bucket_start;

-- name: GetCOPeak :one
-- An alarm message can carry a level that no reading has.
SELECT readings.co_ppm::integer AS co_ppm, readings.at FROM readings
WHERE readings.device_id = @device_id AND readings.at >= @from_time AND readings.co_ppm IS NOT NULL
UNION ALL
SELECT peak_value, started_at FROM events
WHERE events.device_id = @device_id AND coalesce(closed_at, 'infinity') >= @from_time
  AND type = 'co' AND peak_value IS NOT NULL
ORDER BY 1 DESC, 2 DESC
LIMIT 1;

-- name: GetTimezone :one
SELECT timezone FROM homes WHERE id = @home_id;

-- name: ListDeviceIDsAfter :many
SELECT id FROM devices WHERE id > @after_id ORDER BY id LIMIT @page_size::integer;

-- name: ListHomeDeviceIDs :many
SELECT id FROM devices WHERE home_id = @home_id;

-- name: DeleteReadingsBefore :exec
DELETE FROM readings WHERE device_id = ANY(@device_ids::uuid[]) AND at < @before_time;

-- name: DeleteRollupsBefore :exec
DELETE FROM hourly_rollups WHERE device_id = ANY(@device_ids::uuid[]) AND hour < @before_time;
