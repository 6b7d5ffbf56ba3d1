package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/account"
	"larum.app/server/internal/apperror"
)

const (
	maxBodyBytes = 32 << 10

	sessionTokenScheme = "sessionToken"
	deviceKeyScheme    = "deviceKey"
)

type (
	callerContextKey    struct{}
	deviceKeyContextKey struct{}
)

// requestFilter authenticates, rate-limits and validates a request as its OpenAPI operation declares.
type requestFilter struct {
	document  *openapi3.T
	accounts  *account.Service
	limiter   *rateLimiter
	responder errorResponder
}

func (f requestFilter) filterRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		route := f.findRoute(r)
		if !requiresScheme(route, deviceKeyScheme) {
			// iOS would otherwise keep the response and the session token in its disk cache after sign-out.
			w.Header().Set("Cache-Control", "no-store")
		}
		ctx, err := f.admitRequest(w, r, route)
		if err != nil {
			f.responder.writeError(w, r, err)
			return
		}
		r = r.WithContext(ctx)
		r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		if err := validateRequest(r, route); err != nil {
			f.responder.writeRequestError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

// findRoute reuses the match of chi, whose patterns are the paths of the document. The router of
// kin-openapi would match a regular expression per path.
func (f requestFilter) findRoute(r *http.Request) *routers.Route {
	pathItem := f.document.Paths.Value(r.Pattern)
	return &routers.Route{
		Spec: f.document, Path: r.Pattern, PathItem: pathItem, Method: r.Method, Operation: pathItem.GetOperation(r.Method),
	}
}

// admitRequest authenticates and rate-limits r, and returns a context that holds its credentials.
func (f requestFilter) admitRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) (context.Context, error) {
	ctx := r.Context()
	switch {
	case requiresScheme(route, deviceKeyScheme):
		// Devices have no rate limit, which could drop an alarm.
		deviceKey, err := getBearerToken(r)
		return context.WithValue(ctx, deviceKeyContextKey{}, deviceKey), err
	case requiresScheme(route, sessionTokenScheme):
		token, err := getBearerToken(r)
		if err != nil {
			return ctx, err
		}
		caller, err := f.accounts.Authenticate(ctx, token)
		if err != nil {
			return ctx, err
		}
		err = f.limiter.limitUser(w, r, caller.UserID, route.Operation.OperationID)
		return context.WithValue(ctx, callerContextKey{}, caller), err
	default:
		return ctx, f.limiter.limitAnonymous(w, r)
	}
}

func requiresScheme(route *routers.Route, scheme string) bool {
	requirements := route.Spec.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	for _, requirement := range requirements {
		if _, ok := requirement[scheme]; ok {
			return true
		}
	}
	return false
}

func getBearerToken(r *http.Request) (string, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") || token == "" {
		return "", apperror.New(api.ErrorCodeUnauthenticated, "the Authorization header has no bearer token")
	}
	return token, nil
}

// getCaller returns the caller of an operation that requires a session token.
func getCaller(ctx context.Context) access.Caller {
	caller, _ := ctx.Value(callerContextKey{}).(access.Caller)
	return caller
}

func getUserID(ctx context.Context) uuid.UUID {
	return getCaller(ctx).UserID
}

// getDeviceKey returns the unverified key of a device. The handler verifies it, since the serial is in the body.
func getDeviceKey(ctx context.Context) string {
	deviceKey, _ := ctx.Value(deviceKeyContextKey{}).(string)
	return deviceKey
}
