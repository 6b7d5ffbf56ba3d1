package sample

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"larum.app/server/dev/standin"
)

// Store reads and writes what the public API has no route for.
type Store struct {
	Data  *Data
	Pool  *pgxpool.Pool
	Clock *standin.Clock
	Clips *standin.ClipStorage
	// SeededAt is the time that the history in Data is relative to.
	SeededAt time.Time
}

// isSimulatedCondition selects the devices that report to the server.
const isSimulatedCondition = "removed_at IS NULL AND pairing_token_hash IS NULL AND model <> 'camera'"

// ListPairedDevices returns the PairedDevice objects of dev/simulator/dev-server-client.ts.
func (s *Store) ListPairedDevices(ctx context.Context) ([]json.RawMessage, error) {
	rows, err := s.Pool.Query(ctx, `
		SELECT json_strip_nulls(json_build_object(
			'serial', serial, 'model', model, 'name', devices.name, 'room', room,
			'homeId', home_id, 'homeName', homes.name, 'ownerEmail', email, 'batteryPct', battery_pct, 'rssi', rssi,
			'measurements', json_build_object(
				'tempC', temp_c, 'humidityPct', humidity_pct, 'tvocPpb', tvoc_ppb, 'co2eqPpm', co2eq_ppm)))
		FROM devices JOIN homes ON homes.id = home_id JOIN users ON users.id = owner_id
		WHERE `+isSimulatedCondition+`
		ORDER BY homes.created_at, devices.created_at`)
	if err != nil {
		return nil, fmt.Errorf("list paired devices: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowTo[json.RawMessage])
}

// DeviceFacts holds stored values that otherwise change only with time. A nil field is kept.
type DeviceFacts struct {
	InstalledAt *string    `json:"installedAt"`
	ReplaceBy   *string    `json:"replaceBy"`
	LastSeenAt  *time.Time `json:"lastSeenAt"`
}

// SetDeviceFacts moves ReplaceBy along with InstalledAt, unless facts has both.
func (s *Store) SetDeviceFacts(ctx context.Context, serial string, facts DeviceFacts) error {
	err := s.Pool.QueryRow(ctx, `
		UPDATE devices SET
			installed_at = coalesce($2::date, installed_at),
			replace_by = coalesce($3::date, ($2::date + age(replace_by, installed_at))::date, replace_by),
			last_seen_at = coalesce($4, last_seen_at)
		WHERE serial = $1 AND removed_at IS NULL
		RETURNING id`, serial, facts.InstalledAt, facts.ReplaceBy, facts.LastSeenAt).Scan(nil)
	if err != nil {
		return fmt.Errorf("set facts of device %s: %w", serial, err)
	}
	return nil
}
