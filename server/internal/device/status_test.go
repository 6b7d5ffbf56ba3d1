package device

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
)

var testTime = time.Date(2026, time.January, 14, 12, 0, 0, 0, time.UTC)

func newFacts(model api.DeviceModel, openEventTypes ...api.EventType) *Facts {
	facts := &Facts{Record: Record{ID: uuid.New(), Model: model}}
	for _, eventType := range openEventTypes {
		facts.Events = append(facts.Events, &Event{Type: eventType})
	}
	return facts
}

func deriveStatus(devices ...*Facts) api.HomeStatus {
	var converted []api.Device
	for _, facts := range devices {
		converted = append(converted, facts.ToAPI(testTime))
	}
	return deriveHomeStatus(converted, testTime)
}

func listProblemKinds(status api.HomeStatus) []api.ProblemKind {
	var kinds []api.ProblemKind
	for _, problem := range status.Problems {
		kinds = append(kinds, problem.Kind)
	}
	return kinds
}

func TestEachStateOutranksThoseBeforeIt(t *testing.T) {
	facts := newFacts(api.DeviceModelSmokeCo)
	addEvent := func(event Event) func() { return func() { facts.Events = append(facts.Events, &event) } }

	for _, step := range []struct {
		addFact  func()
		expected api.DeviceState
	}{
		{func() {}, api.DeviceStateOnline},
		{addEvent(Event{Type: api.EventTypeOffline}), api.DeviceStateOffline},
		{func() { facts.ReplaceBy = &testTime }, api.DeviceStateEndOfLife},
		{addEvent(Event{Type: api.EventTypeTest}), api.DeviceStateTesting},
		{addEvent(Event{Type: api.EventTypeSmoke, SilencedUntil: &testTime}), api.DeviceStateSilenced},
		{addEvent(Event{Type: api.EventTypeCo}), api.DeviceStateAlarming},
		{func() { facts.PairingExpiresAt = &testTime }, api.DeviceStatePairing},
		{func() { facts.Model = api.DeviceModelCamera }, api.DeviceStateRetired},
	} {
		step.addFact()
		assert.Equal(t, step.expected, facts.GetState(testTime))
	}
}

func TestProblemsOfHomeAreSortedByUrgency(t *testing.T) {
	status := deriveStatus(
		newFacts(api.DeviceModelLeakFreeze, api.EventTypeLowBattery, api.EventTypeFreeze, api.EventTypeLeak),
		newFacts(api.DeviceModelSmokeCo, api.EventTypeCo, api.EventTypeSmoke))

	assert.Equal(t, api.StatusLevelAlarm, status.Level)
	assert.Equal(t, []api.ProblemKind{"smoke", "co", "leak", "freeze", "lowBattery"}, listProblemKinds(status))
}

func TestHomeIsNotGoodWithOpenWarning(t *testing.T) {
	for _, eventType := range []api.EventType{"coElevated", "iaqPoor", "offline", "lowBattery", "fault", "powerLost"} {
		status := deriveStatus(newFacts(api.DeviceModelSmokeCo), newFacts(api.DeviceModelCoIaq, eventType))

		assert.Equal(t, api.StatusLevelWarning, status.Level, eventType)
	}
}

func TestEndOfLifeDeviceIsNotWorkingAlarm(t *testing.T) {
	facts := newFacts(api.DeviceModelSmokeCo)
	facts.ReplaceBy = &testTime

	assert.Equal(t, []api.ProblemKind{"endOfLife", "noWorkingAlarm"}, listProblemKinds(deriveStatus(facts)))
}

func TestRetiredCameraIsNeitherProblemNorAlarm(t *testing.T) {
	camera := newFacts(api.DeviceModelCamera, api.EventTypeOffline)

	assert.Equal(t, []api.ProblemKind{"noWorkingAlarm"}, listProblemKinds(deriveStatus(camera)))
	assert.Equal(t, api.StatusLevelGood, deriveStatus(camera, newFacts(api.DeviceModelSmokeCo)).Level)
}

func TestHomeWithoutDevicesIsInactive(t *testing.T) {
	assert.Equal(t, api.StatusLevelInactive, deriveStatus().Level)
}

func TestWorstAirDeviceHasWorstCurrentReading(t *testing.T) {
	newMonitor := func(tvocPpb int, age time.Duration) *Facts {
		facts := newFacts(api.DeviceModelCoIaq)
		facts.TvocPpb, facts.ReadingAt = &tvocPpb, new(testTime.Add(-age))
		return facts
	}
	expected := newMonitor(400, 0)

	status := deriveStatus(newMonitor(900, time.Hour), expected, newMonitor(100, 0), newFacts(api.DeviceModelCoIaq))

	assert.Equal(t, &expected.ID, status.WorstAirDeviceID)
}
