// Package secretcode generates the random codes that people read from an e-mail and type.
package secretcode

import (
	"crypto/rand"
	"crypto/sha256"
	"strings"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/input"
)

// ErrInvalid refuses a code without telling why.
var ErrInvalid = apperror.NewForField(api.ErrorCodeInvalidCode, "code", "is unknown, used or expired")

// The base32 alphabet has no 0, 1 or 8, so each can only be a misread letter.
var homoglyphReplacer = strings.NewReplacer("0", "O", "1", "I", "8", "B")

// Generate returns 60 random bits in the form ABCD-EFGH-2345.
func Generate() string {
	text := rand.Text()
	return text[:4] + "-" + text[4:8] + "-" + text[8:12]
}

// Hash returns the stored form of code. Case, spaces and hyphens do not affect it.
func Hash(code string) []byte {
	digest := sha256.Sum256([]byte(homoglyphReplacer.Replace(input.NormalizeCode(code))))
	return digest[:]
}
