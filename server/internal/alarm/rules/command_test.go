package rules

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
)

func startSelfTest(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	require.NoError(t, f.requestTest(new(true)))
	f.requireState(api.DeviceStateTesting)
	return f
}

func TestSelfTestRefusals(t *testing.T) {
	for expected, testCase := range map[api.ErrorCode]struct {
		isAtHome *bool
		arrange  func(*fixture)
	}{
		api.ErrorCodeAway:              {new(false), func(*fixture) {}},
		api.ErrorCodePresenceUnknown:   {nil, func(*fixture) {}},
		api.ErrorCodeDeviceOffline:     {new(true), func(f *fixture) { f.advanceTime(time.Hour) }},
		api.ErrorCodeAlarmActive:       {new(true), func(f *fixture) { f.silenceEvent(f.sendAlarm(api.HazardSmoke)) }},
		api.ErrorCodeTestInProgress:    {new(true), func(f *fixture) { require.NoError(f.t, f.requestTest(new(true))) }},
		api.ErrorCodePairingIncomplete: {new(true), func(f *fixture) { f.PairingExpiresAt = &startTime }},
		api.ErrorCodeDeviceRetired:     {new(true), func(f *fixture) { f.Model = api.DeviceModelCamera }},
	} {
		t.Run(string(expected), func(t *testing.T) {
			f := newFixture(t)
			testCase.arrange(f)

			assert.Equal(t, expected, apperror.GetCode(f.requestTest(testCase.isAtHome)))
		})
	}
}

func TestPassedSelfTestIsRecorded(t *testing.T) {
	f := startSelfTest(t)

	f.answerCommand(true)

	f.requireState(api.DeviceStateOnline)
	assert.Equal(t, &api.LastTest{Result: api.TestResultPassed, At: f.now}, f.getDevice().LastTest)
	assert.Equal(t, &api.Acknowledgement{Ok: true}, f.getLastCommand().Result)
}

func TestFailedSelfTestIsProblemUntilOnePasses(t *testing.T) {
	f := startSelfTest(t)

	f.answerCommand(false)
	f.requireCommandFailure(api.ErrorCodeTestFailed)
	assert.Equal(t, api.ProblemKindTestFailed, f.getDevice().Problems[0].Kind)
	require.NoError(t, f.requestTest(new(true)))
	f.answerCommand(true)

	assert.Empty(t, f.getDevice().Problems)
}

func TestUnansweredSelfTestIsNotConfirmed(t *testing.T) {
	f := startSelfTest(t)

	f.advanceTime(29 * time.Second)
	f.requireState(api.DeviceStateTesting)
	f.advanceTime(time.Second)

	f.requireCommandFailure(api.ErrorCodeNotConfirmed)
	assert.Equal(t, api.ProblemKindTestNotConfirmed, f.getDevice().Problems[0].Kind)
}

func TestAlarmInterruptsSelfTest(t *testing.T) {
	f := startSelfTest(t)

	f.sendAlarm(api.HazardSmoke)

	f.requireState(api.DeviceStateAlarming)
	f.requireCommandFailure(api.ErrorCodeTestInterrupted)
	assert.Nil(t, f.getDevice().LastTest)
}
