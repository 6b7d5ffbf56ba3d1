package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultDatabaseURL  = "postgres://localhost:5432/" + defaultDatabaseName
	defaultDatabaseName = "larum_dev"
	connectTimeout      = 10 * time.Second
	missingDatabaseCode = "3D000"
)

// database is a PostgreSQL database that might not exist yet.
type database struct {
	serverURL url.URL
	name      string
}

func parseDatabaseURL(databaseURL string) (database, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") {
		return database{}, fmt.Errorf("DATABASE_URL must have the form %s", defaultDatabaseURL)
	}
	return database{serverURL: *parsed, name: cmp.Or(strings.TrimPrefix(parsed.Path, "/"), defaultDatabaseName)}, nil
}

func (d database) formatURL() string {
	d.serverURL.Path = "/" + d.name
	return d.serverURL.String()
}

// formatPoolURL makes pools close idle connections early, so that several stacks fit the connection
// limit of one PostgreSQL server.
func (d database) formatPoolURL() string {
	query := d.serverURL.Query()
	query.Set("pool_max_conn_idle_time", "5s")
	query.Set("pool_health_check_period", "2s")
	d.serverURL.RawQuery = query.Encode()
	return d.formatURL()
}

func (d database) createIfMissing(ctx context.Context) error {
	err := d.executeStatement(ctx, "SELECT")
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == missingDatabaseCode {
		return d.executeMaintenance(ctx, "CREATE DATABASE %s")
	}
	return err
}

func (d database) dropIfPresent(ctx context.Context) error {
	return d.executeMaintenance(ctx, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeMaintenance formats the name of the database into statement, and runs it on the maintenance database.
func (d database) executeMaintenance(ctx context.Context, statement string) error {
	maintenance := database{serverURL: d.serverURL, name: "postgres"}
	return maintenance.executeStatement(ctx, fmt.Sprintf(statement, pgx.Identifier{d.name}.Sanitize()))
}

func (d database) executeStatement(ctx context.Context, statement string) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, d.formatURL())
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s refused the connection; set DATABASE_URL: %w", d.serverURL.Host, pgError)
	}
	if err != nil {
		// The error of pgx is omitted, because it has one line per connection attempt.
		return fmt.Errorf("PostgreSQL is unreachable at %s; start it or set DATABASE_URL", d.serverURL.Host)
	}
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("%s: %w", statement, err)
	}
	return errors.Join(err, connection.Close(ctx))
}
