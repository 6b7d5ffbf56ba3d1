// Package postgrestest creates a database per test on the PostgreSQL server that DATABASE_URL names.
package postgrestest

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/postgres"
)

const (
	defaultServerURL    = "postgres://localhost:5432"
	maintenanceDatabase = "postgres"
)

// CreateDatabase returns the URL of a new, migrated database, which is dropped when the test ends.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	current, err := getSession()
	require.NoError(tb, err)
	return cloneDatabase(tb, current.generateDatabaseName(), current.templateName)
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(tb testing.TB) string {
	tb.Helper()
	current, err := getSession()
	require.NoError(tb, err)
	return cloneDatabase(tb, current.generateDatabaseName(), "template0")
}

// OpenPool returns a small pool, which is closed when the test ends.
func OpenPool(tb testing.TB, databaseURL string) *pgxpool.Pool {
	tb.Helper()
	pool, err := postgres.OpenPool(tb.Context(), databaseURL, 2)
	require.NoError(tb, err)
	tb.Cleanup(pool.Close)
	return pool
}

func cloneDatabase(tb testing.TB, name, templateName string) string {
	tb.Helper()
	require.NoError(tb, executeStatement(tb.Context(), "CREATE DATABASE "+name+" TEMPLATE "+templateName))
	tb.Cleanup(func() { require.NoError(tb, dropDatabase(context.WithoutCancel(tb.Context()), name)) })
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(tb, err)
	return databaseURL
}

func dropDatabase(ctx context.Context, name string) error {
	return executeStatement(ctx, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
}

func executeStatement(ctx context.Context, statement string) error {
	connection, err := openMaintenanceConnection(ctx)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return cmp.Or(err, connection.Close(ctx))
}

func openMaintenanceConnection(ctx context.Context) (*pgx.Conn, error) {
	databaseURL, err := buildDatabaseURL(maintenanceDatabase)
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL (DATABASE_URL): %w", err)
	}
	return connection, nil
}

func buildDatabaseURL(name string) (string, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	serverURL.Path = "/" + name
	return serverURL.String(), nil
}
