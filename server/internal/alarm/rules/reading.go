package rules

import (
	"time"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/device"
	"larum.app/server/internal/episode"
)

const (
	// MaxMessageAge is the limit for back-filled readings, and for a plausible device clock.
	MaxMessageAge = 7 * 24 * time.Hour
	// maxEpisodePushAge is how old the readings of an episode may be and still cause a push.
	maxEpisodePushAge = 30 * time.Minute
)

func (t *Transition) applyReading(message *Message) {
	if t.Now.Sub(message.TS) > MaxMessageAge {
		return
	}
	if event := t.Facts.FindEvent(api.EventTypeCo); event != nil {
		t.updateCoLevel(event, message)
	}
	if message.Measurements == (airquality.Measurements{}) {
		return
	}
	reading := device.Reading{DeviceID: t.Facts.ID, At: message.TS, Measurements: message.Measurements}
	t.Readings = append(t.Readings, reading)
	if t.Facts.ReadingAt != nil && !reading.At.After(*t.Facts.ReadingAt) {
		return
	}

	t.Facts.SetLatestReading(reading)
	t.HasNewestReading = true
	if tvoc := reading.TvocPpb; tvoc != nil {
		sample := episode.Sample{At: reading.At, Value: *tvoc, IsHigh: *tvoc > airquality.TVOCPoorLimitPPB}
		t.Facts.TvocStreak = t.trackEpisode(api.EventTypeIaqPoor, t.Facts.TvocStreak, sample)
	}
	if co := reading.CoPpm; co != nil {
		sample := episode.Sample{At: reading.At, Value: *co, IsHigh: *co >= airquality.COElevatedLimitPPM}
		t.Facts.CoStreak = t.trackEpisode(api.EventTypeCoElevated, t.Facts.CoStreak, sample)
	}
}

// trackEpisode opens, updates or closes the Event of an episode, and returns the streak to store.
// A low streak outside an episode decides nothing, so it is not stored.
func (t *Transition) trackEpisode(eventType api.EventType, previous *episode.Streak, sample episode.Sample) *episode.Streak {
	event := t.Facts.FindEvent(eventType)
	if event == nil && !sample.IsHigh {
		return nil
	}
	streak := episode.ExtendStreak(previous, sample)
	if event == nil {
		hasCoAlarm := eventType == api.EventTypeCoElevated && t.Facts.FindEvent(api.EventTypeCo) != nil
		if !streak.IsSustained() || hasCoAlarm {
			return &streak
		}
		event = t.openEvent(eventType, streak.StartedAt)
	}

	raisePeak(event, streak.PeakValue)
	if eventType == api.EventTypeCoElevated {
		event.CoPpm = new(sample.Value)
	}
	if event.NotificationSequence == 0 && t.Now.Sub(sample.At) <= maxEpisodePushAge {
		t.addNotice(event, api.NotificationReasonDetected)
	}
	if !streak.IsHigh && streak.IsSustained() {
		t.closeEvent(event, sample.At)
	}
	return &streak
}

func raisePeak(event *device.Event, value int) {
	if event.PeakValue == nil || value > *event.PeakValue {
		event.PeakValue = &value
	}
}
