package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/account/accountdb"
	"larum.app/server/internal/input"
	"larum.app/server/internal/notification"
	"larum.app/server/internal/postgres"
	"larum.app/server/internal/secretcode"
)

const (
	resetCodeLifetime = 30 * time.Minute
	// minResetInterval keeps repeated requests from flooding an inbox.
	minResetInterval = time.Minute

	resetEmailBody = `Enter this code in the Larum app to choose a new password:

%[1]s

Or open this link on your phone:
larum://reset-password?code=%[1]s

The code works once, for 30 minutes. If you did not ask for it, ignore this e-mail and your password stays the same.
`
)

// RequestPasswordReset e-mails a reset code. It succeeds without an e-mail for an unknown address.
func (s *Service) RequestPasswordReset(ctx context.Context, typedEmail string) error {
	email, err := input.NormalizeEmail("email", typedEmail)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		user, err := accountdb.New(tx).GetUserByEmail(ctx, email)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get user by email: %w", err)
		}
		return s.sendResetCode(ctx, tx, user)
	})
}

// ConfirmPasswordReset sets a new password, revokes every session and creates a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, request api.PasswordResetConfirmation) (api.Session, error) {
	passwordHash, err := s.hashNewPassword("password", request.Password)
	if err != nil {
		return api.Session{}, err
	}
	return postgres.Transact(ctx, s.pool, func(tx pgx.Tx) (api.Session, error) {
		userID, err := accountdb.New(tx).ConsumePasswordReset(ctx,
			accountdb.ConsumePasswordResetParams{CodeHash: secretcode.Hash(request.Code), Now: s.clock.Now()})
		if errors.Is(err, pgx.ErrNoRows) {
			return api.Session{}, secretcode.ErrInvalid
		}
		if err != nil {
			return api.Session{}, fmt.Errorf("consume reset code: %w", err)
		}
		user, err := replacePassword(ctx, tx, userID, passwordHash, uuid.Nil)
		if err != nil {
			return api.Session{}, err
		}
		return s.createSession(ctx, tx, user)
	})
}

func (s *Service) sendResetCode(ctx context.Context, tx pgx.Tx, user accountdb.User) error {
	now := s.clock.Now()
	expiresAt := now.Add(resetCodeLifetime)
	code := secretcode.Generate()
	rowCount, err := accountdb.New(tx).ReplacePasswordReset(ctx, accountdb.ReplacePasswordResetParams{
		UserID: user.ID, CodeHash: secretcode.Hash(code),
		ExpiresAt: expiresAt, MaxReplacedExpiresAt: expiresAt.Add(-minResetInterval),
	})
	if err != nil {
		return fmt.Errorf("store reset code of user %s: %w", user.ID, err)
	}
	if rowCount == 0 {
		return nil
	}
	return notification.QueueEmail(ctx, tx, notification.Email{
		To: user.Email, UserID: &user.ID, Subject: "Reset your Larum password", Body: fmt.Sprintf(resetEmailBody, code),
	}, now)
}
