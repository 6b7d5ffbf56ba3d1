package airquality

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
)

var (
	windowEnd = time.Date(2026, time.January, 14, 0, 0, 0, 0, time.UTC)

	dampHour    = []Rollup{newClimateHour(22, 75)}
	dryHour     = []Rollup{newClimateHour(22, 45)}
	missingHour = []Rollup{{TempC: NewAggregate(22)}}
)

func newClimateHour(tempC, humidityPct float64) Rollup {
	return Rollup{TempC: NewAggregate(tempC), HumidityPct: NewAggregate(humidityPct)}
}

// buildHistory joins runs into consecutive hours that end at windowEnd.
func buildHistory(runs ...[]Rollup) []Rollup {
	hours := slices.Concat(runs...)
	for index := range hours {
		hours[index].Start = windowEnd.Add(time.Duration(index-len(hours)) * time.Hour)
	}
	return hours
}

func getMoldRisk(t *testing.T, runs ...[]Rollup) api.MoldRisk {
	t.Helper()
	risk := analyzeMold(buildHistory(runs...), windowEnd).MoldRisk
	require.NotNil(t, risk)
	return *risk
}

func TestDampnessEdges(t *testing.T) {
	for hour, expected := range map[Rollup]api.HourDampness{
		newClimateHour(22, 70): "damp", newClimateHour(22, 69.9): "dry",
		newClimateHour(5, 80): "damp", newClimateHour(4.9, 80): "dry",
		newClimateHour(35, 80): "damp", newClimateHour(35.1, 80): "dry",
	} {
		assert.Equal(t, expected, GetDampness(hour), "%+v", hour)
	}
}

func TestDampnessUsesHourlyMean(t *testing.T) {
	hour := newClimateHour(22, 95)
	hour.HumidityPct = hour.HumidityPct.Merge(NewAggregate(40))

	assert.Equal(t, api.HourDampnessDry, GetDampness(hour))
}

func TestMoldScoreIsRoundedShareOfDampHours(t *testing.T) {
	testCases := []struct {
		dampHourCount, dryHourCount int
		expectedScore               int
		expectedBand                api.MoldBand
	}{
		{0, 72, 0, "low"},
		{24, 48, 33, "low"},
		{17, 33, 34, "medium"},
		{27, 45, 38, "medium"},
		{33, 17, 66, "medium"},
		{48, 24, 67, "high"},
		{72, 0, 100, "high"},
	}
	for _, testCase := range testCases {
		actual := getMoldRisk(t, slices.Repeat(dampHour, testCase.dampHourCount), slices.Repeat(dryHour, testCase.dryHourCount))

		assert.Equal(t, testCase.expectedScore, actual.Score)
		assert.Equal(t, testCase.expectedBand, actual.Band)
		assert.Equal(t, testCase.dampHourCount, actual.DampHourCount)
	}
}

func TestMoldScoreNeedsTwentyFourMeasuredHours(t *testing.T) {
	actual := analyzeMold(buildHistory(slices.Repeat(dampHour, 23), missingHour), windowEnd)

	assert.Equal(t, api.AirAnalysis{MeasuredHourCount: 23, RequiredHourCount: 24}, actual)
}

func TestMoldScoreLeavesOutMissingHours(t *testing.T) {
	assert.Equal(t, 100, getMoldRisk(t, slices.Repeat(dampHour, 24), slices.Repeat(missingHour, 48)).Score)
}

func TestMoldScoreCoversOnlySeventyTwoHours(t *testing.T) {
	assert.Zero(t, getMoldRisk(t, dampHour, slices.Repeat(dryHour, 72)).DampHourCount)
	assert.Equal(t, 1, getMoldRisk(t, dampHour, slices.Repeat(dryHour, 71)).DampHourCount)
}

func TestMoldHoursAreOldestFirst(t *testing.T) {
	actual := getMoldRisk(t, slices.Repeat(dryHour, 30), missingHour, dampHour).Hours

	assert.Equal(t, []api.HourDampness{"dry", "missing", "damp"}, actual[69:])
}

func TestMoldTrendComparesWithDayBefore(t *testing.T) {
	assert.Equal(t, new(api.TrendRising), getMoldRisk(t, slices.Repeat(dryHour, 92), slices.Repeat(dampHour, 4)).Trend)
	assert.Equal(t, new(api.TrendSteady), getMoldRisk(t, slices.Repeat(dryHour, 93), slices.Repeat(dampHour, 3)).Trend)
	assert.Equal(t, new(api.TrendFalling), getMoldRisk(t, slices.Repeat(dampHour, 4), slices.Repeat(dryHour, 92)).Trend)
	assert.Nil(t, getMoldRisk(t, slices.Repeat(dampHour, 47)).Trend)
}

func TestDampestPeriodIsInLocalTime(t *testing.T) {
	dampAfterMidnightUTC := buildHistory(slices.Repeat(dampHour, 5), slices.Repeat(dryHour, 19))

	actual := analyzeMold(dampAfterMidnightUTC, windowEnd.In(time.FixedZone("UTC-6", -6*60*60)))

	assert.Equal(t, new(api.DayPeriodEvening), actual.MoldRisk.DampestPeriod)
}

func TestEvenDampnessHasNoDampestPeriod(t *testing.T) {
	assert.Nil(t, getMoldRisk(t, slices.Repeat(dampHour, 12), slices.Repeat(dryHour, 12)).DampestPeriod)
}
