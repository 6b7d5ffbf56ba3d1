package rules

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
)

// sendMinuteReadings sends one reading a minute, the first a minute from now.
func (f *fixture) sendMinuteReadings(count int, measurements airquality.Measurements) {
	for range count {
		f.advanceTime(time.Minute)
		f.sendReading(f.now, measurements)
	}
}

func newTvoc(ppb int) airquality.Measurements { return airquality.Measurements{TvocPpb: &ppb} }
func newCo(ppm int) airquality.Measurements   { return airquality.Measurements{CoPpm: &ppm} }

func TestBackFillIsStoredButDoesNotReplaceNewestReading(t *testing.T) {
	f := newFixture(t)
	f.sendReading(f.now, newTvoc(100))

	f.sendReading(f.now.Add(-7*day), newTvoc(900))

	assert.Len(t, f.readings, 2)
	assert.Equal(t, new(100), f.GetLatestReading().TvocPpb)
}

func TestReadingOlderThanSevenDaysIsDiscarded(t *testing.T) {
	f := newFixture(t)

	f.sendReading(f.now.Add(-7*day-time.Second), newTvoc(100))

	assert.Empty(t, f.readings)
}

func TestEpisodeStartsAndEndsAfterTenMinutes(t *testing.T) {
	for eventType, testCase := range map[api.EventType]struct{ high, low airquality.Measurements }{
		api.EventTypeIaqPoor:    {newTvoc(661), newTvoc(660)},
		api.EventTypeCoElevated: {newCo(30), newCo(29)},
	} {
		t.Run(string(eventType), func(t *testing.T) {
			f := newFixture(t)

			f.sendMinuteReadings(10, testCase.high)
			assert.Nil(t, f.FindEvent(eventType))
			f.sendMinuteReadings(1, testCase.high)
			assert.NotNil(t, f.FindEvent(eventType))
			f.sendMinuteReadings(10, testCase.low)
			assert.NotNil(t, f.FindEvent(eventType))
			f.sendMinuteReadings(1, testCase.low)
			assert.Nil(t, f.FindEvent(eventType))

			f.requireReasons(eventType, detected)
		})
	}
}

func TestOneLowReadingRestartsEpisodeTimer(t *testing.T) {
	f := newFixture(t)

	f.sendMinuteReadings(9, newTvoc(900))
	f.sendMinuteReadings(1, newTvoc(100))
	f.sendMinuteReadings(9, newTvoc(900))

	assert.Empty(t, f.Events)
}

func TestGapOverTenMinutesRestartsEpisodeTimer(t *testing.T) {
	for gap, expectedCount := range map[time.Duration]int{10 * time.Minute: 1, 10*time.Minute + time.Second: 0} {
		f := newFixture(t)

		f.sendReading(f.now.Add(-gap), newTvoc(900))
		f.sendReading(f.now, newTvoc(900))

		assert.Len(t, f.Events, expectedCount, gap)
	}
}

func TestEpisodeKeepsPeakFromBeforeItsEventOpened(t *testing.T) {
	f := newFixture(t)

	f.sendMinuteReadings(1, newTvoc(2000))
	f.sendMinuteReadings(10, newTvoc(700))

	assert.Equal(t, new(2000), f.Events[0].PeakValue)
}

func TestBackFilledEpisodeIsLoggedWithoutPush(t *testing.T) {
	f := newFixture(t)

	for index, ppb := range []int{900, 900, 100, 100} {
		f.sendReading(f.now.Add(time.Duration(10*index-61)*time.Minute), newTvoc(ppb))
	}

	require.Len(t, f.Events, 1)
	assert.Equal(t, f.now.Add(-31*time.Minute), *f.Events[0].EndedAt)
	assert.Empty(t, f.notices)
}

func TestCoWarningDoesNotOpenDuringCoAlarm(t *testing.T) {
	f := newFixture(t)
	f.sendCoAlarm(100)

	f.sendMinuteReadings(15, newCo(100))

	assert.Nil(t, f.FindEvent(api.EventTypeCoElevated))
}

func TestSingleHighCoReadingRaisesNoEvent(t *testing.T) {
	f := newFixture(t)

	f.sendMinuteReadings(1, newCo(900))

	assert.Empty(t, f.Events)
}

func TestLastKnownCoLevelIsProblemUntilLowerOneArrives(t *testing.T) {
	f := newFixture(t)

	f.sendMinuteReadings(1, newCo(30))
	f.sendMinuteReadings(1, newTvoc(100))
	assert.Equal(t, api.StatusLevelWarning, f.getDevice().Level)
	f.sendMinuteReadings(1, newCo(29))

	assert.Equal(t, api.StatusLevelGood, f.getDevice().Level)
}

func TestOverRangeCoReadingIsNotShownAsGood(t *testing.T) {
	f := newFixture(t)
	f.sendMinuteReadings(1, newCo(300))
	f.advanceTime(time.Minute)

	f.sendMessage(api.DeviceMessageTypeReading, Message{IsCoOverRange: true, Measurements: newTvoc(100)})

	assert.Equal(t, api.StatusLevelWarning, f.getDevice().Level)
}
