// Package alarm stores what the safety rules decide. Device messages, user commands and sweeps all
// change a device through Store.UpdateDevices.
package alarm

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"larum.app/server/internal/alarm/rules"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/device"
	"larum.app/server/internal/postgres"
)

// transactionTimeout bounds the wait for a connection, for locks and for the commit.
const transactionTimeout = 10 * time.Second

var errDeviceNotFound = apperror.NewNotFound("device")

// Transitions holds the transition of each locked device by its serial.
type Transitions map[string]*rules.Transition

// ApplyMessage applies message to its device, and returns the refusal, if any.
func (t Transitions) ApplyMessage(message *rules.Message) error {
	if transition, ok := t[message.Serial]; ok {
		return transition.ApplyMessage(message)
	}
	return errDeviceNotFound
}

// Store runs device transactions on one connection pool.
type Store struct {
	pool  *pgxpool.Pool
	clock clockwork.Clock
}

// NewStore returns a Store.
func NewStore(pool *pgxpool.Pool, clock clockwork.Clock) *Store {
	return &Store{pool: pool, clock: clock}
}

// UpdateDevices locks the devices with the given serials, calls applyRules, and commits the Events,
// deliveries and change notifications that result, in one transaction.
//
// It takes two round trips: begin, lock and read; then write, notify and commit. A batch of several
// devices seldom notifies anyone, so it reads households only on demand, in a third.
func (s *Store) UpdateDevices(ctx context.Context, serials []string, applyRules func(Transitions)) error {
	// An alarm is stored even if its device disconnects before the answer.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), transactionTimeout)
	defer cancel()
	connection, err := s.pool.Acquire(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	// The pool closes a connection that is released inside a transaction, which rolls it back.
	defer connection.Release()

	var devices []*device.Facts
	var households []rules.Household
	reads := &pgx.Batch{}
	reads.Queue("BEGIN")
	device.QueueLock(reads, serials, s.clock.Now().Add(-rules.LateDuplicateWindow), &devices)
	if len(serials) == 1 {
		queueHouseholdQuery(reads, serials, s.clock.Now(), &households)
	}
	if err := connection.SendBatch(ctx, reads).Close(); err != nil {
		return fmt.Errorf("lock %d devices: %w", len(serials), err)
	}

	now := s.clock.Now().UTC().Truncate(time.Microsecond)
	transitions := make(Transitions, len(devices))
	for _, facts := range devices {
		transitions[facts.Serial] = rules.StartTransition(facts, now)
	}
	applyRules(transitions)

	if notifying := transitions.listNotifyingSerials(); households == nil && len(notifying) > 0 {
		reads = &pgx.Batch{}
		queueHouseholdQuery(reads, notifying, now, &households)
		if err := connection.SendBatch(ctx, reads).Close(); err != nil {
			return fmt.Errorf("read households of %d devices: %w", len(notifying), err)
		}
	}

	writes := &pipeline{DB: connection}
	if err := writeTransitions(ctx, writes, transitions, households, now); err != nil {
		return err
	}
	writes.batch.Queue("COMMIT")
	if err := connection.SendBatch(ctx, &writes.batch).Close(); err != nil {
		return fmt.Errorf("commit changes of %d devices: %w", len(devices), err)
	}
	return nil
}

func (t Transitions) listNotifyingSerials() []string {
	var serials []string
	for serial, transition := range t {
		if len(transition.Notices) > 0 {
			serials = append(serials, serial)
		}
	}
	return serials
}

// pipeline is a postgres.DB that collects the statements of Exec in a batch instead of running them.
type pipeline struct {
	postgres.DB

	batch pgx.Batch
}

func (p *pipeline) Exec(_ context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	p.batch.Queue(sql, arguments...)
	return pgconn.CommandTag{}, nil
}
