package device

import (
	"context"
	"time"

	"github.com/google/uuid"

	"larum.app/server/internal/airquality"
	"larum.app/server/internal/episode"
	"larum.app/server/internal/postgres"
)

// These statements take one array per column. They are not generated, because sqlc's array
// parameters cannot hold the nulls of missing measurements.

// Only rows that were inserted reach the rollups, so a repeated reading is counted once.
const insertReadingsSQL = `
WITH inserted AS (
    INSERT INTO readings (device_id, at, temp_c, humidity_pct, tvoc_ppb, co2eq_ppm, co_ppm)
    SELECT * FROM unnest($1::uuid[], $2::timestamptz[], $3::float8[], $4::float8[], $5::int[], $6::int[], $7::int[])
    ON CONFLICT DO NOTHING
    RETURNING *
)
INSERT INTO hourly_rollups AS stored
SELECT device_id, date_bin('1 hour', at, 'epoch'),
    min(temp_c), max(temp_c), coalesce(sum(temp_c), 0), count(temp_c),
    min(humidity_pct), max(humidity_pct), coalesce(sum(humidity_pct), 0), count(humidity_pct),
    min(tvoc_ppb), max(tvoc_ppb), coalesce(sum(tvoc_ppb), 0), count(tvoc_ppb),
    min(co2eq_ppm), max(co2eq_ppm), coalesce(sum(co2eq_ppm), 0), count(co2eq_ppm),
    min(co_ppm), max(co_ppm), coalesce(sum(co_ppm), 0), count(co_ppm)
FROM inserted GROUP BY 1, 2
ON CONFLICT (device_id, hour) DO UPDATE SET
    temp_min = least(stored.temp_min, excluded.temp_min),
    temp_max = greatest(stored.temp_max, excluded.temp_max),
    temp_sum = stored.temp_sum + excluded.temp_sum,
    temp_count = stored.temp_count + excluded.temp_count,
    humidity_min = least(stored.humidity_min, excluded.humidity_min),
    humidity_max = greatest(stored.humidity_max, excluded.humidity_max),
    humidity_sum = stored.humidity_sum + excluded.humidity_sum,
    humidity_count = stored.humidity_count + excluded.humidity_count,
    tvoc_min = least(stored.tvoc_min, excluded.tvoc_min),
    tvoc_max = greatest(stored.tvoc_max, excluded.tvoc_max),
    tvoc_sum = stored.tvoc_sum + excluded.tvoc_sum,
    tvoc_count = stored.tvoc_count + excluded.tvoc_count,
    co2eq_min = least(stored.co2eq_min, excluded.co2eq_min),
    co2eq_max = greatest(stored.co2eq_max, excluded.co2eq_max),
    co2eq_sum = stored.co2eq_sum + excluded.co2eq_sum,
    co2eq_count = stored.co2eq_count + excluded.co2eq_count,
    co_min = least(stored.co_min, excluded.co_min),
    co_max = greatest(stored.co_max, excluded.co_max),
    co_sum = stored.co_sum + excluded.co_sum,
    co_count = stored.co_count + excluded.co_count`

const updateCheckInsSQL = `
UPDATE devices SET
    reading_at = latest.reading_at, temp_c = latest.temp_c, humidity_pct = latest.humidity_pct,
    tvoc_ppb = latest.tvoc_ppb, co2eq_ppm = latest.co2eq_ppm, co_ppm = latest.co_ppm,
    tvoc_streak = latest.tvoc_streak, co_streak = latest.co_streak, last_seen_at = $10
FROM unnest(
    $1::uuid[], $2::timestamptz[], $3::float8[], $4::float8[], $5::int[], $6::int[], $7::int[], $8::jsonb[], $9::jsonb[]
) AS latest (id, reading_at, temp_c, humidity_pct, tvoc_ppb, co2eq_ppm, co_ppm, tvoc_streak, co_streak)
WHERE devices.id = latest.id`

// Reading is one set of measurements of a device.
type Reading struct {
	airquality.Measurements

	DeviceID uuid.UUID
	At       time.Time
}

// InsertReadings stores the readings that are new and adds them to the hourly rollups.
func InsertReadings(ctx context.Context, db postgres.DB, readings []Reading) error {
	if len(readings) == 0 {
		return nil
	}
	columns := newReadingColumns(len(readings))
	for index := range readings {
		reading := &readings[index]
		columns.setRow(index, reading.DeviceID, &reading.At, reading.Measurements)
	}
	_, err := db.Exec(ctx, insertReadingsSQL,
		columns.deviceID, columns.at, columns.tempC, columns.humidityPct, columns.tvocPpb, columns.co2eqPpm, columns.coPpm)
	return err
}

// UpdateCheckIns writes the check-in time, the newest reading and the streaks of devices.
func UpdateCheckIns(ctx context.Context, db postgres.DB, devices []*Facts, seenAt time.Time) error {
	if len(devices) == 0 {
		return nil
	}
	columns := newReadingColumns(len(devices))
	tvocStreaks, coStreaks := make([]*episode.Streak, len(devices)), make([]*episode.Streak, len(devices))
	for index, facts := range devices {
		columns.setRow(index, facts.ID, facts.ReadingAt, facts.getMeasurements())
		tvocStreaks[index], coStreaks[index] = facts.TvocStreak, facts.CoStreak
	}
	_, err := db.Exec(ctx, updateCheckInsSQL,
		columns.deviceID, columns.at, columns.tempC, columns.humidityPct, columns.tvocPpb, columns.co2eqPpm, columns.coPpm,
		tvocStreaks, coStreaks, seenAt)
	return err
}

type readingColumns struct {
	deviceID                 []uuid.UUID
	at                       []*time.Time
	tempC, humidityPct       []*float64
	tvocPpb, co2eqPpm, coPpm []*int
}

func newReadingColumns(rowCount int) readingColumns {
	return readingColumns{
		deviceID: make([]uuid.UUID, rowCount), at: make([]*time.Time, rowCount),
		tempC: make([]*float64, rowCount), humidityPct: make([]*float64, rowCount),
		tvocPpb: make([]*int, rowCount), co2eqPpm: make([]*int, rowCount), coPpm: make([]*int, rowCount),
	}
}

func (c *readingColumns) setRow(index int, deviceID uuid.UUID, at *time.Time, measurements airquality.Measurements) {
	c.deviceID[index], c.at[index] = deviceID, at
	c.tempC[index], c.humidityPct[index] = measurements.TempC, measurements.HumidityPct
	c.tvocPpb[index], c.co2eqPpm[index], c.coPpm[index] = measurements.TvocPpb, measurements.Co2EqPpm, measurements.CoPpm
}
