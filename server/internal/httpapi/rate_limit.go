package httpapi

import (
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/config"
)

const authPathPrefix = "/v1/auth/"

// rateLimiter counts the requests that reach this instance.
type rateLimiter struct {
	byAddress *httprate.RateLimiter
	byUser    *httprate.RateLimiter
	// byOperationID holds the lower per-user limits of the operations that check a secret, send a
	// message or read a whole history.
	byOperationID map[string]*httprate.RateLimiter
}

func newRateLimiter(settings config.Config) *rateLimiter {
	secretChecks := httprate.NewRateLimiter(10, time.Minute)
	invitations := httprate.NewRateLimiter(40, time.Hour)
	exports := httprate.NewRateLimiter(30, time.Minute)
	return &rateLimiter{
		byAddress: httprate.NewRateLimiter(settings.AuthRateLimitPerMinute, time.Minute),
		byUser:    httprate.NewRateLimiter(settings.UserRateLimitPerMinute, time.Minute),
		byOperationID: map[string]*httprate.RateLimiter{
			"changePassword":   secretChecks,
			"deleteUser":       secretChecks,
			"acceptInvitation": secretChecks,
			"inviteMember":     invitations,
			"resendInvitation": invitations,
			"exportEvents":     exports,
			"exportReadings":   exports,
			"checkSerial":      httprate.NewRateLimiter(30, time.Minute),
			"registerDevice":   httprate.NewRateLimiter(200, time.Minute),
			"sendTestAlert":    httprate.NewRateLimiter(10, time.Minute),
			"submitReceipt":    httprate.NewRateLimiter(20, time.Minute),
		},
	}
}

func (l *rateLimiter) limitAnonymous(w http.ResponseWriter, r *http.Request) error {
	if !strings.HasPrefix(r.Pattern, authPathPrefix) {
		return nil
	}
	return countRequest(l.byAddress, w, r, httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())))
}

func (l *rateLimiter) limitUser(w http.ResponseWriter, r *http.Request, userID uuid.UUID, operationID string) error {
	limiter, ok := l.byOperationID[operationID]
	if !ok {
		limiter = l.byUser
	}
	return countRequest(limiter, w, r, userID.String())
}

func countRequest(limiter *httprate.RateLimiter, w http.ResponseWriter, r *http.Request, key string) error {
	if limiter.OnLimit(w, r, key) {
		return apperror.New(api.ErrorCodeRateLimited, "rate limit exceeded; see the Retry-After header")
	}
	return nil
}

// newClientIPMiddleware reads X-Forwarded-For only if trustedProxies is not empty.
func newClientIPMiddleware(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}
