// Package apptest runs the whole server for a test, with its own database, a fake clock and fake gateways.
package apptest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"larum.app/server/internal/app"
	"larum.app/server/internal/apptest/fake"
	"larum.app/server/internal/config"
	"larum.app/server/internal/postgres/postgrestest"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 5 * time.Millisecond
)

// StartTime is the time of the fake clock when a server starts: a Wednesday at noon.
var StartTime = time.Date(2026, time.January, 14, 12, 0, 0, 0, time.UTC)

// Option changes the settings or the outside services of an instance before it starts.
type Option func(settings *config.Config, dependencies *app.Dependencies)

// Server is a running instance. Its Client is signed out. No job runs unless the test calls RunJob.
type Server struct {
	*Client

	App    *app.App
	Config config.Config
	Clock  *clockwork.FakeClock
	// Pool is for the queries of the test.
	Pool     *pgxpool.Pool
	Mail     *fake.MailCatcher
	Push     *fake.PushGateway
	Sms      *fake.SmsGateway
	Receipts *ReceiptVerifier
	// Stop shuts the instance down as SIGTERM does. It also runs when the test ends.
	Stop func()
}

// StartServer starts an instance on a new database.
func StartServer(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	databaseURL := postgrestest.CreateDatabase(tb)
	clock := clockwork.NewFakeClockAt(StartTime)
	mailCatcher, err := fake.StartMailCatcher(tb.Context(), clock)
	require.NoError(tb, err)
	settings, err := config.Parse(BuildEnvironment(databaseURL, mailCatcher.URL))
	require.NoError(tb, err)
	settings.BcryptCost = bcrypt.MinCost

	shared := Server{
		Config: settings, Clock: clock, Pool: postgrestest.OpenPool(tb, databaseURL),
		Mail: mailCatcher, Push: &fake.PushGateway{Clock: clock}, Sms: &fake.SmsGateway{Clock: clock}, Receipts: &ReceiptVerifier{},
	}
	return shared.StartInstance(tb, options...)
}

// BuildEnvironment returns the environment variables of a server under test.
func BuildEnvironment(databaseURL, smtpURL string) map[string]string {
	return map[string]string{
		"DATABASE_URL":               databaseURL,
		"DATABASE_MAX_CONNECTIONS":   "6",
		"JWT_SECRET":                 "jwt-secret-of-the-server-under-test",
		"DEVICE_MASTER_KEY":          "master-key-of-the-server-under-test",
		"SMTP_URL":                   smtpURL,
		"MAIL_FROM":                  "Larum <alerts@larum.test>",
		"LISTEN_ADDRESS":             "127.0.0.1:0",
		"AUTH_RATE_LIMIT_PER_MINUTE": "1000",
	}
}

// StartInstance starts another instance with the database, the clock and the fakes of s.
func (s *Server) StartInstance(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	instance := *s
	dependencies := app.Dependencies{
		Clock:    s.Clock,
		Logger:   slog.New(slog.NewTextHandler(tb.Output(), nil)),
		Push:     s.Push,
		Sms:      s.Sms,
		Receipts: s.Receipts,
	}
	for _, option := range options {
		option(&instance.Config, &dependencies)
	}
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", instance.Config.ListenAddress)
	require.NoError(tb, err)
	instance.App, err = app.New(tb.Context(), instance.Config, dependencies)
	require.NoError(tb, err)
	instance.Client = NewClient("http://" + listener.Addr().String())

	ctx, cancel := context.WithCancel(context.WithoutCancel(tb.Context()))
	serveResult := make(chan error, 1)
	go func() { serveResult <- instance.App.Serve(ctx, listener) }()
	instance.Stop = sync.OnceFunc(func() {
		instance.httpClient.CloseIdleConnections()
		cancel()
		defer instance.App.Close()
		assert.NoError(tb, <-serveResult)
	})
	tb.Cleanup(instance.Stop)

	WaitUntil(tb, "the server is ready", func() bool { return instance.Get(tb, "/readyz").StatusCode == http.StatusOK })
	return &instance
}

// RunJob runs one job to its end.
func (s *Server) RunJob(tb testing.TB, name string) {
	tb.Helper()
	require.NoError(tb, s.App.Jobs.RunByName(tb.Context(), name))
}

// CountRows returns the row count of source, which is a table with an optional WHERE clause.
func (s *Server) CountRows(tb testing.TB, source string, arguments ...any) int {
	tb.Helper()
	var rowCount int
	require.NoError(tb, s.Pool.QueryRow(tb.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
	return rowCount
}

// WaitUntil polls condition until it holds. Unlike require.Eventually it calls condition on the
// goroutine of the test, so condition can use helpers that fail the test.
func WaitUntil(tb testing.TB, description string, condition func() bool) {
	tb.Helper()
	timeout := time.After(waitTimeout)
	for !condition() {
		select {
		case <-timeout:
			tb.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		case <-time.After(pollInterval):
		}
	}
}
