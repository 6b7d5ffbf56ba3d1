package ingest

import (
	"cmp"
	"context"

	"larum.app/server/api"
	"larum.app/server/internal/alarm"
	"larum.app/server/internal/alarm/rules"
	"larum.app/server/internal/apperror"
)

const (
	// maxBatchSize keeps a batch short, since an alarm waits for a batch that has locked its device.
	maxBatchSize = 128
	// maxQueueLength bounds the memory of waiting requests while the database is slow.
	maxQueueLength = 8192
)

type queuedMessage struct {
	message *rules.Message
	result  chan error
}

// batchWriter commits whatever is queued as one transaction. It never waits for a batch to fill.
type batchWriter struct {
	store *alarm.Store
	gate  *priorityGate
	queue chan queuedMessage
}

func newBatchWriter(store *alarm.Store, gate *priorityGate) *batchWriter {
	return &batchWriter{store: store, gate: gate, queue: make(chan queuedMessage, maxQueueLength)}
}

func (w *batchWriter) storeMessage(ctx context.Context, message *rules.Message) error {
	result := make(chan error, 1)
	select {
	case w.queue <- queuedMessage{message: message, result: result}:
	default:
		return apperror.New(api.ErrorCodeUnavailable, "the queue of readings and heartbeats is full")
	}
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (w *batchWriter) writeBatches(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-w.queue:
			batch := []queuedMessage{first}
			for len(batch) < maxBatchSize && len(w.queue) > 0 {
				batch = append(batch, <-w.queue)
			}
			w.writeBatch(ctx, batch)
		}
	}
}

// writeBatch gives each message its own refusal, so a refused message does not fail the others.
func (w *batchWriter) writeBatch(ctx context.Context, batch []queuedMessage) {
	serials := make([]string, len(batch))
	for index, queued := range batch {
		serials[index] = queued.message.Serial
	}
	refusals := make([]error, len(batch))
	err := w.store.UpdateDevices(ctx, serials, func(transitions alarm.Transitions) {
		for index, queued := range batch {
			refusals[index] = transitions.ApplyMessage(queued.message)
		}
	})
	w.gate.yieldToUrgent()
	for index, queued := range batch {
		queued.result <- cmp.Or(err, refusals[index])
	}
}
