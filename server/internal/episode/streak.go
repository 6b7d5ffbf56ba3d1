// Package episode detects a measure that stays on one side of a threshold.
package episode

import "time"

const (
	// minDuration is how long a measure must stay high to start an episode, or low to end it.
	minDuration = 10 * time.Minute
	// maxGap is the longest interval between two samples of one streak.
	maxGap = 10 * time.Minute
	// LookBack is how much history before a sample decides whether it starts or ends an episode.
	LookBack = minDuration + maxGap
)

// Sample is one value of a measure.
type Sample struct {
	At     time.Time
	Value  int
	IsHigh bool
}

// Streak is an unbroken run of samples that are all high or all low.
type Streak struct {
	IsHigh    bool      `json:"isHigh"`
	StartedAt time.Time `json:"startedAt"`
	LastAt    time.Time `json:"lastAt"`
	PeakValue int       `json:"peakValue"`
}

// ExtendStreak returns the streak that ends with sample, which must be newer than previous.
// previous may be nil.
func ExtendStreak(previous *Streak, sample Sample) Streak {
	streak := Streak{IsHigh: sample.IsHigh, StartedAt: sample.At, LastAt: sample.At, PeakValue: sample.Value}
	if previous != nil && previous.IsHigh == sample.IsHigh && sample.At.Sub(previous.LastAt) <= maxGap {
		streak.StartedAt = previous.StartedAt
		streak.PeakValue = max(previous.PeakValue, sample.Value)
	}
	return streak
}

// StartsEpisode reports whether the measure has been high for long enough.
func (s Streak) StartsEpisode() bool {
	return s.IsHigh && s.LastAt.Sub(s.StartedAt) >= minDuration
}

// EndsEpisode reports whether the measure has been low for long enough.
func (s Streak) EndsEpisode() bool {
	return !s.IsHigh && s.LastAt.Sub(s.StartedAt) >= minDuration
}
