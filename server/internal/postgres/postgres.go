// Package postgres opens and migrates the database.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"larum.app/server/migrations"
)

const (
	foreignKeyViolationCode = "23503"
	uniqueViolationCode     = "23505"
)

// keepaliveSettings make PostgreSQL release the locks of an instance whose host vanished within 25 s.
// The default of two hours would block its devices and its jobs on every other instance.
var keepaliveSettings = map[string]string{
	"tcp_keepalives_idle":     "10",
	"tcp_keepalives_interval": "5",
	"tcp_keepalives_count":    "3",
	"tcp_user_timeout":        "25000",
}

// DB is a pool or a transaction.
type DB interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// OpenPool connects to databaseURL. Timestamps are scanned in UTC.
func OpenPool(ctx context.Context, databaseURL string, maxConnections int32) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = maxConnections
	maps.Copy(config.ConnConfig.RuntimeParams, keepaliveSettings)
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name:  "timestamptz",
			OID:   pgtype.TimestamptzOID,
			Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL at %s:%d (DATABASE_URL): %w",
			config.ConnConfig.Host, config.ConnConfig.Port, err)
	}
	return pool, nil
}

// ClonePool returns a separate pool like pool, with additional sessionSettings. It connects on first use.
func ClonePool(pool *pgxpool.Pool, maxConnections int32, sessionSettings map[string]string) (*pgxpool.Pool, error) {
	config := pool.Config()
	config.MaxConns = maxConnections
	maps.Copy(config.ConnConfig.RuntimeParams, sessionSettings)
	return pgxpool.NewWithConfig(context.Background(), config)
}

// Migrate applies the pending migrations. An advisory lock serializes instances that start together.
func Migrate(ctx context.Context, databaseURL string) error {
	pool, err := OpenPool(ctx, databaseURL, 2)
	if err != nil {
		return err
	}
	defer pool.Close()

	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(
		goose.DialectPostgres, stdlib.OpenDBFromPool(pool), migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	_, err = provider.Up(ctx)
	if err := errors.Join(err, provider.Close()); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// IsUniqueViolation reports whether err is the violation of a unique constraint.
func IsUniqueViolation(err error) bool {
	return hasErrorCode(err, uniqueViolationCode)
}

// IsForeignKeyViolation reports whether err is a reference to a row that does not exist.
func IsForeignKeyViolation(err error) bool {
	return hasErrorCode(err, foreignKeyViolationCode)
}

func hasErrorCode(err error, code string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == code
}

// Transact runs operation in a transaction and returns its result once the transaction has committed.
func Transact[T any](ctx context.Context, pool *pgxpool.Pool, operation func(tx pgx.Tx) (T, error)) (T, error) {
	var result T
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}

// VisitPages runs keyset pagination until a page is empty, and holds no connection between pages.
// listPage gets the last row of the previous page, or the zero value for the first page.
func VisitPages[Row any](listPage func(lastRow Row) ([]Row, error), visitPage func(rows []Row) error) error {
	var lastRow Row
	for {
		rows, err := listPage(lastRow)
		if err != nil || len(rows) == 0 {
			return err
		}
		if err := visitPage(rows); err != nil {
			return err
		}
		lastRow = rows[len(rows)-1]
	}
}
