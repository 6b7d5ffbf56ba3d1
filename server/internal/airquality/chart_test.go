package airquality_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apptest"
)

func getChartPoints(t *testing.T, home *apptest.Household, chartName string) map[api.Measure][]api.ChartPoint {
	t.Helper()
	pointsByMeasure := map[api.Measure][]api.ChartPoint{}
	for _, series := range apptest.Decode[api.Chart](t, home.Owner.Get(t, home.Device.BuildPath("/"+chartName))).Series {
		pointsByMeasure[series.Measure] = series.Points
	}
	return pointsByMeasure
}

func TestChartHasOneSeriesPerMeasureOfModel(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelLeakFreeze)

	expected := map[api.Measure][]api.ChartPoint{api.MeasureTempC: {}, api.MeasureHumidityPct: {}}
	assert.Equal(t, expected, getChartPoints(t, home, "day-chart"))
}

func TestBucketHasPeakOfGasAndMeanOfTemperature(t *testing.T) {
	home := startSubscribedHousehold(t)
	insertReading(t, home, 60*time.Minute, airquality.Measurements{TempC: new(20.0), TvocPpb: new(100), CoPpm: new(0)})
	insertReading(t, home, 59*time.Minute, airquality.Measurements{TvocPpb: new(900), CoPpm: new(45), Co2EqPpm: new(1200)})
	insertReading(t, home, 58*time.Minute, airquality.Measurements{TempC: new(21.0), TvocPpb: new(100), CoPpm: new(0)})

	at := apptest.StartTime.Add(-time.Hour)
	expected := map[api.Measure][]api.ChartPoint{
		api.MeasureTempC:       {{At: at, Value: 20.5}},
		api.MeasureHumidityPct: {},
		api.MeasureTvocPpb:     {{At: at, Value: 900, Band: new(api.AirBandPoor)}},
		api.MeasureCo2EqPpm:    {{At: at, Value: 1200, Band: new(api.AirBandModerate)}},
		api.MeasureCoPpm:       {{At: at, Value: 45, CoBand: new(api.CoBandElevated)}},
	}
	assert.Equal(t, expected, getChartPoints(t, home, "day-chart"))
	assert.Equal(t, expected, getChartPoints(t, home, "week-chart"))
}

func TestChartCoversItsPeriodAndKeepsGaps(t *testing.T) {
	for chartName, period := range map[string]time.Duration{"day-chart": day, "week-chart": 7 * day} {
		t.Run(chartName, func(t *testing.T) {
			home := startSubscribedHousehold(t)
			for _, age := range []time.Duration{period + time.Minute, period, 0} {
				insertReading(t, home, age, dampAir)
			}

			expected := []api.ChartPoint{{At: apptest.StartTime.Add(-period), Value: 75}, {At: apptest.StartTime, Value: 75}}
			assert.Equal(t, expected, getChartPoints(t, home, chartName)[api.MeasureHumidityPct])
		})
	}
}
