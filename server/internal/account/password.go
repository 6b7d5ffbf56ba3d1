package account

import (
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"larum.app/server/api"
	"larum.app/server/internal/account/accountdb"
	"larum.app/server/internal/apperror"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is the longest input that bcrypt reads.
	maxPasswordBytes = 72
)

func (s *Service) hashNewPassword(field, password string) ([]byte, error) {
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

func matchesPassword(user accountdb.User, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(user.PasswordHash, []byte(password)) == nil
}
