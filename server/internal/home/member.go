package home

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/change"
	"larum.app/server/internal/home/homedb"
	"larum.app/server/internal/postgres"
)

// ListMembers returns the active members, owner first. For the owner, pending invitations follow.
func (s *Service) ListMembers(ctx context.Context, userID, homeID uuid.UUID) ([]api.Membership, error) {
	role, err := access.GetRole(ctx, s.pool, userID, homeID)
	if err != nil {
		return nil, err
	}
	memberships, err := listMemberships(ctx, s.pool, homeID)
	if err != nil || role == api.RoleOwner {
		return memberships, err
	}
	return slices.DeleteFunc(memberships, func(membership api.Membership) bool {
		return membership.Status == api.MembershipStatusPending
	}), nil
}

// RemoveMember deletes a membership. A member can delete only their own, and the owner any other.
func (s *Service) RemoveMember(ctx context.Context, userID, homeID, membershipID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		membership, err := getRemovableMembership(ctx, tx, userID, homeID, membershipID)
		if err != nil {
			return err
		}
		if err := homedb.New(tx).DeleteMembership(ctx, membershipID); err != nil {
			return fmt.Errorf("delete membership %s: %w", membershipID, err)
		}
		changes := []change.Change{change.NewHomeChanged(homeID)}
		if membership.UserID != nil {
			changes = append(changes, change.NewAccessRevoked(homeID, *membership.UserID))
		}
		return change.Publish(ctx, tx, changes...)
	})
}

func getRemovableMembership(
	ctx context.Context, tx pgx.Tx, userID, homeID, membershipID uuid.UUID,
) (homedb.Membership, error) {
	membership, err := homedb.New(tx).GetMembership(ctx, homedb.GetMembershipParams{ID: membershipID, HomeID: homeID})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return membership, apperror.NewNotFound("membership")
	case err != nil:
		return membership, fmt.Errorf("get membership %s: %w", membershipID, err)
	case membership.UserID == nil || *membership.UserID != userID:
		return membership, access.RequireOwner(ctx, tx, userID, homeID)
	case membership.Role == api.RoleOwner:
		return membership, apperror.New(api.ErrorCodeOwnerCannotLeave, "the owner can only delete the home")
	default:
		return membership, nil
	}
}

func listMemberships(ctx context.Context, db postgres.DB, homeID uuid.UUID) ([]api.Membership, error) {
	rows, err := homedb.New(db).ListMemberships(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list memberships of home %s: %w", homeID, err)
	}
	memberships := make([]api.Membership, len(rows))
	for index, row := range rows {
		membership := convertMembership(row.Membership)
		membership.DisplayName, membership.Email = row.DisplayName, row.Email
		memberships[index] = membership
	}
	return memberships, nil
}

func convertMembership(row homedb.Membership) api.Membership {
	status := api.MembershipStatusActive
	if row.UserID == nil {
		status = api.MembershipStatusPending
	}
	return api.Membership{
		ID: row.ID, HomeID: row.HomeID, UserID: row.UserID, Role: row.Role, Status: status,
		InvitedEmail: row.InvitedEmail, InvitationExpiresAt: row.InvitationExpiresAt,
	}
}
