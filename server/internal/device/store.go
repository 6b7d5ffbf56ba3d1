package device

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/internal/device/devicedb"
	"larum.app/server/internal/postgres"
)

// QueueLock adds the statements that lock devices and read their facts to batch. When the batch has
// run, *result holds the facts, with the Events that are not closed or closed since closedSince.
func QueueLock(batch *pgx.Batch, serials []string, closedSince time.Time, result *[]*Facts) {
	devicedb.QueueLockDevices(batch, serials).Query(func(rows pgx.Rows) error {
		return devicedb.ScanDevices(rows, func(record *Record) { *result = append(*result, &Facts{Record: *record}) })
	})
	// A separate statement, because the snapshot of the first one predates its locks.
	devicedb.QueueListRecentEvents(batch, serials, closedSince).Query(func(rows pgx.Rows) error {
		events, err := pgx.CollectRows(rows, pgx.RowToStructByPos[devicedb.Event])
		attachEvents(*result, events)
		return err
	})
}

// UpdateDetails writes the columns of record that UpdateCheckIns does not.
func UpdateDetails(ctx context.Context, db postgres.DB, record *Record) error {
	return devicedb.New(db).UpdateDeviceDetails(ctx, devicedb.UpdateDeviceDetailsParams{
		ID:                     record.ID,
		Name:                   record.Name,
		Room:                   record.Room,
		ReplacementNoticeStage: record.ReplacementNoticeStage,
		PairingTokenHash:       record.PairingTokenHash,
		PairingExpiresAt:       record.PairingExpiresAt,
		RemovedAt:              record.RemovedAt,
		Firmware:               record.Firmware,
		BatteryPct:             record.BatteryPct,
		OnMainsPower:           record.OnMainsPower,
		Rssi:                   record.Rssi,
		Faults:                 record.Faults,
		LastTestResult:         record.LastTestResult,
		LastTestAt:             record.LastTestAt,
		ReplayFrom:             record.ReplayFrom,
	})
}

// InsertLifetime fixes the replaceBy date of a serial at its first completed pairing.
func InsertLifetime(ctx context.Context, db postgres.DB, record *Record) error {
	if record.ReplaceBy == nil {
		return nil
	}
	return devicedb.New(db).InsertDeviceLifetime(ctx,
		devicedb.InsertDeviceLifetimeParams{SerialHash: hashText(record.Serial), ReplaceBy: *record.ReplaceBy})
}

func loadFacts(ctx context.Context, queries *devicedb.Queries, records ...Record) ([]*Facts, error) {
	devices, deviceIDs := make([]*Facts, len(records)), make([]uuid.UUID, len(records))
	for index := range records {
		devices[index], deviceIDs[index] = &Facts{Record: records[index]}, records[index].ID
	}
	events, err := queries.ListUnclosedEvents(ctx, deviceIDs)
	if err != nil {
		return nil, fmt.Errorf("list unclosed events: %w", err)
	}
	attachEvents(devices, events)
	return devices, nil
}

func attachEvents(devices []*Facts, events []devicedb.Event) {
	eventsByDevice := map[uuid.UUID][]*Event{}
	for index := range events {
		event := (*Event)(&events[index])
		eventsByDevice[event.DeviceID] = append(eventsByDevice[event.DeviceID], event)
	}
	for _, facts := range devices {
		facts.Events = eventsByDevice[facts.ID]
	}
}
