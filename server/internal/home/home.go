package home

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
	_ "time/tzdata" // Time zones must not depend on the files of the host.

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/home/homedb"
	"larum.app/server/internal/input"
	"larum.app/server/internal/postgres"
)

const (
	// maxHomeCount limits the homes that one user owns or has joined.
	maxHomeCount     = 20
	maxAddressLength = 120
	radiusMeters     = 150
)

// ListHomes returns the homes of a user, oldest first.
func (s *Service) ListHomes(ctx context.Context, userID uuid.UUID) ([]api.Home, error) {
	rows, err := homedb.New(s.pool).ListHomes(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list homes of user %s: %w", userID, err)
	}
	homes := make([]api.Home, len(rows))
	for index, row := range rows {
		homes[index] = convertHome(row, userID)
	}
	return homes, nil
}

// GetHome returns a home that the user is a member of.
func (s *Service) GetHome(ctx context.Context, userID, homeID uuid.UUID) (api.Home, error) {
	return getHome(ctx, s.pool, userID, homeID)
}

// CreateHome creates a home that the user owns.
func (s *Service) CreateHome(ctx context.Context, userID uuid.UUID, request api.HomeRequest) (api.Home, error) {
	request, err := normalizeHome(request)
	if err != nil {
		return api.Home{}, err
	}
	return postgres.Transact(ctx, s.pool, func(tx pgx.Tx) (api.Home, error) {
		queries := homedb.New(tx)
		if err := checkHomeLimit(ctx, queries, userID); err != nil {
			return api.Home{}, err
		}
		row, err := queries.CreateHome(ctx, homedb.CreateHomeParams{
			OwnerID: userID, Name: request.Name, Lat: request.Lat, Lon: request.Lon, RadiusM: radiusMeters,
			Timezone: request.Timezone, Address: request.Address, Now: s.clock.Now(),
		})
		if err != nil {
			return api.Home{}, fmt.Errorf("create home: %w", err)
		}
		if err := queries.CreateOwnerMembership(ctx, row.ID); err != nil {
			return api.Home{}, fmt.Errorf("create owner membership of home %s: %w", row.ID, err)
		}
		return convertHome(row, userID), nil
	})
}

// UpdateHome changes the fields that update holds. Moving the home makes every presence unknown.
func (s *Service) UpdateHome(ctx context.Context, userID, homeID uuid.UUID, update api.HomeUpdate) (api.Home, error) {
	var row homedb.Home
	err := s.modifyAsOwner(ctx, userID, homeID, func(tx pgx.Tx) error {
		current, err := getHome(ctx, tx, userID, homeID)
		if err != nil {
			return err
		}
		merged, err := normalizeHome(api.HomeRequest{
			Name:     *cmp.Or(update.Name, &current.Name),
			Lat:      *cmp.Or(update.Lat, &current.Lat),
			Lon:      *cmp.Or(update.Lon, &current.Lon),
			Timezone: *cmp.Or(update.Timezone, &current.Timezone),
			Address:  cmp.Or(update.Address, current.Address),
		})
		if err != nil {
			return err
		}
		row, err = homedb.New(tx).UpdateHome(ctx, homedb.UpdateHomeParams{
			ID: homeID, Name: merged.Name, Lat: merged.Lat, Lon: merged.Lon, Timezone: merged.Timezone,
			Address: merged.Address, EscalationEnabled: *cmp.Or(update.EscalationEnabled, &current.EscalationEnabled),
		})
		if err != nil {
			return fmt.Errorf("update home %s: %w", homeID, err)
		}
		if merged.Lat == current.Lat && merged.Lon == current.Lon {
			return nil
		}
		return homedb.New(tx).DeletePresences(ctx, homeID)
	})
	return convertHome(row, userID), err
}

// DeleteHome deletes a home with everything that belongs to it.
func (s *Service) DeleteHome(ctx context.Context, userID, homeID uuid.UUID) error {
	if err := access.RequireOwner(ctx, s.pool, userID, homeID); err != nil {
		return err
	}
	// A client timeout must not leave the home without its history.
	ctx = context.WithoutCancel(ctx)
	if err := airquality.DeleteHomeHistory(ctx, s.pool, homeID, s.clock.Now()); err != nil {
		return err
	}
	return s.modifyAsOwner(ctx, userID, homeID, func(tx pgx.Tx) error {
		queries := homedb.New(tx)
		if err := queries.LockDevices(ctx, homeID); err != nil {
			return fmt.Errorf("lock devices of home %s: %w", homeID, err)
		}
		return queries.DeleteHome(ctx, homeID)
	})
}

func getHome(ctx context.Context, db postgres.DB, userID, homeID uuid.UUID) (api.Home, error) {
	row, err := homedb.New(db).GetHome(ctx, homedb.GetHomeParams{ID: homeID, UserID: userID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Home{}, apperror.NewNotFound("home")
	}
	if err != nil {
		return api.Home{}, fmt.Errorf("get home %s: %w", homeID, err)
	}
	return convertHome(row, userID), nil
}

// checkHomeLimit locks the user until the transaction ends, and refuses one more home at the limit.
func checkHomeLimit(ctx context.Context, queries *homedb.Queries, userID uuid.UUID) error {
	if err := queries.LockUser(ctx, userID); err != nil {
		return fmt.Errorf("lock user %s: %w", userID, err)
	}
	homeCount, err := queries.CountHomes(ctx, userID)
	if err != nil {
		return fmt.Errorf("count homes of user %s: %w", userID, err)
	}
	if homeCount >= maxHomeCount {
		return apperror.New(api.ErrorCodeHomeLimitReached, fmt.Sprintf("a user can have at most %d homes", maxHomeCount))
	}
	return nil
}

func normalizeHome(request api.HomeRequest) (api.HomeRequest, error) {
	var nameErr, timezoneErr, addressErr error
	request.Name, nameErr = input.NormalizeName("name", request.Name)
	request.Timezone, timezoneErr = normalizeTimezone("timezone", request.Timezone)
	request.Address, addressErr = input.NormalizeOptional("address", request.Address, normalizeAddress)
	return request, cmp.Or(nameErr, timezoneErr, addressErr)
}

func normalizeAddress(field, value string) (string, error) {
	return input.NormalizeText(field, value, maxAddressLength)
}

func normalizeTimezone(field, value string) (string, error) {
	timezone := strings.TrimSpace(value)
	// LoadLocation also accepts "" and "Local", which name no zone.
	if _, err := time.LoadLocation(timezone); err != nil || timezone == "" || timezone == "Local" {
		return "", apperror.NewForField(api.ErrorCodeInvalidTimezone, field, "is not an IANA time zone name")
	}
	return timezone, nil
}

func convertHome(row homedb.Home, userID uuid.UUID) api.Home {
	role := api.RoleMember
	if row.OwnerID == userID {
		role = api.RoleOwner
	}
	return api.Home{
		ID: row.ID, OwnerID: row.OwnerID, Name: row.Name, Lat: row.Lat, Lon: row.Lon, RadiusM: row.RadiusM,
		Timezone: row.Timezone, Address: row.Address, EscalationEnabled: row.EscalationEnabled, Role: role,
	}
}
