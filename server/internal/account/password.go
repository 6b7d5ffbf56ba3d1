package account

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/account/accountdb"
	"larum.app/server/internal/apperror"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is the longest input that bcrypt reads.
	maxPasswordBytes = 72
)

// ChangePassword sets a new password and revokes every session except that of caller.
func (s *Service) ChangePassword(ctx context.Context, caller access.Caller, request api.PasswordChange) error {
	if _, err := s.verifyPassword(ctx, caller.UserID, "currentPassword", request.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := s.hashNewPassword("newPassword", request.NewPassword)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := accountdb.New(tx).DeletePasswordReset(ctx, caller.UserID); err != nil {
			return fmt.Errorf("delete reset code of user %s: %w", caller.UserID, err)
		}
		_, err := replacePassword(ctx, tx, caller.UserID, passwordHash, caller.SessionID)
		return err
	})
}

func replacePassword(
	ctx context.Context, tx pgx.Tx, userID uuid.UUID, passwordHash []byte, keptSessionID uuid.UUID,
) (accountdb.User, error) {
	user, err := accountdb.New(tx).SetPasswordHash(ctx,
		accountdb.SetPasswordHashParams{ID: userID, PasswordHash: passwordHash})
	if err != nil {
		return user, fmt.Errorf("set password of user %s: %w", userID, err)
	}
	return user, revokeSessions(ctx, tx, userID, keptSessionID)
}

func (s *Service) verifyPassword(ctx context.Context, userID uuid.UUID, field, password string) (accountdb.User, error) {
	user, err := s.getUserRow(ctx, userID)
	if err != nil {
		return user, err
	}
	if !matchesPassword(user, password) {
		return user, apperror.NewForField(api.ErrorCodeWrongPassword, field, "does not match the account")
	}
	return user, nil
}

func (s *Service) hashNewPassword(field, typedPassword string) ([]byte, error) {
	password := normalizePassword(typedPassword)
	if utf8.RuneCountInString(password) < minPasswordLength {
		return nil, apperror.NewForField(api.ErrorCodePasswordTooShort, field,
			fmt.Sprintf("has fewer than %d characters", minPasswordLength))
	}
	if len(password) > maxPasswordBytes {
		return nil, apperror.NewForField(api.ErrorCodePasswordTooLong, field,
			fmt.Sprintf("exceeds %d bytes", maxPasswordBytes))
	}
	return bcrypt.GenerateFromPassword([]byte(password), s.bcryptCost)
}

func matchesPassword(user accountdb.User, typedPassword string) bool {
	password := normalizePassword(typedPassword)
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(user.PasswordHash, []byte(password)) == nil
}

// normalizePassword composes to NFC, because keyboards encode the same accented letter in different ways.
func normalizePassword(password string) string {
	return norm.NFC.String(password)
}
