package report

import (
	"cmp"
	"slices"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
)

const (
	maxObservationCount = 4

	minDampHourCount       = 12
	minDiscomfortHourCount = 24

	minPeakDayCount = 3
	// minPeakRatio is how far above the mean of its day a TVOC maximum must be to count as a peak.
	minPeakRatio = 1.5
	hoursPerDay  = 24
)

var kindsByPriority = []api.ObservationKind{
	api.ObservationKindRecurringTvocPeak, api.ObservationKindDamp, api.ObservationKindTooCold,
	api.ObservationKindTooWarm, api.ObservationKindTooHumid, api.ObservationKindTooDry,
}

// observeRoom returns the patterns that the hours of one device support.
func observeRoom(room string, hours []roomHour) []api.Observation {
	var observations []api.Observation
	if hourOfDay, dayCount := findRecurringPeak(hours); dayCount >= minPeakDayCount {
		observations = append(observations, api.Observation{
			Kind: api.ObservationKindRecurringTvocPeak, Room: room, HourOfDay: &hourOfDay, DayCount: &dayCount,
		})
	}

	dampHourCount, discomfortHourCounts := countConditionHours(hours)
	if dampHourCount >= minDampHourCount {
		observations = append(observations,
			api.Observation{Kind: api.ObservationKindDamp, Room: room, HourCount: &dampHourCount})
		// Every damp hour is also too humid.
		delete(discomfortHourCounts, api.DiscomfortCauseTooHumid)
	}
	for cause, hourCount := range discomfortHourCounts {
		if hourCount >= minDiscomfortHourCount {
			observations = append(observations,
				api.Observation{Kind: api.ObservationKind(cause), Room: room, HourCount: &hourCount})
		}
	}
	return observations
}

// selectObservations keeps the most important candidates, at most one per kind and room.
func selectObservations(candidates []api.Observation) []api.Observation {
	slices.SortStableFunc(candidates, func(left, right api.Observation) int {
		return cmp.Or(
			slices.Index(kindsByPriority, left.Kind)-slices.Index(kindsByPriority, right.Kind),
			*cmp.Or(right.HourCount, right.DayCount)-*cmp.Or(left.HourCount, left.DayCount),
		)
	})
	selected := []api.Observation{}
	for _, candidate := range candidates {
		isDuplicate := slices.ContainsFunc(selected, func(observation api.Observation) bool {
			return observation.Kind == candidate.Kind && observation.Room == candidate.Room
		})
		if !isDuplicate && len(selected) < maxObservationCount {
			selected = append(selected, candidate)
		}
	}
	return selected
}

func countConditionHours(hours []roomHour) (dampHourCount int, discomfortHourCounts map[api.DiscomfortCause]int) {
	discomfortHourCounts = map[api.DiscomfortCause]int{}
	for _, hour := range hours {
		if hour.comfort == nil {
			continue
		}
		if airquality.GetDampness(hour.Rollup) == api.HourDampnessDamp {
			dampHourCount++
		}
		for _, cause := range hour.comfort.Causes {
			discomfortHourCounts[cause]++
		}
	}
	return dampHourCount, discomfortHourCounts
}

// findRecurringPeak returns the hour that the most daily TVOC peaks are within one hour of.
func findRecurringPeak(hours []roomHour) (hourOfDay, dayCount int) {
	peakCounts := countDailyPeaks(hours)
	for hour, exactCount := range peakCounts {
		nearCount := peakCounts[(hour+hoursPerDay-1)%hoursPerDay] + exactCount + peakCounts[(hour+1)%hoursPerDay]
		if cmp.Or(nearCount-dayCount, exactCount-peakCounts[hourOfDay]) > 0 {
			hourOfDay, dayCount = hour, nearCount
		}
	}
	return hourOfDay, dayCount
}

// countDailyPeaks counts, per hour of the day, the days whose TVOC peaked then above the good band.
func countDailyPeaks(hours []roomHour) (peakCounts [hoursPerDay]int) {
	var dailyTVOC [daysPerWeek]airquality.Aggregate
	var peakHours [daysPerWeek]int
	for _, hour := range hours {
		if hour.TvocPpb.Max > dailyTVOC[hour.dayIndex].Max {
			peakHours[hour.dayIndex] = hour.hourOfDay
		}
		dailyTVOC[hour.dayIndex] = dailyTVOC[hour.dayIndex].Merge(hour.TvocPpb)
	}
	for dayIndex, tvoc := range dailyTVOC {
		if airquality.GetTVOCBand(int(tvoc.Max)) != api.AirBandGood && tvoc.Max >= minPeakRatio*tvoc.GetMean() {
			peakCounts[peakHours[dayIndex]]++
		}
	}
	return peakCounts
}
