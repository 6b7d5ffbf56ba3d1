package rules

import (
	"time"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/device"
)

// MaxMessageAge is the limit for back-filled readings, and for a plausible device clock.
const MaxMessageAge = 7 * 24 * time.Hour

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
	applySample := t.scheduleReplay
	if t.Facts.ReadingAt == nil || reading.At.After(*t.Facts.ReadingAt) {
		t.Facts.SetLatestReading(reading)
		t.HasNewestReading, applySample = true, t.trackEpisode
	}
	for _, eventType := range episodeTypes {
		if sample, ok := getSample(eventType, &reading); ok {
			applySample(eventType, sample)
		}
	}
}

func raisePeak(event *device.Event, value int) {
	if event.PeakValue == nil || value > *event.PeakValue {
		event.PeakValue = &value
	}
}
