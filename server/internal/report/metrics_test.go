package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
)

func TestReportPoolsAirMonitorsOfHome(t *testing.T) {
	f := newFixture(t)
	second := f.PairDevice(t, f.Owner, f.HomeID, api.DeviceModelSmokeCoIaq)
	f.insertHours(t, lastMonday, hoursPerWeek, comfortableAir)
	f.InsertHourlyReadings(t, second.ID, lastMonday, hoursPerWeek, newAir(18, 75, 300))

	assert.Equal(t, api.ReportMetrics{
		TempC:          &api.Statistics{Min: 18, Avg: 20, Max: 22},
		HumidityPct:    &api.Statistics{Min: 45, Avg: 60, Max: 75},
		TvocPpb:        &api.Statistics{Min: 100, Avg: 200, Max: 300},
		MoldRisk:       &api.Statistics{Min: 0, Avg: 50, Max: 100},
		ThermalComfort: &api.Statistics{Min: 50, Avg: 50, Max: 50},
	}, f.generateOnlyReport(t).Metrics)
}

func TestReportLeavesOutLeakDetector(t *testing.T) {
	f := newFixture(t)
	detector := f.PairDevice(t, f.Owner, f.HomeID, api.DeviceModelLeakFreeze)

	f.InsertHourlyReadings(t, detector.ID, lastMonday, hoursPerWeek, comfortableAir)

	assert.Empty(t, f.generateReports(t))
}

func TestMetricWithoutDataIsAbsent(t *testing.T) {
	f := newFixture(t)

	f.insertHours(t, lastMonday, hoursPerWeek, airquality.Measurements{TempC: new(0.0)})

	assert.Equal(t, api.ReportMetrics{TempC: &api.Statistics{}}, f.generateOnlyReport(t).Metrics)
}

func TestComfortIsShareOfMeasuredHoursPerDay(t *testing.T) {
	f := newFixture(t)
	f.insertHours(t, lastMonday, 30, comfortableAir)
	f.insertHours(t, lastMonday.Add(30*time.Hour), 4, newAir(18, 45, 100))

	actual := f.generateOnlyReport(t)

	assert.Equal(t, &api.Statistics{Min: 60, Avg: 80, Max: 100}, actual.Metrics.ThermalComfort)
	assert.Equal(t, new(60), actual.Days[1].ComfortPct)
	assert.Equal(t, new(api.AirBandModerate), actual.Days[1].Band)
	assert.Nil(t, actual.Days[2].ComfortPct)
}

func TestMoldRiskOnMondayIncludesDaysBefore(t *testing.T) {
	f := newFixture(t)
	f.insertHours(t, lastMonday.AddDate(0, 0, -3), 72, newAir(22, 75, 100))
	f.insertHours(t, lastMonday, hoursPerWeek, comfortableAir)

	assert.InDelta(t, 99, f.generateReports(t)[0].Metrics.MoldRisk.Max, 0)
}

func TestBandIsWorstOfAverages(t *testing.T) {
	for expected, air := range map[api.AirBand]airquality.Measurements{
		api.AirBandGood:     comfortableAir,
		api.AirBandModerate: newAir(22, 45, 221),
		api.AirBandPoor:     newAir(15, 45, 221),
	} {
		t.Run(string(expected), func(t *testing.T) {
			f := newFixture(t)

			f.insertHours(t, lastMonday, hoursPerWeek, air)

			assert.Equal(t, expected, f.generateOnlyReport(t).Band)
		})
	}
}
