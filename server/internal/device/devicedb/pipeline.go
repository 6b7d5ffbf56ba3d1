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

// ScanDevices calls handleRow for each row of LockDevices. The Device is reused between calls.
func ScanDevices(rows pgx.Rows, handleRow func(*Device)) error {
	var d Device
	_, err := pgx.ForEachRow(rows, []any{
		&d.ID, &d.HomeID, &d.Serial, &d.Model, &d.Name, &d.Room,
		&d.CreatedAt, &d.InstalledAt, &d.ReplaceBy, &d.ReplacementNoticeStage, &d.PairingTokenHash, &d.PairingExpiresAt,
		&d.RemovedAt, &d.Firmware, &d.BatteryPct, &d.OnMainsPower, &d.Rssi, &d.Faults,
		&d.LastTestResult, &d.LastTestAt, &d.LastSeenAt, &d.ReadingAt, &d.TempC, &d.HumidityPct,
		&d.TvocPpb, &d.Co2eqPpm, &d.CoPpm, &d.TvocStreak, &d.CoStreak, &d.ReplayFrom,
	}, func() error {
		handleRow(&d)
		d = Device{}
		return nil
	})
	return err
}
