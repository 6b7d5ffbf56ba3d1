// Package standin replaces the outside services of the server during development.
package standin

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// Clock runs at the speed of real time, at an adjustable offset from it. Timers and tickers are real.
type Clock struct {
	clockwork.Clock

	offset atomic.Int64
}

// NewClock returns a clock that is ahead of real time by offset.
func NewClock(offset time.Duration) *Clock {
	clock := &Clock{Clock: clockwork.NewRealClock()}
	clock.Advance(offset)
	return clock
}

// Offset returns how far the clock is ahead of real time.
func (c *Clock) Offset() time.Duration { return time.Duration(c.offset.Load()) }

// Advance adds duration to the offset.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }

// Now implements clockwork.Clock.
func (c *Clock) Now() time.Time { return c.Clock.Now().Add(c.Offset()) }

// Since implements clockwork.Clock.
func (c *Clock) Since(t time.Time) time.Duration { return c.Now().Sub(t) }

// Until implements clockwork.Clock.
func (c *Clock) Until(t time.Time) time.Duration { return t.Sub(c.Now()) }
