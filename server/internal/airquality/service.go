package airquality

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"larum.app/server/api"
	"larum.app/server/internal/airquality/airqualitydb"
	"larum.app/server/internal/apperror"
)

// Service reads the air history of a device. The caller has already checked access to that device.
type Service struct {
	queries *airqualitydb.Queries
	clock   clockwork.Clock
}

// NewService returns a service.
func NewService(pool *pgxpool.Pool, clock clockwork.Clock) *Service {
	return &Service{queries: airqualitydb.New(pool), clock: clock}
}

// GetScales returns the limits of every band.
func GetScales() api.AirScales {
	return api.AirScales{
		TvocPpb: tvocLimits, Co2EqPpm: co2eqLimits, CoPpm: coLimits,
		MoldRisk: moldLimits, DampHumidityPct: dampHumidityPct,
		ComfortTempC: comfortTempC, ComfortHumidityPct: comfortHumidityPct,
	}
}

// GetSummary returns the ranges of the current local day and the CO peak of the last 24 hours.
func (s *Service) GetSummary(ctx context.Context, device api.Device) (api.AirSummary, error) {
	now, err := s.getLocalTime(ctx, device.HomeID)
	if err != nil {
		return api.AirSummary{}, err
	}
	midnight := time.Date(now.Year(), now.Month(), now.Day(), 0, 0, 0, 0, now.Location())
	buckets, err := s.listReadingBuckets(ctx, device.ID, midnight, now)
	if err != nil {
		return api.AirSummary{}, err
	}
	var tempC, humidityPct Aggregate
	for _, bucket := range buckets {
		tempC, humidityPct = tempC.Merge(bucket.TempC), humidityPct.Merge(bucket.HumidityPct)
	}
	summary := api.AirSummary{TempC: getRange(tempC), HumidityPct: getRange(humidityPct)}

	peak, err := s.queries.GetCOPeak(ctx, airqualitydb.GetCOPeakParams{DeviceID: device.ID, FromTime: now.Add(-day)})
	if errors.Is(err, pgx.ErrNoRows) {
		return summary, nil
	}
	if err != nil {
		return api.AirSummary{}, fmt.Errorf("get CO peak of device %s: %w", device.ID, err)
	}
	summary.CoPeak = &api.CoPeak{CoPpm: peak.CoPpm, Band: GetCOBand(peak.CoPpm), At: peak.At}
	return summary, nil
}

// GetAnalysis returns the mold risk and, if the latest reading is current, the thermal comfort.
func (s *Service) GetAnalysis(ctx context.Context, device api.Device) (api.AirAnalysis, error) {
	now, err := s.getLocalTime(ctx, device.HomeID)
	if err != nil {
		return api.AirAnalysis{}, err
	}
	end := getBucketEnd(now, time.Hour)
	rollups, err := s.ListHourlyRollups(ctx, device.ID, end.Add(-MoldWindowDuration-moldTrendOffset), end)
	if err != nil {
		return api.AirAnalysis{}, err
	}
	analysis := analyzeMold(rollups, end)
	reading := device.LatestReading
	if reading != nil && reading.TempC != nil && reading.HumidityPct != nil && !now.After(reading.StaleAt) {
		analysis.ThermalComfort = new(AssessComfort(*reading.TempC, *reading.HumidityPct))
	}
	return analysis, nil
}

func (s *Service) getLocalTime(ctx context.Context, homeID uuid.UUID) (time.Time, error) {
	timezone, err := s.queries.GetTimezone(ctx, homeID)
	if errors.Is(err, pgx.ErrNoRows) {
		return time.Time{}, apperror.NewNotFound("home")
	}
	if err != nil {
		return time.Time{}, fmt.Errorf("get time zone of home %s: %w", homeID, err)
	}
	location, err := time.LoadLocation(timezone)
	if err != nil {
		return time.Time{}, fmt.Errorf("load time zone of home %s: %w", homeID, err)
	}
	return s.clock.Now().In(location), nil
}

func getRange(aggregate Aggregate) *api.Range {
	if aggregate.Count == 0 {
		return nil
	}
	return &api.Range{Min: aggregate.Min, Max: aggregate.Max}
}
