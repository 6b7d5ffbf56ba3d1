// Package httpapi serves the operations of the OpenAPI document.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"
	"github.com/prometheus/client_golang/prometheus"

	"larum.app/server/api"
	"larum.app/server/internal/account"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/clip"
	"larum.app/server/internal/config"
	"larum.app/server/internal/export"
	"larum.app/server/internal/home"
	"larum.app/server/internal/httpapi/routes"
	"larum.app/server/internal/report"
	"larum.app/server/internal/subscription"
)

const corsMaxAgeSeconds = 600

// Services holds the domain services that the handlers call.
type Services struct {
	AlarmPath     AlarmPathServices
	Accounts      *account.Service
	Homes         *home.Service
	Subscriptions *subscription.Service
	Air           *airquality.Service
	Reports       *report.Service
	Exports       *export.Service
	Clips         *clip.Service
	// CheckReadiness returns an error while the instance cannot deliver alarms.
	CheckReadiness func(ctx context.Context) error
}

// handlers implements every operation, through one embedded struct per area.
type handlers struct {
	alarmPathHandlers
	healthHandlers
	accountHandlers
	homeHandlers
	memberHandlers
	contactHandlers
	subscriptionHandlers
	airHandlers
	reportHandlers
	exportHandlers
	clipHandlers
}

// NewHandler returns the handler of the API and of the socket.
func NewHandler(
	settings config.Config, services Services, logger *slog.Logger, registerer prometheus.Registerer,
) (http.Handler, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	responder := errorResponder{logger: logger}
	filter := requestFilter{
		document: document, accounts: services.Accounts, limiter: newRateLimiter(settings), responder: responder,
	}

	router := chi.NewRouter()
	router.Use(newClientIPMiddleware(settings.TrustedProxies))
	if len(settings.CORSAllowedOrigins) > 0 {
		router.Use(newCORSMiddleware(settings.CORSAllowedOrigins))
	}
	refuseRoute := func(w http.ResponseWriter, r *http.Request) {
		responder.writeError(w, r, apperror.NewNotFound("route"))
	}
	router.NotFound(refuseRoute)
	router.MethodNotAllowed(refuseRoute)
	router.Handle("/socket.io/", services.AlarmPath.Socket)

	validators := []routes.StrictMiddlewareFunc{validateDeviceMessages}
	server := routes.NewStrictHandlerWithOptions(newHandlers(services), validators, routes.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  responder.writeRequestError,
		ResponseErrorHandlerFunc: responder.writeError,
	})
	routes.HandlerWithOptions(server, routes.ChiServerOptions{
		// Middleware added through With runs after routing, so it can read the route pattern.
		BaseRouter:       router.With(newRequestObserver(logger, registerer), responder.recoverPanic, filter.filterRequests),
		ErrorHandlerFunc: responder.writeRequestError,
	})
	return router, nil
}

func newHandlers(services Services) handlers {
	devices := services.AlarmPath.Devices
	return handlers{
		alarmPathHandlers:    newAlarmPathHandlers(services.AlarmPath),
		healthHandlers:       healthHandlers{checkReadiness: services.CheckReadiness},
		accountHandlers:      accountHandlers{accounts: services.Accounts},
		homeHandlers:         homeHandlers{homes: services.Homes},
		memberHandlers:       memberHandlers{homes: services.Homes},
		contactHandlers:      contactHandlers{homes: services.Homes},
		subscriptionHandlers: subscriptionHandlers{subscriptions: services.Subscriptions},
		reportHandlers:       reportHandlers{reports: services.Reports},
		exportHandlers:       exportHandlers{exports: services.Exports, devices: devices},
		clipHandlers:         clipHandlers{clips: services.Clips},
		airHandlers:          airHandlers{air: services.Air, devices: devices, subscriptions: services.Subscriptions},
	}
}

func newCORSMiddleware(allowedOrigins []string) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: allowedOrigins,
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"Authorization", "Content-Type"},
		ExposedHeaders: []string{"Date", "Retry-After"},
		MaxAge:         corsMaxAgeSeconds,
	})
}
