package httpapi

import (
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// newRequestObserver measures each request and logs it at debug level. Both use the route pattern,
// which holds no identifier, address or query.
func newRequestObserver(logger *slog.Logger, registerer prometheus.Registerer) func(http.Handler) http.Handler {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "larum_http_request_duration_seconds",
		Help: "Time from routing a request to the end of its response.",
	}, []string{"method", "route", "status"})

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startedAt := time.Now()
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(recorder, r)

			duration := time.Since(startedAt)
			durations.WithLabelValues(r.Method, r.Pattern, strconv.Itoa(recorder.Status())).Observe(duration.Seconds())
			logger.LogAttrs(r.Context(), slog.LevelDebug, "request served",
				slog.String("method", r.Method), slog.String("route", r.Pattern),
				slog.Int("status", recorder.Status()), slog.Duration("duration", duration))
		})
	}
}
