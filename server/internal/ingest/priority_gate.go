package ingest

import (
	"sync"
	"time"
)

// maxYieldDuration keeps a stream of alarms from starving the batch writers.
const maxYieldDuration = 20 * time.Millisecond

// priorityGate pauses the batch writers while an urgent message is being stored. On a saturated
// machine, that frees the CPU and PostgreSQL's commit lock for the alarm.
type priorityGate struct {
	mutex       sync.Mutex
	urgentCount int
	// opened is closed when urgentCount returns to 0.
	opened chan struct{}
}

func (g *priorityGate) beginUrgent() {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.urgentCount++; g.urgentCount == 1 {
		g.opened = make(chan struct{})
	}
}

func (g *priorityGate) endUrgent() {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.urgentCount--; g.urgentCount == 0 {
		close(g.opened)
	}
}

// yieldToUrgent blocks until no urgent message is in progress, for at most maxYieldDuration.
func (g *priorityGate) yieldToUrgent() {
	g.mutex.Lock()
	urgentCount, opened := g.urgentCount, g.opened
	g.mutex.Unlock()
	if urgentCount > 0 {
		select {
		case <-opened:
		case <-time.After(maxYieldDuration):
		}
	}
}
