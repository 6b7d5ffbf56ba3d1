package rules

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/device"
)

// commandTimeout is how long a device has to fetch and answer a command.
const commandTimeout = 30 * time.Second

var testFailureReasons = map[api.TestResult]*api.ErrorCode{
	api.TestResultFailed:       new(api.ErrorCodeTestFailed),
	api.TestResultNotConfirmed: new(api.ErrorCodeNotConfirmed),
	api.TestResultInterrupted:  new(api.ErrorCodeTestInterrupted),
}

// GetTestRefusal returns why a user with the given presence cannot test the device, or nil.
func GetTestRefusal(facts *device.Facts, isAtHome *bool) *api.TestRefusal {
	hasHazard := slices.ContainsFunc(facts.Events, func(event *device.Event) bool {
		return event.IsHazard() && event.ClosedAt == nil
	})
	switch {
	case facts.IsPairing():
		return new(api.TestRefusalPairingIncomplete)
	case hasHazard:
		return new(api.TestRefusalAlarmActive)
	case facts.FindEvent(api.EventTypeTest) != nil:
		return new(api.TestRefusalTestInProgress)
	case facts.IsOffline():
		return new(api.TestRefusalDeviceOffline)
	case isAtHome == nil:
		return new(api.TestRefusalPresenceUnknown)
	case !*isAtHome:
		return new(api.TestRefusalAway)
	default:
		return nil
	}
}

// RequestTest opens a test Event and issues its command.
func (t *Transition) RequestTest(userID uuid.UUID, isAtHome *bool) (api.Command, error) {
	if !device.GetCapabilities(t.Facts.Model).Testable {
		return api.Command{}, errDeviceRetired
	}
	if refusal := GetTestRefusal(t.Facts, isAtHome); refusal != nil {
		return api.Command{}, apperror.New(api.ErrorCode(*refusal), "the device cannot be tested")
	}
	event := t.openEvent(api.EventTypeTest, t.Now)
	event.TestResult = new(api.TestResultPending)
	t.issueCommand(event, userID)
	return getPendingCommand(event), nil
}

func (t *Transition) issueCommand(event *device.Event, userID uuid.UUID) {
	event.CommandID, event.CommandExpiresAt, event.CommandedBy = new(uuid.New()), new(t.Now.Add(commandTimeout)), &userID
	t.Commands = append(t.Commands, getPendingCommand(event))
}

func getPendingCommand(event *device.Event) api.Command {
	command := api.Command{ID: *event.CommandID, Type: api.CommandTypeTest, EventID: event.ID, ExpiresAt: *event.CommandExpiresAt}
	if event.IsHazard() {
		command.Type = api.CommandTypeSilence
	}
	return command
}

// finishCommand stores the result of the unanswered command of event, if any. A nil failure is a success.
func (t *Transition) finishCommand(event *device.Event, failure *api.ErrorCode) {
	if event.CommandID == nil {
		return
	}
	command := getPendingCommand(event)
	command.Result = &api.Acknowledgement{Ok: failure == nil, Reason: failure}
	t.Commands = append(t.Commands, command)
	event.CommandID, event.CommandExpiresAt = nil, nil
}

func (t *Transition) applyCommandResult(result *CommandResult) {
	for _, event := range t.Facts.Events {
		switch {
		case result == nil || event.CommandID == nil || *event.CommandID != result.CommandID:
		case event.IsHazard():
			t.applySilenceResult(event, result.IsOK)
		case result.IsOK:
			t.finishTest(event, api.TestResultPassed)
		default:
			t.finishTest(event, api.TestResultFailed)
		}
	}
}

func (t *Transition) expireCommand(event *device.Event) {
	switch {
	case !t.isDue(event.CommandExpiresAt):
	case event.IsHazard():
		t.addTimelineEntry(event, TimelineEntry{Kind: api.TimelineEntryKindSilenceNotConfirmed, UserID: event.CommandedBy})
		t.finishCommand(event, new(api.ErrorCodeNotConfirmed))
	default:
		t.finishTest(event, api.TestResultNotConfirmed)
	}
}

func (t *Transition) interruptTest() {
	if event := t.Facts.FindEvent(api.EventTypeTest); event != nil {
		t.finishTest(event, api.TestResultInterrupted)
	}
}

// finishTest keeps the last result of the device after an interruption, which says nothing about it.
func (t *Transition) finishTest(event *device.Event, result api.TestResult) {
	event.TestResult = &result
	t.finishCommand(event, testFailureReasons[result])
	t.closeEvent(event, t.Now)
	if result != api.TestResultInterrupted {
		t.Facts.LastTestResult, t.Facts.LastTestAt, t.HasDetailChange = &result, &t.Now, true
	}
}
