package httpapi

import (
	"context"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/httpapi/routes"
)

// validateRequest checks r against the OpenAPI document, except for what validateDeviceMessages checks.
func validateRequest(r *http.Request, route *routers.Route) error {
	if route.Operation.OperationID == "postDeviceMessage" {
		return nil
	}
	urlParams := chi.RouteContext(r.Context()).URLParams
	pathParams := make(map[string]string, len(urlParams.Keys))
	for index, key := range urlParams.Keys {
		pathParams[key] = urlParams.Values[index]
	}
	return openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request: r, PathParams: pathParams, Route: route,
		Options: &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
	})
}

// validateDeviceMessages checks the two constraints of the DeviceMessage schema on the decoded model.
// The generic validator would decode the busiest route twice, and refuse an alarm whose ts is a
// number outside the range of float64.
func validateDeviceMessages(next routes.StrictHandlerFunc, _ string) routes.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if message, ok := request.(routes.PostDeviceMessageRequestObject); ok {
			if message.Body.Serial == "" {
				return nil, apperror.NewForField(api.ErrorCodeRequired, "serial", "is missing")
			}
			if !message.Body.Type.Valid() {
				return nil, apperror.NewForField(api.ErrorCodeInvalidRequest, "type", "is not reading, alarm, clear or heartbeat")
			}
		}
		return next(ctx, w, r, request)
	}
}
