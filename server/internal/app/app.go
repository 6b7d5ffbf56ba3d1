// Package app wires the server from its settings and the outside services that an entry point hands in.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"larum.app/server/internal/account"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/clip"
	"larum.app/server/internal/config"
	"larum.app/server/internal/export"
	"larum.app/server/internal/home"
	"larum.app/server/internal/httpapi"
	"larum.app/server/internal/jobs"
	"larum.app/server/internal/notification"
	"larum.app/server/internal/postgres"
	"larum.app/server/internal/report"
	"larum.app/server/internal/subscription"
)

const (
	readinessTimeout = 2 * time.Second
	// maxRunningJobCount exceeds the number of slow jobs, so that they cannot delay the deadline sweeps.
	maxRunningJobCount = 8
)

// Dependencies holds the outside services. A nil gateway or verifier is not configured.
type Dependencies struct {
	Clock    clockwork.Clock
	Logger   *slog.Logger
	Push     notification.PushGateway
	Sms      notification.SmsGateway
	Receipts subscription.ReceiptVerifier
}

// App is one instance of the server.
type App struct {
	// Handler serves the API and the socket. It needs RunWorkers or Serve to be running.
	Handler http.Handler
	// Jobs runs the scheduled jobs.
	Jobs *jobs.Runner

	environment environment
	jobLockPool *pgxpool.Pool
	alarmPath   *alarmPath
}

// environment holds what the services are built from.
type environment struct {
	Dependencies

	config  config.Config
	pool    *pgxpool.Pool
	metrics *prometheus.Registry
}

// New connects to a migrated database and wires the services. It starts nothing.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	pool, err := postgres.OpenPool(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	jobLockPool, err := postgres.ClonePool(pool, maxRunningJobCount, nil)
	if err != nil {
		pool.Close()
		return nil, err
	}
	metrics := prometheus.NewRegistry()
	metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))

	app := &App{
		environment: environment{Dependencies: dependencies, config: settings, pool: pool, metrics: metrics},
		jobLockPool: jobLockPool,
	}
	if err := app.wireServices(); err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

// Close releases the database connections. Call it after RunWorkers or Serve has returned.
func (a *App) Close() {
	a.jobLockPool.Close()
	a.environment.pool.Close()
}

func (a *App) wireServices() error {
	env := a.environment
	accounts := account.NewService(env.pool, env.Clock, env.config.JWTSecret, env.config.BcryptCost)
	subscriptions := subscription.NewService(env.pool, env.Receipts, env.Clock, env.Logger)
	air := airquality.NewService(env.pool, env.Clock)
	reports := report.NewService(env.pool, env.Clock, air, subscriptions)
	clips := clip.NewService(env.pool, env.Clock, env.config.S3)

	var err error
	if a.alarmPath, err = newAlarmPath(env, accounts); err != nil {
		return err
	}
	a.Jobs = jobs.NewRunner(a.jobLockPool, env.Logger, env.metrics, append([]jobs.Job{
		{Name: "weekly-reports", Schedule: "5 * * * *", Run: reports.GenerateDueReports},
		{Name: "retention", Schedule: "30 3 * * *", Run: air.DeleteExpiredHistory},
		{Name: "clip-deletion", Schedule: "@every 30s", Run: clips.DeleteOrphanedFiles},
		{Name: "receipts", Schedule: "30 2 * * *", Run: subscriptions.VerifyRenewals},
		{Name: "late-renewals", Schedule: "45 * * * *", Run: subscriptions.VerifyLateRenewals},
	}, a.alarmPath.jobs...))
	a.Handler, err = httpapi.NewHandler(env.config, httpapi.Services{
		AlarmPath:      a.alarmPath.services,
		Accounts:       accounts,
		Homes:          home.NewService(env.pool, env.Clock, env.Sms != nil),
		Subscriptions:  subscriptions,
		Air:            air,
		Reports:        reports,
		Exports:        export.NewService(env.pool),
		Clips:          clips,
		CheckReadiness: a.checkReadiness,
	}, env.Logger, env.metrics)
	return err
}

func (a *App) checkReadiness(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := a.environment.pool.Ping(ctx); err != nil {
		return fmt.Errorf("ping database: %w", err)
	}
	return a.alarmPath.checkReadiness()
}
