package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	// writeTimeout exceeds the longest long poll, and allows an export over a slow network.
	writeTimeout    = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Serve runs the workers and serves Handler on listener. When ctx ends it closes the sockets and
// answers the requests in progress. It stops the workers last, since those requests wait for them.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	server := a.newHTTPServer(a.Handler)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.RunWorkers(workerCtx) })
	group.Go(func() error {
		defer stopWorkers()
		return serveUntilDone(ctx, server, listener)
	})
	<-ctx.Done()
	a.alarmPath.drainConnections()
	return group.Wait()
}

// RunWorkers runs the change listener, the reading writers and the delivery workers until ctx ends.
func (a *App) RunWorkers(ctx context.Context) error {
	return a.alarmPath.runWorkers(ctx)
}

// ServeMetrics serves the Prometheus metrics on listener until ctx ends.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics",
		promhttp.HandlerFor(a.environment.metrics, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return serveUntilDone(ctx, a.newHTTPServer(mux), listener)
}

func (a *App) newHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.environment.Logger.Handler(), slog.LevelWarn),
	}
}

func serveUntilDone(ctx context.Context, server *http.Server, listener net.Listener) error {
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("drain requests on %s: %w", listener.Addr(), err), server.Close())
	}
	return nil
}
