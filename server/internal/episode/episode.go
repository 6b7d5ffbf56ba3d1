package episode

import "time"

// Episode runs from the first sample of a sustained high streak until a low streak is sustained.
type Episode struct {
	StartedAt time.Time
	// LastSample is the sample that ended the episode or, if it has not ended, the newest one.
	LastSample Sample
	HasEnded   bool
	PeakValue  int
}

// FindEpisodes returns the episodes in samples, which are sorted by time, and their last streak.
func FindEpisodes(samples []Sample) ([]Episode, *Streak) {
	var episodes []Episode
	var streak *Streak
	for _, sample := range samples {
		streak = new(ExtendStreak(streak, sample))
		if len(episodes) == 0 || episodes[len(episodes)-1].HasEnded {
			if !streak.StartsEpisode() {
				continue
			}
			episodes = append(episodes, Episode{StartedAt: streak.StartedAt})
		}
		current := &episodes[len(episodes)-1]
		current.LastSample, current.PeakValue = sample, max(current.PeakValue, streak.PeakValue)
		current.HasEnded = streak.EndsEpisode()
	}
	return episodes, streak
}

// Overlaps reports whether the episode shares a moment with an interval. A nil endedAt is open-ended.
func (e Episode) Overlaps(startedAt time.Time, endedAt *time.Time) bool {
	startsAfter := e.HasEnded && startedAt.After(e.LastSample.At)
	endsBefore := endedAt != nil && endedAt.Before(e.StartedAt)
	return !startsAfter && !endsBefore
}
