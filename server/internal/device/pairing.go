package device

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/change"
	"larum.app/server/internal/device/devicedb"
	"larum.app/server/internal/input"
	"larum.app/server/internal/postgres"
)

const (
	// MaxDeviceCount is the limit of devices in one home.
	MaxDeviceCount  = 100
	pairingDuration = 15 * time.Minute
)

var errSerialTaken = apperror.NewForField(api.ErrorCodeDeviceAlreadyRegistered, "serial", "is already registered")

// CheckSerial returns identity with a normalized serial if the owner can pair it with the home.
func (s *Service) CheckSerial(ctx context.Context, userID, homeID uuid.UUID, identity api.DeviceIdentity) (api.DeviceIdentity, error) {
	if err := access.RequireOwner(ctx, s.pool, userID, homeID); err != nil {
		return api.DeviceIdentity{}, err
	}
	serial, err := checkIdentity(ctx, s.queries, homeID, identity, s.clock.Now())
	return api.DeviceIdentity{Serial: serial, Model: identity.Model}, err
}

// RegisterDevice starts a pairing, or restarts an unfinished one with a new token.
func (s *Service) RegisterDevice(ctx context.Context, userID, homeID uuid.UUID, request api.DeviceRequest) (api.DeviceRegistration, error) {
	if err := access.RequireOwner(ctx, s.pool, userID, homeID); err != nil {
		return api.DeviceRegistration{}, err
	}
	name, nameErr := input.NormalizeName("name", request.Name)
	room, roomErr := input.NormalizeName("room", request.Room)
	if err := errors.Join(nameErr, roomErr); err != nil {
		return api.DeviceRegistration{}, err
	}
	now, token := s.clock.Now(), rand.Text()

	return postgres.Transact(ctx, s.pool, func(tx pgx.Tx) (api.DeviceRegistration, error) {
		record, err := upsertPairingDevice(ctx, s.queries.WithTx(tx), devicedb.UpsertPairingDeviceParams{
			ID: uuid.Must(uuid.NewV7()), HomeID: homeID, Serial: request.Serial, Model: request.Model, Name: name, Room: room,
			CreatedAt: now, PairingTokenHash: hashText(token), PairingExpiresAt: new(now.Add(pairingDuration)),
		})
		if err != nil {
			return api.DeviceRegistration{}, err
		}
		facts := Facts{Record: record}
		registration := api.DeviceRegistration{Device: facts.ToAPI(now), PairingToken: token}
		return registration, change.Publish(ctx, tx, change.NewHomeChanged(homeID))
	})
}

// DeleteExpiredPairings deletes the devices that did not check in within pairingDuration.
func (s *Service) DeleteExpiredPairings(ctx context.Context) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		homeIDs, err := s.queries.WithTx(tx).DeleteExpiredPairings(ctx, s.clock.Now())
		if err != nil {
			return fmt.Errorf("delete expired pairings: %w", err)
		}
		changes := make([]change.Change, len(homeIDs))
		for index, homeID := range homeIDs {
			changes[index] = change.NewHomeChanged(homeID)
		}
		return change.Publish(ctx, tx, changes...)
	})
}

// upsertPairingDevice holds the lock of the home, so concurrent requests cannot exceed MaxDeviceCount.
func upsertPairingDevice(ctx context.Context, queries *devicedb.Queries, row devicedb.UpsertPairingDeviceParams) (Record, error) {
	timezone, err := queries.LockHome(ctx, row.HomeID)
	if err != nil {
		return Record{}, fmt.Errorf("lock home %s: %w", row.HomeID, err)
	}
	location, err := time.LoadLocation(timezone)
	if err != nil {
		return Record{}, fmt.Errorf("load time zone of home %s: %w", row.HomeID, err)
	}
	row.Serial, err = checkIdentity(ctx, queries, row.HomeID, api.DeviceIdentity{Serial: row.Serial, Model: row.Model}, row.CreatedAt)
	if err != nil {
		return Record{}, err
	}
	row.SerialHash = hashText(row.Serial)
	year, month, day := row.CreatedAt.In(location).Date()
	row.InstalledAt = time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	row.ReplaceBy = row.InstalledAt.AddDate(serviceLifeYears, 0, 0)

	record, err := queries.UpsertPairingDevice(ctx, row)
	if errors.Is(err, pgx.ErrNoRows) {
		return Record{}, errSerialTaken
	}
	return record, err
}

func hashText(text string) []byte {
	digest := sha256.Sum256([]byte(text))
	return digest[:]
}

// checkIdentity returns the normalized serial.
func checkIdentity(
	ctx context.Context, queries *devicedb.Queries, homeID uuid.UUID, identity api.DeviceIdentity, now time.Time,
) (string, error) {
	if IsRetired(identity.Model, now) {
		return "", apperror.NewForField(api.ErrorCodeDeviceRetired, "model", "is retired")
	}
	serial, err := input.NormalizeSerial("serial", identity.Serial)
	if err != nil {
		return "", err
	}
	isTaken, err := queries.IsSerialTaken(ctx, devicedb.IsSerialTakenParams{Serial: serial, HomeID: homeID, Now: now})
	if err != nil {
		return "", fmt.Errorf("look up serial: %w", err)
	}
	if isTaken {
		return "", errSerialTaken
	}
	deviceCount, err := queries.CountOtherDevices(ctx, devicedb.CountOtherDevicesParams{HomeID: homeID, Serial: serial})
	if err != nil {
		return "", fmt.Errorf("count devices of home %s: %w", homeID, err)
	}
	if deviceCount >= MaxDeviceCount {
		return "", apperror.New(api.ErrorCodeDeviceLimitReached, fmt.Sprintf("a home has at most %d devices", MaxDeviceCount))
	}
	return serial, nil
}
