package sample

import (
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/device"
	"larum.app/server/internal/postgres"
)

const (
	// The 24-hour chart draws raw readings. Older ones only feed hourly rollups, so they are sparser.
	recentPeriod   = 25 * time.Hour
	recentInterval = 2 * time.Minute
	olderInterval  = 15 * time.Minute
)

// Series describes the readings to generate for one device.
type Series struct {
	Start, End time.Time
	// FixedMeasurements replace the values of the modelled environment.
	FixedMeasurements Measurements
}

// ReplaceReadings deletes the readings from the hour of series.Start on, and stores series instead.
func (s *Store) ReplaceReadings(ctx context.Context, serial string, series Series) error {
	series.Start = series.Start.Truncate(time.Hour)
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := deleteReadings(ctx, tx, serial, series.Start); err != nil {
			return err
		}
		return s.insertSeries(ctx, tx, serial, series)
	})
}

// DeleteReadings makes the server accept back-dated readings from since on as current ones.
// The rollup of an hour that started before since keeps the deleted values.
func (s *Store) DeleteReadings(ctx context.Context, serial string, since time.Time) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error { return deleteReadings(ctx, tx, serial, since) })
}

// FillReadingGaps generates the readings that each paired device would have sent since its latest one.
func (s *Store) FillReadingGaps(ctx context.Context) error {
	now := s.Clock.Now()
	rows, err := s.Pool.Query(ctx,
		"UPDATE devices SET last_seen_at = $1 WHERE "+isSimulatedCondition+" RETURNING serial, greatest(reading_at, $2)",
		now, now.AddDate(0, 0, -s.Data.History.DayCount))
	if err != nil {
		return fmt.Errorf("list reading gaps: %w", err)
	}
	gaps, err := pgx.CollectRows(rows, pgx.RowToStructByPos[struct {
		Serial string
		Start  time.Time
	}])
	if err != nil {
		return fmt.Errorf("read reading gaps: %w", err)
	}
	for _, gap := range gaps {
		if err := s.insertSeries(ctx, s.Pool, gap.Serial, Series{Start: gap.Start.Add(time.Second), End: now}); err != nil {
			return err
		}
	}
	return nil
}

func deleteReadings(ctx context.Context, tx pgx.Tx, serial string, since time.Time) error {
	var deviceID uuid.UUID
	err := tx.QueryRow(ctx, `
		UPDATE devices SET reading_at = NULL, tvoc_streak = NULL, co_streak = NULL
		WHERE serial = $1 AND removed_at IS NULL RETURNING id`, serial).Scan(&deviceID)
	if err != nil {
		return fmt.Errorf("reset latest reading of device %s: %w", serial, err)
	}
	_, err = tx.Exec(ctx, `
		WITH deleted AS (DELETE FROM readings WHERE device_id = $1 AND at >= $2)
		DELETE FROM hourly_rollups WHERE device_id = $1 AND hour >= $2`, deviceID, since)
	if err != nil {
		return fmt.Errorf("delete readings of device %s: %w", serial, err)
	}
	return nil
}

func (s *Store) insertSeries(ctx context.Context, db postgres.DB, serial string, series Series) error {
	var deviceID uuid.UUID
	var timezone string
	identity := api.DeviceIdentity{Serial: serial}
	err := db.QueryRow(ctx, `
		SELECT devices.id, model, timezone FROM devices JOIN homes ON homes.id = home_id
		WHERE serial = $1 AND removed_at IS NULL`, serial).Scan(&deviceID, &identity.Model, &timezone)
	if err != nil {
		return fmt.Errorf("get device %s: %w", serial, err)
	}
	sensor, err := s.Data.newSensor(identity, timezone, s.SeededAt)
	if err != nil {
		return err
	}
	readings := generateReadings(deviceID, sensor, series)
	if len(readings) == 0 {
		return nil
	}
	if err := device.InsertReadings(ctx, db, readings); err != nil {
		return fmt.Errorf("insert readings of device %s: %w", serial, err)
	}
	_, err = db.Exec(ctx, `
		UPDATE devices SET (reading_at, temp_c, humidity_pct, tvoc_ppb, co2eq_ppm, co_ppm) = (
			SELECT at, temp_c, humidity_pct, tvoc_ppb, co2eq_ppm, co_ppm FROM readings
			WHERE device_id = $1 ORDER BY at DESC LIMIT 1)
		WHERE id = $1`, deviceID)
	if err != nil {
		return fmt.Errorf("update latest reading of device %s: %w", serial, err)
	}
	return nil
}

// generateReadings returns the readings of series, newest first.
func generateReadings(deviceID uuid.UUID, sensor sensor, series Series) []device.Reading {
	var readings []device.Reading
	interval := recentInterval
	for at := series.End; !at.Before(series.Start); at = at.Add(-interval) {
		if series.End.Sub(at) > recentPeriod {
			interval = olderInterval
		}
		if measurements := sensor.readMeasurements(at); measurements != nil {
			maps.Copy(measurements, series.FixedMeasurements)
			readings = append(readings, device.Reading{DeviceID: deviceID, At: at, Measurements: measurements.sanitizeValues()})
		}
	}
	return readings
}

func (m Measurements) sanitizeValues() airquality.Measurements {
	values := map[api.Measure]*float64{}
	for measure, value := range m {
		values[measure] = &value
	}
	return airquality.Sanitize(airquality.RawMeasurements{
		TempC: values[api.MeasureTempC], HumidityPct: values[api.MeasureHumidityPct],
		TvocPpb: values[api.MeasureTvocPpb], Co2EqPpm: values[api.MeasureCo2EqPpm], CoPpm: values[api.MeasureCoPpm],
	})
}
