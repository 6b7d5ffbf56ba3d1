package rules

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/device"
)

const (
	// LateDuplicateWindow is how long after a clear an alarm that predates it is ignored.
	LateDuplicateWindow = 30 * time.Second
	// heartbeatClearDelay is how old the last alarm message must be before a heartbeat ends its hazard.
	heartbeatClearDelay = 60 * time.Second
)

var escalationDelays = map[api.EventType]time.Duration{
	api.EventTypeSmoke:  2 * time.Minute,
	api.EventTypeCo:     2 * time.Minute,
	api.EventTypeLeak:   10 * time.Minute,
	api.EventTypeFreeze: 10 * time.Minute,
}

// ResolveHazard ends a hazard on behalf of a member. It stays unclosed until the device clears it.
func (t *Transition) ResolveHazard(event *device.Event, userID uuid.UUID) {
	if event.EndedAt != nil {
		return
	}
	event.ResolvedBy = &userID
	t.addTimelineEntry(event, TimelineEntry{Kind: api.TimelineEntryKindResolved, UserID: &userID})
	t.endHazard(event, t.Now)
}

// AcknowledgeEvent records that a member touched the Alarm Screen. Only a member at home stops the
// pending escalation; the expiry of a silence schedules a new one.
func (t *Transition) AcknowledgeEvent(event *device.Event, userID uuid.UUID, isAtHome bool) {
	t.addTimelineEntry(event, TimelineEntry{Kind: api.TimelineEntryKindOpened, UserID: &userID, AtHome: &isAtHome})
	if isAtHome {
		event.EscalateAt = nil
	}
}

func (t *Transition) applyAlarm(message *Message) {
	event := t.reportHazard(message.Hazard, message.TS, func(event *device.Event) {
		event.LastAlarmAt = &t.Now
		if event.Type == api.EventTypeCo {
			t.updateCoLevel(event, message)
		}
	})
	if event != nil && !message.TS.Before(*event.LastAlarmTs) {
		t.applyLocalSilence(event, message.SilencedLocally)
	}
}

// reportHazard opens, reopens or refreshes the Event of a hazard, and returns nil for a late
// duplicate. update runs before members are notified, so the notice includes what it sets.
func (t *Transition) reportHazard(hazard api.Hazard, ts time.Time, update func(*device.Event)) *device.Event {
	eventType := api.EventType(hazard)
	if t.isLateDuplicate(eventType, ts) {
		return nil
	}
	event := t.Facts.FindEvent(eventType)
	if event == nil {
		event = t.openEvent(eventType, ts)
		event.LastAlarmTs, event.LastAlarmAt = &ts, &t.Now
	}
	event.LastAlarmTs = new(getLaterTime(ts, *event.LastAlarmTs))
	update(event)

	if event.NotificationSequence == 0 {
		t.startSounding(event, api.NotificationReasonDetected, getEarlierTime(ts, t.Now))
	} else if event.EndedAt != nil {
		event.EndedAt, event.ResolvedBy = nil, nil
		t.addTimelineEntry(event, TimelineEntry{Kind: api.TimelineEntryKindReopened})
		t.startSounding(event, api.NotificationReasonRealarm, t.Now)
	}
	return event
}

func (t *Transition) isLateDuplicate(eventType api.EventType, ts time.Time) bool {
	return slices.ContainsFunc(t.Facts.Events, func(event *device.Event) bool {
		return event.Type == eventType && event.ClearTs != nil &&
			ts.Before(*event.ClearTs) && t.Now.Sub(*event.ClosedAt) <= LateDuplicateWindow
	})
}

func (t *Transition) startSounding(event *device.Event, reason api.NotificationReason, since time.Time) {
	event.EscalateAt = new(since.Add(escalationDelays[event.Type]))
	t.addNotice(event, reason)
	t.interruptTest()
}

func (t *Transition) escalateAlarm(event *device.Event) {
	if t.isDue(event.EscalateAt) {
		event.EscalateAt = nil
		t.addNotice(event, api.NotificationReasonEscalation)
	}
}

func (t *Transition) applyClear(message *Message) {
	for _, hazard := range device.Hazards {
		event := t.Facts.FindEvent(api.EventType(hazard))
		isNamed := message.Hazard == hazard || message.Hazard == ""
		if event != nil && isNamed && !message.TS.Before(*event.LastAlarmTs) {
			event.ClearTs = &message.TS
			t.closeHazard(event, message.TS)
		}
	}
}

func (t *Transition) applyActiveHazards(heartbeat *Heartbeat, ts time.Time) {
	for _, hazard := range device.Hazards {
		event := t.Facts.FindEvent(api.EventType(hazard))
		if slices.Contains(heartbeat.ActiveHazards, hazard) {
			t.reportHazard(hazard, ts, func(*device.Event) {})
		} else if heartbeat.ListsAllHazards && event != nil && t.Now.Sub(*event.LastAlarmAt) > heartbeatClearDelay {
			t.closeHazard(event, ts)
		}
	}
}

func (t *Transition) closeHazard(event *device.Event, endedAt time.Time) {
	if event.EndedAt == nil {
		t.endHazard(event, endedAt)
	}
	t.closeEvent(event, endedAt)
}

func (t *Transition) endHazard(event *device.Event, endedAt time.Time) {
	event.EndedAt = new(getLaterTime(endedAt, event.StartedAt))
	event.SilencedUntil, event.EscalateAt = nil, nil
	t.finishCommand(event, new(api.ErrorCodeNotAlarming))
	t.addNotice(event, api.NotificationReasonEnded)
}
