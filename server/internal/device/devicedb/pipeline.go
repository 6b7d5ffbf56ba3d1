// Package devicedb holds the generated queries of package device. sqlc cannot put different queries
// into one batch, so this file adds functions that queue their SQL.
package devicedb

import (
	"time"

	"github.com/jackc/pgx/v5"
)

// QueueLockDevices adds LockDevices to batch.
func QueueLockDevices(batch *pgx.Batch, serials []string) *pgx.QueuedQuery {
	return batch.Queue(lockDevices, serials)
}

// QueueListRecentEvents adds ListRecentEvents to batch.
func QueueListRecentEvents(batch *pgx.Batch, serials []string, closedSince time.Time) *pgx.QueuedQuery {
	return batch.Queue(listRecentEvents, serials, closedSince)
}
