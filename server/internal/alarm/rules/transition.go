// Package rules holds the safety rules as pure functions: the stored facts of a device, an input and
// a time give a Transition, which package alarm stores.
package rules

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/device"
)

// TimelineEntry is one step in the history of an Event.
type TimelineEntry struct {
	EventID         uuid.UUID
	Kind            api.TimelineEntryKind
	At              time.Time
	UserID          *uuid.UUID
	AtHome          *bool
	SilencedLocally *bool
}

// Notice is something that the household must be told. Event is a copy taken at that moment.
type Notice struct {
	Event  device.Event
	Device *device.Facts
	Reason api.NotificationReason
}

// EventChange is an Event that differs from its stored row.
type EventChange struct {
	Event    *device.Event
	IsNew    bool
	HasEnded bool
}

// Transition changes the facts of one device and collects the effects.
type Transition struct {
	Facts *device.Facts
	Now   time.Time

	HasCheckIn          bool
	HasNewestReading    bool
	HasDetailChange     bool
	HasCompletedPairing bool
	Readings            []device.Reading
	Timeline            []TimelineEntry
	Notices             []Notice
	// Commands holds the commands that were issued, which have no Result, or finished.
	Commands []api.Command

	storedEvents  []device.Event
	storedSource  device.EventSource
	wasCoElevated bool
}

// StartTransition applies the deadlines that have passed, so no rule depends on when a sweep runs.
func StartTransition(facts *device.Facts, now time.Time) *Transition {
	t := &Transition{Facts: facts, Now: now, storedSource: facts.GetEventSource(), wasCoElevated: facts.IsCoElevated()}
	for _, event := range facts.Events {
		t.storedEvents = append(t.storedEvents, *event)
		t.expireCommand(event)
		t.expireSilence(event)
		t.escalateAlarm(event)
	}
	return t
}

// ReviseEvents gives each changed Event its next revision and returns the changes.
func (t *Transition) ReviseEvents() []EventChange {
	var changes []EventChange
	for index, event := range t.Facts.Events {
		if index >= len(t.storedEvents) {
			changes = append(changes, EventChange{Event: event, IsNew: true, HasEnded: event.EndedAt != nil})
			continue
		}
		stored := &t.storedEvents[index]
		if *event != *stored || (event.ClosedAt == nil && t.Facts.GetEventSource() != t.storedSource) {
			event.Revision = stored.Revision + 1
			changes = append(changes, EventChange{Event: event, HasEnded: stored.EndedAt == nil && event.EndedAt != nil})
		}
	}
	return changes
}

// HasDeviceChange reports whether the device changed in more than its Events, its check-in time and
// its reading.
func (t *Transition) HasDeviceChange() bool {
	return t.HasDetailChange || t.wasCoElevated != t.Facts.IsCoElevated()
}

// RenameDevice sets the name and the room.
func (t *Transition) RenameDevice(name, room string) {
	t.Facts.Name, t.Facts.Room, t.HasDetailChange = name, room, true
}

// RemoveDevice takes the device out of its home and closes its Events.
func (t *Transition) RemoveDevice() {
	t.Facts.RemovedAt, t.HasDetailChange = &t.Now, true
	t.interruptTest()
	for _, event := range t.Facts.Events {
		switch {
		case event.ClosedAt != nil:
		case event.IsHazard():
			event.EndedByRemoval = true
			t.closeHazard(event, t.Now)
		default:
			t.closeEvent(event, t.Now)
		}
	}
}

// addStoredEvents adds older Events to the facts. It must run before any Event is opened.
func (t *Transition) addStoredEvents(events []*device.Event) {
	for _, event := range events {
		if !slices.ContainsFunc(t.Facts.Events, func(loaded *device.Event) bool { return loaded.ID == event.ID }) {
			t.Facts.Events, t.storedEvents = append(t.Facts.Events, event), append(t.storedEvents, *event)
		}
	}
}

func (t *Transition) openEvent(eventType api.EventType, startedAt time.Time) *device.Event {
	event := &device.Event{
		// Version 7 ids increase, so they order Events that start at the same time.
		ID:       uuid.Must(uuid.NewV7()),
		DeviceID: t.Facts.ID, HomeID: t.Facts.HomeID, Type: eventType, StartedAt: startedAt, Revision: 1,
	}
	t.Facts.Events = append(t.Facts.Events, event)
	return event
}

func (t *Transition) closeEvent(event *device.Event, endedAt time.Time) {
	if event.EndedAt == nil {
		event.EndedAt = new(getLaterTime(endedAt, event.StartedAt))
	}
	event.ClosedAt = &t.Now
	t.addTimelineEntry(event, TimelineEntry{Kind: api.TimelineEntryKindEnded})
}

func (t *Transition) addTimelineEntry(event *device.Event, entry TimelineEntry) {
	entry.EventID, entry.At = event.ID, t.Now
	t.Timeline = append(t.Timeline, entry)
}

func (t *Transition) addNotice(event *device.Event, reason api.NotificationReason) {
	event.NotificationSequence++
	t.Notices = append(t.Notices, Notice{Event: *event, Device: t.Facts, Reason: reason})
}

func (t *Transition) isDue(deadline *time.Time) bool {
	return deadline != nil && !t.Now.Before(*deadline)
}

func getEarlierTime(times ...time.Time) time.Time {
	return slices.MinFunc(times, time.Time.Compare)
}

func getLaterTime(times ...time.Time) time.Time {
	return slices.MaxFunc(times, time.Time.Compare)
}
