package rules

import (
	"errors"
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"larum.app/server/api"
	"larum.app/server/internal/device"
)

// TestMain fixes the seed, so a failure always reproduces. Pass -rapid.seed to try another.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", "1"), flag.Set("rapid.checks", "2000")); err != nil {
		panic(err)
	}
	m.Run()
}

// drawHistory returns the messages of a truthful device, in the order in which it created them.
func drawHistory(t *rapid.T) []Message {
	var active []api.Hazard
	messages := make([]Message, rapid.IntRange(1, 12).Draw(t, "message count"))
	for index := range messages {
		message := Message{
			TS:     startTime.Add(time.Duration(index-len(messages)) * time.Second),
			Hazard: rapid.SampledFrom(device.Hazards[:2]).Draw(t, "hazard"),
			Type:   rapid.SampledFrom([]api.DeviceMessageType{"alarm", "clear", "heartbeat", "reading"}).Draw(t, "type"),
		}
		switch message.Type {
		case api.DeviceMessageTypeAlarm:
			active = append(active, message.Hazard)
			message.SilencedLocally = rapid.Ptr(rapid.Bool(), true).Draw(t, "silencedLocally")
		case api.DeviceMessageTypeClear:
			active = slices.DeleteFunc(active, func(hazard api.Hazard) bool { return hazard == message.Hazard })
		case api.DeviceMessageTypeHeartbeat:
			message.Heartbeat = &Heartbeat{}
			if rapid.Bool().Draw(t, "lists hazards") {
				message.Heartbeat = &Heartbeat{ActiveHazards: slices.Clone(active), ListsAllHazards: true}
			}
		case api.DeviceMessageTypeReading:
			message.Measurements = newCo(rapid.IntRange(0, 500).Draw(t, "coPpm"))
		}
		messages[index] = message
	}
	return messages
}

// hazardModel tracks what the server has been told about one hazard.
type hazardModel struct {
	hazard            api.Hazard
	reportTS, clearTS time.Time
	alarmArrivedAt    time.Time
}

func (m *hazardModel) recordMessage(message Message, now time.Time) {
	listsHazards := message.Heartbeat != nil && message.Heartbeat.ListsAllHazards
	switch {
	case message.Type == api.DeviceMessageTypeAlarm && message.Hazard == m.hazard:
		m.reportTS, m.alarmArrivedAt = getLaterTime(m.reportTS, message.TS), now
	case message.Type == api.DeviceMessageTypeClear && message.Hazard == m.hazard:
		m.clearTS = getLaterTime(m.clearTS, message.TS)
	case listsHazards && slices.Contains(message.Heartbeat.ActiveHazards, m.hazard):
		m.reportTS = getLaterTime(m.reportTS, message.TS)
	case listsHazards && now.Sub(m.alarmArrivedAt) > time.Minute:
		// A sounding device repeats its alarm every 30 s, so this list clears whatever its ts is.
		m.clearTS = getLaterTime(m.clearTS, m.reportTS)
	}
}

func TestReportedAndUnclearedHazardNeverShowsAsSafe(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		f := newFixture(t)
		model := hazardModel{hazard: rapid.SampledFrom(device.Hazards[:2]).Draw(t, "observed hazard")}

		for _, message := range rapid.SliceOfN(rapid.SampledFrom(drawHistory(t)), 1, 30).Draw(t, "arrivals") {
			f.advanceTime(time.Duration(rapid.IntRange(0, 90).Draw(t, "delay")) * time.Second)
			f.sendMessage(message.Type, message)
			model.recordMessage(message, f.now)

			if model.reportTS.After(model.clearTS) {
				require.NotNil(t, f.FindEvent(api.EventType(model.hazard)))
				require.Equal(t, api.StatusLevelAlarm, f.getDevice().Level)
			}
		}
	})
}

func TestEveryHazardEventIsNotifiedOnceAndIsOnlyOpenOneOfItsType(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		f := newFixture(t)
		for _, message := range rapid.SliceOfN(rapid.SampledFrom(drawHistory(t)), 1, 30).Draw(t, "arrivals") {
			f.sendMessage(message.Type, message)
			if event := f.FindEvent(api.EventTypeSmoke); event != nil && rapid.Bool().Draw(t, "resolves") {
				f.resolveEvent(event)
			}
		}

		detectionCounts := map[uuid.UUID]int{}
		for _, notice := range f.notices {
			if notice.Reason == detected {
				detectionCounts[notice.Event.ID]++
			}
		}
		for _, event := range f.Events {
			require.Equal(t, 1, detectionCounts[event.ID])
			require.True(t, event.ClosedAt != nil || event == f.FindEvent(event.Type))
		}
	})
}
