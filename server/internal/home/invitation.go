package home

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/change"
	"larum.app/server/internal/home/homedb"
	"larum.app/server/internal/input"
	"larum.app/server/internal/notification"
	"larum.app/server/internal/postgres"
	"larum.app/server/internal/secretcode"
)

const (
	// maxMemberCount includes the owner and pending invitations.
	maxMemberCount     = 20
	invitationLifetime = 7 * 24 * time.Hour

	invitationEmailBody = `%[1]s invited you to join %[2]s on Larum. Members get the home's alarms on their phone, ` +
		`and can silence and test its devices.

Sign in to the Larum app or create an account, then enter this invitation code:

%[3]s

Or open this link on your phone:
larum://invitation?code=%[3]s

The code works once, for 7 days. If you were not expecting it, ignore this e-mail.
`
)

// InviteMember creates a pending membership and e-mails its code.
func (s *Service) InviteMember(ctx context.Context, userID, homeID uuid.UUID, typedEmail string) (api.Membership, error) {
	var invitation homedb.Membership
	err := s.modifyAsOwner(ctx, userID, homeID, func(tx pgx.Tx) error {
		email, err := input.NormalizeEmail("email", typedEmail)
		if err != nil {
			return err
		}
		memberships, err := listMemberships(ctx, tx, homeID)
		if err != nil {
			return err
		}
		if err := checkInvitee(memberships, email); err != nil {
			return err
		}
		code := secretcode.Generate()
		invitation, err = homedb.New(tx).CreateInvitation(ctx, homedb.CreateInvitationParams{
			HomeID: homeID, Email: email, CodeHash: secretcode.Hash(code), ExpiresAt: s.clock.Now().Add(invitationLifetime),
		})
		if err != nil {
			return fmt.Errorf("create invitation to home %s: %w", homeID, err)
		}
		return s.sendInvitation(ctx, tx, invitation, code)
	})
	return convertMembership(invitation), err
}

// ResendInvitation e-mails a new code for a pending membership, which invalidates the previous code.
func (s *Service) ResendInvitation(ctx context.Context, userID, homeID, membershipID uuid.UUID) (api.Membership, error) {
	var invitation homedb.Membership
	err := s.modifyAsOwner(ctx, userID, homeID, func(tx pgx.Tx) (err error) {
		code := secretcode.Generate()
		invitation, err = homedb.New(tx).RenewInvitation(ctx, homedb.RenewInvitationParams{
			ID: membershipID, HomeID: homeID, CodeHash: secretcode.Hash(code), ExpiresAt: s.clock.Now().Add(invitationLifetime),
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return apperror.NewNotFound("invitation")
		}
		if err != nil {
			return fmt.Errorf("renew invitation %s: %w", membershipID, err)
		}
		return s.sendInvitation(ctx, tx, invitation, code)
	})
	return convertMembership(invitation), err
}

// AcceptInvitation makes the user a member of the home that code belongs to. Addresses are not
// verified at sign-up, so the code decides and the address of the user does not matter.
func (s *Service) AcceptInvitation(ctx context.Context, userID uuid.UUID, code string) (api.Home, error) {
	return postgres.Transact(ctx, s.pool, func(tx pgx.Tx) (api.Home, error) {
		queries := homedb.New(tx)
		if err := checkHomeLimit(ctx, queries, userID); err != nil {
			return api.Home{}, err
		}
		homeID, err := queries.AcceptInvitation(ctx,
			homedb.AcceptInvitationParams{UserID: userID, CodeHash: secretcode.Hash(code), Now: s.clock.Now()})
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return api.Home{}, secretcode.ErrInvalid
		case postgres.IsUniqueViolation(err):
			return api.Home{}, apperror.NewForField(api.ErrorCodeAlreadyMember, "code", "is for a home of the user")
		case err != nil:
			return api.Home{}, fmt.Errorf("accept invitation: %w", err)
		}
		if err := change.Publish(ctx, tx, change.NewHomeChanged(homeID)); err != nil {
			return api.Home{}, err
		}
		return getHome(ctx, tx, userID, homeID)
	})
}

func checkInvitee(memberships []api.Membership, email string) error {
	for _, membership := range memberships {
		if membership.Email != nil && *membership.Email == email {
			return apperror.NewForField(api.ErrorCodeAlreadyMember, "email", "belongs to a member")
		}
		if membership.Status == api.MembershipStatusPending && membership.InvitedEmail == email {
			return apperror.NewForField(api.ErrorCodeAlreadyInvited, "email", "has a pending invitation")
		}
	}
	if len(memberships) >= maxMemberCount {
		return apperror.New(api.ErrorCodeMemberLimitReached,
			fmt.Sprintf("a home can have at most %d members and invitations", maxMemberCount))
	}
	return nil
}

func (s *Service) sendInvitation(ctx context.Context, tx pgx.Tx, invitation homedb.Membership, code string) error {
	inviter, err := homedb.New(tx).GetInviter(ctx, invitation.HomeID)
	if err != nil {
		return fmt.Errorf("get owner of home %s: %w", invitation.HomeID, err)
	}
	return notification.QueueEmail(ctx, tx, notification.Email{
		To:      invitation.InvitedEmail,
		HomeID:  &invitation.HomeID,
		Subject: fmt.Sprintf("%s invited you to %s on Larum", inviter.OwnerName, inviter.HomeName),
		Body:    fmt.Sprintf(invitationEmailBody, inviter.OwnerName, inviter.HomeName, code),
	}, s.clock.Now())
}
