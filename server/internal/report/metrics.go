package report

import (
	"math"
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
)

const (
	minGoodComfortPct     = 80
	minModerateComfortPct = 50
)

// roomHour is one hour with data from one device.
type roomHour struct {
	airquality.Rollup

	dayIndex  int
	hourOfDay int
	// moldScore is empty until the device has enough hours for a score.
	moldScore airquality.Aggregate
	// comfort is nil without both temperature and humidity.
	comfort *api.ThermalComfort
}

// selectHours returns the rollups that start in the week. Earlier ones only feed the mold score.
func selectHours(reportWeek week, rollups []airquality.Rollup) []roomHour {
	var hours []roomHour
	for _, rollup := range rollups {
		dayIndex, isInWeek := reportWeek.getDayIndex(rollup.Start)
		if !isInWeek {
			continue
		}
		hour := roomHour{Rollup: rollup, dayIndex: dayIndex, hourOfDay: rollup.Start.In(reportWeek.location).Hour()}
		if rollup.HasClimate() {
			hour.comfort = new(airquality.AssessComfort(rollup.TempC.GetMean(), rollup.HumidityPct.GetMean()))
			if score, ok := airquality.CalculateMoldScore(rollups, rollup.Start.Add(time.Hour)); ok {
				hour.moldScore = airquality.NewAggregate(float64(score))
			}
		}
		hours = append(hours, hour)
	}
	return hours
}

func buildDays(reportWeek week, hours []roomHour) []api.ReportDay {
	var measuredCounts, comfortableCounts [daysPerWeek]int
	for _, hour := range hours {
		if hour.comfort == nil {
			continue
		}
		measuredCounts[hour.dayIndex]++
		if hour.comfort.Comfortable {
			comfortableCounts[hour.dayIndex]++
		}
	}
	days := make([]api.ReportDay, daysPerWeek)
	for index, measuredCount := range measuredCounts {
		days[index].Date = types.Date{Time: reportWeek.startDate.AddDate(0, 0, index)}
		if measuredCount > 0 {
			comfortPct := airquality.CalculatePct(comfortableCounts[index], measuredCount)
			days[index].ComfortPct, days[index].Band = &comfortPct, new(getComfortBand(comfortPct))
		}
	}
	return days
}

func buildMetrics(hours []roomHour, days []api.ReportDay) api.ReportMetrics {
	var tempC, humidityPct, tvocPPB, moldScore, comfortPct airquality.Aggregate
	for _, hour := range hours {
		tempC = tempC.Merge(hour.TempC)
		humidityPct = humidityPct.Merge(hour.HumidityPct)
		tvocPPB = tvocPPB.Merge(hour.TvocPpb)
		moldScore = moldScore.Merge(hour.moldScore)
	}
	for _, reportDay := range days {
		if reportDay.ComfortPct != nil {
			comfortPct = comfortPct.Merge(airquality.NewAggregate(float64(*reportDay.ComfortPct)))
		}
	}
	return api.ReportMetrics{
		TempC: getStatistics(tempC), HumidityPct: getStatistics(humidityPct), TvocPpb: getStatistics(tvocPPB),
		MoldRisk: getStatistics(moldScore), ThermalComfort: getStatistics(comfortPct),
	}
}

// getWeekBand returns the worst band among the averages of TVOC, mold risk and thermal comfort.
func getWeekBand(metrics api.ReportMetrics) api.AirBand {
	return slices.MaxFunc([]api.AirBand{
		getAverageBand(metrics.TvocPpb, airquality.GetTVOCBand),
		getAverageBand(metrics.MoldRisk, airquality.GetMoldAirBand),
		getAverageBand(metrics.ThermalComfort, getComfortBand),
	}, airquality.CompareBands)
}

func getAverageBand(statistics *api.Statistics, getBand func(value int) api.AirBand) api.AirBand {
	if statistics == nil {
		return api.AirBandGood
	}
	return getBand(int(math.Round(statistics.Avg)))
}

func getComfortBand(comfortPct int) api.AirBand {
	switch {
	case comfortPct >= minGoodComfortPct:
		return api.AirBandGood
	case comfortPct >= minModerateComfortPct:
		return api.AirBandModerate
	default:
		return api.AirBandPoor
	}
}

func getStatistics(aggregate airquality.Aggregate) *api.Statistics {
	if aggregate.Count == 0 {
		return nil
	}
	return &api.Statistics{Avg: aggregate.GetMean(), Min: aggregate.Min, Max: aggregate.Max}
}
