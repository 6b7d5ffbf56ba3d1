package device

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/device/devicedb"
)

// removedReadingRetention is how long the readings of a removed device are kept.
const removedReadingRetention = 30 * 24 * time.Hour

// Service registers devices and reads them on behalf of a user. Package alarm changes them.
type Service struct {
	pool    *pgxpool.Pool
	queries *devicedb.Queries
	clock   clockwork.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clockwork.Clock) *Service {
	return &Service{pool: pool, queries: devicedb.New(pool), clock: clock}
}

// GetRecord returns the row of a device in one of the user's homes.
func (s *Service) GetRecord(ctx context.Context, userID, deviceID uuid.UUID) (Record, error) {
	record, err := s.queries.GetMemberDevice(ctx, devicedb.GetMemberDeviceParams{ID: deviceID, UserID: userID})
	if errors.Is(err, pgx.ErrNoRows) {
		return Record{}, apperror.NewNotFound("device")
	}
	return record, err
}

// GetDevice returns a device in one of the user's homes.
func (s *Service) GetDevice(ctx context.Context, userID, deviceID uuid.UUID) (api.Device, error) {
	record, err := s.GetRecord(ctx, userID, deviceID)
	if err != nil {
		return api.Device{}, err
	}
	facts, err := loadFacts(ctx, s.queries, record)
	if err != nil {
		return api.Device{}, err
	}
	return facts[0].ToAPI(s.clock.Now()), nil
}

// ListFacts returns the facts of the devices of a home, oldest first.
func (s *Service) ListFacts(ctx context.Context, userID, homeID uuid.UUID) ([]*Facts, error) {
	if err := access.RequireMember(ctx, s.pool, userID, homeID); err != nil {
		return nil, err
	}
	records, err := s.queries.ListHomeDevices(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list devices of home %s: %w", homeID, err)
	}
	return loadFacts(ctx, s.queries, records...)
}

// ListDevices returns the devices of a home, oldest first.
func (s *Service) ListDevices(ctx context.Context, userID, homeID uuid.UUID) ([]api.Device, error) {
	facts, err := s.ListFacts(ctx, userID, homeID)
	devices := make([]api.Device, len(facts))
	for index := range facts {
		devices[index] = facts[index].ToAPI(s.clock.Now())
	}
	return devices, err
}

// GetHomeStatus returns the single status of a home.
func (s *Service) GetHomeStatus(ctx context.Context, userID, homeID uuid.UUID) (api.HomeStatus, error) {
	devices, err := s.ListDevices(ctx, userID, homeID)
	if err != nil {
		return api.HomeStatus{}, err
	}
	status := deriveHomeStatus(devices, s.clock.Now())
	status.HomeID = homeID
	status.LastCheckupAt, err = s.queries.GetLastCheckupTime(ctx, homeID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.HomeStatus{}, apperror.NewNotFound("home")
	}
	return status, err
}

// DeleteRemovedReadings deletes the readings of devices removed removedReadingRetention ago.
func (s *Service) DeleteRemovedReadings(ctx context.Context) error {
	return s.queries.DeleteRemovedDeviceReadings(ctx, s.clock.Now().Add(-removedReadingRetention))
}
