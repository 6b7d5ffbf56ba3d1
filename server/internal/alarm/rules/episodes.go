package rules

import (
	"slices"
	"time"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/device"
	"larum.app/server/internal/episode"
)

// maxEpisodePushAge is how old the readings of an episode may be and still cause a push.
const maxEpisodePushAge = 30 * time.Minute

var episodeTypes = []api.EventType{api.EventTypeIaqPoor, api.EventTypeCoElevated}

// ReplayEpisodes logs the episodes that readings which arrived out of order have revealed. readings
// are the stored ones from before Facts.ReplayFrom on, oldest first, and events those of that period.
func (t *Transition) ReplayEpisodes(readings []device.Reading, events []*device.Event) {
	t.Facts.ReplayFrom, t.HasDetailChange = nil, true
	t.addStoredEvents(events)
	for _, eventType := range episodeTypes {
		var samples []episode.Sample
		for index := range readings {
			if sample, ok := getSample(eventType, &readings[index]); ok {
				samples = append(samples, sample)
			}
		}
		episodes, streak := episode.FindEpisodes(samples)
		for _, found := range episodes {
			event := t.findOverlappingEvent(eventType, found)
			hasCoAlarm := eventType == api.EventTypeCoElevated && t.findOverlappingEvent(api.EventTypeCo, found) != nil
			if event != nil {
				t.updateEpisode(event, found)
			} else if !hasCoAlarm {
				t.updateEpisode(t.openEvent(eventType, found.StartedAt), found)
			}
		}
		if streak != nil {
			t.storeStreak(eventType, *streak)
		}
	}
}

// trackEpisode continues the stored streak with the newest reading.
func (t *Transition) trackEpisode(eventType api.EventType, sample episode.Sample) {
	streak := episode.ExtendStreak(*t.getStreakField(eventType), sample)
	event := t.Facts.FindEvent(eventType)
	hasCoAlarm := eventType == api.EventTypeCoElevated && t.Facts.FindEvent(api.EventTypeCo) != nil
	if event == nil && streak.StartsEpisode() && !hasCoAlarm {
		event = t.openEvent(eventType, streak.StartedAt)
	}
	if event != nil {
		t.updateEpisode(event, episode.Episode{
			StartedAt: event.StartedAt, LastSample: sample, HasEnded: streak.EndsEpisode(), PeakValue: streak.PeakValue,
		})
	}
	t.storeStreak(eventType, streak)
}

// scheduleReplay handles a sample that is older than the newest reading. A low one in good air
// cannot change an episode.
func (t *Transition) scheduleReplay(eventType api.EventType, sample episode.Sample) {
	canChangeEpisode := sample.IsHigh || *t.getStreakField(eventType) != nil
	if canChangeEpisode && (t.Facts.ReplayFrom == nil || sample.At.Before(*t.Facts.ReplayFrom)) {
		t.Facts.ReplayFrom, t.HasDetailChange = new(sample.At), true
	}
}

func (t *Transition) updateEpisode(event *device.Event, found episode.Episode) {
	event.StartedAt = getEarlierTime(event.StartedAt, found.StartedAt)
	raisePeak(event, found.PeakValue)
	if event.ClosedAt != nil {
		return
	}
	if event.Type == api.EventTypeCoElevated {
		event.CoPpm = new(found.LastSample.Value)
	}
	if event.NotificationSequence == 0 && t.Now.Sub(found.LastSample.At) <= maxEpisodePushAge {
		t.addNotice(event, api.NotificationReasonDetected)
	}
	if found.HasEnded {
		t.closeEvent(event, found.LastSample.At)
	}
}

// storeStreak drops a low streak outside an episode, which decides nothing.
func (t *Transition) storeStreak(eventType api.EventType, streak episode.Streak) {
	field := t.getStreakField(eventType)
	*field = nil
	if streak.IsHigh || t.Facts.FindEvent(eventType) != nil {
		*field = new(streak)
	}
}

func (t *Transition) getStreakField(eventType api.EventType) **episode.Streak {
	if eventType == api.EventTypeIaqPoor {
		return &t.Facts.TvocStreak
	}
	return &t.Facts.CoStreak
}

func (t *Transition) findOverlappingEvent(eventType api.EventType, found episode.Episode) *device.Event {
	index := slices.IndexFunc(t.Facts.Events, func(event *device.Event) bool {
		return event.Type == eventType && found.Overlaps(event.StartedAt, event.EndedAt)
	})
	if index < 0 {
		return nil
	}
	return t.Facts.Events[index]
}

func getSample(eventType api.EventType, reading *device.Reading) (sample episode.Sample, ok bool) {
	value, lowestHighValue := reading.CoPpm, airquality.COElevatedLimitPPM
	if eventType == api.EventTypeIaqPoor {
		value, lowestHighValue = reading.TvocPpb, airquality.TVOCPoorLimitPPB+1
	}
	if value == nil {
		return episode.Sample{}, false
	}
	return episode.Sample{At: reading.At, Value: *value, IsHigh: *value >= lowestHighValue}, true
}
