package airquality

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"larum.app/server/internal/airquality/airqualitydb"
	"larum.app/server/internal/postgres"
)

const (
	readingRetention = 90 * day
	rollupRetention  = 730 * day
	// retentionPageSize bounds the devices per DELETE, which keeps each transaction short.
	retentionPageSize = 100
)

// DeleteExpiredHistory deletes the raw readings and hourly rollups that are past their retention.
func (s *Service) DeleteExpiredHistory(ctx context.Context) error {
	now := s.clock.Now()
	listDeviceIDs := func(afterID uuid.UUID) ([]uuid.UUID, error) {
		return s.queries.ListDeviceIDsAfter(ctx,
			airqualitydb.ListDeviceIDsAfterParams{AfterID: afterID, PageSize: retentionPageSize})
	}
	return postgres.VisitPages(listDeviceIDs, func(deviceIDs []uuid.UUID) error {
		return deleteHistory(ctx, s.queries, deviceIDs, now.Add(-readingRetention), now.Add(-rollupRetention))
	})
}

// DeleteHomeHistory deletes the readings and rollups of a home that is about to be deleted, except those
// of the current hour, which devices still write. The cascade would delete months of rows while it
// holds the locks of devices, for which the alarms of other homes can end up waiting.
func DeleteHomeHistory(ctx context.Context, pool *pgxpool.Pool, homeID uuid.UUID, now time.Time) error {
	queries := airqualitydb.New(pool)
	deviceIDs, err := queries.ListHomeDeviceIDs(ctx, homeID)
	if err != nil {
		return fmt.Errorf("list devices of home %s: %w", homeID, err)
	}
	currentHour := now.Truncate(time.Hour)
	return deleteHistory(ctx, queries, deviceIDs, currentHour, currentHour)
}

func deleteHistory(ctx context.Context, queries *airqualitydb.Queries, deviceIDs []uuid.UUID, readingCutoff, rollupCutoff time.Time) error {
	err := queries.DeleteReadingsBefore(ctx, airqualitydb.DeleteReadingsBeforeParams{DeviceIds: deviceIDs, BeforeTime: readingCutoff})
	if err != nil {
		return fmt.Errorf("delete readings of %d devices: %w", len(deviceIDs), err)
	}
	return queries.DeleteRollupsBefore(ctx, airqualitydb.DeleteRollupsBeforeParams{DeviceIds: deviceIDs, BeforeTime: rollupCutoff})
}
