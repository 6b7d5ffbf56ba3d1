package airquality

import (
	"context"
	"fmt"

	"github.com/google/uuid"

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
		err := s.queries.DeleteReadingsBefore(ctx,
			airqualitydb.DeleteReadingsBeforeParams{DeviceIds: deviceIDs, BeforeTime: now.Add(-readingRetention)})
		if err != nil {
			return fmt.Errorf("delete expired readings: %w", err)
		}
		return s.queries.DeleteRollupsBefore(ctx,
			airqualitydb.DeleteRollupsBeforeParams{DeviceIds: deviceIDs, BeforeTime: now.Add(-rollupRetention)})
	})
}
