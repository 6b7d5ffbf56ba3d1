package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/internal/account/accountdb"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/change"
)

// DeleteUser deletes a user with the homes that the user owns and the invitations to the user.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID, password string) error {
	user, err := s.verifyPassword(ctx, userID, "password", password)
	if err != nil {
		return err
	}
	// A client timeout must not leave the account without its history.
	ctx = context.WithoutCancel(ctx)
	if err := s.deleteAirHistory(ctx, userID); err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error { return deleteUserRows(ctx, tx, user) })
}

func (s *Service) deleteAirHistory(ctx context.Context, ownerID uuid.UUID) error {
	homeIDs, err := accountdb.New(s.pool).ListOwnedHomeIDs(ctx, ownerID)
	if err != nil {
		return fmt.Errorf("list homes of owner %s: %w", ownerID, err)
	}
	for _, homeID := range homeIDs {
		if err := airquality.DeleteHomeHistory(ctx, s.pool, homeID, s.clock.Now()); err != nil {
			return err
		}
	}
	return nil
}

func deleteUserRows(ctx context.Context, tx pgx.Tx, user accountdb.User) error {
	queries := accountdb.New(tx)
	homeIDs, err := lockUserRows(ctx, queries, user.ID)
	if err != nil {
		return fmt.Errorf("lock rows of user %s: %w", user.ID, err)
	}
	if err := publishChanges(ctx, tx, homeIDs, change.NewHomeChanged); err != nil {
		return err
	}
	if err := revokeSessions(ctx, tx, user.ID, uuid.Nil); err != nil {
		return err
	}
	if err := queries.DeleteInvitationsTo(ctx, user.Email); err != nil {
		return fmt.Errorf("delete invitations to user %s: %w", user.ID, err)
	}
	if err := queries.DeleteOwnedHomes(ctx, user.ID); err != nil {
		return fmt.Errorf("delete homes of user %s: %w", user.ID, err)
	}
	return queries.DeleteUser(ctx, user.ID)
}

// lockUserRows locks in the order of every other transaction: the user, then homes, then devices.
// The cascade alone takes these locks in an order that can deadlock.
func lockUserRows(ctx context.Context, queries *accountdb.Queries, userID uuid.UUID) (homeIDs []uuid.UUID, err error) {
	if err := queries.LockUser(ctx, userID); err != nil {
		return nil, err
	}
	if homeIDs, err = queries.LockHomes(ctx, userID); err != nil {
		return nil, err
	}
	return homeIDs, queries.LockDevices(ctx, homeIDs)
}
