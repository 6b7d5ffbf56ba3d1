// Package ingest parses device messages. It stores an urgent message at once, and
// routine messages in batches.
package ingest

import (
	"cmp"
	"context"
	"hash/crc32"
	"sync"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"larum.app/server/api"
	"larum.app/server/internal/alarm"
	"larum.app/server/internal/alarm/rules"
)

// WriterCount is the number of batch writers. Each needs one database connection.
const WriterCount = 3

// Service stores device messages.
type Service struct {
	urgentStore  *alarm.Store
	writers      [WriterCount]*batchWriter
	gate         priorityGate
	clock        clockwork.Clock
	alarmLatency prometheus.Histogram
}

// NewService returns a Service. The two stores have separate pools, so readings never hold a
// connection that an alarm needs.
func NewService(urgentStore, batchStore *alarm.Store, clock clockwork.Clock, registerer prometheus.Registerer) *Service {
	service := &Service{
		urgentStore: urgentStore,
		clock:       clock,
		alarmLatency: promauto.With(registerer).NewHistogram(prometheus.HistogramOpts{
			Name:    "larum_alarm_latency_seconds",
			Help:    "Time from receiving an alarm message until its transaction committed.",
			Buckets: prometheus.ExponentialBuckets(0.001, 2, 14),
		}),
	}
	for index := range service.writers {
		service.writers[index] = newBatchWriter(batchStore, &service.gate)
	}
	return service
}

// RunWriters runs the batch writers until ctx is cancelled.
func (s *Service) RunWriters(ctx context.Context) {
	var group sync.WaitGroup
	for _, writer := range s.writers {
		group.Go(func() { writer.writeBatches(ctx) })
	}
	group.Wait()
}

// StoreMessage returns nil only after the message is committed. A device may repeat any message.
func (s *Service) StoreMessage(ctx context.Context, raw *api.DeviceMessage) error {
	receivedAt := s.clock.Now()
	message, err := parseMessage(raw, receivedAt)
	if err != nil {
		return err
	}
	if !isUrgent(message) {
		// One writer per serial keeps the writers from waiting for each other's row locks.
		return s.writers[crc32.ChecksumIEEE([]byte(message.Serial))%WriterCount].storeMessage(ctx, message)
	}

	s.gate.beginUrgent()
	defer s.gate.endUrgent()
	var refusal error
	err = s.urgentStore.UpdateDevices(ctx, []string{message.Serial}, func(transitions alarm.Transitions) {
		refusal = transitions.ApplyMessage(message)
	})
	if err == nil && message.Type == api.DeviceMessageTypeAlarm {
		s.alarmLatency.Observe(s.clock.Since(receivedAt).Seconds())
	}
	return cmp.Or(err, refusal)
}

func isUrgent(message *rules.Message) bool {
	if heartbeat := message.Heartbeat; heartbeat != nil {
		return len(heartbeat.ActiveHazards) > 0 || heartbeat.CommandResult != nil
	}
	return message.Type != api.DeviceMessageTypeReading
}
