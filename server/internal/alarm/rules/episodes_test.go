package rules

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"larum.app/server/api"
	"larum.app/server/internal/device"
)

// runReplay does what the replay job does with the stored readings.
func (f *fixture) runReplay() {
	if f.ReplayFrom == nil {
		return
	}
	readings := slices.SortedFunc(slices.Values(f.readings), func(a, b device.Reading) int { return a.At.Compare(b.At) })
	readings = slices.CompactFunc(readings, func(a, b device.Reading) bool { return a.At.Equal(b.At) })
	f.applyRule(func(transition *Transition) { transition.ReplayEpisodes(readings, nil) })
}

// sendTvocAge sends the reading of ageMinutes ago, from a history that is poor for the given ages.
func (f *fixture) sendTvocAge(ageMinutes, oldestPoorAge, newestPoorAge int) {
	measurements := newTvoc(100)
	if ageMinutes <= oldestPoorAge && ageMinutes >= newestPoorAge {
		measurements = newTvoc(700 + ageMinutes)
	}
	f.sendReading(f.now.Add(-time.Duration(ageMinutes)*time.Minute), measurements)
}

func TestEpisodeIsLoggedOnceInAnyOrderAndRepetitionOfReadings(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		f := newFixture(t)
		ages := []int{40, 35, 30, 25, 20, 15, 10, 5, 0}

		for _, age := range rapid.Permutation(slices.Concat(ages, ages)).Draw(t, "ages") {
			f.sendTvocAge(age, 35, 20)
			if rapid.Bool().Draw(t, "job runs") {
				f.runReplay()
			}
		}
		f.runReplay()

		require.Len(t, f.Events, 1)
		require.Equal(t, f.now.Add(-35*time.Minute), f.Events[0].StartedAt)
		require.Equal(t, new(735), f.Events[0].PeakValue)
		require.NotNil(t, f.Events[0].EndedAt)
		f.requireReasons(api.EventTypeIaqPoor, detected)
	})
}

func TestOngoingEpisodeOpensWhenNewestReadingArrivesFirst(t *testing.T) {
	f := newFixture(t)

	for age := range 11 {
		f.sendTvocAge(age, 10, 0)
	}
	f.runReplay()

	assert.NotNil(t, f.FindEvent(api.EventTypeIaqPoor))
	f.requireReasons(api.EventTypeIaqPoor, detected)
}

func TestBackFillExtendsStreakThatLiveReadingsComplete(t *testing.T) {
	f := newFixture(t)
	f.sendTvocAge(0, 9, 0)
	f.sendTvocAge(9, 9, 0)
	f.runReplay()

	f.sendMinuteReadings(1, newTvoc(700))

	assert.NotNil(t, f.FindEvent(api.EventTypeIaqPoor))
}

func TestBackFillOfGoodAirSchedulesNoReplay(t *testing.T) {
	f := newFixture(t)

	f.sendReading(f.now, newTvoc(100))
	f.sendReading(f.now.Add(-time.Minute), newTvoc(100))

	assert.Nil(t, f.ReplayFrom)
}

func TestBackFillOpensNoCoWarningDuringCoAlarm(t *testing.T) {
	f := newFixture(t)
	f.sendCoAlarm(100)
	f.sendReading(f.now, newCo(100))

	f.sendReading(f.now.Add(-10*time.Minute), newCo(100))
	f.runReplay()

	assert.Nil(t, f.FindEvent(api.EventTypeCoElevated))
}
