// Package postgrestest creates a database per test on the PostgreSQL server that DATABASE_URL names.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/postgres"
	"larum.app/server/migrations"
)

const (
	defaultServerURL    = "postgres://localhost:5432"
	maintenanceDatabase = "postgres"
)

var getTemplateName = sync.OnceValues(func() (string, error) { return createTemplate(context.Background()) })

// CreateDatabase returns the URL of a new, migrated database, which is dropped when the test ends.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	templateName, err := getTemplateName()
	require.NoError(tb, err)
	return cloneDatabase(tb, templateName)
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(tb testing.TB) string {
	tb.Helper()
	return cloneDatabase(tb, "template0")
}

// OpenPool returns a small pool, which is closed when the test ends.
func OpenPool(tb testing.TB, databaseURL string) *pgxpool.Pool {
	tb.Helper()
	pool, err := postgres.OpenPool(tb.Context(), databaseURL, 2)
	require.NoError(tb, err)
	tb.Cleanup(pool.Close)
	return pool
}

func cloneDatabase(tb testing.TB, templateName string) string {
	tb.Helper()
	name := generateDatabaseName()
	require.NoError(tb, executeStatement(tb.Context(), "CREATE DATABASE "+name+" TEMPLATE "+templateName))
	tb.Cleanup(func() {
		require.NoError(tb, executeStatement(context.WithoutCancel(tb.Context()), "DROP DATABASE "+name+" WITH (FORCE)"))
	})
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(tb, err)
	return databaseURL
}

// createTemplate names the template after the content of the migrations, so that test processes share
// it only if their migrations are equal. It gets that name last, so a partial template is never used.
func createTemplate(ctx context.Context) (string, error) {
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := fmt.Sprintf("larum_template_%x", digest[:8])

	pool, err := openMaintenancePool(ctx)
	if err != nil {
		return "", err
	}
	defer pool.Close()
	if _, err := pool.Exec(ctx, "SELECT pg_advisory_lock(hashtextextended($1, 0))", name); err != nil {
		return "", err
	}
	var exists bool
	err = pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}

	temporaryName := generateDatabaseName()
	if _, err := pool.Exec(ctx, "CREATE DATABASE "+temporaryName); err != nil {
		return "", err
	}
	databaseURL, err := buildDatabaseURL(temporaryName)
	if err != nil {
		return "", err
	}
	if err := postgres.Migrate(ctx, databaseURL); err != nil {
		return "", cmp.Or(err, executeStatement(ctx, "DROP DATABASE "+temporaryName))
	}
	return name, executeStatement(ctx, "ALTER DATABASE "+temporaryName+" RENAME TO "+name)
}

func hashMigrations() ([]byte, error) {
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return nil, err
	}
	hash := sha256.New()
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		if err != nil {
			return nil, err
		}
		hash.Write(content)
	}
	return hash.Sum(nil), nil
}

func executeStatement(ctx context.Context, statement string) error {
	pool, err := openMaintenancePool(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	_, err = pool.Exec(ctx, statement)
	return err
}

func openMaintenancePool(ctx context.Context) (*pgxpool.Pool, error) {
	databaseURL, err := buildDatabaseURL(maintenanceDatabase)
	if err != nil {
		return nil, err
	}
	return postgres.OpenPool(ctx, databaseURL, 1)
}

func buildDatabaseURL(name string) (string, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	serverURL.Path = "/" + name
	return serverURL.String(), nil
}

func generateDatabaseName() string {
	return "larum_test_" + strings.ToLower(rand.Text())
}
