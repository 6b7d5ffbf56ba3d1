package ingest

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestWriterYieldsUntilUrgentMessagesEndButIsNeverStarved(t *testing.T) {
	for urgentDuration, expected := range map[time.Duration]time.Duration{
		5 * time.Millisecond: 5 * time.Millisecond,
		time.Minute:          maxYieldDuration,
	} {
		synctest.Test(t, func(t *testing.T) {
			var gate priorityGate
			gate.beginUrgent()
			gate.beginUrgent()
			gate.endUrgent()
			defer time.AfterFunc(urgentDuration, gate.endUrgent).Stop()
			startedAt := time.Now()

			gate.yieldToUrgent()

			assert.Equal(t, expected, time.Since(startedAt))
		})
	}
}
