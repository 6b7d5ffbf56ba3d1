// Package access answers who a caller is to a home: a member, its owner, at home or away.
package access

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/access/accessdb"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/postgres"
)

// Caller identifies an authenticated user and the session that the user called from.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// GetRole returns the role of an active member. Anyone else is refused with `notFound`.
func GetRole(ctx context.Context, db postgres.DB, userID, homeID uuid.UUID) (api.Role, error) {
	role, err := accessdb.New(db).GetRole(ctx, accessdb.GetRoleParams{HomeID: homeID, UserID: userID})
	if errors.Is(err, pgx.ErrNoRows) {
		return "", apperror.NewNotFound("resource")
	}
	if err != nil {
		return "", fmt.Errorf("get role in home %s: %w", homeID, err)
	}
	return role, nil
}

// RequireMember refuses anyone but an active member with `notFound`.
func RequireMember(ctx context.Context, db postgres.DB, userID, homeID uuid.UUID) error {
	_, err := GetRole(ctx, db, userID, homeID)
	return err
}

// RequireOwner refuses another member with `ownerOnly`, and anyone else with `notFound`.
func RequireOwner(ctx context.Context, db postgres.DB, userID, homeID uuid.UUID) error {
	role, err := GetRole(ctx, db, userID, homeID)
	if err != nil {
		return err
	}
	if role != api.RoleOwner {
		return apperror.New(api.ErrorCodeOwnerOnly, "the operation requires the owner role")
	}
	return nil
}

// GetPresence returns the effective presence at now. AtHome is nil without an unexpired report.
func GetPresence(ctx context.Context, db postgres.DB, userID, homeID uuid.UUID, now time.Time) (api.Presence, error) {
	report, err := accessdb.New(db).GetUnexpiredPresence(ctx,
		accessdb.GetUnexpiredPresenceParams{HomeID: homeID, UserID: userID, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Presence{UserID: userID, HomeID: homeID}, nil
	}
	if err != nil {
		return api.Presence{}, fmt.Errorf("get presence in home %s: %w", homeID, err)
	}
	return api.Presence{UserID: userID, HomeID: homeID, AtHome: &report.AtHome, UpdatedAt: &report.UpdatedAt}, nil
}
