package rules

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/device"
)

var (
	startTime = time.Date(2026, time.January, 14, 12, 0, 0, 0, time.UTC)
	memberID  = uuid.New()
)

const (
	detected   = api.NotificationReasonDetected
	escalation = api.NotificationReasonEscalation
	realarm    = api.NotificationReasonRealarm
	ended      = api.NotificationReasonEnded
)

// fixture keeps the facts of one device in memory and collects the effects of its transitions.
type fixture struct {
	device.Facts

	t        require.TestingT
	now      time.Time
	notices  []Notice
	commands []api.Command
	readings []device.Reading
}

func newFixture(t require.TestingT) *fixture {
	return &fixture{t: t, now: startTime, Facts: device.Facts{Record: device.Record{
		ID: uuid.New(), Model: api.DeviceModelSmokeCoIaq, Name: "Kitchen alarm", Room: "Kitchen",
		LastSeenAt: new(startTime), ReplaceBy: new(time.Date(2036, time.January, 14, 0, 0, 0, 0, time.UTC)),
	}}}
}

func (f *fixture) applyRule(rule func(*Transition)) {
	transition := StartTransition(&f.Facts, f.now)
	rule(transition)
	f.notices = append(f.notices, transition.Notices...)
	f.commands = append(f.commands, transition.Commands...)
	f.readings = append(f.readings, transition.Readings...)
}

// advanceTime also runs every sweep.
func (f *fixture) advanceTime(duration time.Duration) {
	f.now = f.now.Add(duration)
	f.applyRule((*Transition).DetectOffline)
	f.applyRule((*Transition).NotifyReplacement)
}

func (f *fixture) sendMessage(messageType api.DeviceMessageType, message Message) {
	message.Type = messageType
	if message.TS.IsZero() {
		message.TS = f.now
	}
	f.applyRule(func(transition *Transition) { require.NoError(f.t, transition.ApplyMessage(&message)) })
}

func (f *fixture) sendAlarm(hazard api.Hazard) *device.Event {
	f.sendMessage(api.DeviceMessageTypeAlarm, Message{Hazard: hazard})
	return f.FindEvent(api.EventType(hazard))
}

func (f *fixture) sendCoAlarm(coPpm int) *device.Event {
	f.sendMessage(api.DeviceMessageTypeAlarm, Message{Hazard: api.HazardCo, Measurements: airquality.Measurements{CoPpm: &coPpm}})
	return f.FindEvent(api.EventTypeCo)
}

func (f *fixture) sendClear(hazard api.Hazard) {
	f.sendMessage(api.DeviceMessageTypeClear, Message{Hazard: hazard})
}

func (f *fixture) sendHeartbeat(heartbeat Heartbeat) {
	f.sendMessage(api.DeviceMessageTypeHeartbeat, Message{Heartbeat: &heartbeat})
}

func (f *fixture) sendReading(ts time.Time, measurements airquality.Measurements) {
	f.sendMessage(api.DeviceMessageTypeReading, Message{TS: ts, Measurements: measurements})
}

func (f *fixture) requestSilence(event *device.Event) (err error) {
	f.applyRule(func(transition *Transition) { _, err = transition.RequestSilence(event, memberID) })
	return err
}

func (f *fixture) requestTest(isAtHome *bool) (err error) {
	f.applyRule(func(transition *Transition) { _, err = transition.RequestTest(memberID, isAtHome) })
	return err
}

func (f *fixture) answerCommand(isOK bool) {
	f.sendHeartbeat(Heartbeat{CommandResult: &CommandResult{CommandID: f.getLastCommand().ID, IsOK: isOK}})
}

func (f *fixture) silenceEvent(event *device.Event) {
	require.NoError(f.t, f.requestSilence(event))
	f.answerCommand(true)
}

func (f *fixture) resolveEvent(event *device.Event) {
	f.applyRule(func(transition *Transition) { transition.ResolveHazard(event, memberID) })
}

func (f *fixture) getLastCommand() api.Command {
	return f.commands[len(f.commands)-1]
}

func (f *fixture) getDevice() api.Device {
	return f.ToAPI(f.now)
}

func (f *fixture) listReasons(eventType api.EventType) []api.NotificationReason {
	var reasons []api.NotificationReason
	for _, notice := range f.notices {
		if notice.Event.Type == eventType {
			reasons = append(reasons, notice.Reason)
		}
	}
	return reasons
}

func (f *fixture) requireReasons(eventType api.EventType, expected ...api.NotificationReason) {
	require.Equal(f.t, expected, f.listReasons(eventType))
}

func (f *fixture) requireState(expected api.DeviceState) {
	require.Equal(f.t, expected, f.GetState(f.now))
}

func (f *fixture) requireCommandFailure(expected api.ErrorCode) {
	require.Equal(f.t, &api.Acknowledgement{Reason: &expected}, f.getLastCommand().Result)
}
