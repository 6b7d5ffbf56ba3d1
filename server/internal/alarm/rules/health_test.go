package rules

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
)

const day = 24 * time.Hour

func TestDeviceGoesOfflineOnceAfterThirtyMinutes(t *testing.T) {
	f := newFixture(t)

	f.advanceTime(30*time.Minute - time.Second)
	f.requireState(api.DeviceStateOnline)
	f.advanceTime(time.Second)
	f.requireState(api.DeviceStateOffline)
	f.advanceTime(time.Hour)

	f.requireReasons(api.EventTypeOffline, detected)
}

func TestAnyMessageEndsOffline(t *testing.T) {
	for _, messageType := range []api.DeviceMessageType{
		api.DeviceMessageTypeHeartbeat, api.DeviceMessageTypeReading, api.DeviceMessageTypeAlarm, api.DeviceMessageTypeClear,
	} {
		f := newFixture(t)
		f.advanceTime(time.Hour)

		f.sendMessage(messageType, Message{Hazard: api.HazardSmoke, Heartbeat: &Heartbeat{}})
		f.advanceTime(time.Minute)

		assert.False(t, f.IsOffline(), messageType)
	}
}

func TestLowBatteryStartsAtFifteenAndEndsAboveTwentyFive(t *testing.T) {
	f := newFixture(t)

	for _, step := range []struct {
		batteryPct *int
		expected   bool
	}{{nil, false}, {new(16), false}, {new(15), true}, {new(10), true}, {nil, true}, {new(25), true}, {new(26), false}} {
		f.sendHeartbeat(Heartbeat{BatteryPct: step.batteryPct})
		assert.Equal(t, step.expected, f.FindEvent(api.EventTypeLowBattery) != nil)
	}
	f.requireReasons(api.EventTypeLowBattery, detected)
}

func TestReportedConditionNotifiesOnceAndEndsByItself(t *testing.T) {
	for eventType, testCase := range map[api.EventType]struct{ start, end Heartbeat }{
		api.EventTypeFault:     {Heartbeat{Faults: []string{"coSensor"}}, Heartbeat{Faults: []string{}}},
		api.EventTypePowerLost: {Heartbeat{OnMainsPower: new(false)}, Heartbeat{OnMainsPower: new(true)}},
	} {
		t.Run(string(eventType), func(t *testing.T) {
			f := newFixture(t)
			f.Model = api.DeviceModelCoIaq

			f.sendHeartbeat(testCase.start)
			f.sendHeartbeat(testCase.start)
			f.sendHeartbeat(Heartbeat{})
			assert.Equal(t, api.StatusLevelWarning, f.getDevice().Level)
			f.sendHeartbeat(testCase.end)

			assert.Equal(t, api.StatusLevelGood, f.getDevice().Level)
			f.requireReasons(eventType, detected)
		})
	}
}

func TestBatteryModelNeverLosesMainsPower(t *testing.T) {
	f := newFixture(t)

	f.sendHeartbeat(Heartbeat{OnMainsPower: new(false)})

	assert.Empty(t, f.Events)
}

func TestReplacementNoticesGoOutThirtyDaysBeforeAndOnTheDay(t *testing.T) {
	f := newFixture(t)
	f.ReplaceBy = new(startTime.Truncate(day).Add(32 * day))
	var noticeDays []int

	for dayNumber := 1; dayNumber <= 40; dayNumber++ {
		f.advanceTime(day)
		if len(f.listReasons(api.EventTypeReplace)) > len(noticeDays) {
			noticeDays = append(noticeDays, dayNumber)
		}
	}

	assert.Equal(t, []int{2, 32}, noticeDays)
	f.requireState(api.DeviceStateEndOfLife)
}

func TestReplacementNoticesGoOutAfterMissedDays(t *testing.T) {
	f := newFixture(t)
	f.ReplaceBy = new(startTime.Add(40 * day))

	f.advanceTime(25 * day)
	f.advanceTime(25 * day)

	f.requireReasons(api.EventTypeReplace, detected, detected)
}
