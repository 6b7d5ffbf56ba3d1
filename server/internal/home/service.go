// Package home manages homes, their members, their members' presence and their emergency contacts.
package home

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"larum.app/server/internal/access"
	"larum.app/server/internal/change"
	"larum.app/server/internal/home/homedb"
)

// Service implements the home, member and contact operations.
type Service struct {
	pool            *pgxpool.Pool
	clock           clockwork.Clock
	isSMSConfigured bool
}

// NewService returns a service. Unless isSMSConfigured, every contact needs an e-mail address.
func NewService(pool *pgxpool.Pool, clock clockwork.Clock, isSMSConfigured bool) *Service {
	return &Service{pool: pool, clock: clock, isSMSConfigured: isSMSConfigured}
}

// modifyAsOwner runs modify in a transaction and publishes the change to the members. It locks the
// home, so a limit that modify checks also holds under concurrent requests.
func (s *Service) modifyAsOwner(ctx context.Context, userID, homeID uuid.UUID, modify func(tx pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := homedb.New(tx).LockHome(ctx, homedb.LockHomeParams{ID: homeID, OwnerID: userID}); err != nil {
			return fmt.Errorf("lock home %s: %w", homeID, err)
		}
		if err := access.RequireOwner(ctx, tx, userID, homeID); err != nil {
			return err
		}
		if err := modify(tx); err != nil {
			return err
		}
		return change.Publish(ctx, tx, change.NewHomeChanged(homeID))
	})
}
