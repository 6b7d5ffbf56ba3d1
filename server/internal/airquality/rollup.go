package airquality

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"larum.app/server/internal/airquality/airqualitydb"
)

// Aggregate summarizes a set of values. The zero value is the empty set.
type Aggregate struct {
	Min, Max, Sum float64
	Count         int
}

// NewAggregate returns the aggregate of one value.
func NewAggregate(value float64) Aggregate {
	return Aggregate{Min: value, Max: value, Sum: value, Count: 1}
}

// Merge returns the aggregate of the values of a and of other.
func (a Aggregate) Merge(other Aggregate) Aggregate {
	switch {
	case a.Count == 0:
		return other
	case other.Count == 0:
		return a
	default:
		return Aggregate{
			Min: min(a.Min, other.Min), Max: max(a.Max, other.Max), Sum: a.Sum + other.Sum, Count: a.Count + other.Count,
		}
	}
}

// GetMean returns the mean of a non-empty aggregate. Rounding keeps the floating-point error of Sum
// from moving a mean across a limit.
func (a Aggregate) GetMean() float64 {
	return RoundToHundredths(a.Sum / float64(a.Count))
}

// RoundToHundredths rounds value to two decimal places.
func RoundToHundredths(value float64) float64 {
	return math.Round(value*100) / 100
}

// CalculatePct returns count as a percentage of a positive totalCount, rounded to the nearest integer.
func CalculatePct(count, totalCount int) int {
	return int(math.Round(100 * float64(count) / float64(totalCount)))
}

// Rollup summarizes the readings of one device in the interval that begins at Start.
type Rollup struct {
	Start                                        time.Time
	TempC, HumidityPct, TvocPpb, Co2EqPpm, CoPpm Aggregate
}

// HasClimate reports whether r has both temperature and humidity, which mold risk and comfort need.
func (r Rollup) HasClimate() bool {
	return r.TempC.Count > 0 && r.HumidityPct.Count > 0
}

// ListHourlyRollups returns the hours with readings that start in [from, to), oldest first.
func (s *Service) ListHourlyRollups(ctx context.Context, deviceID uuid.UUID, from, to time.Time) ([]Rollup, error) {
	rows, err := s.queries.ListHourlyRollups(ctx,
		airqualitydb.ListHourlyRollupsParams{DeviceID: deviceID, FromTime: from, ToTime: to})
	if err != nil {
		return nil, fmt.Errorf("list rollups of device %s: %w", deviceID, err)
	}
	rollups := make([]Rollup, len(rows))
	for index, row := range rows {
		rollups[index] = Rollup{
			Start:       row.Hour,
			TempC:       convertAggregate(row.TempMin, row.TempMax, row.TempSum, row.TempCount),
			HumidityPct: convertAggregate(row.HumidityMin, row.HumidityMax, row.HumiditySum, row.HumidityCount),
			TvocPpb:     convertAggregate(row.TvocMin, row.TvocMax, row.TvocSum, row.TvocCount),
			Co2EqPpm:    convertAggregate(row.Co2eqMin, row.Co2eqMax, row.Co2eqSum, row.Co2eqCount),
			CoPpm:       convertAggregate(row.CoMin, row.CoMax, row.CoSum, row.CoCount),
		}
	}
	return rollups, nil
}

// listReadingBuckets summarizes raw readings up to the current bucket. A gas has only Max and Count.
func (s *Service) listReadingBuckets(ctx context.Context, deviceID uuid.UUID, from, now time.Time) ([]Rollup, error) {
	rows, err := s.queries.ListReadingBuckets(ctx, airqualitydb.ListReadingBucketsParams{
		DeviceID: deviceID, BucketSeconds: readingBucketDuration.Seconds(),
		FromTime: from, ToTime: getBucketEnd(now, readingBucketDuration),
	})
	if err != nil {
		return nil, fmt.Errorf("list reading buckets of device %s: %w", deviceID, err)
	}
	buckets := make([]Rollup, len(rows))
	for index, row := range rows {
		buckets[index] = Rollup{
			Start:       row.BucketStart,
			TempC:       Aggregate{Min: row.TempMin, Max: row.TempMax, Sum: row.TempSum, Count: row.TempCount},
			HumidityPct: Aggregate{Min: row.HumidityMin, Max: row.HumidityMax, Sum: row.HumiditySum, Count: row.HumidityCount},
			TvocPpb:     Aggregate{Max: row.TvocMax, Count: row.TvocCount},
			Co2EqPpm:    Aggregate{Max: row.Co2eqMax, Count: row.Co2eqCount},
			CoPpm:       Aggregate{Max: row.CoMax, Count: row.CoCount},
		}
	}
	return buckets, nil
}

func getBucketEnd(at time.Time, bucketDuration time.Duration) time.Time {
	return at.Truncate(bucketDuration).Add(bucketDuration)
}

func convertAggregate(minimum, maximum *float64, sum float64, count int) Aggregate {
	if minimum == nil || maximum == nil {
		return Aggregate{}
	}
	return Aggregate{Min: *minimum, Max: *maximum, Sum: sum, Count: count}
}
