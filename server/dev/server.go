package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"larum.app/server/dev/sample"
	"larum.app/server/dev/standin"
	"larum.app/server/internal/app"
	"larum.app/server/internal/config"
	"larum.app/server/internal/postgres"
)

const (
	storeConnectionCount  = 2
	simulatedUptime       = time.Hour
	readinessPollInterval = 100 * time.Millisecond
)

type devServer struct {
	databaseURL string
	// publicURL is the address at which a client reaches this server, and so the base of clip URLs.
	publicURL string
}

// prepareAndServe migrates the database, seeds it once, and serves on listener until ctx ends.
func (d devServer) prepareAndServe(ctx context.Context, data *sample.Data, listener net.Listener) error {
	if err := postgres.Migrate(ctx, d.databaseURL); err != nil {
		return err
	}
	pool, err := postgres.OpenPool(ctx, d.databaseURL, storeConnectionCount)
	if err != nil {
		return err
	}
	defer pool.Close()
	state, err := loadState(ctx, pool)
	if err != nil {
		return err
	}
	clips, err := standin.NewClipStorage()
	if err != nil {
		return err
	}

	store := &sample.Store{Data: data, Pool: pool, Clock: standin.NewClock(state.clockOffset), Clips: clips}
	if state.seededAt == nil {
		store.SeededAt = time.Now()
		err = d.seedDatabase(ctx, store)
	} else {
		store.SeededAt = *state.seededAt
		err = errors.Join(store.UploadClips(ctx), store.FillReadingGaps(ctx))
	}
	if err != nil {
		return fmt.Errorf("prepare sample data: %w", err)
	}
	return d.serveAPI(ctx, store, listener)
}

// seedDatabase uses an instance of its own, without the scheduler, whose sweeps would race the clock.
func (d devServer) seedDatabase(ctx context.Context, store *sample.Store) error {
	ctx, stop := context.WithCancel(ctx)
	defer stop()
	store.Clock.Advance(store.Clock.Until(store.GetHistoryStart()))
	server, messages, err := d.createInstance(ctx, store)
	if err != nil {
		return err
	}
	defer server.Close()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.RunWorkers(ctx) })
	group.Go(func() error {
		defer stop()
		if err := store.Seed(ctx, server, messages); err != nil {
			return err
		}
		return saveState(ctx, store)
	})
	return group.Wait()
}

// serveAPI starts the instance at an earlier time, and holds requests until the clock is restored.
// A new instance would otherwise mark no device as offline during its grace period.
func (d devServer) serveAPI(ctx context.Context, store *sample.Store, listener net.Listener) error {
	server, messages, err := d.createInstance(ctx, store)
	if err != nil {
		return err
	}
	defer server.Close()

	group, ctx := errgroup.WithContext(ctx)
	router := newRouter(server.Handler, devRoutes{
		store: store, messages: messages, jobs: server.Jobs,
		afterShutdown: func(callback func()) func() bool { return context.AfterFunc(ctx, callback) },
	})
	clockRestored := make(chan struct{})
	server.Handler = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		<-clockRestored
		router.ServeHTTP(writer, request)
	})

	store.Clock.Advance(-simulatedUptime)
	group.Go(func() error { return server.Serve(ctx, listener) })
	waitUntilReady(ctx, router)
	store.Clock.Advance(simulatedUptime)
	close(clockRestored)

	group.Go(func() error { return server.Jobs.RunScheduler(ctx) })
	return group.Wait()
}

func waitUntilReady(ctx context.Context, handler http.Handler) {
	for ctx.Err() == nil {
		time.Sleep(readinessPollInterval)
		response := httptest.NewRecorder()
		handler.ServeHTTP(response, httptest.NewRequestWithContext(ctx, http.MethodGet, "/readyz", nil))
		if response.Code == http.StatusOK {
			return
		}
	}
}

func (d devServer) createInstance(ctx context.Context, store *sample.Store) (*app.App, *standin.MessageLog, error) {
	gateways, err := standin.StartGateways(ctx, store.Clock, store.Pool)
	if err != nil {
		return nil, nil, err
	}
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL":               d.databaseURL,
		"DATABASE_MAX_CONNECTIONS":   "5",
		"JWT_SECRET":                 "larum-development-session-token-key",
		"DEVICE_MASTER_KEY":          store.Data.DeviceMasterKey,
		"SMTP_URL":                   gateways.SMTPURL,
		"MAIL_FROM":                  "Larum <alerts@larum.example>",
		"CORS_ALLOWED_ORIGINS":       "*",
		"AUTH_RATE_LIMIT_PER_MINUTE": "6000",
		"S3_ENDPOINT":                d.publicURL,
		"S3_BUCKET":                  standin.ClipBucket,
		"S3_ACCESS_KEY_ID":           "development",
		"S3_SECRET_ACCESS_KEY":       "development",
	})
	if err != nil {
		return nil, nil, err
	}
	settings.BcryptCost = bcrypt.MinCost
	server, err := app.New(ctx, settings, app.Dependencies{
		Clock:    store.Clock,
		Logger:   slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Push:     gateways.Push,
		Sms:      gateways.Sms,
		Receipts: standin.ReceiptVerifier{Clock: store.Clock},
	})
	return server, gateways.Log, err
}
