package rules

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apperror"
)

func TestRepeatedAlarmUpdatesOneEventAndNotifiesOnce(t *testing.T) {
	f := newFixture(t)

	f.sendCoAlarm(150)
	event := f.sendCoAlarm(120)

	assert.Len(t, f.Events, 1)
	assert.Equal(t, new(120), event.CoPpm)
	assert.Equal(t, new(150), event.PeakValue)
	f.requireReasons(api.EventTypeCo, detected)
}

func TestHazardThatModelDoesNotListStillAlarms(t *testing.T) {
	f := newFixture(t)
	f.Model = api.DeviceModelLeakFreeze

	f.sendAlarm(api.HazardSmoke)

	f.requireState(api.DeviceStateAlarming)
}

func TestClearEndsOnlyNamedHazard(t *testing.T) {
	f := newFixture(t)
	smoke, co := f.sendAlarm(api.HazardSmoke), f.sendAlarm(api.HazardCo)

	f.sendClear(api.HazardSmoke)

	assert.Equal(t, api.AlarmPhaseCleared, smoke.GetPhase())
	assert.Equal(t, api.AlarmPhaseSounding, co.GetPhase())
}

func TestClearWithoutHazardEndsAllWithOneFollowUpEach(t *testing.T) {
	f := newFixture(t)
	f.sendAlarm(api.HazardSmoke)
	f.sendAlarm(api.HazardCo)

	f.sendClear("")
	f.sendClear("")

	f.requireState(api.DeviceStateOnline)
	f.requireReasons(api.EventTypeSmoke, detected, ended)
	f.requireReasons(api.EventTypeCo, detected, ended)
}

func TestHeartbeatAndReadingDoNotEndAlarm(t *testing.T) {
	f := newFixture(t)
	f.sendCoAlarm(150)
	f.advanceTime(5 * time.Minute)

	f.sendHeartbeat(Heartbeat{})
	f.sendReading(f.now, airquality.Measurements{CoPpm: new(0)})

	f.requireState(api.DeviceStateAlarming)
}

func TestActiveHazardsOpenMissedAlarm(t *testing.T) {
	f := newFixture(t)

	f.sendHeartbeat(Heartbeat{ActiveHazards: []api.Hazard{api.HazardSmoke}, ListsAllHazards: true})

	f.requireState(api.DeviceStateAlarming)
	f.requireReasons(api.EventTypeSmoke, detected)
}

func TestActiveHazardsEndOnlyAlarmsLastReportedOverMinuteAgo(t *testing.T) {
	f := newFixture(t)
	smoke, co := f.sendAlarm(api.HazardSmoke), f.sendAlarm(api.HazardCo)
	f.advanceTime(time.Second)
	f.sendAlarm(api.HazardCo)
	f.advanceTime(time.Minute)

	f.sendHeartbeat(Heartbeat{ListsAllHazards: true})

	assert.Equal(t, api.AlarmPhaseCleared, smoke.GetPhase())
	assert.Equal(t, api.AlarmPhaseSounding, co.GetPhase())
}

func TestAlarmingDeviceThatStopsReportingStaysAlarming(t *testing.T) {
	f := newFixture(t)
	event := f.sendAlarm(api.HazardSmoke)

	f.advanceTime(time.Hour)

	f.requireState(api.DeviceStateAlarming)
	assert.True(t, f.getDevice().ConnectionLost)
	assert.True(t, event.ToAPI(f.GetEventSource()).ConnectionLost)
}

func TestEndOfLifeDeviceStillAlarms(t *testing.T) {
	f := newFixture(t)
	f.ReplaceBy = &startTime

	f.sendAlarm(api.HazardSmoke)

	f.requireState(api.DeviceStateAlarming)
	f.requireReasons(api.EventTypeSmoke, detected)
}

func TestOnlyLateDuplicateIsIgnored(t *testing.T) {
	for name, testCase := range map[string]struct {
		tsOffset, arrivalDelay time.Duration
		expected               api.DeviceState
	}{
		"predates the clear and arrives within 30 s": {-time.Second, 30 * time.Second, api.DeviceStateOnline},
		"predates the clear and arrives later":       {-time.Second, 31 * time.Second, api.DeviceStateAlarming},
		"has the ts of the clear":                    {0, time.Second, api.DeviceStateAlarming},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.sendAlarm(api.HazardSmoke)
			f.sendClear(api.HazardSmoke)
			f.advanceTime(testCase.arrivalDelay)

			f.sendMessage(api.DeviceMessageTypeAlarm, Message{Hazard: api.HazardSmoke, TS: startTime.Add(testCase.tsOffset)})

			f.requireState(testCase.expected)
		})
	}
}

func TestClearThatPredatesLatestAlarmIsIgnored(t *testing.T) {
	f := newFixture(t)
	f.sendAlarm(api.HazardSmoke)
	f.advanceTime(30 * time.Second)
	f.sendAlarm(api.HazardSmoke)

	f.sendMessage(api.DeviceMessageTypeClear, Message{TS: f.now.Add(-time.Second)})

	f.requireState(api.DeviceStateAlarming)
}

func TestResolvedHazardIsProblemUntilDeviceClearsIt(t *testing.T) {
	f := newFixture(t)
	event := f.sendAlarm(api.HazardSmoke)

	f.resolveEvent(event)

	assert.Equal(t, &memberID, event.ResolvedBy)
	assert.Equal(t, api.StatusLevelWarning, f.getDevice().Level)
	assert.Equal(t, api.ProblemKindAwaitingClear, f.getDevice().Problems[0].Kind)

	f.sendClear(api.HazardSmoke)

	assert.Equal(t, api.StatusLevelGood, f.getDevice().Level)
	f.requireReasons(api.EventTypeSmoke, detected, ended)
}

func TestAlarmReopensResolvedEvent(t *testing.T) {
	f := newFixture(t)
	event := f.sendAlarm(api.HazardSmoke)
	f.resolveEvent(event)

	assert.Same(t, event, f.sendAlarm(api.HazardSmoke))

	assert.Nil(t, event.ResolvedBy)
	f.requireState(api.DeviceStateAlarming)
	f.requireReasons(api.EventTypeSmoke, detected, ended, realarm)
}

func TestRemovingDeviceDoesNotShowAlarmAsCleared(t *testing.T) {
	f := newFixture(t)
	event := f.sendAlarm(api.HazardSmoke)

	f.applyRule((*Transition).RemoveDevice)

	assert.Equal(t, api.AlarmPhaseDeviceRemoved, event.GetPhase())
}

func TestRetiredCameraIsRefused(t *testing.T) {
	f := newFixture(t)
	f.Model = api.DeviceModelCamera

	err := StartTransition(&f.Facts, f.now).ApplyMessage(&Message{Type: api.DeviceMessageTypeHeartbeat, Heartbeat: &Heartbeat{}})

	assert.Equal(t, api.ErrorCodeDeviceRetired, apperror.GetCode(err))
}
