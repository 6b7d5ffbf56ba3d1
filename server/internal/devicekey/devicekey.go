// Package devicekey derives and verifies the key that the factory writes into each device.
package devicekey

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
)

// Derive returns the hex HMAC-SHA256 of serial, keyed with masterKey.
func Derive(masterKey, serial string) string {
	mac := hmac.New(sha256.New, []byte(masterKey))
	mac.Write([]byte(serial))
	return hex.EncodeToString(mac.Sum(nil))
}

// Verify refuses a deviceKey that does not belong to serial with `unauthenticated`.
func Verify(masterKey, serial, deviceKey string) error {
	if !hmac.Equal([]byte(Derive(masterKey, serial)), []byte(deviceKey)) {
		return apperror.New(api.ErrorCodeUnauthenticated, "the device key does not match the serial")
	}
	return nil
}
