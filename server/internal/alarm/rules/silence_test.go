package rules

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
)

func (f *fixture) sendLocalSilence(hazard api.Hazard, isSilenced bool) {
	f.sendMessage(api.DeviceMessageTypeAlarm, Message{Hazard: hazard, SilencedLocally: &isSilenced})
}

func TestSilenceExpiresAfterItsDurationWithNewNotice(t *testing.T) {
	for hazard, duration := range map[api.Hazard]time.Duration{
		api.HazardSmoke: 10 * time.Minute, api.HazardCo: 4 * time.Minute, api.HazardLeak: time.Hour, api.HazardFreeze: time.Hour,
	} {
		t.Run(string(hazard), func(t *testing.T) {
			f := newFixture(t)
			event := f.sendAlarm(hazard)
			f.sendReading(f.now, airquality.Measurements{CoPpm: new(10)})
			f.silenceEvent(event)

			f.advanceTime(duration - time.Second)
			f.sendLocalSilence(hazard, false)
			f.requireState(api.DeviceStateSilenced)
			f.advanceTime(time.Second)

			f.requireState(api.DeviceStateAlarming)
			f.requireReasons(event.Type, detected, realarm)
		})
	}
}

func TestCoLevelDecidesSilence(t *testing.T) {
	for name, testCase := range map[string]struct {
		alarm    Message
		expected *api.SilenceRefusal
	}{
		"399 ppm":    {Message{Measurements: airquality.Measurements{CoPpm: new(399)}}, nil},
		"400 ppm":    {Message{Measurements: airquality.Measurements{CoPpm: new(400)}}, new(api.SilenceRefusalCoTooHigh)},
		"over range": {Message{IsCoOverRange: true}, new(api.SilenceRefusalCoTooHigh)},
		"unknown":    {Message{}, new(api.SilenceRefusalCoLevelUnknown)},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			testCase.alarm.Hazard = api.HazardCo

			f.sendMessage(api.DeviceMessageTypeAlarm, testCase.alarm)

			assert.Equal(t, testCase.expected, f.Events[0].GetSilenceRefusal())
			assert.Equal(t, testCase.expected == nil, f.getDevice().CanSilence)
			assert.Equal(t, testCase.expected == nil, f.requestSilence(f.Events[0]) == nil)
		})
	}
}

func TestReadingFromBeforeEventGivesNoCoLevel(t *testing.T) {
	f := newFixture(t)
	event := f.sendAlarm(api.HazardCo)

	f.sendReading(f.now.Add(-time.Second), airquality.Measurements{CoPpm: new(5)})

	assert.Nil(t, event.CoPpm)
}

func TestOlderReadingDoesNotLowerCoLevel(t *testing.T) {
	f := newFixture(t)
	f.sendCoAlarm(100)
	f.advanceTime(time.Minute)
	event := f.sendCoAlarm(450)

	f.sendReading(f.now.Add(-time.Second), airquality.Measurements{CoPpm: new(100)})

	assert.Equal(t, new(450), event.CoPpm)
}

func TestClockThatStepsBackDoesNotHideDangerousCoLevel(t *testing.T) {
	f := newFixture(t)
	event := f.sendCoAlarm(100)

	f.sendMessage(api.DeviceMessageTypeAlarm, Message{Hazard: api.HazardCo, TS: f.now.Add(-time.Hour), IsCoOverRange: true})

	assert.True(t, event.IsCoTooHigh())
}

func TestReachingCoLimitEndsSilenceAtOnce(t *testing.T) {
	f := newFixture(t)
	f.silenceEvent(f.sendCoAlarm(100))
	f.advanceTime(time.Minute)

	f.sendReading(f.now, airquality.Measurements{CoPpm: new(400)})

	f.requireState(api.DeviceStateAlarming)
	f.requireReasons(api.EventTypeCo, detected, realarm)
}

func TestReachingCoLimitCancelsPendingSilence(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.requestSilence(f.sendCoAlarm(100)))

	f.sendCoAlarm(400)
	f.answerCommand(true)

	f.requireState(api.DeviceStateAlarming)
	f.requireCommandFailure(api.ErrorCodeCoTooHigh)
}

func TestSilencedShowsOnlyAfterConfirmation(t *testing.T) {
	f := newFixture(t)
	event := f.sendAlarm(api.HazardSmoke)

	require.NoError(t, f.requestSilence(event))
	f.requireState(api.DeviceStateAlarming)
	f.answerCommand(true)

	f.requireState(api.DeviceStateSilenced)
	assert.Equal(t, &memberID, event.SilencedBy)
}

func TestConcurrentSilenceRequestsShareOneCommand(t *testing.T) {
	f := newFixture(t)
	event := f.sendAlarm(api.HazardSmoke)

	require.NoError(t, f.requestSilence(event))
	require.NoError(t, f.requestSilence(event))

	assert.Len(t, f.commands, 1)
}

func TestDeviceCanRefuseSilence(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.requestSilence(f.sendAlarm(api.HazardSmoke)))

	f.answerCommand(false)

	f.requireState(api.DeviceStateAlarming)
	f.requireCommandFailure(api.ErrorCodeDeviceRefused)
}

func TestConfirmationAfterExpiryIsIgnored(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.requestSilence(f.sendAlarm(api.HazardSmoke)))

	f.advanceTime(30 * time.Second)
	f.answerCommand(true)

	f.requireState(api.DeviceStateAlarming)
	f.requireCommandFailure(api.ErrorCodeNotConfirmed)
}

func TestDelayedConfirmationDoesNotSilenceLaterAlarm(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.requestSilence(f.sendAlarm(api.HazardSmoke)))
	f.sendClear(api.HazardSmoke)
	f.sendAlarm(api.HazardSmoke)

	f.answerCommand(true)

	f.requireState(api.DeviceStateAlarming)
}

func TestSecondHazardSoundsWhileFirstIsSilenced(t *testing.T) {
	f := newFixture(t)
	f.silenceEvent(f.sendAlarm(api.HazardSmoke))

	f.sendCoAlarm(450)

	f.requireState(api.DeviceStateAlarming)
	assert.False(t, f.getDevice().CanSilence)
}

func TestLocalSilenceShowsUntilDeviceSoundsAgain(t *testing.T) {
	f := newFixture(t)
	event := f.sendAlarm(api.HazardSmoke)

	f.sendLocalSilence(api.HazardSmoke, true)
	f.requireState(api.DeviceStateSilenced)
	assert.True(t, event.SilencedLocally)
	f.sendLocalSilence(api.HazardSmoke, false)

	f.requireState(api.DeviceStateAlarming)
}

func TestRepeatedLocalSilenceFlagDoesNotExtendSilence(t *testing.T) {
	f := newFixture(t)
	f.sendLocalSilence(api.HazardSmoke, true)
	f.advanceTime(10 * time.Minute)

	f.sendLocalSilence(api.HazardSmoke, true)

	f.requireState(api.DeviceStateAlarming)
}

func TestLocalSilenceDoesNotShowAtCoLimit(t *testing.T) {
	f := newFixture(t)
	f.sendCoAlarm(400)

	f.sendLocalSilence(api.HazardCo, true)

	f.requireState(api.DeviceStateAlarming)
}

func TestConfirmationSilencesOnlyHazardOfItsCommand(t *testing.T) {
	f := newFixture(t)
	smoke, co := f.sendAlarm(api.HazardSmoke), f.sendCoAlarm(100)
	require.NoError(t, f.requestSilence(smoke))
	require.NoError(t, f.requestSilence(co))

	f.answerCommand(true)

	assert.Equal(t, api.AlarmPhaseSilencing, smoke.GetPhase())
	assert.Equal(t, api.AlarmPhaseSilenced, co.GetPhase())
}
