package postgres_test

import (
	"net"
	"testing"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"larum.app/server/internal/postgres"
	"larum.app/server/internal/postgres/postgrestest"
	"larum.app/server/migrations"
)

func TestInstancesCanMigrateConcurrently(t *testing.T) {
	databaseURL := postgrestest.CreateEmptyDatabase(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return postgres.Migrate(t.Context(), databaseURL) })
	}

	assert.NoError(t, group.Wait())
}

func TestMigrationsApplyAgainAfterRollback(t *testing.T) {
	databaseURL := postgrestest.CreateDatabase(t)
	db := stdlib.OpenDBFromPool(postgrestest.OpenPool(t, databaseURL))
	defer db.Close()
	provider, err := goose.NewProvider(goose.DialectPostgres, db, migrations.Files)
	require.NoError(t, err)

	_, err = provider.DownTo(t.Context(), 0)

	require.NoError(t, err)
	assert.NoError(t, postgres.Migrate(t.Context(), databaseURL))
}

func TestConnectionErrorNamesAddressButNotPassword(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	closedAddress := listener.Addr().String()
	require.NoError(t, listener.Close())

	_, err = postgres.OpenPool(t.Context(), "postgres://larum:hunter2@"+closedAddress+"/larum", 1)

	require.ErrorContains(t, err, closedAddress+" (DATABASE_URL)")
	assert.NotContains(t, err.Error(), "hunter2")
}
