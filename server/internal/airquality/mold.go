package airquality

import (
	"slices"
	"time"

	"larum.app/server/api"
)

const (
	// MoldWindowDuration is the period that one mold risk score covers.
	MoldWindowDuration = 72 * time.Hour
	// minMeasuredHourCount is the fewest hours with data that give a score.
	minMeasuredHourCount = 24
	dampHumidityPct      = 70

	moldTrendOffset = day
	// minTrendChange is the smallest change of the score that is not steady.
	minTrendChange = 5

	hoursPerDayPeriod = 6
)

var (
	moldGrowthTempC = api.Range{Min: 5, Max: 35}
	moldLimits      = api.BandLimits{Lower: 33, Upper: 66}
	moldBands       = map[api.AirBand]api.MoldBand{
		api.AirBandGood: api.MoldBandLow, api.AirBandModerate: api.MoldBandMedium, api.AirBandPoor: api.MoldBandHigh,
	}
	dayPeriodsFromMidnight = []api.DayPeriod{
		api.DayPeriodNight, api.DayPeriodMorning, api.DayPeriodAfternoon, api.DayPeriodEvening,
	}
)

// GetDampness classifies an hour by its mean temperature and humidity.
func GetDampness(hour Rollup) api.HourDampness {
	switch {
	case !hour.HasClimate():
		return api.HourDampnessMissing
	case hour.HumidityPct.GetMean() >= dampHumidityPct && isInRange(hour.TempC.GetMean(), moldGrowthTempC):
		return api.HourDampnessDamp
	default:
		return api.HourDampnessDry
	}
}

// CalculateMoldScore returns the score of the window before end, if enough of its hours have data.
func CalculateMoldScore(hours []Rollup, end time.Time) (score int, hasScore bool) {
	return newMoldWindow(hours, end).getScore()
}

// GetMoldAirBand rates a mold risk score on the scale of the gases.
func GetMoldAirBand(score int) api.AirBand {
	return getAirBand(score, moldLimits)
}

// analyzeMold describes the window before end, whose location is that of the home.
func analyzeMold(hours []Rollup, end time.Time) api.AirAnalysis {
	window := newMoldWindow(hours, end)
	analysis := api.AirAnalysis{MeasuredHourCount: window.measuredHourCount, RequiredHourCount: minMeasuredHourCount}
	score, hasScore := window.getScore()
	if !hasScore {
		return analysis
	}
	analysis.MoldRisk = &api.MoldRisk{
		Score: score, Band: moldBands[GetMoldAirBand(score)],
		DampHourCount: window.dampHourCount, Hours: window.hours, DampestPeriod: window.findDampestPeriod(),
	}
	if earlierScore, ok := CalculateMoldScore(hours, end.Add(-moldTrendOffset)); ok {
		analysis.MoldRisk.Trend = new(getTrend(score - earlierScore))
	}
	return analysis
}

func getTrend(change int) api.Trend {
	switch {
	case change >= minTrendChange:
		return api.TrendRising
	case change <= -minTrendChange:
		return api.TrendFalling
	default:
		return api.TrendSteady
	}
}

type moldWindow struct {
	start             time.Time
	hours             []api.HourDampness
	measuredHourCount int
	dampHourCount     int
}

func newMoldWindow(hours []Rollup, end time.Time) moldWindow {
	window := moldWindow{
		start: end.Add(-MoldWindowDuration),
		hours: slices.Repeat([]api.HourDampness{api.HourDampnessMissing}, int(MoldWindowDuration/time.Hour)),
	}
	for _, hour := range hours {
		if hour.Start.Before(window.start) || !hour.Start.Before(end) || !hour.HasClimate() {
			continue
		}
		dampness := GetDampness(hour)
		window.hours[hour.Start.Sub(window.start)/time.Hour] = dampness
		window.measuredHourCount++
		if dampness == api.HourDampnessDamp {
			window.dampHourCount++
		}
	}
	return window
}

func (w moldWindow) getScore() (score int, hasScore bool) {
	if w.measuredHourCount < minMeasuredHourCount {
		return 0, false
	}
	return CalculatePct(w.dampHourCount, w.measuredHourCount), true
}

// findDampestPeriod returns the period of the local day that has over half of the damp hours, or nil.
func (w moldWindow) findDampestPeriod() *api.DayPeriod {
	dampHourCounts := map[api.DayPeriod]int{}
	for index, dampness := range w.hours {
		if dampness != api.HourDampnessDamp {
			continue
		}
		hourOfDay := w.start.Add(time.Duration(index) * time.Hour).Hour()
		period := dayPeriodsFromMidnight[hourOfDay/hoursPerDayPeriod]
		dampHourCounts[period]++
		if 2*dampHourCounts[period] > w.dampHourCount {
			return &period
		}
	}
	return nil
}
