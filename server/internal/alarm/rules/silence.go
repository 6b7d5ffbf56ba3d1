package rules

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/device"
)

var silenceDurations = map[api.EventType]time.Duration{
	api.EventTypeSmoke:  10 * time.Minute,
	api.EventTypeCo:     4 * time.Minute,
	api.EventTypeLeak:   time.Hour,
	api.EventTypeFreeze: time.Hour,
}

// GetSilenceDuration returns how long a silence of a hazard lasts.
func GetSilenceDuration(eventType api.EventType) time.Duration {
	return silenceDurations[eventType]
}

// RequestSilence issues a silence command. Members who ask while one is unanswered share it.
func (t *Transition) RequestSilence(event *device.Event, userID uuid.UUID) (api.Command, error) {
	if refusal := event.GetSilenceRefusal(); refusal != nil {
		return api.Command{}, apperror.New(api.ErrorCode(*refusal), "the event cannot be silenced")
	}
	if event.CommandID == nil {
		t.issueCommand(event, userID)
	}
	return getPendingCommand(event), nil
}

func (t *Transition) applySilenceResult(event *device.Event, isConfirmed bool) {
	if isConfirmed {
		t.startSilence(event, event.CommandedBy, false)
		return
	}
	t.addTimelineEntry(event, TimelineEntry{Kind: api.TimelineEntryKindSilenceRefused, UserID: event.CommandedBy})
	t.finishCommand(event, new(api.ErrorCodeDeviceRefused))
}

// applyLocalSilence starts a silence only when the flag changes to true. Otherwise a device that
// keeps sending it would extend the silence without limit.
func (t *Transition) applyLocalSilence(event *device.Event, flag *bool) {
	wasReported := event.ReportsLocalSilence
	event.ReportsLocalSilence = flag != nil && *flag
	if event.ReportsLocalSilence && !wasReported && event.GetSilenceRefusal() == nil {
		t.startSilence(event, nil, true)
	}
	if flag != nil && !*flag && event.SilencedLocally && event.SilencedUntil != nil {
		t.endSilence(event, t.Now)
	}
}

func (t *Transition) startSilence(event *device.Event, userID *uuid.UUID, isLocal bool) {
	event.SilencedAt, event.SilencedUntil = &t.Now, new(t.Now.Add(GetSilenceDuration(event.Type)))
	event.SilencedBy, event.SilencedLocally = userID, isLocal
	event.EscalateAt = nil
	t.addTimelineEntry(event, TimelineEntry{Kind: api.TimelineEntryKindSilenced, UserID: userID, SilencedLocally: &isLocal})
	t.finishCommand(event, nil)
}

func (t *Transition) expireSilence(event *device.Event) {
	if t.isDue(event.SilencedUntil) {
		t.endSilence(event, *event.SilencedUntil)
	}
}

func (t *Transition) endSilence(event *device.Event, endedAt time.Time) {
	event.SilencedUntil = nil
	t.addTimelineEntry(event, TimelineEntry{Kind: api.TimelineEntryKindSilenceEnded})
	t.startSounding(event, api.NotificationReasonRealarm, endedAt)
}

// updateCoLevel takes the level of an alarm or a reading if it is the newest of the CO Event.
func (t *Transition) updateCoLevel(event *device.Event, message *Message) {
	level := device.Event{CoPpm: message.Measurements.CoPpm, CoOverRange: message.IsCoOverRange}
	if level.CoPpm == nil && !level.CoOverRange {
		return
	}
	isNewest := !message.TS.Before(*cmp.Or(event.CoTs, &event.StartedAt))
	// A device clock that steps back must not hide a dangerous level.
	isDangerousAlarm := message.Type == api.DeviceMessageTypeAlarm && level.IsCoTooHigh()
	if !isNewest && !isDangerousAlarm {
		return
	}
	event.CoPpm, event.CoOverRange, event.CoTs = level.CoPpm, level.CoOverRange, &message.TS
	if level.CoPpm != nil {
		raisePeak(event, *level.CoPpm)
	}
	if event.IsCoTooHigh() {
		t.finishCommand(event, new(api.ErrorCodeCoTooHigh))
		if event.SilencedUntil != nil {
			t.endSilence(event, t.Now)
		}
	}
}
