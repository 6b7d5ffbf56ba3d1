package postgrestest

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	// slotCount bounds the test processes that use PostgreSQL at once. `go test` starts one per core,
	// and PostgreSQL allows 100 connections by default.
	slotCount        = 3
	slotPollInterval = 50 * time.Millisecond
)

var getSession = sync.OnceValues(func() (*session, error) { return openSession(context.Background()) })

// session holds advisory locks until the test process exits: one on its slot, one on its template.
type session struct {
	connection *pgx.Conn
	// databasePrefix identifies the slot, and starts the name of each database that is created in it.
	databasePrefix string
	templateName   string
}

func openSession(ctx context.Context) (*session, error) {
	connection, err := openMaintenanceConnection(ctx)
	if err != nil {
		return nil, err
	}
	opened := &session{connection: connection}
	if err := opened.acquireSlot(ctx); err != nil {
		return nil, fmt.Errorf("acquire a slot: %w", err)
	}
	if err := opened.dropOrphanedDatabases(ctx); err != nil {
		return nil, fmt.Errorf("drop orphaned databases: %w", err)
	}
	if err := opened.prepareTemplate(ctx); err != nil {
		return nil, fmt.Errorf("prepare template: %w", err)
	}
	return opened, nil
}

func (s *session) acquireSlot(ctx context.Context) error {
	for {
		for index := range slotCount {
			s.databasePrefix = fmt.Sprintf("larum_test_%d_", index)
			if isLocked, err := s.tryLock(ctx, s.databasePrefix); err != nil || isLocked {
				return err
			}
		}
		time.Sleep(slotPollInterval)
	}
}

// dropOrphanedDatabases drops the databases of a process that was killed while it held the slot.
func (s *session) dropOrphanedDatabases(ctx context.Context) error {
	names, err := s.listOwnedDatabases(ctx, "^"+s.databasePrefix+"[a-z2-7]{26,}$")
	for _, name := range names {
		if err := dropDatabase(ctx, name); err != nil {
			return err
		}
	}
	return err
}

func (s *session) generateDatabaseName() string {
	return s.databasePrefix + strings.ToLower(rand.Text())
}

func (s *session) listOwnedDatabases(ctx context.Context, namePattern string) ([]string, error) {
	// CollectRows returns the error of Query.
	rows, _ := s.connection.Query(ctx,
		"SELECT datname FROM pg_database WHERE datname ~ $1 AND pg_get_userbyid(datdba) = current_user", namePattern)
	return pgx.CollectRows(rows, pgx.RowTo[string])
}

func (s *session) tryLock(ctx context.Context, key string) (isLocked bool, err error) {
	err = s.connection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", key).Scan(&isLocked)
	return isLocked, err
}

func (s *session) callLockFunction(ctx context.Context, functionName, key string) error {
	_, err := s.connection.Exec(ctx, "SELECT "+functionName+"(hashtextextended($1, 0))", key)
	return err
}
