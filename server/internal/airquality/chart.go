package airquality

import (
	"context"
	"time"

	"larum.app/server/api"
)

const (
	day                   = 24 * time.Hour
	readingBucketDuration = 5 * time.Minute
)

// GetDayChart returns the last 24 hours from raw readings.
func (s *Service) GetDayChart(ctx context.Context, device api.Device) (api.Chart, error) {
	now := s.clock.Now().UTC()
	from := now.Add(-day).Truncate(readingBucketDuration)
	buckets, err := s.listReadingBuckets(ctx, device.ID, from, now)
	return api.Chart{
		From: from, To: now, BucketSeconds: int(readingBucketDuration.Seconds()),
		Series: buildSeries(device.Capabilities.Measures, buckets),
	}, err
}

// GetWeekChart returns the last 7 days from hourly rollups.
func (s *Service) GetWeekChart(ctx context.Context, device api.Device) (api.Chart, error) {
	now := s.clock.Now().UTC()
	from := now.Add(-7 * day).Truncate(time.Hour)
	buckets, err := s.ListHourlyRollups(ctx, device.ID, from, getBucketEnd(now, time.Hour))
	return api.Chart{
		From: from, To: now, BucketSeconds: int(time.Hour.Seconds()),
		Series: buildSeries(device.Capabilities.Measures, buckets),
	}, err
}

func buildSeries(measures []api.Measure, buckets []Rollup) []api.ChartSeries {
	series := make([]api.ChartSeries, len(measures))
	for index, measure := range measures {
		points := make([]api.ChartPoint, 0, len(buckets))
		for _, bucket := range buckets {
			if point, hasData := buildPoint(measure, bucket); hasData {
				points = append(points, point)
			}
		}
		series[index] = api.ChartSeries{Measure: measure, Points: points}
	}
	return series
}

// buildPoint takes the maximum of a gas, so that a short peak shows, and the mean of any other measure.
func buildPoint(measure api.Measure, bucket Rollup) (point api.ChartPoint, hasData bool) {
	point.At = bucket.Start
	switch measure {
	case api.MeasureTempC:
		point.Value, hasData = bucket.TempC.GetMean(), bucket.TempC.Count > 0
	case api.MeasureHumidityPct:
		point.Value, hasData = bucket.HumidityPct.GetMean(), bucket.HumidityPct.Count > 0
	case api.MeasureTvocPpb:
		point.Value, hasData = bucket.TvocPpb.Max, bucket.TvocPpb.Count > 0
		point.Band = new(GetTVOCBand(int(point.Value)))
	case api.MeasureCo2EqPpm:
		point.Value, hasData = bucket.Co2EqPpm.Max, bucket.Co2EqPpm.Count > 0
		point.Band = new(getCO2eqBand(int(point.Value)))
	case api.MeasureCoPpm:
		point.Value, hasData = bucket.CoPpm.Max, bucket.CoPpm.Count > 0
		point.CoBand = new(GetCOBand(int(point.Value)))
	}
	return point, hasData
}
