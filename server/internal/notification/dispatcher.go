package notification

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"larum.app/server/api"
	"larum.app/server/internal/change"
	"larum.app/server/internal/notification/notificationdb"
	"larum.app/server/internal/postgres"
)

const (
	// leaseDuration exceeds every sendTimeout, so a lease expires only if its process has died.
	leaseDuration = 15 * time.Second
	// pollInterval is how often retries, expired leases and missed wake-ups are looked for.
	pollInterval = time.Second
	// firstRetryDelay doubles with every attempt, up to maxRetryDelay.
	firstRetryDelay = time.Second
	maxRetryDelay   = time.Minute
)

type channelPolicy struct {
	workerCount     int
	maxAttemptCount int
	sendTimeout     time.Duration
}

// Pushes and texts give up early, because an e-mail follows. E-mail is tried for about 25 minutes.
var channelPolicies = map[api.DeliveryChannel]channelPolicy{
	api.DeliveryChannelPush:  {workerCount: 64, maxAttemptCount: 3, sendTimeout: 5 * time.Second},
	api.DeliveryChannelSms:   {workerCount: 16, maxAttemptCount: 5, sendTimeout: 5 * time.Second},
	api.DeliveryChannelEmail: {workerCount: 8, maxAttemptCount: 30, sendTimeout: 10 * time.Second},
}

// Dispatcher sends stored deliveries. Each channel has its own workers, so a hanging gateway delays
// no other channel.
type Dispatcher struct {
	pool     *pgxpool.Pool
	queries  *notificationdb.Queries
	gateways Gateways
	listener *change.Listener
	clock    clockwork.Clock
	logger   *slog.Logger
	metrics  dispatcherMetrics
}

// NewDispatcher returns a dispatcher that starts sending when Run is called.
func NewDispatcher(
	pool *pgxpool.Pool, gateways Gateways, listener *change.Listener,
	clock clockwork.Clock, logger *slog.Logger, registerer prometheus.Registerer,
) *Dispatcher {
	queries := notificationdb.New(pool)
	return &Dispatcher{
		pool: pool, queries: queries, gateways: gateways, listener: listener, clock: clock, logger: logger,
		metrics: registerMetrics(registerer, queries, clock),
	}
}

// Run sends deliveries until ctx is cancelled, then waits for the attempts in progress.
func (d *Dispatcher) Run(ctx context.Context) {
	var channels sync.WaitGroup
	for channel := range channelPolicies {
		channels.Go(func() { d.runChannel(ctx, channel) })
	}
	channels.Wait()
}

func (d *Dispatcher) runChannel(ctx context.Context, channel api.DeliveryChannel) {
	wakeUps, unsubscribe := d.listener.Watch(string(channel))
	defer unsubscribe()
	pollTimer := d.clock.NewTimer(pollInterval)
	defer pollTimer.Stop()
	var workers sync.WaitGroup
	defer workers.Wait()

	idleCount := channelPolicies[channel].workerCount
	results := make(chan bool, idleCount)
	mayHaveDueRows := true
	for ctx.Err() == nil {
		if mayHaveDueRows && idleCount > 0 && len(results) == 0 {
			deliveries := d.leaseDeliveries(ctx, channel, idleCount)
			mayHaveDueRows = len(deliveries) == idleCount
			idleCount -= len(deliveries)
			for _, delivery := range deliveries {
				workers.Go(func() { results <- d.attemptDelivery(ctx, &delivery) })
			}
		}
		select {
		case <-ctx.Done():
		case <-wakeUps:
			mayHaveDueRows = true
		case <-pollTimer.Chan():
			pollTimer.Reset(pollInterval)
			mayHaveDueRows = true
		case isSent := <-results:
			idleCount++
			mayHaveDueRows = mayHaveDueRows || !isSent
		}
	}
}

func (d *Dispatcher) leaseDeliveries(ctx context.Context, channel api.DeliveryChannel, maxCount int) []notificationdb.Delivery {
	// A cancelled query may still commit, which would leave its rows leased to nobody.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), leaseDuration)
	defer cancel()
	now := d.clock.Now()
	deliveries, err := d.queries.LeaseDeliveries(ctx, notificationdb.LeaseDeliveriesParams{
		Channel: channel, Now: now, LeaseExpiresAt: now.Add(leaseDuration), MaxCount: maxCount,
	})
	if err != nil {
		d.logger.Error("lease deliveries", "channel", channel, "error", err)
	}
	return deliveries
}

// attemptDelivery sends a leased delivery, stores the outcome and reports whether it was sent.
func (d *Dispatcher) attemptDelivery(ctx context.Context, delivery *notificationdb.Delivery) bool {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), leaseDuration)
	defer cancel()
	startedAt := d.clock.Now()

	sendErr := d.sendDelivery(ctx, delivery)
	if sendErr == nil {
		d.metrics.recordSend(delivery, d.clock.Since(delivery.CreatedAt))
	} else if !errors.Is(sendErr, errNoRecipient) {
		d.metrics.recordFailure(delivery)
		d.logger.Warn("delivery attempt failed",
			"delivery_id", delivery.ID, "channel", delivery.Channel, "attempt", delivery.AttemptCount, "error", sendErr)
	}
	// A foreign key violation means that the delivery was deleted with its Event or its user.
	if err := d.storeOutcome(ctx, delivery, sendErr, startedAt); err != nil && !postgres.IsForeignKeyViolation(err) {
		d.logger.Error("store delivery outcome", "delivery_id", delivery.ID, "error", err)
	}
	return sendErr == nil
}

func (d *Dispatcher) storeOutcome(ctx context.Context, delivery *notificationdb.Delivery, sendErr error, startedAt time.Time) error {
	if sendErr != nil && !errors.Is(sendErr, ErrUndeliverable) && delivery.AttemptCount < getMaxAttemptCount(delivery) {
		return d.queries.RescheduleDelivery(ctx, notificationdb.RescheduleDeliveryParams{
			ID:              delivery.ID,
			AttemptCount:    delivery.AttemptCount,
			DueAt:           startedAt.Add(min(firstRetryDelay<<(delivery.AttemptCount-1), maxRetryDelay)),
			ReachedTokenIds: delivery.ReachedTokenIds,
		})
	}
	if sendErr == nil || errors.Is(sendErr, errPartlySent) {
		return d.queries.FinishDelivery(ctx, notificationdb.FinishDeliveryParams{ID: delivery.ID, Status: api.DeliveryStatusSent})
	}
	return pgx.BeginFunc(ctx, d.pool, func(tx pgx.Tx) error {
		// The insert locks the Event and the user before the update locks the delivery, which is
		// the order of a cascading delete.
		if delivery.HasEmailFallback {
			if err := QueueMessages(ctx, tx, newFallbackEmail(delivery, d.clock.Now())); err != nil {
				return err
			}
		}
		return d.queries.WithTx(tx).FinishDelivery(ctx, notificationdb.FinishDeliveryParams{ID: delivery.ID, Status: api.DeliveryStatusFailed})
	})
}

// getMaxAttemptCount gives a text without an e-mail fallback as many attempts as an e-mail.
func getMaxAttemptCount(delivery *notificationdb.Delivery) int {
	if delivery.Channel == api.DeliveryChannelSms && !delivery.HasEmailFallback {
		return channelPolicies[api.DeliveryChannelEmail].maxAttemptCount
	}
	return channelPolicies[delivery.Channel].maxAttemptCount
}

func newFallbackEmail(failed *notificationdb.Delivery, now time.Time) Message {
	return Message{
		ID:          uuid.New(),
		Channel:     api.DeliveryChannelEmail,
		FallbackFor: &failed.ID,
		CreatedAt:   now,
		Urgency:     failed.Urgency,
		EventID:     failed.EventID,
		Sequence:    failed.Sequence,
		Reason:      failed.Reason,
		UserID:      failed.UserID,
		ContactID:   failed.ContactID,
		ContactName: failed.ContactName,
		Email:       failed.Email,
		Title:       failed.Title,
		Body:        failed.Body,
	}
}
